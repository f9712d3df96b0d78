import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <View style={[styles.container, isCompact ? styles.compact : styles.full]}>
      {isCompact ? (
        <IconTile icon={icon} color={iconColor} />
      ) : (
        <View style={styles.halo}>
          <View style={styles.disc}>
            <Icon icon={icon} color={iconColor} size={44} strokeWidth={1.75} />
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
          style={isCompact ? styles.compactAction : styles.action}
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
    compact: { ...getSurfaceStyle(theme), gap: 6, paddingVertical: 20 },
    halo: {
      ...circle,
      width: 156,
      height: 156,
      marginBottom: SPACING.md,
      backgroundColor: theme.isHighContrast ? 'transparent' : `${theme.colors.primary}24`,
    },
    disc: { ...getSurfaceStyle(theme), ...circle, width: 104, height: 104 },
    message: { maxWidth: 340 },
    compactAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
    action: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
  });
}
