import Eraser from 'lucide-react-native/icons/eraser';
import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MOODS } from '../../../domain/observations/observation';
import { SEVERITIES } from '../../../domain/observations/severity';
import { useLocalization } from '../../../hooks/useLocalization';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/themes';
import { useStyles } from '../../../theme/useTheme';
import { AppText } from '../../ui/AppText';
import { Field } from '../../ui/fields/Field';
import { Icon } from '../../ui/Icon';
import { MoodIcon } from '../../ui/MoodIcon';
import { getSelectedStyle, getSurfaceStyle } from '../../ui/surfaceStyles';
import { Touchable } from '../../ui/Touchable';
import type { FieldControl } from './FieldControl';

const SEVERITIES_PER_ROW = 6;

function ScaleButton(props: ComponentProps<typeof Touchable>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      hasHaptic
      {...props}
      style={[styles.button, props['aria-checked'] && styles.selected]}
    />
  );
}

export function SeverityField({ control }: FieldControl): ReactElement {
  const styles = useStyles(createStyles);
  const { common, journal } = useLocalization().text;
  const { field } = useController({ control, name: 'severity' });
  const buttons = SEVERITIES.map((severity) => {
    const isSelected = severity === field.value;
    return (
      <ScaleButton
        key={severity}
        aria-label={common.severityValue(severity)}
        aria-checked={isSelected}
        onPress={() => field.onChange(severity)}
      >
        <AppText
          variant="heading"
          weight={isSelected ? 'extraBold' : 'semiBold'}
          color={isSelected ? 'onPrimary' : 'onSurface'}
        >
          {severity}
        </AppText>
      </ScaleButton>
    );
  });

  return (
    <Field label={common.severity} caption={journal.editor.severityScale}>
      <View role="radiogroup" aria-label={common.severity} style={styles.rows}>
        <View style={styles.row}>{buttons.slice(0, SEVERITIES_PER_ROW)}</View>
        <View style={styles.row}>
          {buttons.slice(SEVERITIES_PER_ROW)}
          <ScaleButton
            role="button"
            aria-label={common.clearField(common.severity)}
            isDisabled={field.value === null}
            onPress={() => field.onChange(null)}
          >
            <Icon icon={Eraser} color="onSurfaceVariant" />
          </ScaleButton>
        </View>
      </View>
    </Field>
  );
}

/** Pressing the selected mood clears it. */
export function MoodField({ control }: FieldControl): ReactElement {
  const styles = useStyles(createStyles);
  const { common, journal } = useLocalization().text;
  const { field } = useController({ control, name: 'mood' });
  return (
    <Field label={common.mood} caption={field.value === null ? undefined : common.moodLabel(field.value)}>
      <View role="radiogroup" aria-label={common.mood} style={styles.row}>
        {MOODS.map((mood) => {
          const isSelected = mood === field.value;
          return (
            <ScaleButton
              key={mood}
              aria-label={journal.moodValue(common.moodLabel(mood))}
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? null : mood)}
            >
              <MoodIcon mood={mood} size={28} color={isSelected ? 'onPrimary' : 'onSurface'} />
            </ScaleButton>
          );
        })}
      </View>
    </Field>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    // A wider gap would take six buttons under 44 points on a 320-point screen.
    rows: { gap: SPACING.xs },
    row: { flexDirection: 'row', gap: SPACING.xs },
    button: {
      ...getSurfaceStyle(theme, RADIUS.control),
      flex: 1,
      minHeight: 48,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selected: getSelectedStyle(theme),
  });
}
