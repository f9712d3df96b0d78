import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { TreatmentFormValues } from '../../../domain/treatments/treatmentForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { FormDateField, FormSwitchRow, FormTextField } from '../../ui/fields/formFields';
import { FoldedSection } from '../../ui/FoldedSection';
import { IconTile } from '../../ui/IconTile';
import { joinLabels } from '../../ui/joinLabels';
import { RowGroup } from '../../ui/RowGroup';

export function OptionalFields(): ReactElement {
  const { text, formatDate } = useLocalization();
  const { control } = useFormContext<TreatmentFormValues>();
  const [expiresOn, notes] = useWatch({ control, name: ['expiresOn', 'notes'] });
  const { editor, list, detail, expiry } = text.medicines;
  const summary = joinLabels(expiresOn && expiry.onDate(formatDate(expiresOn)), notes.trim());
  return (
    <>
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="isRescue"
          leading={<IconTile icon={ShieldPlus} color="error" />}
          title={list.rescue}
          subtitle={editor.rescueHint}
        />
      </RowGroup>
      <FoldedSection icon={Hourglass} title={editor.more} summary={summary || text.common.optional}>
        <FormDateField
          control={control}
          name="expiresOn"
          label={detail.expiryDate}
          hint={editor.expiryHint}
          isClearable
        />
        <FormTextField control={control} name="notes" label={text.common.notes} multiline />
      </FoldedSection>
    </>
  );
}
