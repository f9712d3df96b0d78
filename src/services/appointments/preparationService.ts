import { appendItems, listOpenItems } from '../../domain/appointments/preparation';
import { createId } from '../createId';
import type { Services } from '../Services';
import { getAppointment, updateAppointment } from './updateAppointment';

export interface NewItemInput {
  appointmentId: string;
  text: string;
}

export interface ItemDoneInput {
  appointmentId: string;
  itemId: string;
  isDone: boolean;
}

export interface CarryInput {
  sourceAppointmentId: string;
  targetAppointmentId: string;
}

export function addPreparationItem(
  { database }: Services,
  { appointmentId, text }: NewItemInput,
): Promise<void> {
  return database.runTransaction((sql) =>
    updateAppointment(sql, appointmentId, ({ prepItems }) => ({
      prepItems: appendItems(prepItems, [{ id: createId(), text, done: false }]),
    })),
  );
}

export function setPreparationItemDone(
  { database }: Services,
  { appointmentId, itemId, isDone }: ItemDoneInput,
): Promise<void> {
  return database.runTransaction((sql) =>
    updateAppointment(sql, appointmentId, ({ prepItems }) => ({
      prepItems: prepItems.map((item) => (item.id === itemId ? { ...item, done: isDone } : item)),
    })),
  );
}

/** Moves the unticked items. The ticked ones stay with the source as its record. */
export function carryOpenItems(
  { database }: Services,
  { sourceAppointmentId, targetAppointmentId }: CarryInput,
): Promise<void> {
  return database.runTransaction(async (sql) => {
    const openItems = listOpenItems((await getAppointment(sql, sourceAppointmentId)).prepItems);
    await updateAppointment(sql, sourceAppointmentId, ({ prepItems }) => ({
      prepItems: prepItems.filter((item) => item.done),
    }));
    await updateAppointment(sql, targetAppointmentId, ({ prepItems }) => ({
      prepItems: appendItems(prepItems, openItems),
    }));
  });
}
