import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Appointment } from '../../domain/appointments/appointment';
import {
  createAppointmentFormSchema,
  toAppointmentFields,
  type AppointmentFormValues,
} from '../../domain/appointments/appointmentForm';
import { hasPendingReminder } from '../../domain/appointments/appointmentTime';
import { toLocalDate } from '../../domain/time/localDate';
import { useSaveAppointment } from '../../hooks/care/useAppointments';
import { useDoctors } from '../../hooks/care/useDoctors';
import { useRequestReminderPermission } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { FormDateField, FormSuggestionField, FormTextField, FormTimeField } from '../ui/fields/formFields';
import { FormScreen } from '../ui/FormScreen';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TileRow } from '../ui/TileRow';
import { DoctorField } from './DoctorField';
import { PreparationField } from './PreparationField';
import { ReminderField } from './ReminderField';

interface AppointmentFormProps {
  /** Null for a new appointment. */
  appointment: Appointment | null;
  initialValues: AppointmentFormValues;
  /** The appointment from which the initial preparation items are carried. */
  sourceAppointmentId: string | undefined;
  /** The doctor who was added while this form was open. */
  addedDoctorId: string | undefined;
  /** Must leave the screen. */
  onSaved: (appointmentId: string) => void;
}

export function AppointmentForm({
  appointment,
  initialValues,
  sourceAppointmentId,
  addedDoctorId,
  onSaved,
}: AppointmentFormProps): ReactElement {
  const { common, care } = useLocalization().text;
  const { appointments } = care;
  const currentTime = useCurrentTime();
  const requestReminderPermission = useRequestReminderPermission();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const doctorsQuery = useDoctors();
  const saveMutation = useSaveAppointment();
  const maximumDate = appointment?.status === 'done' ? toLocalDate(currentTime) : undefined;
  const { control, handleSubmit, setValue, formState } = useForm<AppointmentFormValues>({
    defaultValues: initialValues,
    resolver: yupResolver(createAppointmentFormSchema({ maximumDate, messages: appointments })),
  });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);
  const doctorId = useWatch({ control, name: 'doctorId' });
  const doctorAddress = doctorsQuery.data?.find(({ id }) => id === doctorId)?.address;

  useEffect(() => {
    if (addedDoctorId !== undefined) setValue('doctorId', addedDoctorId, { shouldDirty: true });
  }, [addedDoctorId, setValue]);

  async function saveValues(values: AppointmentFormValues): Promise<void> {
    const fields = toAppointmentFields(values, appointment);
    const savedAppointment = await saveMutation.mutateAsync({
      appointmentId: appointment?.id,
      fields,
      sourceAppointmentId,
    });
    showToast({ message: common.saved });
    leaveScreen(() => onSaved(savedAppointment.id));
    if (hasPendingReminder(savedAppointment, currentTime)) requestReminderPermission();
  }

  return (
    <FormScreen
      title={appointment ? appointments.edit : appointments.newTitle}
      isSaving={formState.isSubmitting || saveMutation.isSuccess}
      onSave={() => void handleSubmit(saveValues)().catch(showError)}
    >
      <TileRow minTileWidth={150}>
        <FormDateField control={control} name="date" label={common.date} placeholder={common.choose} />
        <FormTimeField control={control} name="time" label={common.time} />
      </TileRow>
      <QueryBoundary query={doctorsQuery} isCompact>
        {(doctors) => (
          <DoctorField
            doctors={doctors}
            doctorId={doctorId}
            onChange={(value) => setValue('doctorId', value, { shouldDirty: true })}
          />
        )}
      </QueryBoundary>
      <FormTextField
        control={control}
        name="title"
        shouldWrap
        label={appointments.reason}
        caption={common.optional}
        placeholder={appointments.reasonPlaceholder}
        returnKeyType="done"
      />
      <FormSuggestionField
        control={control}
        name="place"
        shouldWrap
        label={appointments.place}
        caption={common.optional}
        suggestions={doctorAddress ? [doctorAddress.replace(/\s*\n\s*/g, ', ')] : []}
        returnKeyType="done"
      />
      {(appointment?.status ?? 'upcoming') === 'upcoming' && <ReminderField control={control} />}
      <PreparationField control={control} />
    </FormScreen>
  );
}
