import type { JobStatus } from "@/api/types";

import { SPEEDS } from "./conditions";
import type { World } from "./World";

const DRIVING_SPEED_MPS = 11;
const REQUEST_DELAY_MS = 4000;
const RECHARGE_BELOW_SOC = 45;
const RECHARGED_SOC = 90;
const WAITING_STATUSES: JobStatus[] = ["requested", "offered"];

/** Plays the customer, the drive and the cable, so that the app's own buttons finish a job. */
export class AutomaticMode {
  private idleMs = 0;
  private isRequesting = false;
  private lastOfferedJobId: string | undefined;
  private previousStatus: JobStatus | undefined;

  constructor(private readonly world: World) {}

  async advanceTime(elapsedMs: number): Promise<void> {
    const { stores } = this.world.services;
    const { job } = stores.job.getState();
    if (job?.status !== this.previousStatus) this.handleStatusChange(job?.status);
    this.driveVan(elapsedMs);
    this.lastOfferedJobId = stores.offer.getState().offer?.jobId ?? this.lastOfferedJobId;

    const isFree =
      !job &&
      !this.isRequesting &&
      stores.shift.getState().isOnShift &&
      stores.location.getState().isInsideZone &&
      stores.connection.getState().status === "online" &&
      !stores.offer.getState().offer;
    this.idleMs = isFree ? this.idleMs + elapsedMs : 0;
    if (this.idleMs >= REQUEST_DELAY_MS) await this.replaceRequest();
  }

  private handleStatusChange(status: JobStatus | undefined): void {
    this.previousStatus = status;
    if (status === "on_site") this.world.plugCable();
    if (status === undefined && this.world.services.stores.auth.getState().driver?.unit) {
      const unit = this.world.getPairedUnit();
      unit.unplugCable();
      unit.setFault(null);
      if (unit.getStatus().soc < RECHARGE_BELOW_SOC) unit.setSoc(RECHARGED_SOC);
    }
  }

  private driveVan(elapsedMs: number): void {
    const { route } = this.world.services.stores.guidance.getState();
    const speedMps = DRIVING_SPEED_MPS * SPEEDS[this.world.conditions.getState().speed].drive;
    if (route) this.world.van.driveAlong(route, (speedMps * elapsedMs) / 1000, speedMps);
    else this.world.van.stopMoving();
  }

  /** Withdraws a request that the driver declined or missed, so that requests do not accumulate. */
  private async replaceRequest(): Promise<void> {
    const { customerApi, lastRequestId } = this.world;
    this.isRequesting = true;
    try {
      const lastRequest = lastRequestId && (await customerApi.getRequest(lastRequestId));
      if (lastRequest && WAITING_STATUSES.includes(lastRequest.status)) {
        if (lastRequestId !== this.lastOfferedJobId) return;
        await customerApi.cancelRequest(lastRequestId);
      }
      await this.world.requestCharge();
    } finally {
      this.isRequesting = false;
    }
  }
}
