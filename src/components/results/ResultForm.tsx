import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { formatUnit } from '../../domain/results/formatUnit';
import { SAMPLE_CONTEXTS } from '../../domain/results/result';
import { parseResultValue } from '../../domain/results/resultForm';
import { findLastUnit } from '../../domain/results/resultSeries';
import { isTryptaseTest } from '../../domain/results/tryptase';
import { useResultForm } from '../../hooks/results/useResultForm';
import { useDeleteResult } from '../../hooks/results/useResults';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useToday } from '../../hooks/useCurrentTime';
import { useLocalization } from '../../hooks/useLocalization';
import type { ResultEditorData } from '../../services/results/resultService';
import { Button } from '../ui/Button';
import { FormChoiceField, FormDateField, FormSuggestionField, FormTextField } from '../ui/fields/formFields';
import { FormScreen } from '../ui/FormScreen';
import { ResultDetailFields } from './ResultDetailFields';

const COMMON_UNITS = [
  'µg/L',
  'ng/mL',
  '×10⁹/L',
  'g/dL',
  '%',
  'U/L',
  'kU/L',
  'nmol/L',
  'g/L',
  'mg/L',
  'mg/dL',
  'mmol/L',
  'µmol/L',
  'pg/mL',
  'g/cm²',
];

interface ResultFormProps {
  editorData: ResultEditorData;
  /** The document that a new result is linked to. */
  documentId: string | undefined;
}

export function ResultForm({ editorData, documentId }: ResultFormProps): ReactElement {
  const { storedResult, recordedTests, documents } = editorData;
  const { common, results: labels } = useLocalization().text;
  const today = useToday();
  const { form, context, isSaving, saveAndLeave, saveAndAddAnother, leaveScreen } = useResultForm(
    editorData,
    documentId,
  );
  const { control, getValues, setFocus, setValue } = form;
  const confirmDelete = useConfirmedDelete(useDeleteResult(), leaveScreen);
  const [testName, typedValue] = useWatch({ control, name: ['testName', 'value'] });
  const parsedValue = parseResultValue(typedValue, context);
  const isTextValue = parsedValue.type === 'valid' && parsedValue.value === null;

  function continueWithTest(chosenName: string): void {
    if (getValues('unit') === '')
      setValue('unit', findLastUnit(recordedTests, chosenName), { shouldDirty: true });
    setFocus('value');
  }

  return (
    <FormScreen
      title={storedResult ? labels.editTitle : labels.newTitle}
      isSaving={isSaving}
      onSave={saveAndLeave}
    >
      <FormSuggestionField
        control={control}
        name="testName"
        label={labels.fields.testName}
        placeholder={labels.placeholders.testName}
        suggestions={[...recordedTests.map((test) => test.testName), ...labels.commonTests]}
        maxSuggestionCount={5}
        onSuggestionSelect={continueWithTest}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('value')}
      />
      <FormTextField
        control={control}
        name="value"
        label={labels.fields.value}
        placeholder={labels.placeholders.value}
        hint={isTextValue ? labels.textValueHint : undefined}
        // Numeric pads lack "<", letters and, on iOS, a minus sign. Android shows its text keyboard for this type.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unit')}
      />
      <FormSuggestionField
        control={control}
        name="unit"
        label={labels.fields.unit}
        caption={common.optional}
        suggestions={[...recordedTests.map((test) => formatUnit(test.unit)), ...COMMON_UNITS]}
        maxSuggestionCount={4}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormDateField control={control} name="takenOn" label={common.date} maximumDate={today} />
      <FormChoiceField
        control={control}
        name="sampleContext"
        label={labels.fields.sampleContext}
        caption={common.optional}
        hint={isTryptaseTest(testName) ? labels.sampleContextHint : undefined}
        options={SAMPLE_CONTEXTS.map((value) => ({ value, label: labels.sampleContexts[value] }))}
        isClearable
      />
      <FormTextField
        control={control}
        name="comment"
        label={labels.fields.comment}
        caption={common.optional}
        multiline
      />
      <ResultDetailFields control={control} documents={documents} />
      {storedResult ? (
        <Button
          variant="danger"
          icon={Trash}
          label={labels.delete}
          onPress={() =>
            void confirmDelete(storedResult.id, { title: labels.deleteTitle, message: labels.deleteMessage })
          }
        />
      ) : (
        <Button
          variant="text"
          icon={Plus}
          label={labels.saveAndAddAnother}
          isDisabled={isSaving}
          onPress={saveAndAddAnother}
        />
      )}
    </FormScreen>
  );
}
