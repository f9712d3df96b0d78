import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayMarks } from '../../domain/calendar/dayMarks';
import { getDayOfMonth, type LocalDate } from '../../domain/time/localDate';
import { useLocalization } from '../../hooks/useLocalization';
import { MIN_ROW_HEIGHT, RADIUS } from '../../theme/metrics';
import { getSeverityColorTokens } from '../../theme/severityColors';
import type { Theme } from '../../theme/themes';
import { useStyles, useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { joinLabels } from '../ui/joinLabels';
import { Touchable } from '../ui/Touchable';
import { AppointmentMarker, AttachmentMarker, ObservationMarker } from './dayMarkers';

/** Two digits must fit a seventh of the narrowest screen. */
export const MAX_DAY_FONT_SCALE = 1.5;

interface DayCellProps {
  date: LocalDate;
  marks: DayMarks;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ date, marks, isToday, isSelected, onPress }: DayCellProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isHighContrast } = useTheme();
  const { text, formatDate } = useLocalization();
  const { observationCount, highestSeverity, hasAttachments, appointmentCount } = marks;
  const label = joinLabels(
    formatDate(date, 'weekdayDayMonth'),
    isToday && text.common.today,
    observationCount > 0 && text.calendar.observationCount(observationCount),
    highestSeverity !== null && text.calendar.highestSeverity(highestSeverity),
    hasAttachments && text.calendar.hasPhotos,
    appointmentCount > 0 && text.calendar.appointmentCount(appointmentCount),
  );

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      hasHaptic
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell]}
    >
      <View style={[styles.dayNumber, isToday && styles.todayNumber]}>
        <AppText
          variant="row"
          color={isToday ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          isTabular
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={styles.markers}>
        {observationCount > 0 && <ObservationMarker severity={highestSeverity} />}
        {isHighContrast && highestSeverity !== null && (
          <AppText
            variant="micro"
            weight="bold"
            color={getSeverityColorTokens(highestSeverity).text}
            maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          >
            {highestSeverity}
          </AppText>
        )}
        {appointmentCount > 0 && <AppointmentMarker />}
        {hasAttachments && <AttachmentMarker />}
      </View>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    cell: {
      alignSelf: 'stretch',
      minHeight: MIN_ROW_HEIGHT,
      alignItems: 'center',
      paddingVertical: 3,
      borderRadius: RADIUS.control,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selectedCell: { borderColor: colors.primaryText },
    dayNumber: {
      minWidth: 30,
      alignItems: 'center',
      paddingVertical: 2,
      paddingHorizontal: 3,
      borderRadius: 9,
    },
    todayNumber: { backgroundColor: colors.primary },
    markers: {
      minHeight: 16,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'center',
      columnGap: 2,
    },
  });
}
