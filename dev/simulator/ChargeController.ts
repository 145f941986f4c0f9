import {
  type Command,
  type FaultCode,
  LINK_LOSS_TIMEOUT_MS,
  type RejectionCode,
  RESERVE_SOC,
  type UnitStatus,
} from "@/unit/messages";

import { type MeterRecord, signMeterRecord, verifyUnitToken } from "./signatures";
import { SimulatedVehicle } from "./SimulatedVehicle";
import type { SessionState, UnitSnapshot } from "./unitState";

export const CAPACITY_WH = 100_000;
export const MAX_RECORD_COUNT = 256;
export const READING_INTERVAL_MS = 1000;

const INITIAL_METER_WH = 4_182_600;
const INITIAL_BATTERY_WH = 90_000;
const MAX_POWER_W = 50_000;
const RAMP_UP_MS = 3000;
const MS_PER_HOUR = 3_600_000;

type EndReason = NonNullable<SessionState["end"]>["reason"];

interface ChargeControllerOptions {
  unitId: string;
  signingKey: string;
  serverPublicKey: string;
  onSessionEnd(session: SessionState, record: MeterRecord): void;
}

/** The firmware's rules and the power stage, without a radio or a clock. */
export class ChargeController {
  vehicle = new SimulatedVehicle();
  speedFactor = 1;
  state: UnitSnapshot["unit"] = {
    meterWh: INITIAL_METER_WH,
    batteryWh: INITIAL_BATTERY_WH,
    isCableConnected: false,
    fault: null,
    sessions: [],
    acknowledgedJobIds: [],
  };

  constructor(private readonly options: ChargeControllerOptions) {}

  getStatus(): UnitStatus {
    const { batteryWh, isCableConnected, fault } = this.state;
    const availableWh = Math.max(0, batteryWh - (CAPACITY_WH * RESERVE_SOC) / 100);
    return {
      soc: Math.floor((batteryWh * 100) / CAPACITY_WH),
      availableWh,
      isCableConnected,
      fault,
    };
  }

  findSession(jobId: string): SessionState | undefined {
    return this.state.sessions.find((session) => session.jobId === jobId);
  }

  findRunningSession(): SessionState | undefined {
    return this.state.sessions.find((session) => !session.end);
  }

  /** Returns null if `command` succeeded. */
  executeCommand(command: Command, now: number): RejectionCode | null {
    const session = this.findSession(command.jobId);
    switch (command.type) {
      case "start":
        return this.startSession(command, now);
      case "get_session":
        return null;
      case "stop":
        if (session && !session.end) this.endSession("manual");
        return null;
      case "acknowledge":
        if (!session) return null;
        if (!session.end) return "session_running";
        this.state.sessions = this.state.sessions.filter((other) => other !== session);
        this.state.acknowledgedJobIds = [...this.state.acknowledgedJobIds, session.jobId].slice(
          -MAX_RECORD_COUNT,
        );
        return null;
    }
  }

  /** Delivers the energy of the time up to `now`, however long ago the last call was. */
  advanceSession(now: number): void {
    const session = this.findRunningSession();
    if (!session) return;
    const cutoffAt =
      session.linkLostAt === null ? Infinity : session.linkLostAt + LINK_LOSS_TIMEOUT_MS;
    const elapsedMs = Math.floor(Math.min(now, cutoffAt) - session.startedAt);
    while (!session.end && session.elapsedMs < elapsedMs) {
      this.deliverEnergy(session, Math.min(READING_INTERVAL_MS, elapsedMs - session.elapsedMs));
    }
    if (now >= cutoffAt) this.endSession("link_lost");
  }

  /** Turns power off and signs the record of the running session, if there is one. */
  endSession(reason: EndReason, fault: FaultCode | null = null): void {
    const session = this.findRunningSession();
    if (!session) return;
    const record: MeterRecord = {
      unitId: this.options.unitId,
      jobId: session.jobId,
      sessionId: session.sessionId,
      meterStartWh: session.meterStartWh,
      meterStopWh: this.state.meterWh,
      endReason: reason,
    };
    session.powerW = 0;
    session.end = { reason, fault, signature: signMeterRecord(record, this.options.signingKey) };
    this.options.onSessionEnd(session, record);
  }

  private startSession(
    command: Extract<Command, { type: "start" }>,
    now: number,
  ): RejectionCode | null {
    const claims = verifyUnitToken(command.token, this.options.serverPublicKey);
    if (!claims) return "token_invalid";
    if (claims.unitId !== this.options.unitId) return "wrong_unit";
    if (claims.jobId !== command.jobId) return "wrong_job";
    const existingSession = this.findSession(command.jobId);
    if (existingSession && !existingSession.end) return null;
    if (existingSession || this.state.acknowledgedJobIds.includes(command.jobId))
      return "session_ended";
    if (now >= claims.exp * 1000) return "token_expired";
    if (this.findRunningSession()) return "unit_busy";
    if (this.state.fault) return "unit_fault";
    if (this.getStatus().availableWh === 0) return "battery_low";
    if (!this.state.isCableConnected) return "no_cable";
    if (this.state.sessions.length >= MAX_RECORD_COUNT) return "storage_full";

    this.state.sessions.push({
      jobId: command.jobId,
      sessionId: command.sessionId,
      targetWh: claims.targetWh,
      targetSoc: claims.targetSoc,
      startedAt: now,
      elapsedMs: 0,
      linkLostAt: null,
      meterStartWh: this.state.meterWh,
      deliveredWh: 0,
      remainderWh: 0,
      powerW: 0,
      peakW: 0,
      startSoc: this.vehicle.getReportedSoc(),
      soc: this.vehicle.getReportedSoc(),
      end: null,
    });
    return null;
  }

  private deliverEnergy(session: SessionState, durationMs: number): void {
    session.elapsedMs += durationMs;
    const rampFraction = Math.min(1, session.elapsedMs / RAMP_UP_MS);
    const powerW = Math.round(
      Math.min(MAX_POWER_W, this.vehicle.getAcceptedPowerW()) * rampFraction,
    );
    const offeredWh = session.remainderWh + (powerW * durationMs * this.speedFactor) / MS_PER_HOUR;
    const untilTargetWh = this.getWhUntilTarget(session);
    const untilFullWh = this.vehicle.getWhUntilFull();
    const untilReserveWh = this.getStatus().availableWh;
    const energyWh = Math.min(Math.floor(offeredWh), untilTargetWh, untilFullWh, untilReserveWh);

    this.vehicle.addEnergy(energyWh);
    this.state.meterWh += energyWh;
    this.state.batteryWh -= energyWh;
    session.deliveredWh += energyWh;
    session.remainderWh = offeredWh % 1;
    session.powerW = powerW;
    session.peakW = Math.max(session.peakW, powerW);
    session.soc = this.vehicle.getReportedSoc();

    if (energyWh === untilFullWh) this.endSession("full");
    else if (energyWh === untilTargetWh) this.endSession("target");
    else if (energyWh === untilReserveWh) this.endSession("fault", "reserve_reached");
  }

  private getWhUntilTarget({ targetWh, targetSoc, deliveredWh }: SessionState): number {
    return Math.min(
      targetWh === null ? Infinity : targetWh - deliveredWh,
      targetSoc === null || !this.vehicle.state.isSocReported
        ? Infinity
        : this.vehicle.getWhUntilSoc(targetSoc),
    );
  }
}
