import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLastExport } from '../../hooks/backup/useBackupStatus';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

export function LastExportNote(): ReactElement {
  const { text, formatDate } = useLocalization();
  const { elapsedDayCount, hintDate } = useLastExport();
  const labels = text.backup.lastExport;

  function formatStatus(): string {
    if (elapsedDayCount === null) return labels.never;
    return elapsedDayCount === 0 ? labels.today : labels.daysAgo(elapsedDayCount);
  }

  if (hintDate !== null) {
    return <Notice icon={Upload} title={formatStatus()} message={labels.hint(formatDate(hintDate))} />;
  }
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={styles.status}>
      {formatStatus()}
    </AppText>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.xs },
});
