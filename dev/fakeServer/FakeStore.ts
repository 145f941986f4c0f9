import type {
  Driver,
  Job,
  JobStatus,
  Offer,
  RealtimeMessage,
  StatusEvent,
  TelemetrySummary,
} from "@/api/types";
import type { Clock } from "@/device/clock";
import { Emitter } from "@/lib/emitter";
import { isFinalStatus } from "@/lib/jobStatus";

import accounts from "../accounts.json";
import { signUnitToken } from "../simulator";
import { createDriver } from "./fixtures";
import { HttpError } from "./http";

const UNIT_TOKEN_LIFETIME_S = 12 * 3600;

export type AccountKey = keyof typeof accounts.drivers;
export type OfferCloseReason = Extract<RealtimeMessage, { type: "offer_closed" }>["reason"];

export interface SignInRow {
  accountKey: AccountKey;
  accessTokens: string[];
  /** The token that was used last and its successor. */
  refreshTokens: string[];
}

export interface JobRow {
  job: Job;
  driverId: string | null;
  events: StatusEvent[];
  telemetry: TelemetrySummary[];
  unitToken?: string;
}

export interface OfferRow {
  offer: Offer;
  driverId: string;
  createdAt: number;
  closedAt: number | null;
  closeReason: OfferCloseReason | null;
}

/** The fake server's tables, and the writes that send realtime messages. */
export class FakeStore {
  private idCount = 0;
  readonly drivers: Partial<Record<AccountKey, Driver>> = {
    active: this.createAccountDriver("active", "Sam Rivera"),
    secondActive: this.createAccountDriver("secondActive", "Noor Haddad"),
    suspended: { ...this.createAccountDriver("suspended", "Kim Novak"), status: "suspended" },
  };
  readonly signIns = new Set<SignInRow>();
  readonly pushTokens = new Map<string, string | null>();
  readonly jobs = new Map<string, JobRow>();
  readonly jobIdsBySessionId = new Map<string, string>();
  readonly offers: OfferRow[] = [];
  readonly messages = new Emitter<{ driverId: string; message: RealtimeMessage }>();
  readonly accessChanges = new Emitter();
  /** The 409 switch: while true, every accept answers `job_taken`. */
  isAcceptConflicting = false;

  constructor(readonly clock: Clock) {}

  createUuid(): string {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, "0")}`;
  }

  getInstant(): string {
    return new Date(this.clock.getTime()).toISOString();
  }

  /** Throws 401 for an unknown token, and 403 for an account that is not an active driver. */
  authenticateDriver(accessToken: string, allowSuspended = false): Driver {
    const signIn = [...this.signIns].find((row) => row.accessTokens.includes(accessToken));
    if (!signIn)
      throw new HttpError(
        401,
        "not_authenticated",
        "The access token is invalid, expired or revoked.",
      );
    const driver = this.drivers[signIn.accountKey];
    if (driver && (allowSuspended || driver.status === "active")) return driver;
    throw new HttpError(
      403,
      "not_registered",
      "This account is not registered as a service provider.",
    );
  }

  getJobRow(jobId: string, driver?: Driver): JobRow {
    const row = this.jobs.get(jobId);
    if (row && (!driver || row.driverId === driver.id)) return row;
    throw new HttpError(404, "not_found", `Job ${jobId} does not exist.`);
  }

  findActiveJobRow(driver: Driver): JobRow | undefined {
    return [...this.jobs.values()].find(
      (row) => row.driverId === driver.id && !isFinalStatus(row.job.status),
    );
  }

  getUnitToken(row: JobRow, driver: Driver): string {
    const { id: jobId, targetKwh, targetSoc } = row.job;
    const targetWh = targetKwh === null ? null : Math.round(Number(targetKwh) * 1000);
    const exp = Math.floor(this.clock.getTime() / 1000) + UNIT_TOKEN_LIFETIME_S;
    row.unitToken ??= signUnitToken(
      { jobId, unitId: driver.unit?.id ?? "", targetWh, targetSoc, exp },
      accounts.unitTokenSigningKey,
    );
    return row.unitToken;
  }

  moveJob(
    row: JobRow,
    status: JobStatus,
    event: Partial<StatusEvent> & { ageMs?: number | null } = {},
  ): void {
    const { ageMs, ...eventValues } = event;
    const receivedAt = this.getInstant();
    const occurredAt = new Date(this.clock.getTime() - (ageMs ?? 0)).toISOString();
    row.events.push({
      id: this.createUuid(),
      status,
      at: receivedAt,
      receivedAt,
      lat: null,
      lng: null,
      ...eventValues,
    });
    row.job.status = status;
    if (status === "accepted") row.job.acceptedAt = occurredAt;
    if (status === "on_site") row.job.arrivedAt = occurredAt;
    if (status === "completed") row.job.completedAt = occurredAt;
    if (isFinalStatus(status)) row.job.endedAt = occurredAt;
    if (row.driverId)
      this.sendMessage(row.driverId, { type: "job_changed", jobId: row.job.id, status });
  }

  closeOffers(isAffected: (row: OfferRow) => boolean, reason: OfferCloseReason): void {
    for (const row of this.offers) {
      if (row.closeReason !== null || !isAffected(row)) continue;
      row.closeReason = reason;
      row.closedAt = this.clock.getTime();
      this.sendMessage(row.driverId, { type: "offer_closed", offerId: row.offer.id, reason });
      const { job } = this.getJobRow(row.offer.jobId);
      const isStillOffered = this.offers.some(
        (other) => other.offer.jobId === job.id && other.closeReason === null,
      );
      if (job.status === "offered" && !isStillOffered) job.status = "requested";
    }
  }

  endShift(driver: Driver): void {
    driver.onShift = false;
    this.closeOffers((row) => row.driverId === driver.id, "expired");
  }

  sendMessage(driverId: string, message: RealtimeMessage): void {
    this.messages.emit({ driverId, message });
  }

  private createAccountDriver(accountKey: AccountKey, displayName: string): Driver {
    return createDriver({
      id: this.createUuid(),
      displayName,
      email: accounts.drivers[accountKey].email,
    });
  }
}
