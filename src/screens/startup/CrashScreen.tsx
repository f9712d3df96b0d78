import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useHideSplashScreen } from '../../hooks/useHideSplashScreen';
import { useLocalization } from '../../hooks/useLocalization';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { text } = useLocalization();
  useHideSplashScreen(true);
  return (
    <ScreenFrame>
      <ScreenBody>
        <EmptyState
          icon={CircleAlert}
          iconColor="error"
          title={text.startup.crashTitle}
          message={text.startup.crashMessage}
          action={{ label: text.common.tryAgain, onPress: onRetry }}
        />
      </ScreenBody>
    </ScreenFrame>
  );
}
