import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useOpenAppointments } from '../../hooks/care/useAppointments';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { formatAppointmentStart } from '../../i18n/formatAppointment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FigureTile } from '../ui/FigureTile';

/** Keeps a started appointment until it is marked done or its day ends, since its questions are needed then. */
export function NextVisitTile(): ReactElement | null {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const today = useToday();
  const [appointment] = useOpenAppointments();
  if (!appointment) return null;

  return (
    <FigureTile
      variant="summary"
      icon={Stethoscope}
      iconColor="appointment"
      label={localization.text.care.appointments.nextVisit}
      value={formatAppointmentStart(localization, appointment, today, 'shortWeekdayDayMonth')}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    />
  );
}
