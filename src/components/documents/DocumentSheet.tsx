import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../domain/text/joinDetails';
import { useLinkResult, type DocumentWithResults } from '../../hooks/documents/useDocuments';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { formatDocumentFile, formatDocumentTitle } from '../../i18n/formatDocument';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { DocumentIcon } from './DocumentIcon';
import { DocumentResultRow } from './DocumentResultRow';
import { UnlinkedResultList } from './UnlinkedResultList';

interface DocumentSheetProps {
  stored: DocumentWithResults;
  isOpen: boolean;
  onClose: () => void;
}

/** A document's full title, its file and its linked results. */
export function DocumentSheet({ stored, isOpen, onClose }: DocumentSheetProps): ReactElement {
  const { document, attachment, results } = stored;
  const localization = useLocalization();
  const { documents } = localization.text;
  const labels = documents.results;
  const navigation = useAppNavigation();
  const linkMutation = useLinkResult();
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const [isChoosingResult, setIsChoosingResult] = useState(false);

  function setLink(resultId: string, documentId: string | null): void {
    linkMutation.mutate(
      { resultId, documentId },
      {
        onSuccess: () => {
          setIsChoosingResult(false);
          showToast({ message: documentId ? labels.linked : labels.unlinked });
        },
        onError: showError,
      },
    );
  }

  function openResultEditor(parameters: { resultId: string } | { documentId: string }): void {
    onClose();
    navigation.navigate('ResultEditor', parameters);
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={documents.categories[document.category]}>
        <RowGroup>
          <ListRow
            title={formatDocumentTitle(localization, document)}
            subtitle={joinDetails(
              localization.formatDate(document.docDate),
              formatDocumentFile(localization, attachment),
            )}
            leading={<DocumentIcon document={document} attachment={attachment} />}
          />
        </RowGroup>
        <SectionHeader title={labels.title} />
        {results.length > 0 ? (
          <RowGroup>
            {results.map((result) => (
              <DocumentResultRow
                key={result.id}
                result={result}
                onPress={() => openResultEditor({ resultId: result.id })}
                actions={
                  <IconButton
                    icon={Unlink}
                    variant="plain"
                    label={labels.unlink(result.testName)}
                    onPress={() => setLink(result.id, null)}
                  />
                }
              />
            ))}
          </RowGroup>
        ) : (
          <AppText variant="caption" color="onSurfaceVariant">
            {labels.none}
          </AppText>
        )}
        <RowGroup>
          <ListRow
            title={labels.add}
            leading={<IconTile icon={Plus} />}
            onPress={() => openResultEditor({ documentId: document.id })}
          />
          <ListRow
            title={labels.link}
            leading={<IconTile icon={Link} />}
            onPress={() => setIsChoosingResult(true)}
          />
        </RowGroup>
      </Sheet>
      <Sheet isOpen={isChoosingResult} onClose={() => setIsChoosingResult(false)} title={labels.link}>
        <UnlinkedResultList onSelect={(resultId) => setLink(resultId, document.id)} />
      </Sheet>
    </>
  );
}
