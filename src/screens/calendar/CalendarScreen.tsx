import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { DayItemList, type DayItemReference } from '../../components/calendar/DayItemList';
import { MonthCard } from '../../components/calendar/MonthCard';
import { AppointmentDetail } from '../../components/care/AppointmentDetail';
import { ObservationDetail } from '../../components/journal/ObservationDetail';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { SplitView } from '../../components/ui/SplitView';
import { TabScreen } from '../../components/ui/TabScreen';
import type { LocalDate } from '../../domain/time/localDate';
import { useDayItems } from '../../hooks/calendar/useCalendar';
import { useToday } from '../../hooks/useCurrentTime';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocalization } from '../../hooks/useLocalization';
import type { TabRouteProps } from '../../navigation/routes';

export function CalendarScreen({ navigation }: TabRouteProps<'Calendar'>): ReactElement {
  const { common, calendar } = useLocalization().text;
  const isTablet = useIsTablet();
  const today = useToday();
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [chosenItemId, setChosenItemId] = useState<string | null>(null);
  const selectedDate = chosenDate ?? today;
  const itemsQuery = useDayItems(selectedDate);
  const { appointments = [], observations = [] } = itemsQuery.data ?? {};
  const items: DayItemReference[] = [
    ...appointments.map(({ id }) => ({ type: 'appointment' as const, id })),
    ...observations.map(({ id }) => ({ type: 'observation' as const, id })),
  ];
  const selectedItem = isTablet ? (items.find(({ id }) => id === chosenItemId) ?? items[0]) : undefined;

  function openItem({ type, id }: DayItemReference): void {
    if (isTablet) setChosenItemId(id);
    else if (type === 'appointment') navigation.navigate('AppointmentDetail', { appointmentId: id });
    else navigation.navigate('ObservationDetail', { observationId: id });
  }

  function renderDetail(): ReactElement {
    if (itemsQuery.isPending) return <LoadingState />;
    if (!selectedItem) return <EmptyState icon={CalendarDays} title={calendar.selectPrompt} />;
    const { type, id } = selectedItem;
    return type === 'appointment' ? (
      <AppointmentDetail key={id} appointmentId={id} onDeleted={() => setChosenItemId(null)} />
    ) : (
      <ObservationDetail key={id} observationId={id} onDeleted={() => setChosenItemId(null)} />
    );
  }

  return (
    <SplitView
      list={
        <TabScreen
          title={common.tabs.Calendar}
          actions={
            <Button variant="secondary" isCompact label={common.today} onPress={() => setChosenDate(null)} />
          }
        >
          <MonthCard
            selectedDate={selectedDate}
            today={today}
            onSelect={(date) => setChosenDate(date === today ? null : date)}
          />
          <DayItemList date={selectedDate} today={today} selectedId={selectedItem?.id} onSelect={openItem} />
        </TabScreen>
      }
      detail={renderDetail()}
    />
  );
}
