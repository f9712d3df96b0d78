import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { getDoseDate, type DoseRecord } from '../../domain/doses/doseRecord';
import type { Summary } from '../../domain/summary/summary';
import { compareSortKeys } from '../../domain/text/compareText';
import { getRecordedTime } from '../../domain/time/timestamp';
import { useLocalization } from '../../hooks/useLocalization';
import { formatTreatmentTitle } from '../../i18n/formatTreatment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconTile } from '../ui/IconTile';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ExpandableSection } from './ExpandableSection';

function compareNewestFirst(first: DoseRecord, second: DoseRecord): number {
  const getSortKey = (dose: DoseRecord): string => dose.takenAt ?? getDoseDate(dose);
  return compareSortKeys(getSortKey(second), getSortKey(first));
}

export function RescueDoseSection({ summary }: { summary: Summary }): ReactElement {
  const { title, info } = useLocalization().text.trends.rescueDoses;
  const namesById = new Map(summary.doseCounts.map(({ treatment }) => [treatment.id, treatment.name]));
  return (
    <ExpandableSection title={title} info={info} items={[...summary.rescueDoses].sort(compareNewestFirst)}>
      {(doses) => (
        <RowGroup>
          {doses.map((dose) => (
            <RescueDoseRow key={dose.id} dose={dose} name={namesById.get(dose.treatmentId) ?? ''} />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}

/** Opens the observation that the dose was taken for, or else its treatment. */
function RescueDoseRow({ dose, name }: { dose: DoseRecord; name: string }): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const { amount, doseUnit, takenAt, observationId, treatmentId } = dose;
  return (
    <ListRow
      title={formatTreatmentTitle(localization, { name, dose: amount, doseUnit })}
      subtitle={joinLabels(
        localization.formatDate(getDoseDate(dose)),
        takenAt && localization.formatTime(getRecordedTime(takenAt)),
      )}
      leading={<IconTile icon={ShieldPlus} color="severitySevere" />}
      onPress={() =>
        observationId
          ? navigation.navigate('ObservationDetail', { observationId })
          : navigation.navigate('TreatmentDetail', { treatmentId })
      }
    />
  );
}
