import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { parseDuration } from '../../../domain/observations/duration';
import { SERIOUS_EVENTS } from '../../../domain/observations/observation';
import { listSelectedLabels } from '../../../domain/observations/observationForm';
import { toggleItem } from '../../../domain/observations/toggleItem';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatDuration } from '../../../i18n/formatObservation';
import type { LabelSources } from '../../../services/observations/loadEditorState';
import { ChipGroup } from '../../ui/ChipGroup';
import { Field } from '../../ui/fields/Field';
import { FoldedSection } from '../../ui/FoldedSection';
import { joinLabels } from '../../ui/joinLabels';
import { ToggleChip } from '../../ui/ToggleChip';
import { DurationField } from './DurationField';
import type { FieldControl } from './FieldControl';
import { LabelPicker } from './LabelPicker';

const MAX_RECENT_CHIP_COUNT = 6;

export function MoreDetailsSection({
  control,
  labelSources,
}: FieldControl & { labelSources: LabelSources }): ReactElement {
  const localization = useLocalization();
  const { journal } = localization.text;
  const { field: triggersField } = useController({ control, name: 'triggers' });
  const { field: eventsField } = useController({ control, name: 'seriousEvents' });
  const durationMinutes = parseDuration(useWatch({ control, name: 'duration' }));

  const { profileTriggers, recentTriggers } = labelSources;
  const ownTriggers = [...profileTriggers, ...recentTriggers.slice(0, MAX_RECENT_CHIP_COUNT)];
  const summary = joinLabels(
    ...listSelectedLabels(triggersField.value),
    typeof durationMinutes === 'number' && formatDuration(localization, durationMinutes),
    ...eventsField.value.map((event) => journal.seriousEvents[event]),
  );

  return (
    <FoldedSection
      title={journal.editor.moreDetails}
      summary={summary || journal.editor.moreDetailsHint}
      icon={SlidersHorizontal}
      hasError={durationMinutes === 'invalid'}
    >
      <LabelPicker
        title={journal.triggers}
        inputLabel={journal.editor.typeTrigger}
        browseTitle={journal.editor.browseTriggers}
        value={triggersField.value}
        onChange={triggersField.onChange}
        initialChipLabels={ownTriggers.length > 0 ? ownTriggers : journal.vocabulary.commonTriggers}
        knownLabels={[...profileTriggers, ...recentTriggers]}
        vocabulary={journal.vocabulary.triggerGroups}
      />
      <DurationField control={control} />
      <Field label={journal.editor.seriousEvents}>
        <ChipGroup accessibilityLabel={journal.editor.seriousEvents}>
          {SERIOUS_EVENTS.map((event) => (
            <ToggleChip
              key={event}
              label={journal.seriousEvents[event]}
              isSelected={eventsField.value.includes(event)}
              onPress={() => eventsField.onChange(toggleItem(eventsField.value, event))}
            />
          ))}
        </ChipGroup>
      </Field>
    </FoldedSection>
  );
}
