import type { ReactElement } from 'react';
import { PdfViewer } from '../../components/documents/PdfViewer';
import { ShareFooter } from '../../components/documents/ShareFooter';
import { StackScreen } from '../../components/ui/StackScreen';
import { PDF_MIME_TYPE } from '../../domain/documents/fileType';
import { useFileSharing } from '../../hooks/documents/useFileSharing';
import type { StackRouteProps } from '../../navigation/routes';

export function PdfPreviewScreen({ route }: StackRouteProps<'PdfPreview'>): ReactElement {
  const { path, title } = route.params;
  const sharing = useFileSharing(() => Promise.resolve({ path, title, mimeType: PDF_MIME_TYPE }));
  return (
    <StackScreen title={title} isScrollable={false} isFullWidth footer={<ShareFooter sharing={sharing} />}>
      <PdfViewer path={path} title={title} onOpenInSystemViewer={sharing.openInSystemViewer} />
    </StackScreen>
  );
}
