import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { joinLabels } from './joinLabels';

/** The width at 100% text size under which a summary tile wraps to another line. */
const MIN_SUMMARY_WIDTH = 132;

interface FigureTileProps {
  label: string;
  value: string;
  /** `figure` puts a large number above its label; `summary` puts a short text under its label. */
  variant?: 'figure' | 'summary';
  icon?: LucideIcon;
  iconColor?: ColorToken;
  onPress?: () => void;
}

/** One key value with its label, for a `TileRow` or, as a `summary`, for any wrapping row. */
export function FigureTile({
  label,
  value,
  variant = 'figure',
  icon,
  iconColor = 'primaryText',
  onPress,
}: FigureTileProps): ReactElement {
  const fontScale = useFontScale();
  const isFigure = variant === 'figure';
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={isFigure ? joinLabels(value, label) : joinLabels(label, value)}
      style={[styles.tile, !isFigure && { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
    >
      {isFigure && <AppText variant="figure">{value}</AppText>}
      <View style={styles.labelRow}>
        {icon && <Icon icon={icon} color={iconColor} size={17} />}
        <AppText variant="caption" color="onSurfaceVariant" style={styles.label}>
          {label}
        </AppText>
      </View>
      {!isFigure && <AppText variant="label">{value}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
