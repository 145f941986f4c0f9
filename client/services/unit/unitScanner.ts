import type { BleTransport, ScanResult } from "@/device/bluetooth";
import { logFailure } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import type { Scheduler } from "@/lib/scheduler";
import { UNIT_SERVICE_UUID } from "@/unit/gatt";

export const SCAN_DURATION_MS = 10_000;

type ScanPurpose = "pairing" | "lookup";

interface ScanListener {
  onResult(result: ScanResult): void;
  onEnd(outcome: "finished" | "failed"): void;
}

/** Shares the phone's single native scan between the pairing screen and the link. */
export class UnitScanner {
  private readonly listeners = new Map<ScanPurpose, ScanListener>();
  private stopNativeScan: Unsubscribe | null = null;

  constructor(
    private readonly bluetooth: BleTransport,
    private readonly scheduler: Scheduler,
  ) {}

  /** Replaces the listener of a running scan with the same `purpose`. */
  startScan(purpose: ScanPurpose, listener: ScanListener): void {
    this.listeners.set(purpose, listener);
    this.scheduler.setDelay(`unit.scan.${purpose}`, SCAN_DURATION_MS, () => this.endScan(purpose));
    if (this.stopNativeScan) return;
    this.stopNativeScan = this.bluetooth.startScan(
      UNIT_SERVICE_UUID,
      (result) => this.listeners.forEach(({ onResult }) => onResult(result)),
      (error) => {
        logFailure("Scanning for units", error);
        this.endAllScans("failed");
      },
    );
    // The transport may report its error before it returns.
    this.stopUnusedNativeScan();
  }

  /** Resolves with the device id that advertises `unitId`, or with null when the scan ends. */
  findDeviceId(unitId: string): Promise<string | null> {
    return new Promise((resolve) => {
      this.startScan("lookup", {
        onResult: ({ deviceId, name }) => {
          if (name !== unitId) return;
          resolve(deviceId);
          this.endScan("lookup");
        },
        onEnd: () => resolve(null),
      });
    });
  }

  endScan(purpose: ScanPurpose, outcome: "finished" | "failed" = "finished"): void {
    const listener = this.listeners.get(purpose);
    this.listeners.delete(purpose);
    this.scheduler.clearDeadline(`unit.scan.${purpose}`);
    this.stopUnusedNativeScan();
    listener?.onEnd(outcome);
  }

  endAllScans(outcome: "finished" | "failed" = "finished"): void {
    for (const purpose of [...this.listeners.keys()]) this.endScan(purpose, outcome);
  }

  private stopUnusedNativeScan(): void {
    if (this.listeners.size > 0) return;
    this.stopNativeScan?.();
    this.stopNativeScan = null;
  }
}
