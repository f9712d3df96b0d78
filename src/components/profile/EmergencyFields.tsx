import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/fields/Field';
import { FormTextField } from '../ui/fields/formFields';
import type { ProfileFieldsProps } from './profileFieldGroups';

export function EmergencyFields({ control, setFocus }: ProfileFieldsProps): ReactElement {
  const { fields, placeholders, contacts: labels } = useLocalization().text.profile;
  const { fields: contacts, append, remove } = useFieldArray({ control, name: 'emergencyContacts' });
  return (
    <>
      <FormTextField
        control={control}
        name="emergencyNotes"
        label={fields.emergencyNotes}
        placeholder={placeholders.emergencyNotes}
        multiline
      />
      <Field label={fields.emergencyContacts}>
        {contacts.map(({ id }, index) => (
          <Card key={id} style={styles.contact}>
            <FormTextField
              control={control}
              name={`emergencyContacts.${index}.name`}
              label={labels.name(index + 1)}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(`emergencyContacts.${index}.phone`)}
            />
            <FormTextField
              control={control}
              name={`emergencyContacts.${index}.phone`}
              label={labels.phone(index + 1)}
              inputMode="tel"
              returnKeyType="done"
            />
            <Button
              variant="text"
              label={labels.remove(index + 1)}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          </Card>
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          isCompact
          label={labels.add}
          onPress={() => append({ name: '', phone: '' })}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  contact: { gap: SPACING.md, paddingBottom: SPACING.xs },
  removeButton: { alignSelf: 'flex-start', marginTop: -SPACING.sm },
});
