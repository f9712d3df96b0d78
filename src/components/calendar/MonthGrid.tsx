import { createContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { getMonthStart, listWeekdayDates } from '../../domain/calendar/calendarMonth';
import { NO_MARKS, type MarksByDate } from '../../domain/calendar/dayMarks';
import type { LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { DayCell, MAX_DAY_FONT_SCALE } from './DayCell';

/** The library reads its theme once, so it gets no colour: the cells take theirs from the app's theme. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps {
  /** Also decides the month. */
  selectedDate: LocalDate;
  today: LocalDate;
  marksByDate: MarksByDate;
  onSelect: (date: LocalDate) => void;
}

/** The library gives a day only its date, so the rest reaches the cells through a context. */
const MonthGridContext = createContext<MonthGridProps | null>(null);

function GridDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { selectedDate, today, marksByDate, onSelect } = useRequiredContext(
    MonthGridContext,
    'MonthGridContext',
  );
  if (!dateData) return null;
  const date = dateData.dateString;
  return (
    <DayCell
      date={date}
      marks={marksByDate[date] ?? NO_MARKS}
      isToday={date === today}
      isSelected={date === selectedDate}
      onPress={() => onSelect(date)}
    />
  );
}

/** Hidden from screen readers, because each day names its weekday. */
function WeekdayHeader(): ReactElement {
  const { locale, formatDate } = useLocalization();
  return (
    <View aria-hidden testID="weekday-header" style={styles.weekdays}>
      {listWeekdayDates(locale.firstWeekday).map((date) => (
        <AppText
          key={date}
          variant="caption"
          color="onSurfaceVariant"
          align="center"
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          style={styles.weekday}
        >
          {formatDate(date, 'narrowWeekday')}
        </AppText>
      ))}
    </View>
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const { locale } = useLocalization();
  const monthStart = getMonthStart(props.selectedDate);
  return (
    <MonthGridContext value={props}>
      <Calendar
        // `current` is read on mount only. Changing `initialDate` would announce the month in English.
        key={monthStart}
        current={monthStart}
        firstDay={locale.firstWeekday}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={GridDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </MonthGridContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
