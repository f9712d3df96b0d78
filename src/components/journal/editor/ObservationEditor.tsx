import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useState, type ReactElement } from 'react';
import { useObservationEditor } from '../../../hooks/journal/useObservationEditor';
import { useLocalization } from '../../../hooks/useLocalization';
import type { EditorEntry, LabelSources } from '../../../services/observations/loadEditorState';
import { FormScreen } from '../../ui/FormScreen';
import { IconButton } from '../../ui/IconButton';
import { MoreDetailsSection } from './MoreDetailsSection';
import { NotesField } from './NotesField';
import { OccurredAtField } from './OccurredAtField';
import { PhotosField, type PhotosFieldProps } from './PhotosField';
import { MoodField, SeverityField } from './ScaleFields';
import { SymptomsField } from './SymptomsField';
import { TreatmentsField } from './TreatmentsField';

/** Memoised, because the editor re-renders at the first change and around each save. */
const ObservationFields = memo(function ObservationFields({
  labelSources,
  ...photosProps
}: PhotosFieldProps & { labelSources: LabelSources }): ReactElement {
  const { control } = photosProps.form;
  return (
    <>
      <OccurredAtField control={control} />
      <SymptomsField control={control} labelSources={labelSources} />
      <SeverityField control={control} />
      <MoodField control={control} />
      <PhotosField {...photosProps} />
      <TreatmentsField control={control} />
      <NotesField control={control} />
      <MoreDetailsSection control={control} labelSources={labelSources} />
    </>
  );
});

interface ObservationEditorProps {
  entry: EditorEntry;
  /** True when `entry` comes from a stored draft, so it counts as changed from the start. */
  isResumed: boolean;
  labelSources: LabelSources;
}

export function ObservationEditor({ entry, isResumed, labelSources }: ObservationEditorProps): ReactElement {
  const { editor, deletion } = useLocalization().text.journal;
  const { form, flushDraft, isSaving, saveError, saveEntry, deleteEntry } = useObservationEditor(
    entry,
    isResumed,
  );
  const [isEncoding, setIsEncoding] = useState(false);
  return (
    <FormScreen
      title={entry.isSaved ? editor.editTitle : editor.newTitle}
      actions={
        entry.isSaved && (
          <IconButton
            icon={Trash2}
            color="error"
            label={deletion.action}
            onPress={() => void deleteEntry()}
          />
        )
      }
      isSaving={isSaving || isEncoding}
      error={saveError}
      onSave={() => void saveEntry()}
    >
      <ObservationFields
        form={form}
        observationId={entry.observationId}
        labelSources={labelSources}
        flushDraft={flushDraft}
        isEncoding={isEncoding}
        onEncodingChange={setIsEncoding}
      />
    </FormScreen>
  );
}
