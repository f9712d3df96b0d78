import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** The ground of a screen: it fills its parent and draws two static glows. */
export const AmbientBackground = memo(function AmbientBackground(): ReactElement {
  const { colors, isHighContrast } = useTheme();
  // Gradient ids are global to a document, and a hidden screen's gradient does not paint.
  const idPrefix = useId().replace(/\W/g, '');
  const glows = [
    { id: `${idPrefix}warm`, color: colors.primary, cx: 4, cy: 0, rx: 95, ry: 42 },
    { id: `${idPrefix}cool`, color: colors.ambientGlow, cx: 104, cy: 46, rx: 85, ry: 42 },
  ];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.ground, { backgroundColor: colors.background }]}
    >
      {!isHighContrast && (
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            {glows.map(({ id, color }) => (
              <RadialGradient key={id} id={id}>
                <Stop offset={0} stopColor={color} stopOpacity={0.17} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          {glows.map(({ id, cx, cy, rx, ry }) => (
            <Ellipse key={id} cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${id})`} />
          ))}
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { pointerEvents: 'none' },
});
