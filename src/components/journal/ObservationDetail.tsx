import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useDeleteObservation } from '../../hooks/journal/useDeleteObservation';
import { useObservation } from '../../hooks/journal/useObservations';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { QueryBoundary } from '../ui/QueryBoundary';
import { StackScreen } from '../ui/StackScreen';
import { MissingObservation } from './MissingObservation';
import { ObservationContentView } from './ObservationContentView';

interface ObservationDetailProps {
  observationId: string;
  onDeleted?: () => void;
}

/** A whole screen, or the detail pane of a `SplitView`. */
export function ObservationDetail({ observationId, onDeleted }: ObservationDetailProps): ReactElement {
  const { common, journal } = useLocalization().text;
  const navigation = useAppNavigation();
  const query = useObservation(observationId);
  const { confirmDeletion, runDeletion } = useDeleteObservation();
  const { showError } = useErrorToast();
  const observation = query.data?.observation;

  async function handleDelete(): Promise<void> {
    if (await confirmDeletion()) await runDeletion({ observationId }).then(onDeleted, showError);
  }

  return (
    <StackScreen
      title={journal.observation}
      actions={
        observation && (
          <IconButton
            icon={Trash2}
            color="error"
            label={journal.deletion.action}
            onPress={() => void handleDelete()}
          />
        )
      }
      footer={
        observation && (
          <Button
            icon={Pencil}
            label={common.edit}
            onPress={() => navigation.navigate('ObservationEditor', { observationId })}
          />
        )
      }
    >
      <QueryBoundary query={query}>
        {(data) => (data ? <ObservationContentView {...data} /> : <MissingObservation />)}
      </QueryBoundary>
    </StackScreen>
  );
}
