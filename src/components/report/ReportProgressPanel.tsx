import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocalization } from '../../hooks/useLocalization';
import type { ReportProgress } from '../../services/report/buildReport';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

/** Where each step starts on the bar. The printer reports no progress of its own. */
const STEP_STARTS = { reading: 0.05, photos: 0.1, printing: 0.8 };

function getFraction(progress: ReportProgress): number {
  if (progress.step !== 'photos') return STEP_STARTS[progress.step];
  const { photos, printing } = STEP_STARTS;
  return photos + ((printing - photos) * progress.encodedCount) / progress.totalCount;
}

interface ReportProgressPanelProps {
  progress: ReportProgress;
  onCancel: () => void;
}

export function ReportProgressPanel({ progress, onCancel }: ReportProgressPanelProps): ReactElement {
  const { text } = useLocalization();
  const labels = text.report.progress;
  useAnnouncement(labels.label);
  return (
    <>
      <AppText variant="label" isTabular>
        {progress.step === 'photos'
          ? labels.photos(progress.encodedCount + 1, progress.totalCount)
          : labels[progress.step]}
      </AppText>
      <ProgressBar progress={getFraction(progress)} label={labels.label} />
      <Button variant="secondary" label={text.common.cancel} onPress={onCancel} />
    </>
  );
}
