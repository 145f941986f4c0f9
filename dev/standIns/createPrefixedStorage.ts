import type { KeyValueStorage, SecureStorage } from "@/device/storage";

/** Stands in for the keychain, which a browser lacks. Its values are not encrypted. */
export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): SecureStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
  };
}
