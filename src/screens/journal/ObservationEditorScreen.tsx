import { useState, type ReactElement } from 'react';
import { DraftPrompt } from '../../components/journal/editor/DraftPrompt';
import { ObservationEditor } from '../../components/journal/editor/ObservationEditor';
import { MissingObservation } from '../../components/journal/MissingObservation';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { useEditorState } from '../../hooks/journal/useObservations';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';
import type { EditorState } from '../../services/observations/loadEditorState';

interface EditorSessionProps {
  state: EditorState;
  shouldResumeDraft: boolean;
}

function EditorSession({ state, shouldResumeDraft }: EditorSessionProps): ReactElement {
  const { journal } = useLocalization().text;
  // Only the first load chooses the entry: a later one would report this editor's own draft as pending.
  const [{ requestedEntry, pendingEntry }] = useState(state);
  const [draftChoice, setDraftChoice] = useState<'resume' | 'discard' | null>(
    shouldResumeDraft ? 'resume' : null,
  );

  if (pendingEntry && draftChoice === null) {
    return (
      <DraftPrompt
        draft={pendingEntry}
        onResume={() => setDraftChoice('resume')}
        onDiscarded={() => setDraftChoice('discard')}
      />
    );
  }
  const entry = pendingEntry && draftChoice === 'resume' ? pendingEntry : requestedEntry;
  if (!entry) {
    return (
      <StackScreen title={journal.editor.editTitle} leading="close">
        <MissingObservation />
      </StackScreen>
    );
  }
  return (
    <ObservationEditor entry={entry} isResumed={entry === pendingEntry} labelSources={state.labelSources} />
  );
}

export function ObservationEditorScreen({ route }: StackRouteProps<'ObservationEditor'>): ReactElement {
  const { editor } = useLocalization().text.journal;
  const { shouldResumeDraft = false, ...request } = route.params ?? {};
  const query = useEditorState(route.key, request);
  if (query.data) return <EditorSession state={query.data} shouldResumeDraft={shouldResumeDraft} />;
  return (
    <StackScreen title={request.observationId ? editor.editTitle : editor.newTitle} leading="close">
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </StackScreen>
  );
}
