import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { JournalOverview } from './JournalOverview';

export function EmptyJournal(): ReactElement {
  const { list } = useLocalization().text.journal;
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <JournalOverview />
      <EmptyState
        icon={NotebookPen}
        title={list.emptyTitle}
        message={list.emptyMessage}
        action={{ label: list.addFirst, icon: Plus, onPress: () => navigation.navigate('ObservationEditor') }}
        secondaryAction={{ label: list.restore, onPress: () => navigation.navigate('Import') }}
      />
      <View style={styles.privacy}>
        <Icon icon={Lock} color="onSurfaceVariant" size={14} />
        <AppText variant="caption" color="onSurfaceVariant" style={styles.privacyText}>
          {list.privacy}
        </AppText>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
