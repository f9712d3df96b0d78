import type { ReactElement } from 'react';
import { ResultForm } from '../../components/results/ResultForm';
import { RecordFallbackScreen } from '../../components/ui/RecordFallbackScreen';
import { useResultEditorData } from '../../hooks/results/useResults';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function ResultEditorScreen({ route }: StackRouteProps<'ResultEditor'>): ReactElement {
  const labels = useLocalization().text.results;
  const { resultId, documentId } = route.params ?? {};
  const editorQuery = useResultEditorData(resultId);
  const editorData = editorQuery.data;
  const isNew = resultId === undefined;

  if (!editorData || (!isNew && editorData.storedResult === null)) {
    const title = isNew ? labels.newTitle : labels.editTitle;
    return <RecordFallbackScreen title={title} missingTitle={labels.missing} query={editorQuery} />;
  }
  return <ResultForm editorData={editorData} documentId={documentId} />;
}
