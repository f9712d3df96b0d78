import { useEffect, useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useTheme } from '../../../theme/useTheme';

/** Dims what is under a sheet or dialog, closes its keyboard, and calls `onDismiss` on a tap or Android Back. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { colors } = useTheme();
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  // A layout effect runs before a field of the sheet takes the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(180)}
      exiting={FadeOut.duration(180)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
