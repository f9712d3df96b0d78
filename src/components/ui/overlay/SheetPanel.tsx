import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFocusedFieldScroll } from '../../../hooks/useFocusedFieldScroll';
import { useLocalization } from '../../../hooks/useLocalization';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '../../../theme/metrics';
import type { Theme } from '../../../theme/themes';
import { useStyles } from '../../../theme/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScreenFooter } from '../ScreenFooter';
import { FOCUSED_FIELD_MARGIN, ScreenScrollView } from '../ScreenScrollView';
import { CONTENT_COLUMN_STYLE } from '../surfaceStyles';
import { Backdrop } from './Backdrop';

const CLOSE_DRAG_DISTANCE = 90;
const CLOSE_DRAG_VELOCITY = 900;

export interface SheetPanelProps {
  title: string;
  /** Called by the close button, the backdrop, a drag down and Android Back. */
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** Takes the full height whatever the content, so that filtering a list does not resize the sheet. */
  isFullHeight?: boolean;
}

export function SheetPanel({
  title,
  onClose,
  children,
  footer,
  isFullHeight = false,
}: SheetPanelProps): ReactElement {
  const styles = useStyles(createStyles);
  const { text } = useLocalization();
  const insets = useSafeAreaInsets();
  const { scrollRef, handleLayout } = useFocusedFieldScroll(FOCUSED_FIELD_MARGIN);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: SPACING.sm,
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) onClose();
    },
  });
  useAnnouncement(title);

  return (
    <>
      <Backdrop onDismiss={onClose} />
      <Animated.View
        entering={SlideInDown.duration(240)}
        exiting={SlideOutDown.duration(200)}
        style={styles.layer}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.layer, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            testID="sheet"
            onAccessibilityEscape={onClose}
            style={[styles.panel, isFullHeight && styles.fullHeightPanel, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <AppText
                    variant="headline"
                    isHeading
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton icon={X} label={text.common.close} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScreenScrollView
              ref={scrollRef}
              isKeyboardAware={false}
              onLayout={handleLayout}
              contentContainerStyle={{
                gap: SPACING.md,
                paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom),
              }}
            >
              {children}
            </ScreenScrollView>
            {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

function createStyles({ colors, borderWidth }: Theme) {
  return StyleSheet.create({
    layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
      ...CONTENT_COLUMN_STYLE,
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      borderWidth,
      borderBottomWidth: 0,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.background,
    },
    fullHeightPanel: { flexGrow: 1 },
    header: { gap: SPACING.xs, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.outline,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1, paddingLeft: SPACING.xs },
  });
}
