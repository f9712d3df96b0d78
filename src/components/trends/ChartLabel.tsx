import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { useChartFontSize } from '../../hooks/trends/useChartFontSize';
import type { ColorToken } from '../../theme/palettes';
import { FONT_FAMILIES, type FontWeight } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

interface ChartLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'middle' | 'end';
  color?: ColorToken;
  weight?: FontWeight;
  children: string | number;
}

export function ChartLabel({
  x,
  y,
  anchor = 'middle',
  color = 'onSurfaceVariant',
  weight = 'regular',
  children,
}: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = useChartFontSize();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={FONT_FAMILIES[weight]}
      fontSize={fontSize}
    >
      {String(children)}
    </Text>
  );
}
