import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AmbientBackground } from './AmbientBackground';

const IsInsideFrameContext = createContext(false);

/** True for a screen that is drawn as a pane of another, as in a `SplitView`. */
export function useIsPane(): boolean {
  return useContext(IsInsideFrameContext);
}

/** Draws the ground and keeps clear of the top and side safe areas, unless an outer frame already does. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  if (useIsPane()) return <View style={styles.fill}>{children}</View>;
  return (
    <View style={styles.fill}>
      <AmbientBackground />
      <View style={[styles.fill, { marginTop: top, marginLeft: left, marginRight: right }]}>
        <IsInsideFrameContext value>{children}</IsInsideFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
