import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attachment } from '../../domain/attachments/attachment';
import { isPdf } from '../../domain/documents/fileType';
import { usePdfViewer } from '../../hooks/documents/usePdfViewer';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDocumentFile } from '../../i18n/formatDocument';
import type { PdfDefect } from '../../platform/pdfViewerProtocol';
import { SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { LoadingState } from '../ui/LoadingState';
import { RowGroup } from '../ui/RowGroup';

const PREVIEW_HEIGHT = 190;

interface StagedFileCardProps {
  attachment: Attachment;
  /** Called for a PDF once the viewer has tried to open it. */
  onChecked: (defect: PdfDefect | null) => void;
  onRemove: () => void;
}

/** Shows the chosen file before it is saved. For a PDF, drawing this preview is the proof that it opens. */
export function StagedFileCard(props: StagedFileCardProps): ReactElement {
  const { fileStore } = useDevice();
  const { editor } = useLocalization().text.documents;
  if (isPdf(props.attachment)) return <StagedPdfCard {...props} />;
  return (
    <PreviewCard {...props}>
      <Image
        source={{ uri: fileStore.getUri(props.attachment.fileUri) }}
        accessible
        accessibilityLabel={editor.preview}
        contentFit="contain"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    </PreviewCard>
  );
}

function StagedPdfCard(props: StagedFileCardProps): ReactElement {
  const { attachment, onChecked } = props;
  const { PdfViewerFrame } = useDevice();
  const { editor, pageCount } = useLocalization().text.documents;
  const { state, frameProps } = usePdfViewer(attachment.fileUri);

  useEffect(() => {
    if (state.status === 'loading') return;
    const failure = state.status === 'failed' ? state.failure : null;
    // A viewer that cannot run says nothing about the file, which the device's own viewer may still open.
    onChecked(failure === 'damaged' || failure === 'passwordProtected' ? failure : null);
  }, [state, onChecked]);

  return (
    <PreviewCard
      {...props}
      detail={state.status === 'open' ? pageCount(state.position.pageCount) : undefined}
    >
      {state.status !== 'failed' && (
        <>
          <PdfViewerFrame {...frameProps} accessibilityLabel={editor.preview} />
          {state.status === 'loading' && (
            <View style={StyleSheet.absoluteFill}>
              <LoadingState message={editor.reading} />
            </View>
          )}
        </>
      )}
    </PreviewCard>
  );
}

function PreviewCard({
  attachment,
  detail,
  onRemove,
  children,
}: StagedFileCardProps & { detail?: string; children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const localization = useLocalization();
  const description = formatDocumentFile(localization, attachment);
  useAnnouncement(description);
  return (
    <RowGroup>
      {children && <View style={styles.preview}>{children}</View>}
      <ListRow
        title={description}
        subtitle={detail}
        actions={
          <IconButton
            icon={X}
            variant="plain"
            label={localization.text.documents.editor.removeFile}
            onPress={onRemove}
          />
        }
      />
    </RowGroup>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    // A drag on the preview scrolls the form.
    preview: {
      height: PREVIEW_HEIGHT,
      paddingTop: SPACING.md,
      pointerEvents: 'none',
      backgroundColor: colors.surfaceVariant,
    },
  });
}
