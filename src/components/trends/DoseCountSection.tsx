import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import type { DoseCount, Summary } from '../../domain/summary/summary';
import { useLocalization } from '../../hooks/useLocalization';
import { formatTreatmentTitle } from '../../i18n/formatTreatment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { IconTile } from '../ui/IconTile';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ExpandableSection } from './ExpandableSection';

export function DoseCountSection({ summary }: { summary: Summary }): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const { title, info, empty } = localization.text.trends.doses;
  const { pdf } = localization.text.report;
  const doseCounts = [...summary.doseCounts].sort((first, second) => second.takenCount - first.takenCount);

  // The stop date tells apart the treatments of one medicine.
  function formatCounts({ treatment: { endDate }, takenCount, skippedCount }: DoseCount): string {
    const counts = joinLabels(pdf.takenCount(takenCount), skippedCount > 0 && pdf.skippedCount(skippedCount));
    const isStopped = endDate !== null && endDate <= summary.range.endDate;
    return isStopped ? `${counts}\n${pdf.stoppedOn(localization.formatDate(endDate))}` : counts;
  }

  return (
    <ExpandableSection title={title} info={info} emptyMessage={empty} items={doseCounts}>
      {(visibleCounts) => (
        <RowGroup>
          {visibleCounts.map((doseCount) => (
            <ListRow
              key={doseCount.treatment.id}
              title={formatTreatmentTitle(localization, doseCount.treatment)}
              subtitle={formatCounts(doseCount)}
              leading={<IconTile icon={Pill} />}
              onPress={() => navigation.navigate('TreatmentDetail', { treatmentId: doseCount.treatment.id })}
            />
          ))}
        </RowGroup>
      )}
    </ExpandableSection>
  );
}
