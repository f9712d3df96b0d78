import type { ReactElement } from 'react';
import type { AppointmentWithDoctor } from '../../domain/appointments/appointment';
import { getAppointmentPhase, getLocalStart } from '../../domain/appointments/appointmentTime';
import { countDoneItems } from '../../domain/appointments/preparation';
import { toLocalDate } from '../../domain/time/localDate';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { formatRelativeDate } from '../../i18n/formatRelativeDate';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { getAppointmentTitle, getDoctorName, isSameYear, joinDetails } from './appointmentText';
import { DateTile } from './DateTile';

interface AppointmentRowProps {
  appointment: AppointmentWithDoctor;
  isSelected?: boolean;
  onPress: () => void;
}

export function AppointmentRow({ appointment, isSelected, onPress }: AppointmentRowProps): ReactElement {
  const localization = useLocalization();
  const currentTime = useCurrentTime();
  const { text, formatDate, formatTime } = localization;
  const { prepItems, status } = appointment;
  const { date, time } = getLocalStart(appointment);
  const today = toLocalDate(currentTime);
  const phase = getAppointmentPhase(appointment, currentTime);

  const title = getAppointmentTitle(text, appointment);
  const doctorName = appointment.title !== '' && getDoctorName(text, appointment);
  const dayText = formatRelativeDate(
    localization,
    date,
    today,
    isSameYear(date, today) ? 'shortWeekday' : 'medium',
  );
  const phaseText = phase !== 'upcoming' && text.care.appointments.phases[phase];
  const progressText =
    phase === 'upcoming' &&
    prepItems.length > 0 &&
    text.care.preparation.progress(countDoneItems(prepItems), prepItems.length);
  const subtitleLines = [joinDetails(phaseText, `${dayText} ${formatTime(time)}`, progressText), doctorName];

  return (
    <ListRow
      leading={<DateTile date={date} isMuted={status !== 'upcoming'} />}
      title={title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      subtitleColor={phase === 'started' ? 'primaryText' : undefined}
      numberOfLines={4}
      accessibilityLabel={joinLabels(
        title,
        formatDate(date, 'full'),
        formatTime(time),
        doctorName,
        phaseText,
        progressText,
      )}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
