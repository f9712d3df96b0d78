import type { ReactElement } from 'react';
import type { Summary } from '../../domain/summary/summary';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ObservationRow } from '../journal/ObservationRow';
import { RowGroup } from '../ui/RowGroup';
import { ExpandableSection } from './ExpandableSection';

export function SeriousEventSection({ summary }: { summary: Summary }): ReactElement {
  const { trends } = useLocalization().text;
  const navigation = useAppNavigation();
  return (
    <ExpandableSection title={trends.seriousEvents} items={[...summary.seriousObservations].reverse()}>
      {(observations) => (
        <RowGroup>
          {observations.map((observation) => (
            <ObservationRow
              key={observation.id}
              observation={observation}
              hasDate
              onPress={() => navigation.navigate('ObservationDetail', { observationId: observation.id })}
            />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}
