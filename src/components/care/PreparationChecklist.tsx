import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '../../domain/appointments/appointment';
import { countDoneItems } from '../../domain/appointments/preparation';
import { useAddPreparationItem, useTogglePreparationItem } from '../../hooks/care/usePreparation';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { CheckRow } from '../ui/CheckRow';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { TextEntrySheet } from '../ui/TextEntrySheet';
import { AddRow } from './AddRow';
import { CarryItemsSheet } from './CarryItemsSheet';

interface PreparationChecklistProps {
  appointment: Appointment;
  /** Offers to move the unticked items to another appointment. */
  canCarry: boolean;
}

export function PreparationChecklist({ appointment, canCarry }: PreparationChecklistProps): ReactElement {
  const { common, care } = useLocalization().text;
  const { showError } = useErrorToast();
  const addMutation = useAddPreparationItem();
  const toggleMutation = useTogglePreparationItem();
  const [openSheet, setOpenSheet] = useState<'add' | 'carry' | null>(null);
  const { preparation } = care;
  const { id: appointmentId, prepItems } = appointment;
  const doneCount = countDoneItems(prepItems);
  const openCount = prepItems.length - doneCount;

  return (
    <>
      <SectionHeader
        title={preparation.title}
        caption={prepItems.length > 0 ? preparation.progress(doneCount, prepItems.length) : undefined}
      />
      <RowGroup>
        {prepItems.map((item, itemIndex) => (
          <View key={item.id}>
            {itemIndex === 0 && (
              <ProgressBar isFlush label={preparation.title} progress={doneCount / prepItems.length} />
            )}
            <CheckRow
              title={item.text}
              isChecked={item.done}
              // `mutate` would report the failure of the latest tick only.
              onChange={() =>
                void toggleMutation.mutateAsync({ appointmentId, itemId: item.id }).catch(showError)
              }
            />
          </View>
        ))}
        <AddRow label={preparation.add} onPress={() => setOpenSheet('add')} />
        {canCarry && openCount > 0 && (
          <ListRow
            leading={<Icon icon={CornerDownRight} color="primaryText" size={26} />}
            title={preparation.carry(openCount)}
            titleColor="primaryText"
            onPress={() => setOpenSheet('carry')}
          />
        )}
      </RowGroup>
      {openSheet === 'add' && (
        <TextEntrySheet
          title={preparation.add}
          submitLabel={common.add}
          fieldProps={{ label: preparation.placeholder, autoFocus: true, returnKeyType: 'done' }}
          onSubmit={(text) => addMutation.mutateAsync({ appointmentId, text })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'carry' && <CarryItemsSheet source={appointment} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
