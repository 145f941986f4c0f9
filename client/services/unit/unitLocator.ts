import { z } from "zod";

import { logFailure, runInBackground } from "@/lib/background";
import type { Persistence, StoredDocument } from "@/services/persistence";
import type { UnitStore } from "@/stores/unitStore";

import type { UnitScanner } from "./unitScanner";

const pairingSchema = z.object({ unitId: z.string(), deviceId: z.string() });

type Pairing = z.infer<typeof pairingSchema>;

/** Maps a serial number to this phone's device id. A scan replaces an id that the keychain cannot supply. */
export class UnitLocator {
  private readonly document: StoredDocument<Pairing>;

  constructor(
    persistence: Persistence,
    private readonly scanner: UnitScanner,
    private readonly store: UnitStore,
  ) {
    this.document = persistence.openSecret({ name: "pairing", version: 1, schema: pairingSchema });
  }

  async findDeviceId(unitId: string, shouldRescan: boolean): Promise<string | null> {
    const knownDeviceId = await this.readDeviceId(unitId);
    if (knownDeviceId !== null && !shouldRescan) return knownDeviceId;
    return this.scanner.findDeviceId(unitId);
  }

  savePairing(pairing: Pairing): void {
    const current = this.store.getState().pairing;
    if (current?.unitId === pairing.unitId && current.deviceId === pairing.deviceId) return;
    this.store.setState({ pairing });
    runInBackground("Storing the pairing", this.document.writeValue(pairing));
  }

  removePairing(): void {
    runInBackground("Removing the pairing", this.document.removeValue());
  }

  private async readDeviceId(unitId: string): Promise<string | null> {
    const current = this.store.getState().pairing;
    if (current?.unitId === unitId && current.deviceId !== null) return current.deviceId;
    try {
      const stored = await this.document.readValue();
      return stored?.unitId === unitId ? stored.deviceId : null;
    } catch (error) {
      logFailure("Reading the pairing", error);
      return null;
    }
  }
}
