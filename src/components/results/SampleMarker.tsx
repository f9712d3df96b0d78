import type { ReactElement } from 'react';
import { Circle, Polygon } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** The distance from a marker's centre to its farthest edge. */
export const MARKER_RADIUS = 7;

interface SampleMarkerProps {
  x: number;
  y: number;
  isReaction: boolean;
}

/** A triangle for a sample taken during a reaction, and a dot for any other. It goes inside an `Svg`. */
export function SampleMarker({ x, y, isReaction }: SampleMarkerProps): ReactElement {
  const { colors } = useTheme();
  if (!isReaction) return <Circle cx={x} cy={y} r={4.5} fill={colors.severityModerateFill} />;
  const baseY = y + MARKER_RADIUS - 2;
  const points = `${x},${y - MARKER_RADIUS} ${x + MARKER_RADIUS},${baseY} ${x - MARKER_RADIUS},${baseY}`;
  return <Polygon points={points} fill={colors.severitySevereFill} />;
}
