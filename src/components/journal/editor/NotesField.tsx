import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { MAX_NOTES_LENGTH } from '../../../domain/observations/observation';
import { areNotesTooLong } from '../../../domain/observations/observationForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { TextField } from '../../ui/fields/TextField';
import type { FieldControl } from './FieldControl';

/** Has no `maxLength`, which would cut pasted or dictated text silently. */
export function NotesField({ control }: FieldControl): ReactElement {
  const { common, journal } = useLocalization().text;
  const { field } = useController({ control, name: 'notes' });
  return (
    <TextField
      label={common.notes}
      placeholder={journal.editor.notesPlaceholder}
      multiline
      counterLimit={MAX_NOTES_LENGTH}
      value={field.value}
      onChangeText={field.onChange}
      error={areNotesTooLong(field.value) ? journal.editor.notesTooLong : undefined}
    />
  );
}
