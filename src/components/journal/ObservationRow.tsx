import Paperclip from 'lucide-react-native/icons/paperclip';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import type { ObservationContent } from '../../domain/observations/observationForm';
import { joinDetails } from '../../domain/text/joinDetails';
import { getRecordedDate, getRecordedTime } from '../../domain/time/timestamp';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLocalization } from '../../hooks/useLocalization';
import { formatNotesPreview, formatObservationTitle } from '../../i18n/formatObservation';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/joinLabels';
import { ListRow } from '../ui/ListRow';
import { MoodIcon } from '../ui/MoodIcon';
import { SeverityBadge } from '../ui/SeverityBadge';

interface ObservationRowProps {
  observation: ObservationContent;
  onPress?: () => void;
  isSelected?: boolean;
  /** Shows the date, for a row that is not under the heading of its day. */
  hasDate?: boolean;
}

export function ObservationRow({
  observation,
  onPress,
  isSelected,
  hasDate = false,
}: ObservationRowProps): ReactElement {
  const localization = useLocalization();
  const hasLargeText = useHasLargeText();
  const { common, journal } = localization.text;
  const { occurredAt, symptoms, severity, mood, notes, triggers, seriousEvents, attachmentIds } = observation;

  const title = formatObservationTitle(localization, observation);
  const date = localization.formatDate(getRecordedDate(occurredAt));
  const time = localization.formatTime(getRecordedTime(occurredAt));
  const context =
    joinLabels(...seriousEvents.map((event) => journal.seriousEvents[event]), ...triggers) ||
    (symptoms.length > 0 && formatNotesPreview(notes));
  const moodText = mood !== null && journal.moodValue(common.moodLabel(mood));
  const hasPhotos = attachmentIds.length > 0;
  // Voice control needs the visible text first, in its visible order.
  const accessibilityLabel = joinLabels(
    severity !== null && common.severityValue(severity),
    title,
    hasDate && date,
    time,
    context,
    !hasDate && date,
    moodText !== title && moodText,
    hasPhotos && journal.photoCount(attachmentIds.length),
  );

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(hasDate && date, time, context)}
      numberOfLines={hasLargeText ? 3 : 1}
      accessibilityLabel={accessibilityLabel}
      isSelected={isSelected}
      hasChevron={false}
      onPress={onPress}
      leading={<SeverityBadge severity={severity} />}
      trailing={
        <>
          {seriousEvents.length > 0 && <Icon icon={Siren} color="severitySevere" size={18} />}
          {hasPhotos && <Icon icon={Paperclip} color="onSurfaceVariant" size={18} />}
          {mood !== null && <MoodIcon mood={mood} />}
        </>
      }
    />
  );
}
