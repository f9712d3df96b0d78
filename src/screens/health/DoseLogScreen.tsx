import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoseList } from '../../components/medicines/DoseList';
import { DateField } from '../../components/ui/fields/DateField';
import { IconButton } from '../../components/ui/IconButton';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { getDayDoses } from '../../domain/doses/dayDoses';
import { shiftDate } from '../../domain/time/localDate';
import { listAsNeededTreatments } from '../../domain/treatments/treatment';
import { useDayDoseSources } from '../../hooks/medicines/useDoses';
import { useToday } from '../../hooks/useCurrentTime';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';

/** Shows and corrects the doses of any day up to today. It opens on yesterday. */
export function DoseLogScreen(): ReactElement {
  const { text, formatDate } = useLocalization();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const [date, setDate] = useState(() => shiftDate(today, -1));
  const query = useDayDoseSources(date);
  const labels = text.medicines.doses;

  return (
    <StackScreen
      title={labels.logTitle}
      subHeader={
        <View style={styles.dayControls}>
          <View style={hasLargeText ? styles.fullWidthDateField : styles.dateField}>
            <DateField
              label={text.common.date}
              isLabelHidden
              value={date}
              maximumDate={today}
              onChange={setDate}
            />
          </View>
          <IconButton
            icon={ChevronLeft}
            label={labels.previousDay}
            onPress={() => setDate(shiftDate(date, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label={labels.nextDay}
            isDisabled={date >= today}
            onPress={() => setDate(shiftDate(date, 1))}
          />
        </View>
      }
    >
      <QueryBoundary query={query}>
        {(sources) => (
          <DoseList
            title={formatDate(date, 'weekdayDayMonth')}
            date={date}
            {...getDayDoses(sources, date)}
            asNeededTreatments={listAsNeededTreatments(sources.treatments, date)}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  dayControls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  dateField: { flex: 1 },
  fullWidthDateField: { width: '100%' },
});
