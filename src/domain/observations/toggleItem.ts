/** Returns `items` without `item` when they contain it, and otherwise with it at the end. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((existingItem) => existingItem !== item) : [...items, item];
}
