/** The part of `localStorage` that the stand-ins use. */
export type TextStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMemoryStorage(): TextStorage {
  const valuesByName = new Map<string, string>();
  return {
    getItem: (name) => valuesByName.get(name) ?? null,
    setItem: (name, value) => void valuesByName.set(name, value),
    removeItem: (name) => void valuesByName.delete(name),
  };
}
