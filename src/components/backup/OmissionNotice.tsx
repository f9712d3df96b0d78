import type { ReactElement } from 'react';
import type { RecordReference } from '../../domain/backup/BackupError';
import { useLocalization } from '../../hooks/useLocalization';
import { formatRecordReference } from '../../i18n/formatBackupProblem';
import { Notice } from '../ui/Notice';

const MAX_LINE_COUNT = 10;

/** Names the records whose file an export had to leave out. */
export function OmissionNotice({
  omissions,
}: {
  omissions: readonly RecordReference[];
}): ReactElement | null {
  const localization = useLocalization();
  const labels = localization.text.backup.export;
  if (omissions.length === 0) return null;

  const names = [...new Set(omissions.map((record) => formatRecordReference(localization, record)))];
  const lines = names.length > MAX_LINE_COUNT ? [...names.slice(0, MAX_LINE_COUNT), '…'] : names;
  return (
    <Notice
      tone="error"
      title={labels.omissionsTitle(omissions.length)}
      message={labels.omissionsMessage(lines.join('\n'))}
    />
  );
}
