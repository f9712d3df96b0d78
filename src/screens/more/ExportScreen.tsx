import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { DeliveryStep } from '../../components/backup/DeliveryStep';
import { FailureStep } from '../../components/backup/FailureStep';
import { ProgressStep } from '../../components/backup/ProgressStep';
import { RecordCountList } from '../../components/backup/RecordCountList';
import { StepHeader } from '../../components/backup/StepHeader';
import { UnencryptedNotice } from '../../components/backup/UnencryptedNotice';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { sumRecordCounts } from '../../domain/backup/backupFormat';
import { useRecordCounts } from '../../hooks/backup/useBackupStatus';
import { useExport } from '../../hooks/backup/useExport';
import { useLocalization } from '../../hooks/useLocalization';
import { formatExportProblem } from '../../i18n/formatBackupProblem';
import type { StackRouteProps } from '../../navigation/routes';

export function ExportScreen({ navigation }: StackRouteProps<'Export'>): ReactElement {
  const localization = useLocalization();
  const { backup, common } = localization.text;
  const labels = backup.export;
  const countsQuery = useRecordCounts();
  const task = useExport();

  if (task.isRunning)
    return <ProgressStep screenTitle={labels.title} icon={Upload} title={labels.creating} task={task} />;
  if (task.output) return <DeliveryStep backup={task.output} onDone={() => navigation.goBack()} />;
  if (task.error) {
    return (
      <FailureStep
        screenTitle={labels.title}
        problem={formatExportProblem(localization, task.error)}
        detail={task.error.message}
        actionLabel={common.tryAgain}
        onAction={() => task.startTask()}
      />
    );
  }

  const hasRecords = countsQuery.data !== undefined && sumRecordCounts(countsQuery.data) > 0;
  return (
    <StackScreen
      title={labels.title}
      footer={hasRecords && <Button icon={Upload} label={labels.create} onPress={() => task.startTask()} />}
    >
      <QueryBoundary query={countsQuery}>
        {(counts) =>
          hasRecords ? (
            <>
              <StepHeader icon={ShieldCheck} title={labels.introTitle} message={labels.introMessage} />
              <UnencryptedNotice />
              <RecordCountList title={labels.contents} counts={counts} />
            </>
          ) : (
            <EmptyState
              icon={Upload}
              title={labels.emptyTitle}
              message={labels.emptyMessage}
              action={{
                label: backup.import.openJournal,
                onPress: () => navigation.popTo('Tabs', { screen: 'Journal' }),
              }}
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}
