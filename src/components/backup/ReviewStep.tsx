import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactElement } from 'react';
import { sumRecordCounts } from '../../domain/backup/backupFormat';
import { getRecordedDate, getRecordedTime } from '../../domain/time/timestamp';
import { useImportCommit } from '../../hooks/backup/useImport';
import { useLocalization } from '../../hooks/useLocalization';
import { formatImportProblem } from '../../i18n/formatBackupProblem';
import type { StagedImport } from '../../services/backup/stageImport';
import { ReminderStatusNotice } from '../reminders/ReminderStatusNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StackScreen } from '../ui/StackScreen';
import { FailureStep } from './FailureStep';
import { ProgressStep } from './ProgressStep';
import { RecordCountList } from './RecordCountList';
import { ReplaceConfirmation } from './ReplaceConfirmation';
import { StepHeader } from './StepHeader';
import { SuccessStep } from './SuccessStep';

interface ReviewStepProps {
  stagedImport: StagedImport;
  onChooseAnother: () => void;
  onDone: () => void;
}

/** Shows what a validated backup holds, and restores it once the patient confirms. */
export function ReviewStep({ stagedImport, onChooseAnother, onDone }: ReviewStepProps): ReactElement {
  const localization = useLocalization();
  const { text, formatDate, formatTime } = localization;
  const labels = text.backup.import;
  const commit = useImportCommit();
  const [isConfirming, setIsConfirming] = useState(false);
  const { counts, exportedAt } = stagedImport;

  function startCommit(): void {
    setIsConfirming(false);
    commit.startTask(stagedImport);
  }

  if (commit.isRunning) {
    return (
      <ProgressStep screenTitle={labels.title} icon={ArchiveRestore} title={labels.restoring} task={commit} />
    );
  }
  if (commit.output) {
    return (
      <SuccessStep
        screenTitle={labels.title}
        title={labels.restoredTitle}
        message={labels.restoredMessage}
        actionLabel={labels.openJournal}
        onAction={onDone}
      >
        <ReminderStatusNotice />
      </SuccessStep>
    );
  }
  if (commit.error) {
    return (
      <FailureStep
        screenTitle={labels.title}
        problem={formatImportProblem(localization, commit.error)}
        detail={commit.error.message}
        actionLabel={text.common.tryAgain}
        onAction={commit.resetTask}
      />
    );
  }

  const footer = (
    <>
      <Button label={labels.replaceAll} onPress={() => setIsConfirming(true)} />
      <Button variant="text" label={labels.chooseAnother} onPress={onChooseAnother} />
    </>
  );
  return (
    <StackScreen title={labels.title} footer={footer}>
      <StepHeader
        icon={PackageCheck}
        iconColor="severityMild"
        title={labels.checkedTitle}
        message={
          exportedAt &&
          labels.exportedAt(formatDate(getRecordedDate(exportedAt)), formatTime(getRecordedTime(exportedAt)))
        }
      />
      {sumRecordCounts(counts) === 0 ? (
        <Notice tone="warning" message={labels.noRecords} />
      ) : (
        <RecordCountList title={labels.contents} counts={counts} />
      )}
      {isConfirming && <ReplaceConfirmation onConfirm={startCommit} onClose={() => setIsConfirming(false)} />}
    </StackScreen>
  );
}
