import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listMonthsOfYear } from '../../domain/calendar/calendarMonth';
import type { LocalDate } from '../../domain/time/localDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { StepperRow } from './StepperRow';

interface MonthPickerSheetProps {
  monthStart: LocalDate;
  onSelect: (monthStart: LocalDate) => void;
  onClose: () => void;
}

/** Opens when mounted, on the year of `monthStart`. */
export function MonthPickerSheet({ monthStart, onSelect, onClose }: MonthPickerSheetProps): ReactElement {
  const { text, formatDate } = useLocalization();
  const hasLargeText = useHasLargeText();
  const [year, setYear] = useState(Number(monthStart.slice(0, 4)));
  const { chooseMonth, previousYear, nextYear } = text.calendar;
  useAnnouncement(String(year));

  return (
    <Sheet isOpen title={chooseMonth} onClose={onClose}>
      <StepperRow previousLabel={previousYear} nextLabel={nextYear} onStep={(step) => setYear(year + step)}>
        <AppText variant="headline" isTabular>
          {year}
        </AppText>
      </StepperRow>
      <View role="radiogroup" aria-label={chooseMonth} style={styles.months}>
        {listMonthsOfYear(year).map((month) => (
          <View key={month} style={[styles.month, hasLargeText && styles.wideMonth]}>
            <Chip
              role="radio"
              label={formatDate(month, 'shortMonth')}
              accessibilityLabel={formatDate(month, 'shortMonthYear')}
              isSelected={month === monthStart}
              onPress={() => {
                onSelect(month);
                onClose();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  month: { flexGrow: 1, flexBasis: '30%' },
  wideMonth: { flexBasis: '45%' },
});
