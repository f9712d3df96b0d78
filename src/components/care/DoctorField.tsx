import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Doctor } from '../../domain/doctors/doctor';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../ui/Button';
import { ChoiceField, type ChoiceOption } from '../ui/fields/ChoiceField';
import { Field } from '../ui/fields/Field';

interface DoctorFieldProps {
  doctors: readonly Doctor[];
  doctorId: string | null;
  onChange: (doctorId: string | null) => void;
}

export function DoctorField({ doctors, doctorId, onChange }: DoctorFieldProps): ReactElement {
  const { common, care } = useLocalization().text;
  const navigation = useAppNavigation();
  const fieldProps = { label: care.doctors.title, caption: common.optional };
  const addAction = {
    icon: Plus,
    label: care.doctors.add,
    onPress: () => navigation.navigate('DoctorEditor', { isForAppointment: true }),
  };
  const options: ChoiceOption<string>[] = doctors.map(({ id, name, specialty }) => ({
    value: id,
    label: name,
    description: specialty,
  }));
  if (doctorId !== null && !doctors.some(({ id }) => id === doctorId)) {
    options.push({ value: doctorId, label: care.doctors.unknown });
  }

  if (options.length === 0) {
    return (
      <Field {...fieldProps}>
        <Button variant="secondary" isCompact {...addAction} />
      </Field>
    );
  }
  return (
    <View>
      <ChoiceField
        {...fieldProps}
        presentation="sheet"
        options={options}
        value={doctorId}
        onChange={onChange}
        onClear={() => onChange(null)}
      />
      <Button variant="text" {...addAction} style={styles.addButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginBottom: -10 },
});
