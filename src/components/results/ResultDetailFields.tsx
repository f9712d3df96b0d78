import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { MedicalDocument } from '../../domain/documents/document';
import type { ResultFormValues } from '../../domain/results/resultForm';
import { useLocalization } from '../../hooks/useLocalization';
import { formatDocumentTitle } from '../../i18n/formatDocument';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../ui/Button';
import { FormChoiceField, FormTextField, FormTimeField } from '../ui/fields/formFields';
import { FoldedSection } from '../ui/FoldedSection';
import { joinLabels } from '../ui/joinLabels';

interface ResultDetailFieldsProps {
  control: Control<ResultFormValues>;
  documents: readonly MedicalDocument[];
}

export function ResultDetailFields({ control, documents }: ResultDetailFieldsProps): ReactElement {
  const localization = useLocalization();
  const { text, formatDate, formatTime } = localization;
  const { common, results: labels } = text;
  const navigation = useAppNavigation();
  const [takenTime, referenceRange, documentId] = useWatch({
    control,
    name: ['takenTime', 'referenceRange', 'documentId'],
  });
  const linkedDocument = documents.find(({ id }) => id === documentId);
  const hasDocuments = documents.length > 0;
  const valueSummary = joinLabels(takenTime && formatTime(takenTime), referenceRange, linkedDocument?.title);

  return (
    <FoldedSection
      title={labels.moreDetails}
      icon={ListPlus}
      summary={
        valueSummary || joinLabels(common.time, labels.referenceRange, hasDocuments && labels.fields.document)
      }
      isInitiallyExpanded={linkedDocument !== undefined}
    >
      <FormTimeField control={control} name="takenTime" label={common.time} isClearable />
      <FormTextField
        control={control}
        name="referenceRange"
        label={labels.referenceRange}
        placeholder={labels.placeholders.referenceRange}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {hasDocuments && (
        <FormChoiceField
          control={control}
          name="documentId"
          label={labels.fields.document}
          placeholder={labels.placeholders.document}
          presentation="sheet"
          options={documents.map((document) => ({
            value: document.id,
            label: formatDocumentTitle(localization, document),
            description: formatDate(document.docDate),
          }))}
          isClearable
        />
      )}
      {linkedDocument && (
        <Button
          variant="secondary"
          icon={FileText}
          label={labels.openDocument}
          onPress={() => navigation.push('DocumentViewer', { documentId: linkedDocument.id })}
        />
      )}
    </FoldedSection>
  );
}
