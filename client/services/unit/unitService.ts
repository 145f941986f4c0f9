import type { DriverApi } from "@/api/driverApi";
import { ApiError } from "@/api/errors";
import type { Driver } from "@/api/types";
import type { Device } from "@/device";
import type { BluetoothState, ScanResult } from "@/device/bluetooth";
import type { Unsubscribe } from "@/lib/emitter";
import { isJobInProgress } from "@/lib/jobStatus";
import type { Deadlines } from "@/services/deadlines";
import type { Persistence } from "@/services/persistence";
import type { Stores } from "@/stores";
import type { PairingErrorCode } from "@/stores/unitStore";
import { watchStore } from "@/stores/watchStore";
import { ProtocolError } from "@/unit/errors";

import { openUnitConnection } from "./unitConnection";
import { type LinkPriority, UnitLink } from "./unitLink";
import { UnitLocator } from "./unitLocator";
import { UnitScanner } from "./unitScanner";

const REFUSAL_CODES = ["unit_not_registered", "unit_in_use", "job_in_progress"] as const;

interface UnitServiceDependencies {
  device: Pick<Device, "bluetooth" | "clock" | "system">;
  stores: Pick<Stores, "auth" | "job" | "permissions" | "shift" | "unit">;
  api: Pick<DriverApi, "pairUnit" | "forgetUnit">;
  auth: { setDriver(driver: Driver): unknown };
  permissions: { fixPermission(kind: "bluetooth"): Promise<unknown> };
  deadlines: Deadlines;
  persistence: Persistence;
}

function getPairingErrorCode(error: unknown): PairingErrorCode {
  if (error instanceof ApiError)
    return REFUSAL_CODES.find((code) => code === error.code) ?? "server_unreachable";
  return error instanceof ProtocolError ? "unit_incompatible" : "unit_unreachable";
}

/** Pairs the driver with a unit and decides when the link to it is kept. */
export class UnitService {
  readonly link: UnitLink;

  private readonly scanner: UnitScanner;
  private readonly locator: UnitLocator;
  private subscriptions: Unsubscribe[] = [];
  private stopWatchingBluetooth: Unsubscribe | null = null;
  private chargePriority: LinkPriority = "none";

  constructor(private readonly dependencies: UnitServiceDependencies) {
    const { device, deadlines, persistence, stores } = dependencies;
    this.scanner = new UnitScanner(device.bluetooth, deadlines);
    this.locator = new UnitLocator(persistence, this.scanner, stores.unit);
    this.link = new UnitLink({ device, deadlines, locator: this.locator, store: stores.unit });
  }

  start(): void {
    const { device, stores } = this.dependencies;
    const updateLink = (): void => this.updateLink();
    this.subscriptions = [
      stores.auth.subscribe(() => this.applyAssignedUnit()),
      watchStore(
        stores.permissions,
        (state) => state.bluetooth,
        () => this.applyPermission(),
      ),
      watchStore(stores.shift, (state) => state.isOnShift, updateLink),
      watchStore(stores.job, (state) => state.job?.status, updateLink),
      device.system.onForegroundChange(updateLink),
    ];
    this.applyPermission();
    this.applyAssignedUnit();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.stopWatchingBluetooth?.();
    this.link.setTarget(null, "none");
    this.scanner.endAllScans();
  }

  /** Asks for Bluetooth permission, or opens the system settings page that enables Bluetooth. */
  async enableBluetooth(): Promise<void> {
    const { device, permissions, stores } = this.dependencies;
    const { bluetoothState } = stores.unit.getState();
    if (
      stores.permissions.getState().bluetooth !== "granted" ||
      bluetoothState === "unauthorized"
    ) {
      await permissions.fixPermission("bluetooth");
    } else if (bluetoothState === "off") {
      await device.system.openSettings("bluetooth");
    }
  }

  /** Enables Bluetooth if necessary and connects without waiting for the next automatic attempt. */
  async connectUnit(): Promise<void> {
    const store = this.dependencies.stores.unit;
    await this.enableBluetooth();
    if (store.getState().linkState === "failed") store.setState({ linkState: "connecting" });
    if (store.getState().bluetoothState === "on") await this.link.connect();
  }

  startScan(): void {
    const store = this.dependencies.stores.unit;
    store.setState({ scanState: "scanning", scanResults: [] });
    if (!this.isPairing()) store.setState({ pairingAttempt: null });
    this.scanner.startScan("pairing", {
      onResult: (result) => this.addScanResult(result),
      onEnd: (scanState) => store.setState({ scanState }),
    });
  }

  stopScan(): void {
    this.scanner.endScan("pairing");
  }

  /** Resolves with false if pairing failed; the store's `pairingAttempt` then has the reason. */
  async pairUnit(deviceId: string): Promise<boolean> {
    const { api, auth, deadlines, device, stores } = this.dependencies;
    if (this.isPairing()) return false;
    stores.unit.setState({ pairingAttempt: { deviceId, errorCode: null } });
    try {
      if (stores.auth.getState().driver?.unit) this.assertNoJob();
      this.stopScan();
      this.updateLink();
      const { info, close } = await openUnitConnection(deviceId, {
        bluetooth: device.bluetooth,
        scheduler: deadlines,
      });
      await close();
      await auth.setDriver(await api.pairUnit(info.unitId));
      this.locator.savePairing({ unitId: info.unitId, deviceId });
      stores.unit.setState({ pairingAttempt: null });
      return true;
    } catch (error) {
      stores.unit.setState({ pairingAttempt: { deviceId, errorCode: getPairingErrorCode(error) } });
      return false;
    } finally {
      this.updateLink();
    }
  }

  /** Rejects with ApiError during a job, and if the server refuses or cannot be reached. */
  async forgetUnit(): Promise<void> {
    this.assertNoJob();
    await this.dependencies.auth.setDriver(await this.dependencies.api.forgetUnit());
  }

  /** Raises the link's priority for as long as a charge needs the unit. */
  setChargePriority(priority: LinkPriority): void {
    this.chargePriority = priority;
    this.updateLink();
  }

  private assertNoJob(): void {
    if (!isJobInProgress(this.dependencies.stores.job.getState().job)) return;
    throw new ApiError({
      status: 409,
      code: "job_in_progress",
      detail: "Finish or cancel your job before you change units.",
    });
  }

  private isPairing(): boolean {
    return this.dependencies.stores.unit.getState().pairingAttempt?.errorCode === null;
  }

  private addScanResult(result: ScanResult): void {
    this.dependencies.stores.unit.setState(({ scanResults }) => {
      const resultsById = new Map(scanResults.map((known) => [known.deviceId, known]));
      // Only the scan response carries the name, so a repeated result can lack it.
      resultsById.set(result.deviceId, {
        ...result,
        name: result.name ?? resultsById.get(result.deviceId)?.name ?? null,
      });
      return { scanResults: [...resultsById.values()] };
    });
  }

  /** The server's assignment decides: it changes on pairing, forgetting, takeover, sign-in and sign-out. */
  private applyAssignedUnit(): void {
    const { stores } = this.dependencies;
    const unitId = stores.auth.getState().driver?.unit?.id;
    const { pairing } = stores.unit.getState();
    if (unitId === pairing?.unitId) return;
    if (pairing) this.locator.removePairing();
    stores.unit.setState({
      pairing: unitId ? { unitId, deviceId: null } : null,
      soc: null,
      availableKwh: null,
    });
    this.scanner.endScan("lookup");
    this.updateLink();
  }

  private applyPermission(): void {
    const { device, stores } = this.dependencies;
    const permission = stores.permissions.getState().bluetooth;
    this.stopWatchingBluetooth?.();
    this.stopWatchingBluetooth = null;
    // On iOS, subscribing before the permission is granted would show its prompt.
    if (permission === "granted") {
      this.stopWatchingBluetooth = device.bluetooth.onStateChange((state) =>
        this.applyBluetoothState(state),
      );
    } else {
      this.applyBluetoothState(permission === "denied" ? "unauthorized" : "unknown");
    }
  }

  private applyBluetoothState(bluetoothState: BluetoothState): void {
    const { deadlines, stores } = this.dependencies;
    if (bluetoothState === stores.unit.getState().bluetoothState) return;
    stores.unit.setState({ bluetoothState });
    if (bluetoothState !== "on") this.scanner.endAllScans();
    this.link.reconnect();
    deadlines.checkDeadlines();
  }

  private updateLink(): void {
    if (this.subscriptions.length === 0) return;
    this.link.setTarget(
      this.dependencies.stores.unit.getState().pairing?.unitId ?? null,
      this.getLinkPriority(),
    );
  }

  private getLinkPriority(): LinkPriority {
    const { device, stores } = this.dependencies;
    const { job } = stores.job.getState();
    if (this.isPairing()) return "none";
    if (job?.status === "on_site" || job?.status === "failed") return "urgent";
    if (this.chargePriority !== "none") return this.chargePriority;
    return job || stores.shift.getState().isOnShift || device.system.isInForeground()
      ? "normal"
      : "none";
  }
}
