import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement, ReactNode } from 'react';
import type { Doctor } from '../../domain/doctors/doctor';
import { useContactActions } from '../../hooks/care/useContactActions';
import { useLocalization } from '../../hooks/useLocalization';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface DoctorRowProps {
  doctor: Doctor;
  leading: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
}

export function DoctorRow({ doctor: { name, specialty, phone }, ...rowProps }: DoctorRowProps): ReactElement {
  const { contact } = useLocalization().text.care;
  const { dialPhone } = useContactActions();
  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={specialty}
      numberOfLines={3}
      actions={
        phone && (
          <IconButton
            icon={Phone}
            variant="plain"
            color="primaryText"
            label={contact.call(name)}
            onPress={() => dialPhone(phone)}
          />
        )
      }
    />
  );
}
