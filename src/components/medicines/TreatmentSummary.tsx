import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findNextOpenDoseDate } from '../../domain/doses/doseTiming';
import type { LocalDate } from '../../domain/time/localDate';
import { isTreatmentActive, listDoseTimes, type Treatment } from '../../domain/treatments/treatment';
import { useUpcomingDoseSources } from '../../hooks/medicines/useDoses';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { formatRelativeDate } from '../../i18n/formatRelativeDate';
import {
  formatExpiry,
  formatLastDose,
  formatRecurrence,
  formatSchedule,
  formatTreatmentPeriod,
  formatTreatmentTitle,
} from '../../i18n/formatTreatment';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { getExpiryColor } from './getExpiryColor';
import { TreatmentIcon } from './TreatmentIcon';

export function TreatmentSummary({
  treatment,
  today,
}: {
  treatment: Treatment;
  today: LocalDate;
}): ReactElement {
  const localization = useLocalization();
  const hasLargeText = useHasLargeText();
  const sources = useUpcomingDoseSources().data;
  const { detail, history, list } = localization.text.medicines;
  const { schedule, frequency, expiresOn, stopReason, isRescue } = treatment;
  const isActive = isTreatmentActive(treatment, today);
  const times = listDoseTimes(treatment).map(localization.formatTime).join(', ');
  const nextDate = sources && findNextOpenDoseDate(treatment, sources, today);

  return (
    <RowGroup>
      <View style={styles.header}>
        {!hasLargeText && <TreatmentIcon treatment={treatment} />}
        <View style={styles.titles}>
          <AppText variant="headline" isHeading>
            {formatTreatmentTitle(localization, treatment)}
          </AppText>
          {isRescue && (
            <AppText variant="caption" color="onSurfaceVariant">
              {list.rescue}
            </AppText>
          )}
        </View>
      </View>
      {!isActive && (
        <ListRow
          leading={<Icon icon={CircleStop} color="onSurfaceVariant" />}
          title={history.stopped}
          subtitle={stopReason}
        />
      )}
      <ListRow
        leading={<Icon icon={Repeat} color="onSurfaceVariant" />}
        title={isActive ? formatRecurrence(localization, schedule) : formatSchedule(localization, treatment)}
        subtitle={isActive ? frequency : null}
      />
      {isActive && schedule.type !== 'asNeeded' && (
        <ListRow
          leading={<Icon icon={times ? Bell : BellOff} color="onSurfaceVariant" />}
          title={times ? detail.remindersAt(times) : detail.noReminders}
          subtitle={nextDate && detail.nextDoseOn(formatRelativeDate(localization, nextDate, today))}
        />
      )}
      <ListRow
        leading={<Icon icon={CalendarDays} color="onSurfaceVariant" />}
        title={formatTreatmentPeriod(localization, treatment, today)}
        subtitle={isActive ? formatLastDose(localization, treatment) : null}
      />
      {isActive && expiresOn && (
        <ListRow
          leading={<Icon icon={Hourglass} color="onSurfaceVariant" />}
          title={formatExpiry(localization, expiresOn, today)}
          titleColor={getExpiryColor(expiresOn, today)}
          subtitle={getExpiryColor(expiresOn, today) && localization.formatDate(expiresOn)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  titles: { flex: 1 },
});
