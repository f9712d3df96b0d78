import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { getScheduledFor, type DayDoses, type RecordedDose } from '../../domain/doses/dayDoses';
import type { LocalDate } from '../../domain/time/localDate';
import type { Treatment } from '../../domain/treatments/treatment';
import { useDoseActions } from '../../hooks/medicines/useDoseActions';
import { useLocalization } from '../../hooks/useLocalization';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { EditDoseSheet } from './EditDoseSheet';
import { LogDoseSheet } from './LogDoseSheet';
import { RecordedDoseRow } from './RecordedDoseRow';
import { ScheduledDoseRow } from './ScheduledDoseRow';

interface DoseListProps extends DayDoses {
  title: string;
  date: LocalDate;
  /** The medicines for which a dose can be logged on `date`. */
  asNeededTreatments: readonly Treatment[];
  /** A last row. */
  children?: ReactNode;
}

/** The doses of one day, under a header that counts those taken. */
export function DoseList({
  title,
  date,
  scheduledDoses,
  extraDoses,
  asNeededTreatments,
  children,
}: DoseListProps): ReactElement {
  const labels = useLocalization().text.medicines.doses;
  const doseActions = useDoseActions();
  const [editedDose, setEditedDose] = useState<RecordedDose | null>(null);
  const [isLogSheetOpen, setIsLogSheetOpen] = useState(false);
  const takenCount = scheduledDoses.filter(({ record }) => record?.status === 'taken').length;
  const hasScheduledDoses = scheduledDoses.length > 0;

  return (
    <>
      <SectionHeader
        title={title}
        info={hasScheduledDoses ? labels.info : undefined}
        caption={hasScheduledDoses ? labels.takenCount(takenCount, scheduledDoses.length) : undefined}
      />
      <RowGroup>
        {!hasScheduledDoses && extraDoses.length === 0 && (
          <ListRow title={labels.noneDue} titleColor="onSurfaceVariant" />
        )}
        {scheduledDoses.map((dose) => (
          <ScheduledDoseRow
            key={`${dose.treatment.id} ${getScheduledFor(dose)}`}
            dose={dose}
            onEdit={setEditedDose}
            {...doseActions}
          />
        ))}
        {extraDoses.map((dose) => (
          <RecordedDoseRow key={dose.record.id} dose={dose} onPress={() => setEditedDose(dose)} />
        ))}
        {asNeededTreatments.length > 0 && (
          <ListRow
            leading={<Icon icon={Plus} color="primaryText" size={26} />}
            title={labels.logAsNeeded}
            titleColor="primaryText"
            hasChevron={false}
            onPress={() => setIsLogSheetOpen(true)}
          />
        )}
        {children}
      </RowGroup>
      {editedDose && (
        <EditDoseSheet
          dose={editedDose}
          onRemove={doseActions.removeDose}
          onClose={() => setEditedDose(null)}
        />
      )}
      {isLogSheetOpen && (
        <LogDoseSheet treatments={asNeededTreatments} date={date} onClose={() => setIsLogSheetOpen(false)} />
      )}
    </>
  );
}
