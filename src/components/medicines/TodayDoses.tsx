import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { getDayDoses, type DoseSources } from '../../domain/doses/dayDoses';
import { listLastNightDoses } from '../../domain/doses/doseTiming';
import { shiftDate } from '../../domain/time/localDate';
import { listAsNeededTreatments } from '../../domain/treatments/treatment';
import { useCurrentTime, useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { DoseList } from './DoseList';

export function TodayDoses({ sources }: { sources: DoseSources }): ReactElement {
  const { common, medicines } = useLocalization().text;
  const navigation = useAppNavigation();
  const today = useToday();
  const lastNightDoses = listLastNightDoses(sources, useCurrentTime());
  return (
    <>
      {lastNightDoses.length > 0 && (
        <DoseList
          title={medicines.doses.lastNight}
          date={shiftDate(today, -1)}
          scheduledDoses={lastNightDoses}
          extraDoses={[]}
          asNeededTreatments={[]}
        />
      )}
      <DoseList
        title={common.today}
        date={today}
        {...getDayDoses(sources, today)}
        asNeededTreatments={listAsNeededTreatments(sources.treatments, today)}
      >
        <ListRow
          leading={<Icon icon={CalendarDays} color="onSurfaceVariant" size={26} strokeWidth={1.6} />}
          title={medicines.doses.earlierDays}
          onPress={() => navigation.navigate('DoseLog')}
        />
      </DoseList>
    </>
  );
}
