/** Holds the database key in the device's secure store. Each method rejects when the store refuses. */
export interface KeyStore {
  /** Resolves to null when no key is stored. */
  readKey(): Promise<string | null>;
  /** Generates 32 random bytes, stores them in place of any earlier key, and resolves to them as hexadecimal. */
  createKey(): Promise<string>;
}
