import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { CONTENT_COLUMN_STYLE } from './surfaceStyles';

/** The bar that pins the main action of a screen or sheet above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function createStyles({ colors, borderWidth }: Theme) {
  return StyleSheet.create({
    footer: {
      backgroundColor: colors.surface,
      borderTopWidth: borderWidth,
      borderTopColor: colors.outlineVariant,
    },
    content: {
      ...CONTENT_COLUMN_STYLE,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.screen,
      paddingVertical: SPACING.md,
    },
  });
}
