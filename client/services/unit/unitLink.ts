import type { Device } from "@/device";
import { logFailure, runInBackground } from "@/lib/background";
import { Emitter } from "@/lib/emitter";
import type { Deadlines } from "@/services/deadlines";
import type { UnitStore } from "@/stores/unitStore";
import type { UnitEvent, UnitStatus } from "@/unit/messages";
import type { UnitClient } from "@/unit/UnitClient";

import { openUnitConnection, type UnitConnection } from "./unitConnection";
import type { UnitLocator } from "./unitLocator";

const RETRY_KEY = "unit.retry";
const STATUS_POLL_KEY = "unit.statusPoll";
const STATUS_POLL_INTERVAL_MS = 10_000;
const STATE_TIMEOUT_KEY = "unit.bluetoothState";
const STATE_TIMEOUT_MS = 5_000;
/** The least time from the start of one attempt to the start of the next. */
const RETRY_INTERVALS_MS = { normal: 15_000, urgent: 1_000 };
const IMMEDIATE_RETRY_COUNT = 3;
/** A device id changes when a unit's radio is replaced, so every third attempt scans for the serial number. */
const RESCAN_INTERVAL = 3;

/** `urgent` retries without a pause; `none` releases the unit. */
export type LinkPriority = "none" | "normal" | "urgent";

interface UnitLinkDependencies {
  device: Pick<Device, "bluetooth" | "clock">;
  deadlines: Deadlines;
  locator: UnitLocator;
  store: UnitStore;
}

/** Keeps one connection to the paired unit and mirrors the unit's status into the store. */
export class UnitLink {
  private readonly events = new Emitter<UnitEvent>();
  private unitId: string | null = null;
  private priority: LinkPriority = "none";
  private connection: UnitConnection | null = null;
  private attempt: Promise<void> | null = null;
  private failureCount = 0;

  readonly onEvent = this.events.subscribe;

  constructor(private readonly dependencies: UnitLinkDependencies) {}

  /** Returns null unless the unit with the serial number `unitId` is connected. */
  getClient(unitId: string): UnitClient | null {
    return this.connection?.info.unitId === unitId ? this.connection.client : null;
  }

  /** Whether a connection is needed and missing. */
  needsConnection(): boolean {
    return !this.connection && this.priority !== "none";
  }

  setTarget(unitId: string | null, priority: LinkPriority): void {
    if (unitId === this.unitId && priority === this.priority) return;
    const shouldDisconnect = unitId !== this.unitId || priority === "none";
    this.unitId = unitId;
    this.priority = priority;
    this.failureCount = 0;
    if (shouldDisconnect) this.closeConnection();
    void this.connect();
  }

  /** Joins the running attempt or starts one, and resolves when it ends. Never rejects. */
  async connect(): Promise<void> {
    const { unitId } = this;
    if (unitId === null || !this.needsConnection()) return;
    const { deadlines, store } = this.dependencies;
    deadlines.clearDeadline(RETRY_KEY);
    this.attempt ??= this.runAttempt(unitId);
    const { linkState, bluetoothState } = store.getState();
    if (linkState === "disconnected" && bluetoothState === "on")
      store.setState({ linkState: "connecting" });
    await this.attempt;
  }

  /** Replaces a connection that has dropped or stopped responding. */
  reconnect(): void {
    this.closeConnection();
    void this.connect();
  }

  private async runAttempt(unitId: string): Promise<void> {
    const { device, deadlines, store } = this.dependencies;
    const startedAt = device.clock.getTime();
    await this.waitForBluetoothState();
    const wasBluetoothOn = store.getState().bluetoothState === "on";
    if (wasBluetoothOn && this.isTarget(unitId)) {
      await this.openConnection(unitId).catch((error: unknown) =>
        logFailure("Connecting to the unit", error),
      );
    }
    this.attempt = null;

    if (!this.isTarget(unitId)) void this.connect();
    else if (store.getState().bluetoothState !== "on") this.closeConnection();
    else if (!this.connection) this.scheduleRetry(device.clock.getTime() - startedAt);
    deadlines.checkDeadlines();
  }

  private async openConnection(unitId: string): Promise<void> {
    const { device, deadlines, locator, store } = this.dependencies;
    const shouldRescan =
      this.priority === "normal" && (this.failureCount + 1) % RESCAN_INTERVAL === 0;
    const deviceId = await locator.findDeviceId(unitId, shouldRescan);
    if (deviceId === null || !this.isTarget(unitId)) return;
    // A unit out of range is routine, and the caller reports it as the link state `failed`.
    const connection = await openUnitConnection(deviceId, {
      bluetooth: device.bluetooth,
      scheduler: deadlines,
      onEvent: (event) => this.handleEvent(event),
      onDisconnect: () => {
        if (this.connection) this.reconnect();
        deadlines.checkDeadlines();
      },
    }).catch(() => null);
    if (!connection) return;
    if (connection.client.isClosed || connection.info.unitId !== unitId || !this.isTarget(unitId))
      return connection.close();

    this.connection = connection;
    this.failureCount = 0;
    locator.savePairing({ unitId, deviceId });
    this.scheduleStatusPoll(connection);
    this.publishStatus(connection.info.status);
    store.setState({ linkState: "connected" });
  }

  /** The unit sends each status change once. A lost one would block Start until the next change. */
  private scheduleStatusPoll(connection: UnitConnection): void {
    this.dependencies.deadlines.setDelay(STATUS_POLL_KEY, STATUS_POLL_INTERVAL_MS, () =>
      runInBackground("Reading the unit's status", this.pollStatus(connection)),
    );
  }

  private async pollStatus(connection: UnitConnection): Promise<void> {
    this.scheduleStatusPoll(connection);
    const status = await connection.readStatus();
    if (this.connection === connection) this.publishStatus(status);
  }

  private scheduleRetry(attemptDurationMs: number): void {
    const { deadlines, store } = this.dependencies;
    this.failureCount += 1;
    store.setState({ linkState: "failed" });
    const isUrgent = this.priority === "urgent";
    const delayMs = RETRY_INTERVALS_MS[isUrgent ? "urgent" : "normal"] - attemptDurationMs;
    // Timers may be paused, so an urgent retry uses one only after repeated instant failures.
    if (delayMs <= 0 || (isUrgent && this.failureCount <= IMMEDIATE_RETRY_COUNT))
      void this.connect();
    else deadlines.setDelay(RETRY_KEY, delayMs, () => void this.connect());
  }

  /** After a launch the OS reports `unknown` briefly, which must not count as an unreachable unit. */
  private async waitForBluetoothState(): Promise<void> {
    const { deadlines, store } = this.dependencies;
    if (store.getState().bluetoothState !== "unknown") return;
    await new Promise<void>((resolve) => {
      const finishWaiting = (): void => {
        unsubscribe();
        deadlines.clearDeadline(STATE_TIMEOUT_KEY);
        resolve();
      };
      const unsubscribe = store.subscribe(({ bluetoothState }) => {
        if (bluetoothState !== "unknown") finishWaiting();
      });
      deadlines.setDelay(STATE_TIMEOUT_KEY, STATE_TIMEOUT_MS, finishWaiting);
    });
  }

  private isTarget(unitId: string): boolean {
    return this.unitId === unitId && this.priority !== "none";
  }

  private closeConnection(): void {
    const { connection } = this;
    this.connection = null;
    void connection?.close();
    this.dependencies.deadlines.clearDeadline(RETRY_KEY);
    this.dependencies.deadlines.clearDeadline(STATUS_POLL_KEY);
    this.dependencies.store.setState({
      linkState: "disconnected",
      isCableConnected: false,
      fault: null,
    });
  }

  private handleEvent(event: UnitEvent): void {
    if (!this.connection) return;
    if (event.type === "status") this.publishStatus(event.status);
    this.events.emit(event);
    this.dependencies.deadlines.checkDeadlines();
  }

  private publishStatus({ soc, availableWh, isCableConnected, fault }: UnitStatus): void {
    this.dependencies.store.setState({
      soc,
      availableKwh: availableWh / 1000,
      isCableConnected,
      fault,
    });
  }
}
