import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFutureAppointments } from '../../hooks/care/useAppointments';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { formatAppointmentStart } from '../../i18n/formatAppointment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FigureTile } from '../ui/FigureTile';

/** Renders nothing without a future appointment. */
export function NextVisitTile(): ReactElement | null {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const today = useToday();
  const [appointment] = useFutureAppointments();
  if (!appointment) return null;

  return (
    <View style={styles.tile}>
      <FigureTile
        variant="summary"
        icon={Stethoscope}
        iconColor="appointment"
        label={localization.text.care.appointments.nextVisit}
        value={formatAppointmentStart(localization, appointment, today, 'shortWeekdayDayMonth')}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
