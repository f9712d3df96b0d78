import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../Haptics';

/** On Android the cross-platform calls drive the vibrator directly and ignore the touch feedback setting. */
function playFeedback(androidType: ExpoHaptics.AndroidHaptics, playOnIos: () => Promise<void>): void {
  const feedback =
    Platform.OS === 'android' ? ExpoHaptics.performAndroidHapticsAsync(androidType) : playOnIos();
  // Feedback is optional: an older Android version rejects a type that it lacks.
  feedback.catch(() => undefined);
}

export const expoHaptics: Haptics = {
  playSelection: () => playFeedback(ExpoHaptics.AndroidHaptics.Clock_Tick, ExpoHaptics.selectionAsync),
  playSuccess: () =>
    playFeedback(ExpoHaptics.AndroidHaptics.Confirm, () =>
      ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
    ),
};
