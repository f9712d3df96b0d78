import FileText from 'lucide-react-native/icons/file-text';
import FileChartLine from 'lucide-react-native/icons/file-chart-line';
import Mail from 'lucide-react-native/icons/mail';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import type { StoredDocument } from '../../domain/documents/document';
import { isPdf } from '../../domain/documents/fileType';
import { Thumbnail } from '../journal/Thumbnail';
import { IconTile } from '../ui/IconTile';

export const CATEGORY_ICONS = {
  examReport: FileChartLine,
  prescription: Pill,
  letter: Mail,
  other: FileText,
};

/** The side of an `IconTile`. */
const THUMBNAIL_SIZE = 38;

/** A picture's thumbnail, or a PDF's category. */
export function DocumentIcon({ document, attachment }: StoredDocument): ReactElement {
  return isPdf(attachment) ? (
    <IconTile icon={CATEGORY_ICONS[document.category]} />
  ) : (
    <Thumbnail attachment={attachment} size={THUMBNAIL_SIZE} />
  );
}
