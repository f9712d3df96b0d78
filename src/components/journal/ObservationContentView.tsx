import Repeat from 'lucide-react-native/icons/repeat';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRecordedDate, getRecordedTime } from '../../domain/time/timestamp';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ObservationWithPhotos } from '../../services/observations/observationService';
import { SPACING } from '../../theme/metrics';
import { ObservationDoses } from '../medicines/ObservationDoses';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { joinLabels } from '../ui/joinLabels';
import type { LabeledAction } from '../ui/LabeledAction';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { ObservationFacts } from './ObservationFacts';
import { PhotoGrid } from './PhotoGrid';

interface LabelSectionProps {
  title: string;
  labels: string[];
  action?: LabeledAction;
}

function LabelSection({ title, labels, action }: LabelSectionProps): ReactElement | null {
  if (labels.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} action={action} />
      <ChipGroup>
        {labels.map((label, labelIndex) => (
          <Chip key={labelIndex} label={label} />
        ))}
      </ChipGroup>
    </>
  );
}

/** Every field that the observation has, for a scrolling screen body. */
export function ObservationContentView({ observation, photos }: ObservationWithPhotos): ReactElement {
  const { text, formatDate, formatTime } = useLocalization();
  const navigation = useAppNavigation();
  const { occurredAt, symptoms, triggers, seriousEvents, notes } = observation;
  return (
    <>
      <View accessible style={styles.heading}>
        <AppText variant="title">{formatTime(getRecordedTime(occurredAt))}</AppText>
        <AppText color="onSurfaceVariant">{formatDate(getRecordedDate(occurredAt), 'full')}</AppText>
      </View>
      {seriousEvents.length > 0 && (
        <Notice
          tone="warning"
          icon={Siren}
          title={text.journal.editor.seriousEvents}
          message={joinLabels(...seriousEvents.map((event) => text.journal.seriousEvents[event]))}
        />
      )}
      <ObservationFacts observation={observation} />
      <LabelSection
        title={text.journal.symptoms}
        labels={symptoms}
        action={{
          label: text.journal.detail.logAgain,
          icon: Repeat,
          onPress: () => navigation.navigate('ObservationEditor', { symptoms }),
        }}
      />
      <LabelSection title={text.journal.triggers} labels={triggers} />
      {photos.length > 0 && (
        <>
          <SectionHeader title={text.journal.photos} />
          <PhotoGrid photos={photos} />
        </>
      )}
      <ObservationDoses observationId={observation.id} />
      {notes !== '' && (
        <>
          <SectionHeader title={text.common.notes} />
          <Card>
            <AppText selectable>{notes}</AppText>
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
