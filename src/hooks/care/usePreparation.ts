import type { UseMutationResult } from '@tanstack/react-query';
import { useFieldArray, type Control } from 'react-hook-form';
import type { AppointmentFormValues } from '../../domain/appointments/appointmentForm';
import {
  addPreparationItem,
  carryOpenItems,
  togglePreparationItem,
  type CarryInput,
  type ItemReference,
  type NewItemInput,
} from '../../services/appointments/preparationService';
import { createId } from '../../services/createId';
import { useServiceMutation } from '../useServiceMutation';

interface PreparationFields {
  /** One React key for each item of the form. */
  fieldKeys: string[];
  /** Appends a blank item and focuses it. */
  appendField: () => void;
  removeField: (index: number) => void;
}

export function useAddPreparationItem(): UseMutationResult<void, Error, NewItemInput> {
  return useServiceMutation(addPreparationItem);
}

export function useTogglePreparationItem(): UseMutationResult<void, Error, ItemReference> {
  return useServiceMutation(togglePreparationItem);
}

export function useCarryOpenItems(): UseMutationResult<void, Error, CarryInput> {
  return useServiceMutation(carryOpenItems);
}

export function usePreparationFields(control: Control<AppointmentFormValues>): PreparationFields {
  const { fields, append, remove } = useFieldArray({ control, name: 'prepItems' });
  return {
    fieldKeys: fields.map((field) => field.id),
    appendField: () =>
      append({ id: createId(), text: '', done: false }, { focusName: `prepItems.${fields.length}.text` }),
    removeField: remove,
  };
}
