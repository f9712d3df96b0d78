import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { parseDuration, toDurationText } from '../../../domain/observations/duration';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatDuration } from '../../../i18n/formatObservation';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { Field } from '../../ui/fields/Field';
import { TextField } from '../../ui/fields/TextField';
import { TileRow } from '../../ui/TileRow';
import type { FieldControl } from './FieldControl';

const PRESET_MINUTES = [15, 30, 60, 120];
const UNITS = ['hours', 'minutes'] as const;

export function DurationField({ control }: FieldControl): ReactElement {
  const localization = useLocalization();
  const { journal } = localization.text;
  const { field } = useController({ control, name: 'duration' });
  const durationMinutes = parseDuration(field.value);
  return (
    <Field
      label={journal.duration}
      error={durationMinutes === 'invalid' ? journal.editor.invalidDuration : undefined}
    >
      <ChipGroup role="radiogroup" accessibilityLabel={journal.duration}>
        {PRESET_MINUTES.map((presetMinutes) => (
          <Chip
            key={presetMinutes}
            role="radio"
            label={formatDuration(localization, presetMinutes)}
            isSelected={presetMinutes === durationMinutes}
            onPress={() =>
              field.onChange(toDurationText(presetMinutes === durationMinutes ? null : presetMinutes))
            }
          />
        ))}
      </ChipGroup>
      <TileRow minTileWidth={138}>
        {UNITS.map((unit) => (
          <TextField
            key={unit}
            label={journal.editor[unit]}
            isLabelHidden
            suffix={journal.editor[unit]}
            inputMode={unit === 'hours' ? 'decimal' : 'numeric'}
            value={field.value[unit]}
            onChangeText={(text) => field.onChange({ ...field.value, [unit]: text })}
          />
        ))}
      </TileRow>
    </Field>
  );
}
