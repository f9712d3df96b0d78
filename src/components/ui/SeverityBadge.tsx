import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getSeverityColorTokens } from '../../theme/severityColors';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

interface SeverityBadgeProps {
  /** `null` draws a dash, so that rows without a severity stay aligned. */
  severity: number | null;
}

export function SeverityBadge({ severity }: SeverityBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text } = useLocalization();
  const badgeStyle = [styles.badge, { backgroundColor: colors.surfaceVariant }];
  if (severity === null) {
    return (
      <View aria-hidden style={badgeStyle}>
        <View style={[styles.dash, { backgroundColor: colors.outline }]} />
      </View>
    );
  }

  const colorTokens = getSeverityColorTokens(severity);
  return (
    <View accessible role="img" aria-label={text.common.severityValue(severity)} style={badgeStyle}>
      <View style={[styles.dot, { backgroundColor: colors[colorTokens.fill] }]} />
      <AppText variant="heading" color={colorTokens.text} isTabular>
        {severity}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 54,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  dot: { width: 9, height: 9, borderRadius: RADIUS.full },
  dash: { width: 12, height: 2, borderRadius: RADIUS.full },
});
