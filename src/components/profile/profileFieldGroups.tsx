import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { DIAGNOSES, SEXES } from '../../domain/profile/profile';
import type { ProfileFormValues } from '../../domain/profile/profileForm';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import {
  FormChoiceField,
  FormDateField,
  FormLabelListField,
  FormSuggestionField,
  FormTextField,
} from '../ui/fields/formFields';

const EARLIEST_DATE = '1900-01-01';
/** Starts the picker decades back, where most dates of birth are. */
const INITIAL_BIRTH_DATE = '1985-01-01';

export type ProfileFieldsProps = Pick<UseFormReturn<ProfileFormValues>, 'control' | 'setFocus'>;

export function IdentityFields({ control }: ProfileFieldsProps): ReactElement {
  const { fields, sexes, bloodGroups, weightUnit } = useLocalization().text.profile;
  const today = useToday();
  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={fields.fullName}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={fields.birthDate}
        initialDate={INITIAL_BIRTH_DATE}
        minimumDate={EARLIEST_DATE}
        maximumDate={today}
        isClearable
      />
      <FormChoiceField
        control={control}
        name="sex"
        label={fields.sex}
        options={SEXES.map((value) => ({ value, label: sexes[value] }))}
        isClearable
      />
      <FormSuggestionField
        control={control}
        name="bloodGroup"
        label={fields.bloodGroup}
        suggestions={bloodGroups}
        maxSuggestionCount={bloodGroups.length}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="weightKg"
        label={fields.weightKg}
        suffix={weightUnit}
        inputMode="decimal"
        returnKeyType="done"
      />
    </>
  );
}

export function DiagnosisFields({ control }: ProfileFieldsProps): ReactElement {
  const { fields, diagnoses, placeholders } = useLocalization().text.profile;
  const today = useToday();
  return (
    <>
      <FormChoiceField
        control={control}
        name="diagnosis"
        label={fields.diagnosis}
        options={DIAGNOSES.map((value) => ({ value, label: diagnoses[value] }))}
        isClearable
      />
      <FormDateField
        control={control}
        name="diagnosisDate"
        label={fields.diagnosisDate}
        minimumDate={EARLIEST_DATE}
        maximumDate={today}
        isClearable
      />
      <FormTextField
        control={control}
        name="diagnosisDetails"
        label={fields.diagnosisDetails}
        placeholder={placeholders.diagnosisDetails}
        multiline
      />
      <FormTextField
        control={control}
        name="history"
        label={fields.history}
        placeholder={placeholders.history}
        multiline
      />
    </>
  );
}

/** Medicines have no suggestions: the app has no list of drugs to avoid. */
export function ReactionFields({ control }: ProfileFieldsProps): ReactElement {
  const { profile, journal } = useLocalization().text;
  const { fields, placeholders } = profile;
  const { commonTriggers, triggerGroups } = journal.vocabulary;
  return (
    <>
      <FormLabelListField
        control={control}
        name="allergies"
        label={fields.allergies}
        placeholder={placeholders.allergies}
      />
      <FormLabelListField
        control={control}
        name="triggers"
        label={fields.triggers}
        placeholder={placeholders.triggers}
        suggestions={[...commonTriggers, ...triggerGroups.flatMap(({ labels }) => labels)]}
      />
      <FormLabelListField
        control={control}
        name="medicinesToAvoid"
        label={fields.medicinesToAvoid}
        placeholder={placeholders.medicine}
      />
      <FormLabelListField
        control={control}
        name="medicinesTolerated"
        label={fields.medicinesTolerated}
        placeholder={placeholders.medicine}
      />
    </>
  );
}
