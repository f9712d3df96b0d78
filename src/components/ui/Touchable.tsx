import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useDevice } from '../../hooks/useDevice';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled' | 'onPress'> {
  onPress: () => void;
  isDisabled?: boolean;
  /** Plays the selection tick on press. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button by default, with a pressed and a disabled state. */
export function Touchable({
  onPress,
  isDisabled = false,
  hasHaptic = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = useDevice();

  function handlePress(): void {
    if (hasHaptic) haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
