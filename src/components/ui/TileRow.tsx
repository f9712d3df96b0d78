import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { SPACING } from '../../theme/metrics';

interface TileRowProps {
  children: ReactNode;
  /** The width at 100% text size under which tiles wrap to another line. */
  minTileWidth?: number;
}

/** Lays tiles out in equal widths and heights. */
export function TileRow({ children, minTileWidth = 88 }: TileRowProps): ReactElement {
  const flexBasis = minTileWidth * useFontScale();
  const tiles = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {tiles.map((tile) => (
        <View key={tile.key} style={[styles.cell, { flexBasis }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  cell: { flexGrow: 1, flexShrink: 1 },
});
