import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { AppointmentFormValues } from '../../domain/appointments/appointmentForm';
import { usePreparationFields } from '../../hooks/care/usePreparation';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from '../ui/Button';
import { Field } from '../ui/fields/Field';
import { FormTextField } from '../ui/fields/formFields';
import { IconButton } from '../ui/IconButton';

export function PreparationField({ control }: { control: Control<AppointmentFormValues> }): ReactElement {
  const { common, care } = useLocalization().text;
  const { fieldKeys, appendField, removeField } = usePreparationFields(control);
  return (
    <Field label={care.preparation.title} caption={common.optional}>
      {fieldKeys.map((fieldKey, index) => {
        const label = care.preparation.itemLabel(index + 1);
        return (
          <FormTextField
            key={fieldKey}
            control={control}
            name={`prepItems.${index}.text`}
            label={label}
            isLabelHidden
            shouldWrap
            placeholder={care.preparation.placeholder}
            returnKeyType="done"
            trailing={
              <IconButton
                icon={X}
                variant="plain"
                label={common.removeItem(label)}
                onPress={() => removeField(index)}
              />
            }
          />
        );
      })}
      <Button variant="secondary" isCompact icon={Plus} label={care.preparation.add} onPress={appendField} />
    </Field>
  );
}
