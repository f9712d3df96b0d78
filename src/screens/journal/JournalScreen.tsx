import Search from 'lucide-react-native/icons/search';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useCallback, useState, type ReactElement } from 'react';
import { EmptyJournal } from '../../components/journal/EmptyJournal';
import { JournalOverview } from '../../components/journal/JournalOverview';
import { ObservationDetail } from '../../components/journal/ObservationDetail';
import { ObservationList } from '../../components/journal/ObservationList';
import { IconButton } from '../../components/ui/IconButton';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { SplitView } from '../../components/ui/SplitView';
import { TabScreen } from '../../components/ui/TabScreen';
import { useObservationPages } from '../../hooks/journal/useObservationPages';
import { useObservation } from '../../hooks/journal/useObservations';
import { useToday } from '../../hooks/useCurrentTime';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function JournalScreen(): ReactElement {
  const { text, formatDate } = useLocalization();
  const navigation = useAppNavigation();
  const today = useToday();
  const isTablet = useIsTablet();
  const pages = useObservationPages({});
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const isSelectionDeleted = useObservation(selectedId).data === null;
  const newestId = pages.query.data?.[0]?.observation.id;
  const detailId = selectedId === null || isSelectionDeleted ? newestId : selectedId;
  const { list } = text.journal;

  const openObservation = useCallback(
    (observationId: string) =>
      isTablet ? setSelectedId(observationId) : navigation.navigate('ObservationDetail', { observationId }),
    [isTablet, navigation],
  );

  return (
    <SplitView
      list={
        <TabScreen
          title={text.common.tabs.Journal}
          subtitle={formatDate(today, 'weekdayDayMonth')}
          isScrollable={false}
          addButton={
            newestId
              ? { label: list.add, onPress: () => navigation.navigate('ObservationEditor') }
              : undefined
          }
          actions={
            <>
              {newestId !== undefined && (
                <IconButton
                  icon={Search}
                  label={list.search}
                  onPress={() => navigation.navigate('JournalSearch')}
                />
              )}
              <IconButton
                icon={ShieldPlus}
                color="error"
                label={list.emergencyCard}
                onPress={() => navigation.navigate('EmergencyCard')}
              />
            </>
          }
        >
          <QueryBoundary query={pages.query}>
            {(items) =>
              items.length === 0 ? (
                <EmptyJournal />
              ) : (
                <ObservationList
                  items={items}
                  pages={pages}
                  header={<JournalOverview />}
                  selectedId={isTablet ? detailId : undefined}
                  onOpen={openObservation}
                />
              )
            }
          </QueryBoundary>
        </TabScreen>
      }
      detail={detailId && <ObservationDetail key={detailId} observationId={detailId} />}
    />
  );
}
