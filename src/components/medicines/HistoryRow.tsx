import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import type { HistoryEntry } from '../../domain/treatments/history';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDose, formatTreatmentPeriod, formatTreatmentTitle } from '../../i18n/formatTreatment';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../ui/AppText';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';

export function HistoryRow({ entry, today }: { entry: HistoryEntry; today: LocalDate }): ReactElement {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const labels = localization.text.medicines.history;
  const { treatment, isActive, changedTo } = entry;
  const newDose = changedTo && formatDose(localization, changedTo.dose, changedTo.doseUnit);
  const reason = treatment.stopReason ?? (newDose && labels.changedTo(newDose));

  const title = formatTreatmentTitle(localization, treatment);
  const period = formatTreatmentPeriod(localization, treatment, today);
  const status = isActive ? labels.active : labels.stopped;
  return (
    <ListRow
      title={title}
      subtitle={reason ? `${period}\n${reason}` : period}
      accessibilityLabel={joinLabels(title, period, reason, status)}
      trailing={
        <AppText variant="caption" weight="semiBold" color={isActive ? 'severityMild' : 'onSurfaceVariant'}>
          {status}
        </AppText>
      }
      hasChevron
      onPress={() => navigation.navigate('TreatmentDetail', { treatmentId: treatment.id })}
    />
  );
}
