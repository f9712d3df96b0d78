import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteDoctor, useDoctor } from '../../hooks/care/useDoctors';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { RecordFallbackScreen } from '../ui/RecordFallbackScreen';
import { SectionHeader } from '../ui/SectionHeader';
import { StackScreen } from '../ui/StackScreen';
import { AppointmentList } from './AppointmentList';
import { DoctorContactCard } from './DoctorContactCard';

interface DoctorDetailProps {
  doctorId: string;
  onDeleted: () => void;
}

/** A whole screen on a phone, and the detail pane on a tablet. */
export function DoctorDetail({ doctorId, onDeleted }: DoctorDetailProps): ReactElement {
  const { common, care } = useLocalization().text;
  const navigation = useAppNavigation();
  const doctorQuery = useDoctor(doctorId);
  const confirmDelete = useConfirmedDelete(useDeleteDoctor(), onDeleted);
  const doctor = doctorQuery.data;
  if (!doctor) {
    return (
      <RecordFallbackScreen
        title={care.doctors.title}
        missingTitle={care.doctors.missing}
        query={doctorQuery}
      />
    );
  }

  function openEditor(): void {
    navigation.navigate('DoctorEditor', { doctorId });
  }

  return (
    <StackScreen
      title={care.doctors.title}
      actions={<IconButton icon={Pencil} label={care.doctors.edit} onPress={openEditor} />}
      footer={
        <Button
          icon={CalendarPlus}
          label={care.appointments.add}
          onPress={() => navigation.navigate('AppointmentEditor', { doctorId })}
        />
      }
    >
      <View style={styles.heading}>
        <AppText variant="figure" isHeading>
          {doctor.name}
        </AppText>
        {doctor.specialty !== '' && <AppText color="onSurfaceVariant">{doctor.specialty}</AppText>}
      </View>
      <DoctorContactCard doctor={doctor} onEdit={openEditor} />
      {doctor.notes !== '' && (
        <>
          <SectionHeader title={common.notes} />
          <Card>
            <AppText selectable>{doctor.notes}</AppText>
          </Card>
        </>
      )}
      <AppointmentList
        doctorId={doctorId}
        onSelect={(appointmentId) => navigation.push('AppointmentDetail', { appointmentId })}
      />
      <Button
        variant="danger"
        isCompact
        icon={Trash}
        label={care.doctors.delete}
        onPress={() =>
          void confirmDelete(doctorId, {
            title: care.doctors.deleteTitle(doctor.name),
            message: care.doctors.deleteMessage,
          })
        }
        style={styles.deleteButton}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.xs, gap: 2 },
  deleteButton: { marginTop: SPACING.md },
});
