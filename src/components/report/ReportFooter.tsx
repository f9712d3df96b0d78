import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportDestination, ReportStatus } from '../../hooks/report/useReportBuilder';
import { useLocalization } from '../../hooks/useLocalization';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { ReportProgressPanel } from './ReportProgressPanel';

interface ReportFooterProps {
  status: ReportStatus;
  /** What to know before building. */
  notice: ReactNode;
  isDisabled: boolean;
  onBuild: (destination: ReportDestination) => void;
  onReset: () => void;
}

export function ReportFooter({
  status,
  notice,
  isDisabled,
  onBuild,
  onReset,
}: ReportFooterProps): ReactElement {
  const { text } = useLocalization();
  const labels = text.report;
  if (status.type === 'building')
    return <ReportProgressPanel progress={status.progress} onCancel={onReset} />;

  const failureMessages = {
    ...labels.failures,
    empty: labels.nothingToReport,
    storageFull: text.common.errors.storageFull,
  };
  return (
    <>
      {status.type === 'failed' ? (
        <Notice tone="error" message={failureMessages[status.failure]} onDismiss={onReset} />
      ) : (
        notice
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          style={styles.previewButton}
          label={labels.preview}
          isDisabled={isDisabled}
          onPress={() => onBuild('preview')}
        />
        <Button
          icon={Share}
          style={styles.shareButton}
          label={labels.share}
          isDisabled={isDisabled}
          onPress={() => onBuild('share')}
        />
      </View>
      {status.type === 'sharingUnavailable' && (
        <Sheet isOpen onClose={onReset} title={labels.sharingUnavailable}>
          <AppText selectable>{labels.savedAt(status.uri)}</AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.cardGap },
  previewButton: { flexGrow: 1 },
  shareButton: { flexGrow: 3, flexShrink: 1 },
});
