import type { ReactElement } from 'react';
import type { AppointmentWithDoctor } from '../../domain/appointments/appointment';
import { getAppointmentPhase, getLocalStart } from '../../domain/appointments/appointmentTime';
import { countDoneItems } from '../../domain/appointments/preparation';
import { joinDetails } from '../../domain/text/joinDetails';
import { getDayOfMonth, toLocalDate } from '../../domain/time/localDate';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { formatAppointmentStart, getAppointmentTitle, getDoctorName } from '../../i18n/formatAppointment';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { DateTile } from './DateTile';

interface AppointmentRowProps {
  appointment: AppointmentWithDoctor;
  isSelected?: boolean;
  onPress: () => void;
}

export function AppointmentRow({ appointment, isSelected, onPress }: AppointmentRowProps): ReactElement {
  const localization = useLocalization();
  const currentTime = useCurrentTime();
  const hasLargeText = useHasLargeText();
  const { text, formatDate } = localization;
  const { prepItems, status } = appointment;
  const { date } = getLocalStart(appointment);
  const phase = getAppointmentPhase(appointment, currentTime);

  const title = getAppointmentTitle(text, appointment);
  const doctorName = appointment.title !== '' && getDoctorName(text, appointment);
  const startText = formatAppointmentStart(
    localization,
    appointment,
    toLocalDate(currentTime),
    'shortWeekday',
  );
  const phaseText = phase !== 'upcoming' && text.care.appointments.phases[phase];
  const progressText =
    phase === 'upcoming' &&
    prepItems.length > 0 &&
    text.care.preparation.progress(countDoneItems(prepItems), prepItems.length);
  const subtitleLines = [joinDetails(phaseText, startText, progressText), doctorName];

  return (
    <ListRow
      leading={<DateTile date={date} isMuted={status !== 'upcoming'} />}
      title={title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      subtitleColor={phase === 'started' ? 'primaryText' : undefined}
      numberOfLines={hasLargeText ? 6 : 3}
      accessibilityLabel={joinLabels(
        `${getDayOfMonth(date)} ${formatDate(date, 'shortMonth')}`,
        title,
        ...subtitleLines,
      )}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
