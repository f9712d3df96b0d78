import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, SPACING } from '../../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldErrorProps {
  message: string | undefined;
  /** Limits the text size of an error that never scrolls away. */
  isPinned?: boolean;
}

export function FieldError({ message, isPinned = false }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} color="error" size={18} />
      <AppText
        variant="caption"
        weight="semiBold"
        color="error"
        role="alert"
        maxFontSizeMultiplier={isPinned ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
