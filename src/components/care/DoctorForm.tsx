import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { Doctor } from '../../domain/doctors/doctor';
import {
  createDoctorFormSchema,
  toDoctorFields,
  toDoctorFormValues,
  type DoctorFormValues,
} from '../../domain/doctors/doctorForm';
import { useSaveDoctor } from '../../hooks/care/useDoctors';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { FormSuggestionField, FormTextField } from '../ui/fields/formFields';
import { FormScreen } from '../ui/FormScreen';

interface DoctorFormProps {
  /** Null for a new doctor. */
  doctor: Doctor | null;
  /** Must leave the screen. */
  onSaved: (doctorId: string) => void;
}

export function DoctorForm({ doctor, onSaved }: DoctorFormProps): ReactElement {
  const { text, locale } = useLocalization();
  const { doctors, phoneErrors } = text.care;
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const saveMutation = useSaveDoctor();
  const { control, handleSubmit, setFocus, formState } = useForm<DoctorFormValues>({
    defaultValues: toDoctorFormValues(doctor, locale.regionCode),
    resolver: yupResolver(createDoctorFormSchema(locale.regionCode, { ...doctors, phoneErrors })),
  });
  const { leaveScreen } = useDiscardGuard(formState.isDirty);

  async function saveValues(values: DoctorFormValues): Promise<void> {
    const fields = toDoctorFields(values, locale.regionCode);
    const savedDoctor = await saveMutation.mutateAsync({ doctorId: doctor?.id, fields });
    showToast({ message: text.common.saved });
    leaveScreen(() => onSaved(savedDoctor.id));
  }

  function getNextFieldProps(
    nextName: keyof DoctorFormValues,
  ): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextName) };
  }

  return (
    <FormScreen
      title={doctor ? doctors.edit : doctors.newTitle}
      isSaving={formState.isSubmitting || saveMutation.isSuccess}
      onSave={() => void handleSubmit(saveValues)().catch(showError)}
    >
      <FormTextField
        control={control}
        name="name"
        label={doctors.name}
        autoFocus={doctor === null}
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps('specialty')}
      />
      <FormSuggestionField
        control={control}
        name="specialty"
        label={doctors.specialty}
        suggestions={doctors.specialties}
        maxSuggestionCount={4}
        {...getNextFieldProps('phone')}
      />
      <FormTextField
        control={control}
        name="phone"
        label={doctors.phone}
        inputMode="tel"
        {...getNextFieldProps('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={doctors.email}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...getNextFieldProps('address')}
      />
      <FormTextField control={control} name="address" label={doctors.address} multiline />
      <FormTextField control={control} name="notes" label={text.common.notes} multiline />
    </FormScreen>
  );
}
