import type { ReactElement } from 'react';
import type { Appointment } from '../../domain/appointments/appointment';
import type { VisitPeriod } from '../../domain/appointments/visitPeriod';
import { joinDetails } from '../../domain/text/joinDetails';
import { useVisitPeriod } from '../../hooks/care/useAppointments';
import { useSummary } from '../../hooks/summary/useSummary';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../ui/AppText';
import { BarList } from '../ui/BarList';
import { Card } from '../ui/Card';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SectionHeader } from '../ui/SectionHeader';

const MAX_SYMPTOM_COUNT = 5;

export function SymptomsSinceLastVisit({ appointment }: { appointment: Appointment }): ReactElement {
  const { sinceLastVisit } = useLocalization().text.care;
  const periodQuery = useVisitPeriod(appointment);
  return (
    <>
      <SectionHeader title={sinceLastVisit.title} />
      <QueryBoundary query={periodQuery} isCompact>
        {(period) => <PeriodSummary period={period} />}
      </QueryBoundary>
    </>
  );
}

function PeriodSummary({ period }: { period: VisitPeriod }): ReactElement {
  const { text, formatDate } = useLocalization();
  const summaryQuery = useSummary(period.range);
  const { sinceLastVisit } = text.care;
  return (
    <QueryBoundary query={summaryQuery} isCompact>
      {({ range, symptoms, days, entryDayCount, highestSeverity }) => (
        <Card>
          <AppText variant="caption" color="onSurfaceVariant">
            {sinceLastVisit.basis[period.basis](formatDate(range.startDate))}
          </AppText>
          {symptoms.length > 0 ? (
            <BarList
              items={symptoms.slice(0, MAX_SYMPTOM_COUNT).map(({ label, dayCount }) => ({
                label,
                value: dayCount,
                valueText: text.common.dayCount(dayCount),
              }))}
            />
          ) : (
            <AppText variant="row">
              {entryDayCount > 0 ? sinceLastVisit.noSymptoms : sinceLastVisit.noObservations}
            </AppText>
          )}
          {entryDayCount > 0 && (
            <AppText variant="caption" color="onSurfaceVariant">
              {joinDetails(
                sinceLastVisit.coverage(entryDayCount, days.length),
                highestSeverity !== null && sinceLastVisit.highestSeverity(highestSeverity),
              )}
            </AppText>
          )}
        </Card>
      )}
    </QueryBoundary>
  );
}
