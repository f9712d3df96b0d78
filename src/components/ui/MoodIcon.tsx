import FaceAngry from 'lucide-react-native/icons/face-angry';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactElement } from 'react';
import type { ColorToken } from '../../theme/palettes';
import { Icon } from './Icon';

const MOOD_ICONS = [FaceAngry, FaceSlightlyFrowning, FaceNeutral, FaceSlightlySmiling, FaceGrinning];

interface MoodIconProps {
  /** From 1 to 5. */
  mood: number;
  color?: ColorToken;
  size?: number;
}

/** Decorative: put `text.common.moodLabel(mood)` in the label of the row or control around it. */
export function MoodIcon({ mood, color = 'onSurfaceVariant', size = 24 }: MoodIconProps): ReactElement {
  return <Icon icon={MOOD_ICONS[mood - 1] ?? FaceNeutral} color={color} size={size} />;
}
