import { StyleSheet, Text, TextInput, type StyleProp, type TextStyle } from 'react-native';
import type { ScaledText } from '../../src/platform/DeviceComponents';

interface ScalableProps {
  style?: StyleProp<TextStyle>;
  maxFontSizeMultiplier?: number | null;
}

/** Enlarges text as a phone does. react-native-web has no font scale and ignores `maxFontSizeMultiplier`. */
export function createScaledText(fontScale: number): ScaledText {
  function scaleStyle({ style, maxFontSizeMultiplier }: ScalableProps): StyleProp<TextStyle> {
    const multiplier = Math.min(fontScale, maxFontSizeMultiplier ?? fontScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
    return [
      style,
      { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier },
    ];
  }

  return {
    Text: (props) => <Text {...props} style={scaleStyle(props)} />,
    TextInput: (props) => <TextInput {...props} style={scaleStyle(props)} />,
    getFontScale: () => fontScale,
  };
}
