import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { CONTENT_COLUMN_STYLE } from './surfaceStyles';

/** The `contentContainerStyle` of a virtualised list. Its end clears the add button and the home bar. */
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.screen, paddingBottom: 120 };

export const SCROLL_CONTENT_STYLE: ViewStyle = {
  ...CONTENT_COLUMN_STYLE,
  flexGrow: 1,
  gap: SPACING.cardGap,
  paddingHorizontal: SPACING.screen,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.xl,
};

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Leaves room for the add button after the content. */
  hasAddButton?: boolean;
  ref?: Ref<ScrollViewInstance>;
}

/** The padded scrolling column of a screen, with the standard gap between its children. */
export function ScreenScrollView({
  hasAddButton = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        SCROLL_CONTENT_STYLE,
        contentContainerStyle,
        hasAddButton && LIST_CONTENT_STYLE,
      ]}
    />
  );
}
