import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/StackScreen';

interface SuccessStepProps {
  screenTitle: string;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  children?: ReactNode;
}

export function SuccessStep({
  screenTitle,
  title,
  message,
  actionLabel,
  onAction,
  children,
}: SuccessStepProps): ReactElement {
  const { haptics } = useDevice();
  useAnnouncement(title);
  useEffect(() => haptics.playSuccess(), [haptics]);
  return (
    <StackScreen title={screenTitle} footer={<Button label={actionLabel} onPress={onAction} />}>
      <EmptyState icon={CircleCheck} iconColor="severityMild" title={title} message={message} />
      {children}
    </StackScreen>
  );
}
