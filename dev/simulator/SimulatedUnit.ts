import type { CancelTimer, Clock } from "@/device/clock";
import { Emitter } from "@/lib/emitter";
import {
  type Command,
  encodeMessage,
  type FaultCode,
  type UnitStatus,
  type WireMessage,
  type WireSession,
} from "@/unit/messages";

import accounts from "../accounts.json";
import { CAPACITY_WH, ChargeController, READING_INTERVAL_MS } from "./ChargeController";
import { PeripheralLink } from "./PeripheralLink";
import { getPublicKey, type MeterRecord } from "./signatures";
import { SimulatedVehicle, type VehicleSetup } from "./SimulatedVehicle";
import { type SessionState, unitSnapshotSchema } from "./unitState";

const SIGNING_KEYS: Record<string, string | undefined> = accounts.unitSigningKeys;
/** The all-zero seed, for a serial number that no server has registered. */
const UNREGISTERED_SIGNING_KEY = `${"A".repeat(43)}=`;

/** A charging unit that implements docs/unit-protocol.md, with controls for tests and the dev panel. */
export class SimulatedUnit {
  /** Every record signed by this instance, acknowledged or not, for comparison with the server. */
  readonly meterRecords: MeterRecord[] = [];

  private readonly controller: ChargeController;
  private readonly links = new Set<PeripheralLink>();
  private readonly changes = new Emitter();
  private cancelTick: CancelTimer | null = null;
  private lastStatusKey = "";

  /** Fires after every change of the state that `saveState` returns. */
  readonly onChange = this.changes.subscribe;

  constructor(
    readonly unitId: string,
    private readonly clock: Clock,
  ) {
    this.controller = new ChargeController({
      unitId,
      signingKey: SIGNING_KEYS[unitId] ?? UNREGISTERED_SIGNING_KEY,
      serverPublicKey: getPublicKey(accounts.unitTokenSigningKey),
      onSessionEnd: (session, record) => {
        this.meterRecords.push(record);
        this.sendSessionEvent(session, { type: "ended", session: this.serializeSession(session) });
      },
    });
  }

  getStatus(): UnitStatus & {
    meterWh: number;
    isCharging: boolean;
    unacknowledgedJobIds: string[];
  } {
    const { meterWh, sessions } = this.controller.state;
    return {
      ...this.controller.getStatus(),
      meterWh,
      isCharging: this.controller.findRunningSession() !== undefined,
      unacknowledgedJobIds: sessions
        .filter((session) => session.end)
        .map((session) => session.jobId),
    };
  }

  /** Plugs the cable into a new vehicle. */
  plugCable(vehicle: VehicleSetup = {}): void {
    this.applyChange(() => {
      this.controller.endSession("fault", "cable_removed");
      this.controller.vehicle = new SimulatedVehicle(vehicle);
      this.controller.state.isCableConnected = true;
    });
  }

  unplugCable(): void {
    this.applyChange(() => {
      this.controller.endSession("fault", "cable_removed");
      this.controller.state.isCableConnected = false;
    });
  }

  /** A fault ends the running session and blocks Start until it is cleared with null. */
  setFault(fault: FaultCode | null): void {
    this.applyChange(() => {
      this.controller.state.fault = fault;
      if (fault) this.controller.endSession("fault", fault);
    });
  }

  /** Ends the running session and keeps every record, as firmware must after a power loss. */
  restartFirmware(): void {
    this.applyChange(() => this.controller.endSession("fault", "internal"));
  }

  setSoc(soc: number): void {
    this.applyChange(
      () => (this.controller.state.batteryWh = Math.round((CAPACITY_WH * soc) / 100)),
    );
  }

  /** Multiplies the energy delivered per second. Durations and timeouts stay in clock time. */
  setSpeedFactor(speedFactor: number): void {
    this.applyChange(() => (this.controller.speedFactor = speedFactor));
  }

  saveState(): string {
    return JSON.stringify({
      version: 1,
      unit: this.controller.state,
      vehicle: this.controller.vehicle.state,
    });
  }

  /** Throws if `savedState` is invalid. A running session continues as if its link was lost when it was saved. */
  restoreState(savedState: string): void {
    const snapshot = unitSnapshotSchema.parse(JSON.parse(savedState));
    this.applyChange(() => {
      this.controller.state = snapshot.unit;
      this.controller.vehicle = new SimulatedVehicle(snapshot.vehicle);
      const session = this.controller.findRunningSession();
      if (session) session.linkLostAt ??= session.startedAt + session.elapsedMs;
      this.controller.advanceSession(this.clock.getTime());
    });
  }

  /** Returns the value of the Info characteristic. */
  readInfo(): Uint8Array {
    return encodeMessage({ unitId: this.unitId, status: this.controller.getStatus() });
  }

  openLink(mtu: number, sendPacket: (packet: Uint8Array) => void): PeripheralLink {
    const link: PeripheralLink = new PeripheralLink(mtu, sendPacket, (command) =>
      this.applyChange(() => link.sendMessage(this.handleCommand(link, command))),
    );
    this.links.add(link);
    return link;
  }

  closeLink(link: PeripheralLink): void {
    this.applyChange(() => this.links.delete(link));
  }

  private handleCommand(link: PeripheralLink, command: Command): WireMessage {
    const code = this.controller.executeCommand(command, this.clock.getTime());
    if (code) return { type: "rejection", id: command.id, code };
    const session = this.controller.findSession(command.jobId);
    if (session && !session.end) link.jobId = session.jobId;
    return {
      type: "result",
      id: command.id,
      session: session ? this.serializeSession(session) : null,
    };
  }

  /** Advances the simulation to the current time, runs `change`, and publishes the outcome. */
  private applyChange(change: () => void): void {
    const now = this.clock.getTime();
    this.controller.advanceSession(now);
    change();
    const session = this.controller.findRunningSession();
    if (session) {
      session.linkLostAt =
        this.getAttachedLinks(session).length > 0 ? null : (session.linkLostAt ?? now);
      this.cancelTick ??= this.clock.setTimer(READING_INTERVAL_MS, () => this.sendReading());
    } else {
      this.cancelTick?.();
      this.cancelTick = null;
    }
    this.sendStatusIfChanged();
    this.changes.emit();
  }

  private sendReading(): void {
    this.cancelTick = null;
    this.applyChange(() => {
      const session = this.controller.findRunningSession();
      if (!session) return;
      const { sessionId, reading } = this.serializeSession(session);
      this.sendSessionEvent(session, { type: "reading", sessionId, reading });
    });
  }

  private sendStatusIfChanged(): void {
    const { soc, isCableConnected, fault, isCharging } = this.getStatus();
    const statusKey = [soc, isCableConnected, fault, isCharging].join();
    if (statusKey === this.lastStatusKey) return;
    this.lastStatusKey = statusKey;
    for (const link of this.links)
      link.sendMessage({ type: "status", status: this.controller.getStatus() });
  }

  private sendSessionEvent(session: SessionState, event: WireMessage): void {
    for (const link of this.getAttachedLinks(session)) link.sendMessage(event);
  }

  private getAttachedLinks(session: SessionState): PeripheralLink[] {
    return [...this.links].filter((link) => link.jobId === session.jobId);
  }

  private serializeSession(session: SessionState): WireSession {
    const { sessionId, meterStartWh, startSoc, elapsedMs, powerW, peakW, soc, end } = session;
    return {
      sessionId,
      ageMs: Math.max(elapsedMs, Math.floor(this.clock.getTime() - session.startedAt)),
      meterStartWh,
      startSoc,
      reading: { elapsedMs, meterWh: meterStartWh + session.deliveredWh, powerW, peakW, soc },
      end,
    };
  }
}
