import type { KeyValueStorage } from "@/device/storage";

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** While true every call rejects, as with a locked keychain or a full disk. */
  isLocked = false;

  async getItem(key: string): Promise<string | null> {
    this.assertUnlocked();
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertUnlocked();
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertUnlocked();
    this.values.delete(key);
  }

  async getAllKeys(): Promise<readonly string[]> {
    this.assertUnlocked();
    return [...this.values.keys()];
  }

  private assertUnlocked(): void {
    if (this.isLocked) throw new Error("Storage is unavailable: isLocked is true");
  }
}
