import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { joinLabels } from './joinLabels';
import type { LabeledAction } from './LabeledAction';

const TONES = {
  info: { icon: Info, color: 'appointment', borderColor: 'outlineVariant' },
  warning: { icon: TriangleAlert, color: 'primaryText', borderColor: 'severityModerateFill' },
  error: { icon: CircleAlert, color: 'error', borderColor: 'error' },
} satisfies Record<string, { icon: LucideIcon; color: ColorToken; borderColor: ColorToken }>;

interface NoticeProps {
  message: string;
  title?: string;
  /** An `error` is announced when it appears. */
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: LabeledAction;
  onDismiss?: () => void;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { text } = useLocalization();
  const hasLargeText = useHasLargeText();
  const appearance = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? joinLabels(title, message) : undefined);

  return (
    <Card
      style={[styles.notice, hasLargeText && styles.stacked, { borderColor: colors[appearance.borderColor] }]}
    >
      <Icon icon={icon ?? appearance.icon} color={appearance.color} />
      <View style={!hasLargeText && styles.content}>
        <View accessible role={isError ? 'alert' : undefined} style={styles.texts}>
          {title ? <AppText variant="section">{title}</AppText> : null}
          <AppText variant="label" weight="regular">
            {message}
          </AppText>
        </View>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {onDismiss && (
        <View style={hasLargeText ? styles.cornerButton : styles.dismissButton}>
          <IconButton icon={X} variant="plain" label={text.common.close} onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: 14 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  content: { flex: 1 },
  texts: { gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACING.xs, marginBottom: -10 },
  dismissButton: { margin: -SPACING.md },
  cornerButton: { position: 'absolute', top: 0, right: 0 },
});
