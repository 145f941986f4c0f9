import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";

import type { CancelReason, Driver, Job, JobDetail, Offer } from "@/api/types";
import type { Clock } from "@/device/clock";
import type { Network, Socket, SocketListener } from "@/device/network";
import { calculateEarnings } from "@/lib/earnings";
import type { Unsubscribe } from "@/lib/emitter";
import { getDistanceM } from "@/lib/geo";

import { accountEndpoints } from "./accountEndpoints";
import { openFakeSocket } from "./fakeSocket";
import { type AccountKey, FakeStore, type OfferRow } from "./FakeStore";
import { createJob, VAN_POSITION } from "./fixtures";
import { HttpError } from "./http";
import { jobEndpoints } from "./jobEndpoints";
import { DRIVING_SPEED_MPS, mapEndpoints } from "./mapEndpoints";
import { offerEndpoints } from "./offerEndpoints";
import { reportEndpoints } from "./reportEndpoints";

const ENDPOINTS = [
  ...accountEndpoints,
  ...offerEndpoints,
  ...jobEndpoints,
  ...reportEndpoints,
  ...mapEndpoints,
];
const OFFER_LIFETIME_MS = 30_000;

interface OfferOptions {
  account?: AccountKey;
  /** The id of an existing job offers that job to a further driver. */
  job?: Partial<Job>;
  offer?: Partial<Offer>;
}

function estimateEnergyKwh({ targetKwh, targetSoc, vehicleSoc, vehicleCapacityKwh }: Job): string {
  return (
    targetKwh ??
    ((Number(vehicleCapacityKwh ?? 60) * ((targetSoc ?? 100) - (vehicleSoc ?? 20))) / 100).toFixed(
      3,
    )
  );
}

/** An in-memory implementation of the driver API, exposed as a Network. Several apps can share one. */
export class FakeServer implements Network {
  readonly store: FakeStore;

  constructor(clock: Clock) {
    this.store = new FakeStore(clock);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: "" };
    try {
      const body = this.handleRequest(config);
      return { ...response, status: body === undefined ? 204 : 200, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { ...response, status: error.status, data: JSON.stringify(error.body) };
    }
  };

  openSocket(_url: string, listener: SocketListener): Socket {
    return openFakeSocket(this.store, listener);
  }

  onConnectivityChange(): Unsubscribe {
    return () => undefined;
  }

  getDriver(account: AccountKey = "active"): Driver {
    const driver = this.store.drivers[account];
    if (!driver) throw new Error(`Account "${account}" has no driver record`);
    return driver;
  }

  getJob(jobId: string): JobDetail {
    const { job, events, telemetry } = this.store.getJobRow(jobId);
    return { ...job, events, telemetry, adjustments: [] };
  }

  /** Creates a job and offers it for 30 s, without checking the driver's eligibility. */
  emitOffer({ account, job: jobValues, offer: offerValues }: OfferOptions = {}): Offer {
    const { store } = this;
    const jobId = jobValues?.id ?? store.createUuid();
    if (!store.jobs.has(jobId))
      store.jobs.set(jobId, {
        job: createJob({ ...jobValues, id: jobId }),
        driverId: null,
        events: [],
        telemetry: [],
      });
    const { job } = store.getJobRow(jobId);
    job.status = "offered";

    const {
      vehicleMake,
      vehicleModel,
      vehicleColor,
      plateSuffix,
      lat,
      lng,
      targetKwh,
      targetSoc,
      ratePerKwh,
      currency,
    } = job;
    const distanceM = Math.round(getDistanceM(VAN_POSITION, job));
    const offer: Offer = {
      ...{ vehicleMake, vehicleModel, vehicleColor, plateSuffix, lat, lng },
      ...{ jobId, targetKwh, targetSoc, ratePerKwh, currency, distanceM },
      id: store.createUuid(),
      expiresInMs: OFFER_LIFETIME_MS,
      driveSeconds: Math.round(distanceM / DRIVING_SPEED_MPS),
      estimatedKwh: estimateEnergyKwh(job),
      estimatedPayout: calculateEarnings(estimateEnergyKwh(job), ratePerKwh),
      isPayoutApproximate: targetKwh === null,
      deliverableKwh: null,
      ...offerValues,
    };
    const row: OfferRow = {
      offer,
      driverId: this.getDriver(account).id,
      createdAt: store.clock.getTime(),
      closedAt: null,
      closeReason: null,
    };
    store.offers.push(row);
    store.clock.setTimer(offer.expiresInMs, () =>
      store.closeOffers((other) => other === row, "expired"),
    );
    store.sendMessage(row.driverId, { type: "offer_created", offer });
    return offer;
  }

  /** The 409 switch: while on, every accept answers `job_taken`. */
  setAcceptConflict(isOn: boolean): void {
    this.store.isAcceptConflicting = isOn;
  }

  /** Adds a job to the driver's history. By default it was completed now with 10 kWh. */
  addFinishedJob(values: Partial<Job> = {}, account: AccountKey = "active"): Job {
    const { store } = this;
    const endedAt = values.endedAt ?? store.getInstant();
    const job = createJob({
      id: store.createUuid(),
      status: "completed",
      energyKwh: "10.000",
      acceptedAt: endedAt,
      endedAt,
      ...values,
    });
    job.earnings = values.earnings ?? calculateEarnings(job.energyKwh, job.ratePerKwh);
    if (job.status === "completed") job.completedAt = endedAt;
    store.jobs.set(job.id, {
      job,
      driverId: this.getDriver(account).id,
      events: [],
      telemetry: [],
    });
    return job;
  }

  cancelJob(jobId: string, reason: CancelReason = "customer_cancelled"): void {
    const row = this.store.getJobRow(jobId);
    row.job.cancelReason = reason;
    this.store.moveJob(row, "cancelled");
    this.store.closeOffers(({ offer }) => offer.jobId === jobId, "cancelled");
  }

  /** Changes a driver as the dispatcher would. Suspension also ends the shift and closes the socket. */
  updateDriver(changes: Partial<Driver>, account: AccountKey = "active"): void {
    const driver = Object.assign(this.getDriver(account), changes);
    if (driver.status === "suspended") {
      this.store.endShift(driver);
      this.store.accessChanges.emit();
    }
    this.store.sendMessage(driver.id, { type: "driver_changed" });
  }

  expireAccessTokens(): void {
    for (const signIn of this.store.signIns) signIn.accessTokens = [];
  }

  /** Invalidates every access and refresh token. */
  revokeSignIns(): void {
    this.store.signIns.clear();
    this.store.accessChanges.emit();
  }

  private handleRequest({
    method,
    url = "",
    data,
    params,
    headers,
  }: InternalAxiosRequestConfig): unknown {
    const endpoint = ENDPOINTS.find(
      (candidate) => candidate.method === method && candidate.pattern.test(url),
    );
    if (!endpoint) throw new HttpError(404, "not_found", `No endpoint matches ${method} ${url}.`);
    const accessToken = String(headers.getAuthorization()).replace("Bearer ", "");
    return endpoint.handleRequest({
      store: this.store,
      body: typeof data === "string" ? JSON.parse(data) : undefined,
      query: params ?? {},
      id: endpoint.pattern.exec(url)?.[1] ?? "",
      getDriver: (options) => this.store.authenticateDriver(accessToken, options?.allowSuspended),
    });
  }
}
