import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clampValue } from '../../domain/attachments/geometry';
import { useFontScale } from '../../hooks/useFontScale';
import type { ColorToken } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

/** Icons grow with the text as far as the tiles, pills and ticks around them allow. */
const MAX_SCALE = 1.25;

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
  const scale = clampValue(useFontScale(), 1, MAX_SCALE);
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * scale} strokeWidth={strokeWidth} />
    </View>
  );
}
