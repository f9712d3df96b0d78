import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { EmptyState } from '../ui/EmptyState';

export function MissingObservation(): ReactElement {
  const { detail } = useLocalization().text.journal;
  return <EmptyState icon={NotebookPen} title={detail.missingTitle} message={detail.missingMessage} />;
}
