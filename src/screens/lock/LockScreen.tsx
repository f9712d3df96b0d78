import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/brand/AppMark';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';

interface LockScreenProps {
  /** False while the screen only hides the app from the app switcher. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactElement {
  const { more, privacy } = useLocalization().text;

  // Neither the keyboard nor Android Back may reach the screens underneath.
  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <ScreenFrame>
      <ScreenBody>
        <View style={styles.identity}>
          <AppMark size={104} />
          <AppText variant="figure" align="center" isHeading>
            {isLocked ? privacy.lockedTitle : more.about.appName}
          </AppText>
        </View>
        {isLocked && <Button icon={LockOpen} label={privacy.unlock} onPress={onUnlock} />}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
