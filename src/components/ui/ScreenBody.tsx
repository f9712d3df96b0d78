import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsAboveTabBar } from '../../hooks/useIsAboveTabBar';
import { SPACING } from '../../theme/metrics';
import { AddButton, type AddButtonProps } from './AddButton';
import { ScreenScrollView } from './ScreenScrollView';
import { CONTENT_COLUMN_STYLE } from './surfaceStyles';

export interface ScreenBodyProps {
  children: ReactNode;
  /** Pass false for a body that scrolls itself, such as a list. It then has no padding. */
  isScrollable?: boolean;
  /** Lifts the width limit of a body that is not scrollable. */
  isFullWidth?: boolean;
  addButton?: AddButtonProps;
}

export function ScreenBody({
  children,
  isScrollable = true,
  isFullWidth = false,
  addButton,
  hasFooter = false,
}: ScreenBodyProps & { hasFooter?: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useIsAboveTabBar();
  const paddingBottom = SPACING.xl + (hasFooter || isAboveTabBar ? 0 : insets.bottom);
  return (
    <View style={styles.fill}>
      {isScrollable ? (
        <ScreenScrollView hasAddButton={Boolean(addButton)} contentContainerStyle={{ paddingBottom }}>
          {children}
        </ScreenScrollView>
      ) : (
        <View style={[styles.fill, !isFullWidth && CONTENT_COLUMN_STYLE]}>{children}</View>
      )}
      {addButton && <AddButton {...addButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
