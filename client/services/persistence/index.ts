import type { Device } from "@/device";
import type { SecureStorage } from "@/device/storage";
import { AbortedError, logFailure } from "@/lib/background";
import { SerialQueue } from "@/lib/serialQueue";

import { decodeDocument, type DocumentFormat, encodeDocument } from "./documentFormat";
import { InstallationSecrets } from "./installationSecrets";

export type { DocumentFormat } from "./documentFormat";

/** Every method rejects if the storage fails. */
export interface StoredDocument<Value> {
  /** Resolves with null if the document is missing or invalid. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  removeValue(): Promise<void>;
}

const CACHE_PREFIX = "kilovan/cache/";
const PREFERENCE_PREFIX = "kilovan/preferences/";
const RECORD_PREFIX = "kilovan/records/";
const UNREADABLE_PREFIX = "kilovan/unreadable/";
const SECRET_PREFIX = "kilovan.";

/** Opens versioned, validated documents. All operations run in the order of the calls. */
export class Persistence {
  private readonly queue = new SerialQueue();
  private isStopped = false;

  constructor(private readonly device: Pick<Device, "storage" | "secureStorage" | "createUuid">) {}

  /** Data that the server can supply again. Sign-out removes it. */
  openCache<Value>(format: DocumentFormat<Value>): StoredDocument<Value> {
    return this.openDocument(this.device.storage, CACHE_PREFIX + format.name, format);
  }

  /** Data of the phone and not of a driver. It survives sign-out. */
  openPreference<Value>(format: DocumentFormat<Value>): StoredDocument<Value> {
    return this.openDocument(this.device.storage, PREFERENCE_PREFIX + format.name, format);
  }

  /** Data that exists nowhere else. It survives sign-out, and an invalid record moves to another key. */
  openRecord<Value>(format: DocumentFormat<Value>, driverId: string): StoredDocument<Value> {
    const { storage } = this.device;
    const path = `${driverId}/${format.name}`;
    return this.openDocument(storage, RECORD_PREFIX + path, format, (text) =>
      storage.setItem(`${UNREADABLE_PREFIX}${path}/${this.device.createUuid()}`, text),
    );
  }

  /** A small value in the keychain, which a reinstall discards. Its owner removes it at sign-out. */
  openSecret<Value>(format: DocumentFormat<Value>): StoredDocument<Value> {
    return this.openDocument(
      new InstallationSecrets(this.device),
      SECRET_PREFIX + format.name,
      format,
    );
  }

  listRecordNames(driverId: string): Promise<string[]> {
    const prefix = `${RECORD_PREFIX}${driverId}/`;
    return this.runOperation(async () =>
      (await this.listKeys(prefix)).map((key) => key.slice(prefix.length)),
    );
  }

  clearCache(): Promise<void> {
    return this.runOperation(async () => {
      const keys = await this.listKeys(CACHE_PREFIX);
      this.assertRunning();
      await Promise.all(keys.map((key) => this.device.storage.removeItem(key)));
    });
  }

  /** Makes every unfinished and later operation reject with AbortedError. */
  stop(): void {
    this.isStopped = true;
  }

  private openDocument<Value>(
    storage: SecureStorage,
    key: string,
    format: DocumentFormat<Value>,
    keepInvalidText?: (text: string) => Promise<void>,
  ): StoredDocument<Value> {
    const readValue = async (): Promise<Value | null> => {
      const text = await storage.getItem(key);
      if (text === null) return null;
      try {
        return decodeDocument(format, text);
      } catch (error) {
        logFailure(`Decoding "${key}"`, error);
        await keepInvalidText?.(text);
        await storage.removeItem(key);
        return null;
      }
    };
    return {
      readValue: () => this.runOperation(readValue),
      writeValue: (value) =>
        this.runOperation(() => storage.setItem(key, encodeDocument(format, value))),
      removeValue: () => this.runOperation(() => storage.removeItem(key)),
    };
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.device.storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueueOperation(async () => {
      this.assertRunning();
      const result = await operation();
      this.assertRunning();
      return result;
    });
  }

  private assertRunning(): void {
    if (this.isStopped) throw new AbortedError("Persistence is stopped");
  }
}
