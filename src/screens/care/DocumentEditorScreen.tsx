import type { ReactElement } from 'react';
import { DocumentForm } from '../../components/documents/DocumentForm';
import { RecordFallbackScreen } from '../../components/ui/RecordFallbackScreen';
import { useDocument } from '../../hooks/documents/useDocuments';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function DocumentEditorScreen({ route }: StackRouteProps<'DocumentEditor'>): ReactElement {
  const { editor, missingTitle } = useLocalization().text.documents;
  const { documentId, capture } = route.params ?? {};
  const documentQuery = useDocument(documentId);
  if (documentId !== undefined && !documentQuery.data) {
    return (
      <RecordFallbackScreen title={editor.editTitle} missingTitle={missingTitle} query={documentQuery} />
    );
  }
  return <DocumentForm stored={documentQuery.data ?? null} capture={capture} />;
}
