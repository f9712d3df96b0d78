import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';

/** Most queries finish within the delay, so no spinner flashes. A fade is not motion. */
const DELAYED_FADE_IN = FadeIn.delay(200).reduceMotion(ReduceMotion.Never);

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  const { colors } = useTheme();
  const { text } = useLocalization();
  return (
    <View accessible role="progressbar" aria-label={message ?? text.common.loading} style={styles.container}>
      <Animated.View entering={DELAYED_FADE_IN} style={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.primaryText} />
        {message ? (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        ) : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
  content: { gap: SPACING.lg },
});
