import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import type { ProblemText } from '../../i18n/formatBackupProblem';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FoldedSection } from '../ui/FoldedSection';
import { StackScreen } from '../ui/StackScreen';

interface FailureStepProps {
  screenTitle: string;
  problem: ProblemText;
  /** The technical cause, with which someone can repair the only copy of a backup. */
  detail: string;
  actionLabel: string;
  onAction: () => void;
  /** Required outside the navigator. */
  onBack?: () => void;
}

export function FailureStep({
  screenTitle,
  problem,
  detail,
  actionLabel,
  onAction,
  onBack,
}: FailureStepProps): ReactElement {
  const { backup } = useLocalization().text;
  useAnnouncement(`${problem.title}. ${problem.message} ${backup.nothingChanged}`);
  return (
    <StackScreen
      title={screenTitle}
      onBack={onBack}
      footer={<Button label={actionLabel} onPress={onAction} />}
    >
      <EmptyState icon={CircleAlert} iconColor="error" {...problem}>
        <AppText variant="label" align="center">
          {backup.nothingChanged}
        </AppText>
      </EmptyState>
      <FoldedSection title={backup.supportDetail}>
        <AppText variant="caption" color="onSurfaceVariant" selectable>
          {detail}
        </AppText>
      </FoldedSection>
    </StackScreen>
  );
}
