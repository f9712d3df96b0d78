import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import type { AppointmentWithDoctor } from '../../domain/appointments/appointment';
import {
  getAppointmentPhase,
  getLocalStart,
  isReminderTimePast,
} from '../../domain/appointments/appointmentTime';
import { joinDetails } from '../../domain/text/joinDetails';
import { countDaysBetween, toLocalDate } from '../../domain/time/localDate';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { formatAppointmentStart, getDoctorName } from '../../i18n/formatAppointment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { DateTile } from './DateTile';
import { DoctorRow } from './DoctorRow';

/** When, with whom and where the appointment is, and its reminder. */
export function AppointmentCard({ appointment }: { appointment: AppointmentWithDoctor }): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const { text, formatDate, formatTime } = localization;
  const { appointments, reminder } = text.care;
  const { doctor, place, status, reminderMinutes } = appointment;
  const { date, time } = getLocalStart(appointment);
  const today = toLocalDate(currentTime);
  const dayOffset = countDaysBetween(today, date);

  const title = appointment.title || appointments.title;
  const countdownText = dayOffset > 1 && text.common.inDays(dayOffset);
  const statusText = status === 'upcoming' ? countdownText : appointments.phases[status];
  const doctorName = getDoctorName(text, appointment);
  const doctorIcon = <Icon icon={Stethoscope} color="onSurfaceVariant" />;
  const isReminderPast = isReminderTimePast(appointment, currentTime);

  return (
    <RowGroup>
      <ListRow
        leading={<DateTile date={date} isMuted={status !== 'upcoming'} />}
        title={title}
        subtitle={joinDetails(
          formatAppointmentStart(localization, appointment, today, 'weekday'),
          statusText,
        )}
        accessibilityLabel={joinLabels(title, formatDate(date, 'full'), formatTime(time), statusText)}
      />
      {doctor && (
        <DoctorRow
          doctor={doctor}
          leading={doctorIcon}
          onPress={() => navigation.push('DoctorDetail', { doctorId: doctor.id })}
        />
      )}
      {!doctor && doctorName !== null && <ListRow leading={doctorIcon} title={doctorName} />}
      {place !== '' && <ListRow leading={<Icon icon={MapPin} color="onSurfaceVariant" />} title={place} />}
      {getAppointmentPhase(appointment, currentTime) === 'upcoming' && (
        <ListRow
          leading={<Icon icon={reminderMinutes === null ? BellOff : Bell} color="onSurfaceVariant" />}
          title={reminderMinutes === null ? reminder.none : reminder.summaries[reminderMinutes]}
          subtitle={isReminderPast ? reminder.timePassed : null}
        />
      )}
    </RowGroup>
  );
}
