/** Durable string storage on the device. */
export interface KeyValueStore {
  /** Resolves with one value per key, in the order of `keys`; null for a key that was never written. */
  readValues(keys: readonly string[]): Promise<(string | null)[]>;
  /** Writes all pairs in one call to the underlying store, in order. */
  writeValues(pairs: readonly (readonly [key: string, value: string])[]): Promise<void>;
}
