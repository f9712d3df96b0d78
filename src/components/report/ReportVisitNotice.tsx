import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { getLocalStart } from '../../domain/appointments/appointmentTime';
import { useLocalization } from '../../hooks/useLocalization';
import type { ReportVisit } from '../../services/report/loadReportVisit';
import { Notice } from '../ui/Notice';

interface ReportVisitNoticeProps {
  visit: ReportVisit;
  hasAppointmentsSection: boolean;
}

export function ReportVisitNotice({ visit, hasAppointmentsSection }: ReportVisitNoticeProps): ReactElement {
  const { text, formatDate } = useLocalization();
  const labels = text.report;
  const listMessage = hasAppointmentsSection ? labels.visitMessage : labels.visitExcluded;
  return (
    <Notice
      icon={CalendarDays}
      title={labels.visitTitle(formatDate(getLocalStart(visit.appointment).date))}
      message={visit.isClamped ? `${listMessage} ${labels.visitClamped}` : listMessage}
    />
  );
}
