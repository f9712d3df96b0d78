import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPdf } from '../../domain/documents/fileType';
import { joinDetails } from '../../domain/text/joinDetails';
import {
  useDeleteDocument,
  useDocument,
  useDocumentSharing,
  type DocumentWithResults,
} from '../../hooks/documents/useDocuments';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDocumentTitle } from '../../i18n/formatDocument';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SPACING } from '../../theme/metrics';
import { ZoomableImage } from '../journal/ZoomableImage';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RecordFallbackScreen } from '../ui/RecordFallbackScreen';
import { RowGroup } from '../ui/RowGroup';
import { StackScreen } from '../ui/StackScreen';
import { DocumentSheet } from './DocumentSheet';
import { PdfViewer } from './PdfViewer';
import { ShareFooter } from './ShareFooter';

interface DocumentDetailProps {
  documentId: string;
  onDeleted: () => void;
}

/** The viewer of a stored document: a pushed screen on a phone, and the detail pane on a tablet. */
export function DocumentDetail({ documentId, onDeleted }: DocumentDetailProps): ReactElement {
  const { documents } = useLocalization().text;
  const documentQuery = useDocument(documentId);
  if (!documentQuery.data) {
    return (
      <RecordFallbackScreen
        title={documents.title}
        missingTitle={documents.missingTitle}
        query={documentQuery}
      />
    );
  }
  return <LoadedDocument stored={documentQuery.data} onDeleted={onDeleted} />;
}

function LoadedDocument({
  stored,
  onDeleted,
}: {
  stored: DocumentWithResults;
  onDeleted: () => void;
}): ReactElement {
  const { document, attachment, results } = stored;
  const localization = useLocalization();
  const { documents } = localization.text;
  const title = formatDocumentTitle(localization, document);
  const navigation = useAppNavigation();
  const sharing = useDocumentSharing(stored, title);
  const deleteMutation = useDeleteDocument();
  const confirmDelete = useConfirmedDelete(deleteMutation, onDeleted);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const resultSummary =
    results.length > 0 ? documents.results.count(results.length) : documents.results.prompt;

  function confirmAndDelete(): Promise<void> {
    const { deletion } = documents;
    return confirmDelete(document.id, {
      title: deletion.title,
      message:
        results.length > 0 ? `${deletion.message} ${deletion.resultsKept(results.length)}` : deletion.message,
      doneMessage: deletion.done,
    });
  }

  return (
    <StackScreen
      title={documents.categories[document.category]}
      isScrollable={false}
      isFullWidth
      actions={
        <IconButton
          icon={Pencil}
          label={documents.editor.editTitle}
          onPress={() => navigation.navigate('DocumentEditor', { documentId: document.id })}
        />
      }
      footer={
        <ShareFooter sharing={sharing}>
          <IconButton
            icon={Trash}
            color="error"
            label={documents.deletion.action}
            isDisabled={deleteMutation.isPending}
            onPress={() => void confirmAndDelete()}
          />
        </ShareFooter>
      }
    >
      <View style={styles.summary}>
        <RowGroup>
          <ListRow
            title={title}
            subtitle={joinDetails(localization.formatDate(document.docDate), resultSummary)}
            numberOfLines={1}
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
      </View>
      {isPdf(attachment) ? (
        <PdfViewer
          path={attachment.fileUri}
          title={title}
          onOpenInSystemViewer={sharing.openInSystemViewer}
        />
      ) : (
        <ZoomableImage attachment={attachment} accessibilityLabel={title} />
      )}
      <DocumentSheet stored={stored} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
});
