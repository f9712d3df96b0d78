import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon. Its meaning belongs in the label of the control or row that contains it. */
export function Icon({
  icon: Glyph,
  color = 'onSurface',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
