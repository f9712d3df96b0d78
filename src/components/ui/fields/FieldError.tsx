import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SPACING } from '../../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon icon={CircleAlert} color="error" size={18} />
      <AppText variant="caption" weight="semiBold" color="error" role="alert" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
