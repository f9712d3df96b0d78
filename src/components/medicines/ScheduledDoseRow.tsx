import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import type { RecordedDose, ScheduledDose } from '../../domain/doses/dayDoses';
import type { DoseStatus } from '../../domain/doses/doseRecord';
import { joinDetails } from '../../domain/text/joinDetails';
import type { DoseActions } from '../../hooks/medicines/useDoseActions';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDoseStatus, formatRecordedDose } from '../../i18n/formatDoseRecord';
import { formatTreatmentTitle } from '../../i18n/formatTreatment';
import { CheckRow } from '../ui/CheckRow';
import { IconButton } from '../ui/IconButton';
import { joinLabels } from '../ui/joinLabels';

interface ScheduledDoseRowProps extends DoseActions {
  dose: ScheduledDose;
  onEdit: (dose: RecordedDose) => void;
}

/** The row toggles Taken. Its button skips an open dose, reopens a skipped one and edits a taken one. */
export function ScheduledDoseRow({
  dose,
  recordDose,
  removeDose,
  onEdit,
}: ScheduledDoseRowProps): ReactElement {
  const localization = useLocalization();
  const labels = localization.text.medicines.doses;
  const { treatment, date, time, record } = dose;
  const isTaken = record?.status === 'taken';
  const title = isTaken
    ? formatRecordedDose(localization, { treatment, record })
    : formatTreatmentTitle(localization, treatment);
  const timeText = time === null ? undefined : localization.formatTime(time);
  const instructions = joinDetails(time === null && labels.anyTime, treatment.frequency);
  const doseName = joinLabels(title, timeText);
  const recordStatus = (status: DoseStatus): void =>
    recordDose({ treatmentId: treatment.id, date, time, status });

  function getButtonProps(): ComponentProps<typeof IconButton> {
    if (record === null) {
      return { icon: SkipForward, label: labels.skipDose(doseName), onPress: () => recordStatus('skipped') };
    }
    return isTaken
      ? { icon: Pencil, label: labels.editDose(doseName), onPress: () => onEdit({ treatment, record }) }
      : { icon: Undo, label: labels.undoSkip(doseName), onPress: () => removeDose(record) };
  }

  return (
    <CheckRow
      title={title}
      titleColor={record?.status === 'skipped' ? 'onSurfaceVariant' : undefined}
      subtitle={record ? formatDoseStatus(localization, record) : instructions}
      value={timeText}
      isChecked={isTaken}
      onChange={() => (isTaken ? removeDose(record) : recordStatus('taken'))}
      actions={<IconButton variant="plain" {...getButtonProps()} />}
    />
  );
}
