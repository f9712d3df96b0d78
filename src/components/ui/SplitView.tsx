import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { ScreenFrame } from './ScreenFrame';

interface SplitViewProps {
  /** Usually a `TabScreen`. It stays mounted when the window changes size. */
  list: ReactNode;
  /** Usually a `StackScreen`, or an `EmptyState` while nothing is selected. Shown on tablets only. */
  detail: ReactNode;
}

export function SplitView({ list, detail }: SplitViewProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTablet = useIsTablet();
  // In a narrowed window the pane is hidden but stays mounted, so a sheet that it opened keeps its text.
  const [tabletDetail, setTabletDetail] = useState<ReactNode>(null);
  if (isTablet && detail !== tabletDetail) setTabletDetail(detail);
  const hasDetail = isTablet && Boolean(detail);
  return (
    <ScreenFrame>
      <View style={styles.panes}>
        <View style={hasDetail ? styles.listBesideDetail : styles.listAlone}>{list}</View>
        <View style={hasDetail ? styles.detail : styles.hidden}>{tabletDetail}</View>
      </View>
    </ScreenFrame>
  );
}

function createStyles({ colors, borderWidth }: Theme) {
  return StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    listAlone: { flex: 1 },
    listBesideDetail: { width: '42%', minWidth: 350, maxWidth: 440 },
    hidden: { display: 'none' },
    detail: { flex: 1, borderLeftWidth: borderWidth, borderLeftColor: colors.outlineVariant },
  });
}
