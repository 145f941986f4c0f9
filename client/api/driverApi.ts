import type { AxiosInstance } from "axios";

import { Emitter } from "@/lib/emitter";
import type { Coordinate } from "@/lib/geo";

import { hasErrorCode } from "./errors";
import { parseResponse } from "./parseResponse";
import type {
  AcceptedOffer,
  ActiveJob,
  Driver,
  Job,
  JobDetail,
  JobPage,
  LocationReport,
  MapFeatures,
  Metrics,
  Offer,
  Route,
  SessionEnd,
  SessionStart,
  StatusChange,
  TelemetryUpload,
  UnitJobs,
  UnitRecord,
} from "./types";
import {
  acceptedOfferSchema,
  activeJobSchema,
  driverSchema,
  jobSchema,
  liveOfferSchema,
} from "./validators";

export interface JobListQuery {
  /** Inclusive instant, compared with the job's `endedAt`. */
  from?: string;
  /** Exclusive instant. */
  to?: string;
  cursor?: string;
}

export interface MetricsQuery {
  period: Metrics["period"];
  /** Any day of the period, as YYYY-MM-DD. */
  date: string;
  timeZone: string;
}

export interface RouteQuery {
  from: Coordinate;
  to: Coordinate;
  heading?: number | null;
}

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** The calls of a signed-in driver. Each rejects with ApiError. */
export class DriverApi {
  private readonly notRegistered = new Emitter();

  /** Fires when any call finds that the driver is suspended or has no record. */
  readonly onNotRegistered = this.notRegistered.subscribe;

  constructor(private readonly http: AxiosInstance) {
    http.interceptors.response.use(null, (error: unknown) => {
      if (hasErrorCode(error, "not_registered")) this.notRegistered.emit();
      throw error;
    });
  }

  async getDriver(): Promise<Driver> {
    return parseResponse(driverSchema, await this.http.get("/me"));
  }

  async pairUnit(unitId: string): Promise<Driver> {
    return parseResponse(driverSchema, await this.http.put("/driver/unit", { unitId }));
  }

  async forgetUnit(): Promise<Driver> {
    return parseResponse(driverSchema, await this.http.delete("/driver/unit"));
  }

  async setShift(onShift: boolean): Promise<Driver> {
    return parseResponse(driverSchema, await this.http.put("/driver/shift", { onShift }));
  }

  async reportLocation(report: LocationReport): Promise<void> {
    await this.http.put("/driver/location", report);
  }

  async setPushToken(pushToken: string | null): Promise<void> {
    await this.http.put("/driver/push-token", { pushToken });
  }

  async getLiveOffer(): Promise<Offer | null> {
    return parseResponse(liveOfferSchema, await this.http.get("/offers/live")).offer;
  }

  async acceptOffer(offerId: string): Promise<AcceptedOffer> {
    return parseResponse(acceptedOfferSchema, await this.http.post(`/offers/${offerId}/accept`));
  }

  async declineOffer(offerId: string): Promise<void> {
    await this.http.post(`/offers/${offerId}/decline`);
  }

  async getActiveJob(): Promise<ActiveJob> {
    return parseResponse(activeJobSchema, await this.http.get("/jobs/active"));
  }

  async changeJobStatus(jobId: string, change: StatusChange): Promise<Job> {
    return parseResponse(jobSchema, await this.http.post(`/jobs/${jobId}/status`, change));
  }

  async startSession(start: SessionStart): Promise<Job> {
    return parseResponse(jobSchema, await this.http.post("/sessions", start));
  }

  async uploadTelemetry(sessionId: string, upload: TelemetryUpload): Promise<void> {
    await this.http.post(`/sessions/${sessionId}/telemetry`, upload);
  }

  async endSession(sessionId: string, end: SessionEnd): Promise<Job> {
    return parseResponse(jobSchema, await this.http.post(`/sessions/${sessionId}/end`, end));
  }

  async listUnitJobIds(): Promise<string[]> {
    return (await this.http.get<UnitJobs>("/driver/unit/records")).data.jobIds;
  }

  async uploadUnitRecord(record: UnitRecord): Promise<void> {
    await this.http.post("/driver/unit/records", record);
  }

  async getJob(jobId: string): Promise<JobDetail> {
    return (await this.http.get<JobDetail>(`/jobs/${jobId}`)).data;
  }

  async listJobs(query: JobListQuery = {}): Promise<JobPage> {
    return (await this.http.get<JobPage>("/jobs", { params: query })).data;
  }

  async getMetrics(params: MetricsQuery): Promise<Metrics> {
    return (await this.http.get<Metrics>("/metrics", { params })).data;
  }

  async getRoute({ from, to, heading = null }: RouteQuery): Promise<Route> {
    const params = {
      from: formatCoordinate(from),
      to: formatCoordinate(to),
      heading: heading === null ? undefined : Math.round(heading) % 360,
    };
    return (await this.http.get<Route>("/route", { params })).data;
  }

  async getMapFeatures({ west, south, east, north }: BoundingBox): Promise<MapFeatures> {
    const bbox = [west, south, east, north].map((degrees) => degrees.toFixed(6)).join(",");
    return (await this.http.get<MapFeatures>("/map/features", { params: { bbox } })).data;
  }
}
