import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import type { LabeledAction } from './LabeledAction';
import { getSurfaceStyle } from './surfaceStyles';

/** In a shorter window, the large icon would push the action out of view. */
const MIN_HALO_WINDOW_HEIGHT = 680;

interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  message?: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
  /** Draws a small card, for one empty section of a screen that has other content. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** Fills and centres itself in a scrolling screen body. */
export function EmptyState({
  icon,
  iconColor = 'primaryText',
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const isCondensed = useWindowDimensions().height < MIN_HALO_WINDOW_HEIGHT || hasLargeText;
  return (
    <View style={[styles.container, isCompact ? styles.compact : [styles.full, isCondensed && styles.tight]]}>
      {isCompact ? (
        <IconTile icon={icon} color={iconColor} />
      ) : (
        <View style={!isCondensed && styles.halo}>
          <View style={[styles.disc, isCondensed && styles.smallDisc]}>
            <Icon icon={icon} color={iconColor} size={isCondensed ? 30 : 44} strokeWidth={1.75} />
          </View>
        </View>
      )}
      <AppText variant={isCompact ? 'row' : 'headline'} align="center" isHeading>
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color="onSurfaceVariant"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'text' : 'primary'}
          style={isCompact ? styles.compactAction : [styles.action, isCondensed && styles.tightAction]}
        />
      )}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
      {children}
    </View>
  );
}

function createStyles(theme: Theme) {
  const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full } as const;
  return StyleSheet.create({
    container: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
    full: { flexGrow: 1 },
    tight: { paddingHorizontal: SPACING.xs, paddingVertical: 0 },
    compact: { ...getSurfaceStyle(theme), gap: 6, paddingVertical: 20 },
    halo: {
      ...circle,
      width: 156,
      height: 156,
      marginBottom: SPACING.md,
      backgroundColor: theme.isHighContrast ? 'transparent' : `${theme.colors.primary}24`,
    },
    disc: { ...getSurfaceStyle(theme), ...circle, width: 104, height: 104 },
    smallDisc: { width: 68, height: 68, marginBottom: SPACING.xs },
    message: { maxWidth: 340 },
    compactAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
    action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
    tightAction: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  });
}
