import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileSharing } from '../../hooks/documents/useFileSharing';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface ShareFooterProps {
  sharing: FileSharing;
  /** Icon buttons beside Share. */
  children?: ReactNode;
}

/** The Share button of a viewer, with the file's location on a device that cannot share. */
export function ShareFooter({ sharing, children }: ShareFooterProps): ReactElement {
  const { documents, common } = useLocalization().text;
  const { shareFile, isSharing, unsharedFileUri } = sharing;
  useAnnouncement(unsharedFileUri ? documents.sharing.unavailable : undefined);
  return (
    <>
      {unsharedFileUri && (
        <View role="alert">
          <AppText variant="label">{documents.sharing.unavailable}</AppText>
          <AppText variant="caption" color="onSurfaceVariant" selectable>
            {unsharedFileUri}
          </AppText>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          label={common.share}
          icon={Share}
          isBusy={isSharing}
          onPress={shareFile}
          style={styles.share}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  share: { flex: 1 },
});
