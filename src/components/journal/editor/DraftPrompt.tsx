import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toObservationContent, type ObservationDraft } from '../../../domain/observations/observationForm';
import { useDiscardDraft } from '../../../hooks/journal/useObservations';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING } from '../../../theme/metrics';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { RowGroup } from '../../ui/RowGroup';
import { StackScreen } from '../../ui/StackScreen';
import { ObservationRow } from '../ObservationRow';

interface DraftPromptProps {
  draft: ObservationDraft;
  onResume: () => void;
  onDiscarded: () => void;
}

export function DraftPrompt({ draft, onResume, onDiscarded }: DraftPromptProps): ReactElement {
  const { journal } = useLocalization().text;
  const { showError } = useErrorToast();
  const discard = useDiscardDraft();
  return (
    <StackScreen
      title={journal.observation}
      leading="close"
      footer={
        <>
          <Button label={journal.draft.resume} isDisabled={discard.isPending} onPress={onResume} />
          <Button
            variant="danger"
            label={journal.draft.discard}
            isBusy={discard.isPending}
            onPress={() => discard.mutate(undefined, { onSuccess: onDiscarded, onError: showError })}
          />
        </>
      }
    >
      <EmptyState icon={FilePenLine} title={journal.draft.title} message={journal.draft.message}>
        <RowGroup style={styles.preview}>
          <ObservationRow observation={toObservationContent(draft.values)} hasDate />
        </RowGroup>
      </EmptyState>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'stretch', marginTop: SPACING.lg },
});
