import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { getSurfaceStyle } from './surfaceStyles';

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children, style }: RowGroupProps): ReactElement {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.group, style]}>
      {rows.map((row, rowIndex) => (
        <View key={row.key} style={rowIndex > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a `RowGroup`, for virtualised lists. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>{children}</View>
  );
}

function createStyles(theme: Theme) {
  const { colors, borderWidth } = theme;
  return StyleSheet.create({
    group: { ...getSurfaceStyle(theme), overflow: 'hidden' },
    divider: { borderTopWidth: borderWidth, borderTopColor: colors.outlineVariant },
    item: { ...getSurfaceStyle(theme, 0), borderBottomWidth: 0, overflow: 'hidden' },
    firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastItem: {
      borderBottomWidth: borderWidth,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
}
