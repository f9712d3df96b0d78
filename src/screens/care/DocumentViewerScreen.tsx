import type { ReactElement } from 'react';
import { DocumentDetail } from '../../components/documents/DocumentDetail';
import type { StackRouteProps } from '../../navigation/routes';

export function DocumentViewerScreen({ route, navigation }: StackRouteProps<'DocumentViewer'>): ReactElement {
  const { documentId } = route.params;
  return <DocumentDetail key={documentId} documentId={documentId} onDeleted={() => navigation.goBack()} />;
}
