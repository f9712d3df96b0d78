import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import Star from 'lucide-react-native/icons/star';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { LastExportNote } from '../../components/backup/LastExportNote';
import { LanguageRow } from '../../components/more/LanguageRow';
import { ThemePicker } from '../../components/more/ThemePicker';
import { ActionTile } from '../../components/ui/ActionTile';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { TabScreen } from '../../components/ui/TabScreen';
import { TileRow } from '../../components/ui/TileRow';
import { useFrequentSymptoms } from '../../hooks/journal/useFrequentSymptoms';
import { useOpenResource } from '../../hooks/more/useOpenResource';
import { useLocalization } from '../../hooks/useLocalization';
import { useSetting } from '../../hooks/useSettings';
import type { TabRouteProps } from '../../navigation/routes';

const RESOURCES = [
  { name: 'recommendations', icon: BookOpen },
  { name: 'centres', icon: MapIcon },
] as const;

export function MoreScreen({ navigation }: TabRouteProps<'More'>): ReactElement {
  const { more, privacy } = useLocalization().text;
  const isAppLockEnabled = useSetting('isAppLockEnabled');
  const { data: frequentSymptoms } = useFrequentSymptoms();
  const openResource = useOpenResource();

  return (
    <TabScreen title={more.title}>
      <ThemePicker />
      <TileRow>
        <ActionTile icon={FileText} label={more.report} onPress={() => navigation.navigate('Report')} />
        <ActionTile icon={Upload} label={more.export} onPress={() => navigation.navigate('Export')} />
        <ActionTile icon={Download} label={more.import} onPress={() => navigation.navigate('Import')} />
      </TileRow>
      <LastExportNote />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Star} />}
          title={more.frequentSymptoms}
          subtitle={frequentSymptoms && more.summarizeLabels(frequentSymptoms.map(({ label }) => label))}
          onPress={() => navigation.navigate('FrequentSymptoms')}
        />
        <ListRow
          leading={<IconTile icon={Lock} />}
          title={privacy.title}
          subtitle={isAppLockEnabled ? privacy.appLockOn : privacy.appLockOff}
          onPress={() => navigation.navigate('Privacy')}
        />
        <LanguageRow />
      </RowGroup>
      <RowGroup>
        {RESOURCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            role="link"
            leading={<IconTile icon={icon} color="appointment" />}
            title={more.resources[name]}
            subtitle={more.resources.opensWebPage}
            trailing={<Icon icon={ArrowUpRight} color="onSurfaceVariant" />}
            onPress={() => void openResource(name)}
          />
        ))}
        <ListRow
          leading={<IconTile icon={Info} color="appointment" />}
          title={more.about.title}
          subtitle={more.about.topics.device.title}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </TabScreen>
  );
}
