import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/metrics';
import { CONTENT_COLUMN_STYLE } from './surfaceStyles';

/** The `contentContainerStyle` of a virtualised list. Its end clears the add button and the home bar. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.screen, paddingBottom: 120 };

/** Keeps the error line under the focused field visible too. */
export const FOCUSED_FIELD_MARGIN = 40;

interface ScreenScrollViewProps extends KeyboardAwareScrollViewProps {
  /** Leaves room for the add button after the content. */
  hasAddButton?: boolean;
  /** Pass false inside a container that already moves above the keyboard. */
  isKeyboardAware?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The padded scrolling column of a screen, with the standard gap between its children. */
export function ScreenScrollView({
  hasAddButton = false,
  isKeyboardAware = true,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      enabled={isKeyboardAware}
      bottomOffset={FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle, hasAddButton && LIST_CONTENT_STYLE]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN_STYLE,
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
