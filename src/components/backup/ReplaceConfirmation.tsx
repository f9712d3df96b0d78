import type { ReactElement } from 'react';
import type { RecordCounts } from '../../domain/backup/backupFormat';
import { listContentCounts } from '../../domain/backup/listContentCounts';
import { useRecordCounts } from '../../hooks/backup/useBackupStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { QueryBoundary } from '../ui/QueryBoundary';
import { TypedConfirmationSheet } from '../ui/TypedConfirmationSheet';

interface ReplaceConfirmationProps {
  onConfirm: () => void;
  onClose: () => void;
}

function CurrentContents({ counts }: { counts: RecordCounts }): ReactElement {
  const { backup } = useLocalization().text;
  const navigation = useAppNavigation();
  const countTexts = listContentCounts(counts).map(
    ({ name, count }) => `${backup.counts[name]}\u00a0(${count})`,
  );
  if (countTexts.length === 0) return <AppText>{backup.import.nothingToLose}</AppText>;
  return (
    <>
      <AppText>{backup.import.replaceWarning}</AppText>
      <Notice
        tone="warning"
        message={backup.import.currentContents(countTexts.join(', '))}
        action={{ label: backup.import.exportFirst, onPress: () => navigation.navigate('Export') }}
      />
    </>
  );
}

/** Says what an import would replace, and asks for the typed word. */
export function ReplaceConfirmation(sheetProps: ReplaceConfirmationProps): ReactElement {
  const labels = useLocalization().text.backup.import;
  const countsQuery = useRecordCounts();
  return (
    <TypedConfirmationSheet
      title={labels.confirmTitle}
      expectedWord={labels.confirmationWord}
      confirmLabel={labels.replaceAll}
      {...sheetProps}
    >
      <QueryBoundary query={countsQuery} isCompact>
        {(counts) => <CurrentContents counts={counts} />}
      </QueryBoundary>
    </TypedConfirmationSheet>
  );
}
