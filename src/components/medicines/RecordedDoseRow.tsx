import type { ReactElement } from 'react';
import type { RecordedDose } from '../../domain/doses/dayDoses';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDoseStatus, formatRecordedDose } from '../../i18n/formatDoseRecord';
import { ListRow } from '../ui/ListRow';
import { TreatmentIcon } from './TreatmentIcon';

interface RecordedDoseRowProps {
  dose: RecordedDose;
  onPress: () => void;
}

export function RecordedDoseRow({ dose, onPress }: RecordedDoseRowProps): ReactElement {
  const localization = useLocalization();
  return (
    <ListRow
      leading={<TreatmentIcon treatment={dose.treatment} />}
      title={formatRecordedDose(localization, dose)}
      subtitle={formatDoseStatus(localization, dose.record)}
      onPress={onPress}
    />
  );
}
