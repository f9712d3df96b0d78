import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { COLOR_MARK, createBackground, createSvg } from './markArtwork';

const CORNER_RADIUS = 230;
const MARK_SVG = createSvg(createBackground(CORNER_RADIUS) + COLOR_MARK);

interface AppMarkProps {
  size: number;
}

/** The app icon, the same in every theme. It is decorative, so screen readers skip it. */
export function AppMark({ size }: AppMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={MARK_SVG} width={size} height={size} />
    </View>
  );
}
