import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toObservationContent } from '../../domain/observations/observationForm';
import { useDraft } from '../../hooks/journal/useObservations';
import { useLocalization } from '../../hooks/useLocalization';
import { formatObservationTitle } from '../../i18n/formatObservation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { NextVisitTile } from '../care/NextVisitTile';
import { NextDoseTile } from '../medicines/NextDoseTile';
import { RecentDaysCard } from '../trends/RecentDaysCard';
import { Notice } from '../ui/Notice';

function DraftNotice(): ReactElement | null {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const { data: draft } = useDraft();
  if (!draft) return null;
  const { title, resume } = localization.text.journal.draft;
  return (
    <Notice
      icon={FilePenLine}
      title={title}
      message={formatObservationTitle(localization, toObservationContent(draft.values))}
      action={{
        label: resume,
        onPress: () => navigation.navigate('ObservationEditor', { shouldResumeDraft: true }),
      }}
    />
  );
}

/** What sits above the observations. Each part renders nothing without data. */
export function JournalOverview(): ReactElement {
  return (
    <View style={styles.overview}>
      <DraftNotice />
      <RecentDaysCard />
      <View style={styles.tiles}>
        <NextDoseTile />
        <NextVisitTile />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.cardGap, paddingTop: SPACING.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
});
