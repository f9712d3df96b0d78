import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  /** Draws a thin square bar, for the top edge of a `RowGroup`. */
  isFlush?: boolean;
}

export function ProgressBar({ progress, label, isFlush = false }: ProgressBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const percentage = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isFlush && styles.flushTrack]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

function createStyles({ colors, isHighContrast }: Theme) {
  return StyleSheet.create({
    track: {
      height: 10,
      alignSelf: 'stretch',
      overflow: 'hidden',
      borderRadius: RADIUS.full,
      borderWidth: isHighContrast ? 1 : 0,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceVariant,
    },
    flushTrack: { height: 5, borderRadius: 0, borderWidth: 0 },
    fill: { flex: 1, backgroundColor: colors.primary },
  });
}
