export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Atomic for one key. There is no transaction across keys. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Keychain or Keystore. Keys match /^[\w.-]+$/. Every call rejects while the store is locked. */
export type SecureStorage = Omit<KeyValueStorage, "getAllKeys">;
