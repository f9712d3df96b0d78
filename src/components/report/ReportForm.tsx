import { useState, type ReactElement } from 'react';
import { ALL_PARTS, countSectionRecords, hasReportContent } from '../../domain/report/reportContent';
import { DEFAULT_RANGE_PRESET, findRangeError, getPresetRange } from '../../domain/report/reportRange';
import { useReportBuilder } from '../../hooks/report/useReportBuilder';
import { useReportRecords } from '../../hooks/report/useReportQueries';
import { useToday } from '../../hooks/useCurrentTime';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import type { ReportRequest } from '../../services/report/buildReport';
import type { ReportVisit } from '../../services/report/loadReportVisit';
import { ErrorState } from '../ui/ErrorState';
import { SectionHeader } from '../ui/SectionHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackScreen } from '../ui/StackScreen';
import { ReportContentNotice } from './ReportContentNotice';
import { ReportFooter } from './ReportFooter';
import { ReportPartSwitches } from './ReportPartSwitches';
import { ReportPeriodFields } from './ReportPeriodFields';
import { ReportVisitNotice } from './ReportVisitNotice';

export function ReportForm({ visit }: { visit: ReportVisit | null }): ReactElement {
  const { text, language: appLanguage } = useLocalization();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { status, startBuild, resetBuild } = useReportBuilder();
  // Only the patient's choices are state, so the default range follows the current day.
  const [choices, setChoices] = useState<Partial<ReportRequest>>({});
  const request: ReportRequest = {
    range: visit?.range ?? getPresetRange(DEFAULT_RANGE_PRESET, today),
    appointmentId: visit?.appointment.id,
    parts: ALL_PARTS,
    language: appLanguage,
    ...choices,
  };
  const { range, appointmentId, parts, language } = request;
  const recordsQuery = useReportRecords({ range, appointmentId });
  const records = findRangeError(range) ? undefined : recordsQuery.data;

  // Pinned in the footer, where no switch can scroll it away, unless large text would fill the screen.
  const notice = records && <ReportContentNotice records={records} parts={parts} />;

  /** A build that is running would no longer match the screen, so it is cancelled. */
  function updateChoices(changes: Partial<ReportRequest>): void {
    resetBuild();
    setChoices({ ...choices, ...changes });
  }

  return (
    <StackScreen
      title={text.report.title}
      footer={
        <ReportFooter
          status={status}
          notice={!hasLargeText && notice}
          isDisabled={!records || !hasReportContent(records, parts)}
          onBuild={(destination) => void startBuild(request, destination)}
          onReset={resetBuild}
        />
      }
    >
      {hasLargeText && notice}
      {visit && <ReportVisitNotice visit={visit} hasAppointmentsSection={parts.appointments} />}
      <ReportPeriodFields range={range} visit={visit} onChange={(value) => updateChoices({ range: value })} />
      {recordsQuery.isError && <ErrorState isCompact onRetry={() => void recordsQuery.refetch()} />}
      <ReportPartSwitches
        parts={parts}
        counts={records ? countSectionRecords(records) : null}
        onChange={(value) => updateChoices({ parts: value })}
      />
      <SectionHeader title={text.report.language} info={text.more.languageNote} />
      <SegmentedControl
        role="radio"
        accessibilityLabel={text.report.language}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(value) => updateChoices({ language: value })}
      />
    </StackScreen>
  );
}
