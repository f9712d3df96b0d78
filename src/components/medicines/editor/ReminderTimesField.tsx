import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { LocalTime } from '../../../domain/time/localDate';
import type { TreatmentFormValues } from '../../../domain/treatments/treatmentForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { Chip } from '../../ui/Chip';
import { Field } from '../../ui/fields/Field';
import { TimePrompt } from '../../ui/fields/TimePrompt';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { joinLabels } from '../../ui/joinLabels';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { TileRow } from '../../ui/TileRow';

const TIME_PRESETS = [
  ['08:00'],
  ['08:00', '20:00'],
  ['08:00', '14:00', '20:00'],
  ['08:00', '12:00', '18:00', '22:00'],
];

export function ReminderTimesField(): ReactElement {
  const { text, formatTime } = useLocalization();
  const { field } = useController<TreatmentFormValues, 'reminderTimes'>({ name: 'reminderTimes' });
  // `editedTime` is null while a time is being added.
  const [prompt, setPrompt] = useState<{ editedTime: LocalTime | null } | null>(null);
  const labels = text.medicines.editor;
  const times = field.value;

  function replaceTime(oldTime: LocalTime | null, newTimes: LocalTime[]): void {
    field.onChange([...new Set([...times.filter((time) => time !== oldTime), ...newTimes])].sort());
  }

  return (
    <Field label={labels.reminderTimes} caption={times.length === 0 ? labels.presetsCaption : undefined}>
      {times.length === 0 && (
        <TileRow minTileWidth={56}>
          {TIME_PRESETS.map((preset) => (
            <Chip
              key={preset.length}
              label={labels.timeCount(preset.length)}
              accessibilityLabel={labels.timesPerDay(preset.length)}
              onPress={() => field.onChange(preset)}
            />
          ))}
        </TileRow>
      )}
      <RowGroup>
        {times.map((time) => (
          <ListRow
            key={time}
            leading={<Icon icon={Bell} color="primaryText" />}
            title={formatTime(time)}
            accessibilityLabel={joinLabels(labels.reminderTime, formatTime(time))}
            onPress={() => setPrompt({ editedTime: time })}
            actions={
              <IconButton
                icon={X}
                variant="plain"
                label={text.common.removeItem(formatTime(time))}
                onPress={() => replaceTime(time, [])}
              />
            }
          />
        ))}
        <ListRow
          leading={<Icon icon={Plus} color="primaryText" />}
          title={labels.addTime}
          titleColor="primaryText"
          hasChevron={false}
          onPress={() => setPrompt({ editedTime: null })}
        />
      </RowGroup>
      {prompt && (
        <TimePrompt
          title={labels.reminderTime}
          initialTime={prompt.editedTime}
          onConfirm={(time) => replaceTime(prompt.editedTime, [time])}
          onClose={() => setPrompt(null)}
        />
      )}
    </Field>
  );
}
