import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { getMonthStart, shiftMonth } from '../../domain/calendar/calendarMonth';
import type { LocalDate } from '../../domain/time/localDate';
import { useMonthMarks } from '../../hooks/calendar/useCalendar';
import { useLocalization } from '../../hooks/useLocalization';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';
import { StepperRow } from './StepperRow';

const SWIPE_DISTANCE = 48;
/** Under this window width the card grows into the screen's padding, so that a day stays 44 wide. */
const NARROW_WINDOW_WIDTH = 352;

interface MonthCardProps {
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function MonthCard({ selectedDate, today, onSelect }: MonthCardProps): ReactElement {
  const { text, formatDate } = useLocalization();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { common, calendar } = text;
  const monthStart = getMonthStart(selectedDate);
  const monthTitle = formatDate(monthStart, 'monthYear');
  const marksQuery = useMonthMarks(monthStart);

  function showMonth(newMonthStart: LocalDate): void {
    onSelect(newMonthStart === getMonthStart(today) ? today : newMonthStart);
    AccessibilityInfo.announceForAccessibility(formatDate(newMonthStart, 'monthYear'));
  }

  function stepMonth(step: number): void {
    showMonth(shiftMonth(monthStart, step));
  }

  // The library's own swipe works only with its own header.
  const swipeGesture = usePanGesture({
    testID: 'month-swipe',
    runOnJS: true,
    activeOffsetX: [-SPACING.lg, SPACING.lg],
    failOffsetY: [-SPACING.lg, SPACING.lg],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) stepMonth(-Math.sign(translationX));
    },
  });

  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <StepperRow previousLabel={calendar.previousMonth} nextLabel={calendar.nextMonth} onStep={stepMonth}>
        <Touchable
          aria-label={joinLabels(monthTitle, calendar.chooseMonth)}
          onPress={() => setIsPickerOpen(true)}
          style={styles.titleButton}
        >
          <AppText
            variant="heading"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {monthTitle}
          </AppText>
          <Icon icon={ChevronDown} color="primaryText" size={16} />
        </Touchable>
      </StepperRow>
      {marksQuery.isError && (
        <View style={styles.notice}>
          <Notice
            tone="error"
            message={calendar.marksFailed}
            action={{ label: common.tryAgain, onPress: () => void marksQuery.refetch() }}
          />
        </View>
      )}
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <MonthGrid
            selectedDate={selectedDate}
            today={today}
            marksByDate={marksQuery.data ?? {}}
            onSelect={onSelect}
          />
        </View>
      </GestureDetector>
      <CalendarLegend />
      {isPickerOpen && (
        <MonthPickerSheet
          monthStart={monthStart}
          onSelect={showMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  wideCard: { marginHorizontal: -SPACING.md, paddingHorizontal: 0 },
  titleButton: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  notice: { padding: SPACING.sm },
});
