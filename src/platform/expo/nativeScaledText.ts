import { PixelRatio, Text, TextInput } from 'react-native';
import type { ScaledText } from '../DeviceComponents';

export const nativeScaledText: ScaledText = {
  Text,
  TextInput,
  getFontScale: () => PixelRatio.getFontScale(),
};
