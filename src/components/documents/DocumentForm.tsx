import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DOCUMENT_CATEGORIES, type StoredDocument } from '../../domain/documents/document';
import {
  createDocumentFields,
  createDocumentFormSchema,
  toDocumentFields,
} from '../../domain/documents/documentForm';
import { useSaveDocument } from '../../hooks/documents/useDocuments';
import { useStagedFile, type FileSource } from '../../hooks/documents/useStagedFile';
import { useToday } from '../../hooks/useCurrentTime';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import type { RecoveredCapture } from '../../services/documents/captureDocumentPhoto';
import { FormChoiceField, FormDateField, FormTextField } from '../ui/fields/formFields';
import { FormScreen } from '../ui/FormScreen';
import { DocumentFileField } from './DocumentFileField';
import { CATEGORY_ICONS } from './DocumentIcon';

interface DocumentFormProps {
  /** Null adds a document. */
  stored: StoredDocument | null;
  capture?: RecoveredCapture;
}

export function DocumentForm({ stored, capture }: DocumentFormProps): ReactElement {
  const { documents, common } = useLocalization().text;
  const { editor } = documents;
  const today = useToday();
  const { control, formState, handleSubmit, getValues, setValue } = useForm({
    resolver: yupResolver(createDocumentFormSchema(editor)),
    defaultValues: toDocumentFields(stored?.document ?? capture?.fields ?? createDocumentFields(today)),
  });
  const stagedFile = useStagedFile(capture?.result);
  const fileState = stagedFile.state;
  const [suggestedTitle, setSuggestedTitle] = useState('');
  const saveMutation = useSaveDocument();
  const { leaveScreen } = useDiscardGuard(
    formState.isDirty || 'attachment' in fileState || capture !== undefined,
  );
  const { showToast } = useToast();
  const { showError } = useErrorToast();

  async function chooseFile(source: FileSource): Promise<void> {
    const nextSuggestion = await stagedFile.chooseFile(source, getValues());
    // A title that the user typed is never replaced.
    if (![suggestedTitle, ''].includes(getValues('title').trim())) return;
    setSuggestedTitle(nextSuggestion);
    setValue('title', nextSuggestion, { shouldValidate: nextSuggestion !== '' });
  }

  const submitForm = handleSubmit((fields) => {
    const attachment = fileState.status === 'ready' ? fileState.attachment : stored?.attachment;
    if (!attachment) return;
    saveMutation.mutate(
      { fields, attachment },
      {
        onSuccess: () => {
          showToast({ message: editor.saved });
          leaveScreen();
        },
        onError: showError,
      },
    );
  });

  return (
    <FormScreen
      title={stored ? editor.editTitle : editor.newTitle}
      isSaving={saveMutation.isPending || fileState.status === 'picking' || fileState.status === 'checking'}
      onSave={() => void submitForm()}
    >
      {!stored && (
        <DocumentFileField
          stagedFile={stagedFile}
          isRequired={formState.isSubmitted}
          onChoose={(source) => void chooseFile(source)}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={editor.title}
        placeholder={editor.titlePlaceholder}
        shouldWrap
        returnKeyType="done"
      />
      <FormChoiceField
        control={control}
        name="category"
        label={editor.category}
        options={DOCUMENT_CATEGORIES.map((value) => ({
          value,
          label: documents.categories[value],
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <FormDateField control={control} name="docDate" label={common.date} />
    </FormScreen>
  );
}
