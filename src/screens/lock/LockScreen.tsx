import LockOpen from 'lucide-react-native/icons/lock-open';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/brand/AppMark';
import { LockedEmergencyCard } from '../../components/emergency/LockedEmergencyCard';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';

interface LockScreenProps {
  /** False while the screen only hides the app from the app switcher. */
  isLocked: boolean;
  onUnlock: () => void;
}

export function LockScreen({ isLocked, onUnlock }: LockScreenProps): ReactElement {
  const { more, privacy, emergency } = useLocalization().text;
  const canShowCard = useSetting('shouldShowEmergencyCardWhenLocked') && isLocked;
  const [isCardOpen, setIsCardOpen] = useState(false);

  // Neither the keyboard nor Android Back may reach the screens underneath.
  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isCardOpen) setIsCardOpen(false);
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked, isCardOpen]);

  if (canShowCard && isCardOpen) return <LockedEmergencyCard onClose={() => setIsCardOpen(false)} />;

  return (
    <ScreenFrame>
      <ScreenBody>
        <View style={styles.identity}>
          <AppMark size={104} />
          <AppText variant="figure" align="center" isHeading>
            {isLocked ? privacy.lockedTitle : more.about.appName}
          </AppText>
        </View>
        {canShowCard && (
          <Button
            variant="danger"
            icon={ShieldPlus}
            label={emergency.title}
            onPress={() => setIsCardOpen(true)}
          />
        )}
        {isLocked && <Button icon={LockOpen} label={privacy.unlock} onPress={onUnlock} />}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
});
