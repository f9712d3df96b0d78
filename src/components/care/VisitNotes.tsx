import type { ReactElement } from 'react';
import { useLocalization } from '../../hooks/useLocalization';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { AddRow } from './AddRow';

interface VisitNotesProps {
  notes: string;
  onEdit: () => void;
}

export function VisitNotes({ notes, onEdit }: VisitNotesProps): ReactElement {
  const { common, care } = useLocalization().text;
  const { visitNotes, addVisitNotes, editVisitNotes } = care.appointments;
  const editAction = { label: common.edit, accessibilityLabel: editVisitNotes, onPress: onEdit };
  return (
    <>
      <SectionHeader title={visitNotes} action={notes === '' ? undefined : editAction} />
      {notes === '' ? (
        <RowGroup>
          <AddRow label={addVisitNotes} onPress={onEdit} />
        </RowGroup>
      ) : (
        <Card>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
    </>
  );
}
