import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { StackScreen } from '../ui/StackScreen';

interface ProgressStepProps {
  screenTitle: string;
  icon: LucideIcon;
  title: string;
  task: { progress: number; cancelTask: () => void };
  /** Required outside the navigator. */
  onBack?: () => void;
}

export function ProgressStep({ screenTitle, icon, title, task, onBack }: ProgressStepProps): ReactElement {
  const { backup, common } = useLocalization().text;
  useAnnouncement(title);
  return (
    <StackScreen
      title={screenTitle}
      onBack={onBack}
      footer={<Button variant="secondary" label={common.cancel} onPress={task.cancelTask} />}
    >
      <EmptyState icon={icon} title={title} message={backup.keepOpen}>
        <Card style={styles.progress}>
          <ProgressBar progress={task.progress} label={title} />
          <AppText variant="label" color="onSurfaceVariant" align="center" isTabular aria-hidden>
            {backup.percentage(Math.round(task.progress * 100))}
          </AppText>
        </Card>
      </EmptyState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 320, marginTop: SPACING.lg, gap: SPACING.sm },
});
