import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { getDoseDate, type DoseRecord } from '../../domain/doses/doseRecord';
import type { LocalDate } from '../../domain/time/localDate';
import { useDoseActions } from '../../hooks/medicines/useDoseActions';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDoseStatus } from '../../i18n/formatDoseRecord';
import { formatRelativeDate } from '../../i18n/formatRelativeDate';
import { formatDose } from '../../i18n/formatTreatment';
import type { TreatmentDetail } from '../../services/treatments/treatmentService';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { EditDoseSheet } from './EditDoseSheet';

interface TreatmentDosesProps {
  detail: TreatmentDetail;
  today: LocalDate;
  onShowMore: () => void;
}

export function TreatmentDoses({ detail, today, onShowMore }: TreatmentDosesProps): ReactElement {
  const localization = useLocalization();
  const { removeDose } = useDoseActions();
  const [editedRecord, setEditedRecord] = useState<DoseRecord | null>(null);
  const labels = localization.text.medicines.detail;
  const { treatment, latestDoseRecords, doseRecordCount } = detail;

  return (
    <>
      <SectionHeader
        title={labels.doses}
        caption={doseRecordCount > 0 ? String(doseRecordCount) : undefined}
      />
      {doseRecordCount === 0 ? (
        <EmptyState isCompact icon={ListChecks} title={labels.noDosesTitle} />
      ) : (
        <RowGroup>
          {latestDoseRecords.map((record) => (
            <ListRow
              key={record.id}
              title={formatRelativeDate(localization, getDoseDate(record), today)}
              subtitle={formatDoseStatus(localization, record)}
              value={
                record.status === 'taken'
                  ? formatDose(localization, record.amount, record.doseUnit)
                  : undefined
              }
              onPress={() => setEditedRecord(record)}
            />
          ))}
        </RowGroup>
      )}
      {latestDoseRecords.length < doseRecordCount && (
        <Button variant="text" label={labels.showMore} onPress={onShowMore} />
      )}
      {editedRecord && (
        <EditDoseSheet
          dose={{ treatment, record: editedRecord }}
          onRemove={removeDose}
          onClose={() => setEditedRecord(null)}
        />
      )}
    </>
  );
}
