export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction, or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes every key in one transaction. */
  clear(): Promise<void>;
}
