import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_FREQUENT_SYMPTOM_LENGTH } from '../../../domain/observations/frequentSymptom';
import { listSelectedLabels } from '../../../domain/observations/observationForm';
import { includesLabel, isSameLabel } from '../../../domain/text/labels';
import { useRecordSymptomPick, useSaveFrequentSymptom } from '../../../hooks/journal/useFrequentSymptoms';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';
import type { LabelSources } from '../../../services/observations/loadEditorState';
import { SPACING } from '../../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import type { FieldControl } from './FieldControl';
import { LabelPicker } from './LabelPicker';

export function SymptomsField({
  control,
  labelSources,
}: FieldControl & { labelSources: LabelSources }): ReactElement {
  const { frequentSymptoms, shouldSuggestSymptoms, recentSymptoms } = labelSources;
  const { journal } = useLocalization().text;
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const { field } = useController({ control, name: 'symptoms' });
  const recordSymptomPick = useRecordSymptomPick();
  const saveFrequentSymptom = useSaveFrequentSymptom();
  const [initialChipLabels] = useState(() =>
    frequentSymptoms.length === 0 && shouldSuggestSymptoms
      ? journal.vocabulary.commonSymptoms
      : frequentSymptoms,
  );

  // A tap on one of the first chips offers nothing, since a new row would move the severities under the finger.
  const { labels, inputText } = field.value;
  const addedLabels = labels.filter((label) => !includesLabel(initialChipLabels, label));
  const candidateLabels = listSelectedLabels({ labels: addedLabels, inputText }).filter(
    (label) => label.length <= MAX_FREQUENT_SYMPTOM_LENGTH && !includesLabel(frequentSymptoms, label),
  );

  function saveAsFrequent(label: string): void {
    if (isSameLabel(label, inputText))
      field.onChange({ labels: listSelectedLabels(field.value), inputText: '' });
    saveFrequentSymptom.mutate(
      { label },
      { onSuccess: () => showToast({ message: journal.editor.savedAsFrequent(label) }), onError: showError },
    );
  }

  return (
    <LabelPicker
      title={journal.symptoms}
      inputLabel={journal.editor.typeSymptom}
      browseTitle={journal.editor.browseSymptoms}
      value={field.value}
      onChange={field.onChange}
      initialChipLabels={initialChipLabels}
      knownLabels={[...frequentSymptoms, ...recentSymptoms]}
      vocabulary={journal.vocabulary.symptomGroups}
      onPick={recordSymptomPick}
    >
      {candidateLabels.length > 0 && (
        <View style={styles.offer}>
          <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
            {journal.editor.saveAsFrequent}
          </AppText>
          {candidateLabels.map((label) => (
            <Chip
              key={label}
              label={label}
              icon={Star}
              accessibilityLabel={journal.editor.saveLabelAsFrequent(label)}
              onPress={() => saveAsFrequent(label)}
            />
          ))}
        </View>
      )}
    </LabelPicker>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  caption: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});
