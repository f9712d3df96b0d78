import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import type { RecordedDose } from '../../domain/doses/dayDoses';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDoseStatus, formatRecordedDose } from '../../i18n/formatDoseRecord';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface RecordedDoseRowProps {
  dose: RecordedDose;
  onPress: () => void;
}

export function RecordedDoseRow({ dose, onPress }: RecordedDoseRowProps): ReactElement {
  const localization = useLocalization();
  return (
    <ListRow
      leading={
        <Icon icon={dose.record.status === 'taken' ? Check : SkipForward} color="primaryText" size={26} />
      }
      trailing={<Icon icon={Pencil} color="onSurfaceVariant" />}
      title={formatRecordedDose(localization, dose)}
      subtitle={formatDoseStatus(localization, dose.record)}
      onPress={onPress}
    />
  );
}
