import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { findNextDose } from '../../domain/doses/doseTiming';
import { joinDetails } from '../../domain/text/joinDetails';
import { truncateText } from '../../domain/text/truncateText';
import { useUpcomingDoseSources } from '../../hooks/medicines/useDoses';
import { useCurrentTime, useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { formatRelativeDate } from '../../i18n/formatRelativeDate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FigureTile } from '../ui/FigureTile';

/** The name is cut here, because a line limit would cut the time that follows it. */
const MAX_NAME_LENGTH = 24;

/** Renders nothing without a coming dose. */
export function NextDoseTile(): ReactElement | null {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const today = useToday();
  const sources = useUpcomingDoseSources().data;
  const dose = sources && findNextDose(sources, currentTime);
  if (!dose) return null;

  const { treatment, date, time } = dose;
  const dateText = formatRelativeDate(localization, date, today, 'shortWeekdayDayMonth');
  const timeText = time && localization.formatTime(time);
  const dueText = date === today ? (timeText ?? dateText) : [dateText, timeText].filter(Boolean).join(' ');
  return (
    <FigureTile
      variant="summary"
      icon={Pill}
      label={localization.text.medicines.doses.nextDose}
      value={joinDetails(truncateText(treatment.name, MAX_NAME_LENGTH), dueText)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Health', params: { section: 'medicines' } })}
    />
  );
}
