import type { Device } from "@/device";
import type { SecureStorage } from "@/device/storage";

const INSTALLATION_KEY = "kilovan/installation";

/**
 * The iOS keychain survives a reinstall and AsyncStorage does not. Each secret is prefixed with an
 * installation id that AsyncStorage holds, and a secret with another prefix is removed on read.
 */
export class InstallationSecrets implements SecureStorage {
  constructor(private readonly device: Pick<Device, "storage" | "secureStorage" | "createUuid">) {}

  async getItem(key: string): Promise<string | null> {
    const text = await this.device.secureStorage.getItem(key);
    if (text === null) return null;
    const prefix = await this.getPrefix();
    if (text.startsWith(prefix)) return text.slice(prefix.length);
    await this.removeItem(key);
    return null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.device.secureStorage.setItem(key, (await this.getPrefix()) + value);
  }

  removeItem(key: string): Promise<void> {
    return this.device.secureStorage.removeItem(key);
  }

  private async getPrefix(): Promise<string> {
    let installationId = await this.device.storage.getItem(INSTALLATION_KEY);
    if (installationId === null) {
      installationId = this.device.createUuid();
      await this.device.storage.setItem(INSTALLATION_KEY, installationId);
    }
    return `${installationId}:`;
  }
}
