import type { ReactElement } from 'react';
import type { DoseSources } from '../../domain/doses/dayDoses';
import { findNextOpenDoseDate } from '../../domain/doses/doseTiming';
import { joinDetails } from '../../domain/text/joinDetails';
import type { LocalDate } from '../../domain/time/localDate';
import type { Treatment } from '../../domain/treatments/treatment';
import { useLocalization } from '../../hooks/useLocalization';
import { formatExpiry, formatSchedule, formatTreatmentTitle } from '../../i18n/formatTreatment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { getExpiryColor } from './getExpiryColor';
import { TreatmentIcon } from './TreatmentIcon';

interface TreatmentRowProps {
  treatment: Treatment;
  sources: DoseSources;
  today: LocalDate;
}

export function TreatmentRow({ treatment, sources, today }: TreatmentRowProps): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const { text, formatDate } = localization;
  const labels = text.medicines.list;
  const { id, schedule, startDate, expiresOn, isRescue } = treatment;
  const hasStarted = startDate <= today;
  const nextDate =
    hasStarted && schedule.type === 'interval' && findNextOpenDoseDate(treatment, sources, today);

  const title = formatTreatmentTitle(localization, treatment);
  const subtitle = joinDetails(
    !hasStarted && labels.starts(formatDate(startDate)),
    formatSchedule(localization, treatment),
    nextDate && nextDate > today && labels.next(formatDate(nextDate, 'dayMonth')),
    expiresOn && formatExpiry(localization, expiresOn, today),
  );
  return (
    <ListRow
      leading={<TreatmentIcon treatment={treatment} />}
      title={title}
      subtitle={subtitle}
      subtitleColor={getExpiryColor(expiresOn, today)}
      accessibilityLabel={joinLabels(title, subtitle, isRescue && labels.rescue)}
      onPress={() => navigation.navigate('TreatmentDetail', { treatmentId: id })}
    />
  );
}
