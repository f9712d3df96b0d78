import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDevice } from '../../../hooks/useDevice';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { MIN_ROW_HEIGHT, SPACING } from '../../../theme/metrics';
import { THEMES, type Theme } from '../../../theme/themes';
import { ThemeContext, useStyles, useTheme } from '../../../theme/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { FLOATING_SHADOW, getSurfaceStyle } from '../surfaceStyles';
import type { ToastOptions } from '../../../hooks/useOverlayController';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 8_000;
/** Clears a pinned footer, or the tab bar and the add button. */
const BOTTOM_OFFSET = 146;
/** Above the keyboard, only a pinned footer remains to clear. */
const KEYBOARD_OFFSET = 88;

const TONES = {
  success: { icon: CircleCheck, color: 'severityMild' },
  info: { icon: Info, color: 'appointment' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

interface ToastProps {
  options: ToastOptions;
  onHide: () => void;
}

/** Dark in the light theme too, where a white toast would read as a row of the card under it. */
export function Toast(props: ToastProps): ReactElement {
  const theme = useTheme();
  return (
    <ThemeContext value={theme.isDark ? theme : THEMES.dark}>
      <ToastPanel {...props} />
    </ThemeContext>
  );
}

function ToastPanel({ options, onHide }: ToastProps): ReactElement {
  const { message, tone = 'success', action } = options;
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  const { haptics } = useDevice();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const durationMs = action || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    if (tone === 'success') haptics.playSuccess();
  }, [haptics, tone]);

  useEffect(() => {
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onHide]);

  function handleActionPress(): void {
    onHide();
    action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: bottom - KEYBOARD_OFFSET }} style={[styles.layer, { bottom }]}>
      <Animated.View entering={FadeIn.duration(150)} style={styles.container}>
        <View style={[styles.toast, hasLargeText && styles.stacked, !action && styles.passThrough]}>
          <Icon {...TONES[tone]} />
          <AppText variant="label" role={tone === 'error' ? 'alert' : 'status'} style={styles.message}>
            {message}
          </AppText>
          {action && <Button {...action} variant="text" onPress={handleActionPress} />}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

function createStyles(theme: Theme) {
  return StyleSheet.create({
    layer: { position: 'absolute', left: SPACING.screen, right: SPACING.screen, pointerEvents: 'box-none' },
    container: { flexDirection: 'row', justifyContent: 'center', pointerEvents: 'box-none' },
    toast: {
      ...getSurfaceStyle(theme),
      flexShrink: 1,
      maxWidth: 480,
      minHeight: MIN_ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.cardGap,
      paddingHorizontal: SPACING.lg,
      borderColor: theme.colors.outline,
      backgroundColor: theme.colors.surfaceVariant,
      boxShadow: FLOATING_SHADOW,
    },
    stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 0, paddingTop: SPACING.md },
    passThrough: { pointerEvents: 'none' },
    message: { flexShrink: 1, paddingVertical: SPACING.md },
  });
}
