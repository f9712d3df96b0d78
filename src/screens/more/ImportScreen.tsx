import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSearch from 'lucide-react-native/icons/file-search';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { FailureStep } from '../../components/backup/FailureStep';
import { ProgressStep } from '../../components/backup/ProgressStep';
import { ReviewStep } from '../../components/backup/ReviewStep';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { StackScreen } from '../../components/ui/StackScreen';
import { useImportStaging } from '../../hooks/backup/useImport';
import { useLocalization } from '../../hooks/useLocalization';
import { formatImportProblem } from '../../i18n/formatBackupProblem';
import type { StackRouteProps } from '../../navigation/routes';

export function ImportScreen({ navigation, route }: StackRouteProps<'Import'>): ReactElement {
  const localization = useLocalization();
  const labels = localization.text.backup.import;
  const staging = useImportStaging(route.params?.files);

  if (staging.isRunning) {
    return (
      <ProgressStep screenTitle={labels.title} icon={FileSearch} title={labels.checking} task={staging} />
    );
  }
  if (staging.error) {
    return (
      <FailureStep
        screenTitle={labels.title}
        problem={formatImportProblem(localization, staging.error)}
        detail={staging.error.message}
        actionLabel={labels.chooseAnother}
        onAction={staging.chooseFiles}
      />
    );
  }
  if (staging.output) {
    return (
      <ReviewStep
        stagedImport={staging.output}
        onChooseAnother={staging.chooseFiles}
        onDone={() => navigation.popTo('Tabs', { screen: 'Journal' })}
      />
    );
  }
  return (
    <StackScreen
      title={labels.title}
      footer={<Button icon={FolderOpen} label={labels.choose} onPress={staging.chooseFiles} />}
    >
      <EmptyState icon={ArchiveRestore} title={labels.introTitle} message={labels.introMessage} />
      <Notice message={labels.partsHint} />
    </StackScreen>
  );
}
