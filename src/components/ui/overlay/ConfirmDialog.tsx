import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLocalization } from '../../../hooks/useLocalization';
import { RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/themes';
import { useStyles } from '../../../theme/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { getSurfaceStyle } from '../surfaceStyles';
import { Backdrop } from './Backdrop';
import type { ConfirmOptions } from '../../../hooks/useOverlayController';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles(createStyles);
  const { text } = useLocalization();
  const insets = useSafeAreaInsets();
  const handleCancel = (): void => onAnswer(false);
  useAnnouncement(title);

  return (
    <>
      <Backdrop onDismiss={handleCancel} />
      <View style={[styles.layer, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View
          role="alertdialog"
          aria-modal
          aria-label={title}
          testID="dialog"
          entering={FadeIn.duration(150)}
          onAccessibilityEscape={handleCancel}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.texts}>
              <AppText variant="headline" isHeading>
                {title}
              </AppText>
              {message ? <AppText color="onSurfaceVariant">{message}</AppText> : null}
            </View>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'dangerFilled' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel ?? text.common.cancel} variant="secondary" onPress={handleCancel} />
          </ScrollView>
        </Animated.View>
      </View>
    </>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    layer: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: 20,
      pointerEvents: 'box-none',
    },
    dialog: { ...getSurfaceStyle(theme, RADIUS.sheet), width: '100%', maxWidth: 400, flexShrink: 1 },
    content: { gap: SPACING.sm, padding: 20 },
    texts: { gap: SPACING.sm, padding: SPACING.xs, paddingBottom: SPACING.md },
  });
}
