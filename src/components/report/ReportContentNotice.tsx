import type { ReactElement } from 'react';
import {
  ALL_PARTS,
  countSectionRecords,
  hasReportContent,
  type IncludedParts,
  type ReportRecords,
} from '../../domain/report/reportContent';
import { MAX_REPORT_PHOTO_COUNT } from '../../domain/report/reportPhotos';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { Notice } from '../ui/Notice';

interface ReportContentNoticeProps {
  records: ReportRecords;
  parts: IncludedParts;
}

/** Says that the report would be empty, or that it would leave photos out. */
export function ReportContentNotice({ records, parts }: ReportContentNoticeProps): ReactElement | null {
  const labels = useLocalization().text.report;
  const isEmpty = !hasReportContent(records, parts);
  useAnnouncement(isEmpty ? labels.nothingToReport : undefined);

  if (isEmpty) {
    const message = hasReportContent(records, ALL_PARTS)
      ? labels.chooseOtherSections
      : labels.chooseOtherRange;
    return <Notice title={labels.nothingToReport} message={message} />;
  }
  const photoCount = parts.photos ? countSectionRecords(records).photos : 0;
  if (photoCount <= MAX_REPORT_PHOTO_COUNT) return null;
  return <Notice tone="warning" message={labels.photoLimit(MAX_REPORT_PHOTO_COUNT, photoCount)} />;
}
