import { cleanLabel, isSameLabel } from '../text/labels';
import type { Appointment, PreparationItem } from './appointment';

export function listOpenItems(items: readonly PreparationItem[]): PreparationItem[] {
  return items.filter((item) => !item.done);
}

export function countDoneItems(items: readonly PreparationItem[]): number {
  return items.length - listOpenItems(items).length;
}

/** Cleans each text, and drops the items whose text is blank. */
export function cleanItems(items: readonly PreparationItem[]): PreparationItem[] {
  return items.map((item) => ({ ...item, text: cleanLabel(item.text) })).filter((item) => item.text !== '');
}

/** Appends those of `newItems` whose text is not already open in `items`. */
export function appendItems(
  items: readonly PreparationItem[],
  newItems: readonly PreparationItem[],
): PreparationItem[] {
  const openItems = listOpenItems(items);
  const missingItems = cleanItems(newItems).filter(
    (newItem) => !openItems.some((item) => isSameLabel(item.text, newItem.text)),
  );
  return [...items, ...missingItems];
}

/** Puts the appointments with the doctor of `source` first, and otherwise keeps the order of `candidates`. */
export function listCarryTargets<Target extends Appointment>(
  source: Appointment,
  candidates: readonly Target[],
): Target[] {
  const targets = candidates.filter(({ id }) => id !== source.id);
  return [
    ...targets.filter(({ doctorId }) => doctorId === source.doctorId),
    ...targets.filter(({ doctorId }) => doctorId !== source.doctorId),
  ];
}
