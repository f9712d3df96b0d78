import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { Doctor } from '../../domain/doctors/doctor';
import { useContactActions } from '../../hooks/care/useContactActions';
import { useLocalization } from '../../hooks/useLocalization';
import { IconTile } from '../ui/IconTile';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface DoctorContactCardProps {
  doctor: Doctor;
  onEdit: () => void;
}

export function DoctorContactCard({ doctor, onEdit }: DoctorContactCardProps): ReactElement {
  const { doctors, contact } = useLocalization().text.care;
  const { dialPhone, composeEmail, formatPhone } = useContactActions();
  const { name, phone, email, address } = doctor;
  return (
    <RowGroup>
      {phone ? (
        <ListRow
          leading={<IconTile icon={Phone} />}
          title={formatPhone(phone)}
          subtitle={doctors.phone}
          accessibilityLabel={joinLabels(contact.call(name), formatPhone(phone), doctors.phone)}
          onPress={() => dialPhone(phone)}
        />
      ) : null}
      {email ? (
        <ListRow
          leading={<IconTile icon={Mail} />}
          title={email}
          subtitle={doctors.email}
          accessibilityLabel={joinLabels(contact.write(name), email, doctors.email)}
          onPress={() => composeEmail(email)}
        />
      ) : null}
      {address ? (
        <ListRow
          leading={<IconTile icon={MapPin} color="onSurfaceVariant" />}
          title={address}
          subtitle={doctors.address}
        />
      ) : null}
      {!phone && !email && (
        <ListRow
          leading={<IconTile icon={Plus} />}
          title={doctors.addContactDetails}
          titleColor="primaryText"
          onPress={onEdit}
        />
      )}
    </RowGroup>
  );
}
