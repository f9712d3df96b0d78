import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/brand/AppMark';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { StackScreen } from '../../components/ui/StackScreen';
import { useDevice } from '../../hooks/useDevice';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';

const TOPICS = [
  { name: 'device', icon: Smartphone },
  { name: 'policy', icon: ShieldCheck },
  { name: 'backup', icon: HardDriveDownload },
  { name: 'diary', icon: NotebookPen },
] as const;

export function AboutScreen(): ReactElement {
  const { about } = useLocalization().text.more;
  const { appVersion } = useDevice().appLifecycle;
  const hasLargeText = useHasLargeText();
  return (
    <StackScreen title={about.title}>
      <View style={styles.identity}>
        <AppMark size={84} />
        <AppText variant="figure" isHeading style={styles.appName}>
          {about.appName}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {about.version(appVersion)}
        </AppText>
      </View>
      {TOPICS.map(({ name, icon }) => (
        <Card key={name}>
          <View style={styles.topicHeader}>
            {!hasLargeText && <IconTile icon={icon} />}
            <AppText variant="heading" isHeading style={styles.topicTitle}>
              {about.topics[name].title}
            </AppText>
          </View>
          {about.topics[name].paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="onSurfaceVariant">
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.md },
  appName: { marginTop: SPACING.md },
  topicHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  topicTitle: { flex: 1 },
});
