import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackScreen } from '../../components/ui/StackScreen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TypedConfirmationSheet } from '../../components/ui/TypedConfirmationSheet';
import { useChangeSettings } from '../../hooks/more/useChangeSettings';
import { useSetAppLock } from '../../hooks/privacy/useSetAppLock';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSettings';
import { useEraseAllData } from '../../hooks/useStorageLifecycle';

export function PrivacyScreen(): ReactElement {
  const { privacy } = useLocalization().text;
  const isAppLockEnabled = useSetting('isAppLockEnabled');
  const isCardShownWhenLocked = useSetting('shouldShowEmergencyCardWhenLocked');
  const areDetailsHidden = useSetting('shouldHideNotificationDetails');
  const changeSettings = useChangeSettings();
  const setAppLock = useSetAppLock();
  const eraseAllData = useEraseAllData();
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);

  return (
    <StackScreen title={privacy.title}>
      <SectionHeader title={privacy.accessSection} />
      <RowGroup>
        <SwitchRow
          leading={<IconTile icon={Lock} />}
          title={privacy.appLock}
          subtitle={privacy.appLockHint}
          isOn={isAppLockEnabled}
          onChange={(isOn) => void setAppLock(isOn)}
        />
        {isAppLockEnabled && (
          <SwitchRow
            leading={<IconTile icon={ShieldPlus} color="error" />}
            title={privacy.cardWhenLocked}
            subtitle={privacy.cardWhenLockedHint}
            isOn={isCardShownWhenLocked}
            onChange={(isOn) => changeSettings({ shouldShowEmergencyCardWhenLocked: isOn })}
          />
        )}
        <SwitchRow
          leading={<IconTile icon={BellOff} />}
          title={privacy.hideDetails}
          subtitle={privacy.hideDetailsHint}
          isOn={areDetailsHidden}
          onChange={(isOn) => changeSettings({ shouldHideNotificationDetails: isOn })}
        />
      </RowGroup>
      <SectionHeader title={privacy.dataSection} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Trash} color="error" />}
          title={privacy.erase}
          titleColor="error"
          subtitle={privacy.eraseHint}
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </RowGroup>
      {isEraseSheetOpen && (
        <TypedConfirmationSheet
          title={privacy.erase}
          expectedWord={privacy.eraseWord}
          confirmLabel={privacy.eraseConfirm}
          onConfirm={eraseAllData}
          onClose={() => setIsEraseSheetOpen(false)}
        >
          <AppText>{privacy.eraseWarning}</AppText>
        </TypedConfirmationSheet>
      )}
    </StackScreen>
  );
}
