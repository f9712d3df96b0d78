import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useDocuments } from '../../hooks/documents/useDocuments';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { ScreenBody } from '../ui/ScreenBody';
import { DocumentList, type DocumentSelection } from './DocumentList';

export function DocumentsSection(selection: DocumentSelection): ReactElement {
  const { documents } = useLocalization().text;
  const navigation = useAppNavigation();
  const documentsQuery = useDocuments();
  const addAction = { label: documents.add, onPress: () => navigation.navigate('DocumentEditor') };

  if (documentsQuery.data?.length) {
    return (
      <ScreenBody isScrollable={false} addButton={addAction}>
        <DocumentList storedDocuments={documentsQuery.data} {...selection} />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      <QueryBoundary query={documentsQuery}>
        {() => (
          <EmptyState
            icon={FolderOpen}
            title={documents.emptyTitle}
            message={documents.emptyMessage}
            action={{ ...addAction, icon: Plus }}
          />
        )}
      </QueryBoundary>
    </ScreenBody>
  );
}
