import type { ReactElement } from 'react';
import { ReportForm } from '../../components/report/ReportForm';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { useReportVisit } from '../../hooks/report/useReportQueries';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function ReportScreen({ route }: StackRouteProps<'Report'>): ReactElement {
  const { text } = useLocalization();
  const appointmentId = route.params?.appointmentId;
  const visitQuery = useReportVisit(appointmentId);

  if (appointmentId !== undefined && visitQuery.data === undefined) {
    return (
      <StackScreen title={text.report.title}>
        <QueryBoundary query={visitQuery}>{() => null}</QueryBoundary>
      </StackScreen>
    );
  }
  return <ReportForm visit={visitQuery.data ?? null} />;
}
