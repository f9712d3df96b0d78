import { appendItems, listOpenItems } from '../../domain/appointments/preparation';
import { createId } from '../createId';
import type { Services } from '../Services';
import { getAppointment, updateAppointment } from './updateAppointment';

export interface NewItemInput {
  appointmentId: string;
  text: string;
}

export interface ItemReference {
  appointmentId: string;
  itemId: string;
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

/** Inverts the stored state, so that two quick taps cancel out even before the screen has reloaded. */
export function togglePreparationItem(
  { database }: Services,
  { appointmentId, itemId }: ItemReference,
): Promise<void> {
  return database.runTransaction((sql) =>
    updateAppointment(sql, appointmentId, ({ prepItems }) => ({
      prepItems: prepItems.map((item) => (item.id === itemId ? { ...item, done: !item.done } : item)),
    })),
  );
}

/** Moves the unticked items. The ticked ones stay with the source as its record. */
export function carryOpenItems(
  { database }: Services,
  { sourceAppointmentId, targetAppointmentId }: CarryInput,
): Promise<void> {
  return database.runTransaction(async (sql) => {
    const source = await getAppointment(sql, sourceAppointmentId);
    // An imported id is unique only within its appointment, and an export refuses a repeated one.
    const openItems = listOpenItems(source.prepItems).map((item) => ({ ...item, id: createId() }));
    await updateAppointment(sql, sourceAppointmentId, ({ prepItems }) => ({
      prepItems: prepItems.filter((item) => item.done),
    }));
    await updateAppointment(sql, targetAppointmentId, ({ prepItems }) => ({
      prepItems: appendItems(prepItems, openItems),
    }));
  });
}
