import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

interface StepHeaderProps {
  icon: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  message: string | null;
  children?: ReactNode;
}

/** The first card of a step of export or import. It is announced, since steps change within one screen. */
export function StepHeader({ icon, iconColor, title, message, children }: StepHeaderProps): ReactElement {
  const hasLargeText = useHasLargeText();
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      {!hasLargeText && <IconTile icon={icon} color={iconColor} />}
      <View style={styles.texts}>
        <AppText variant="heading" isHeading>
          {title}
        </AppText>
        {message !== null && (
          <AppText variant="label" weight="regular" color="onSurfaceVariant">
            {message}
          </AppText>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
