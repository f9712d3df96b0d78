import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import type { ReportDestination, ReportStatus } from '../../hooks/report/useReportBuilder';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TileRow } from '../ui/TileRow';
import { ReportProgressPanel } from './ReportProgressPanel';

const MIN_BUTTON_WIDTH = 130;

interface ReportFooterProps {
  status: ReportStatus;
  /** What to know before building. The footer shows it because the switches push it off the screen. */
  notice: ReactElement | null;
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
      <TileRow minTileWidth={MIN_BUTTON_WIDTH}>
        <Button
          variant="secondary"
          icon={Eye}
          label={labels.preview}
          isDisabled={isDisabled}
          onPress={() => onBuild('preview')}
        />
        <Button icon={Share} label={labels.share} isDisabled={isDisabled} onPress={() => onBuild('share')} />
      </TileRow>
      {status.type === 'sharingUnavailable' && (
        <Sheet isOpen onClose={onReset} title={labels.sharingUnavailable}>
          <AppText selectable>{labels.savedAt(status.uri)}</AppText>
        </Sheet>
      )}
    </>
  );
}
