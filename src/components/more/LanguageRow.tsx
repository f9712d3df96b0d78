import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LANGUAGE_PREFERENCES, type LanguagePreference } from '../../domain/settings/settings';
import { useChangeSettings } from '../../hooks/more/useChangeSettings';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSettings';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { AppText } from '../ui/AppText';
import { CheckRow } from '../ui/CheckRow';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Sheet } from '../ui/Sheet';

export function LanguageRow(): ReactElement {
  const { language, text } = useLocalization();
  const selectedPreference = useSetting('language');
  const changeSettings = useChangeSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(preference: LanguagePreference): void {
    changeSettings({ language: preference });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon={Languages} />}
        title={text.more.language}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={text.more.language}>
        <View role="radiogroup" aria-label={text.more.language}>
          <RowGroup>
            {LANGUAGE_PREFERENCES.map((preference) => (
              <CheckRow
                key={preference}
                role="radio"
                title={preference === 'system' ? text.more.deviceLanguage : LANGUAGE_NAMES[preference]}
                isChecked={preference === selectedPreference}
                onChange={() => selectLanguage(preference)}
              />
            ))}
          </RowGroup>
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {text.more.languageNote}
        </AppText>
      </Sheet>
    </>
  );
}
