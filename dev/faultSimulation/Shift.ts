import { randomUUID } from "node:crypto";

import { VAN_POSITION } from "../fakeServer";
import { waitUntil } from "../runner/waitUntil";
import type { TestServer } from "../testing/startTestServer";
import type { TestDriver } from "../testing/TestDatabase";
import { FaultInjector } from "./FaultInjector";
import { fetchServerJobs, findUnfinishedWork, findViolations, type ServerJob } from "./invariant";
import type { JobPlan, Milestone } from "./plan";
import { SimulatedDriver, type SimulatedJob } from "./SimulatedDriver";
import type { Van } from "./Van";

/** Simulated seconds. A job with the longest possible faults takes about half as long. */
const MAX_TICK_COUNT = 3000;
/** Real time. It covers the 60 s for which dispatch withholds a job after a sign-out ends its offer. */
const OFFER_TIMEOUT_MS = 90_000;
const SOCKET_MESSAGE_TIMEOUT_MS = 15_000;

/** One new driver's consecutive jobs in one van. */
export class Shift {
  /** The index of the first trace line after the invariant last held. */
  unverifiedTraceIndex = 0;

  private readonly jobs: SimulatedJob[] = [];
  private readonly driver: SimulatedDriver;
  private readonly injector: FaultInjector;
  private readonly meterStartWh: number;

  constructor(
    private readonly server: TestServer,
    private readonly van: Van,
    private readonly account: TestDriver,
  ) {
    const { unit } = van.app;
    this.meterStartWh = unit.getStatus().meterWh;
    this.injector = new FaultInjector(van, server.customerApi);
    this.driver = new SimulatedDriver(van, account, this.jobs, (jobId, milestone) =>
      this.handleMilestone(jobId, milestone),
    );
    let recordCount = 0;
    unit.onChange(() => {
      const record = unit.meterRecords.at(recordCount);
      if (!record) return;
      recordCount += 1;
      const energyWh = record.meterStopWh - record.meterStartWh;
      van.trace.addLine(`unit: ended ${record.jobId} with ${record.endReason} at ${energyWh} Wh`);
      this.handleMilestone(record.jobId, "charge_end");
    });
  }

  /** Resolves with the server's jobs. Rejects on the first violation of the invariant. */
  async runJobs(plans: JobPlan[]): Promise<ServerJob[]> {
    for (const plan of plans) {
      await this.runJob(plan);
      if (!plan.overlapsNextJob || plan === plans.at(-1)) await this.verifyInvariant();
    }
    return fetchServerJobs(this.server.database, this.account.id);
  }

  private async runJob(plan: JobPlan): Promise<void> {
    const { app, trace } = this.van;
    await this.advanceUntil(
      "the driver is on shift and online",
      () => app.getState("shift").isOnShift && app.getState("connection").status === "online",
    );
    const id = randomUUID();
    this.jobs.push({
      id,
      plan,
      isStopIntended: false,
      isCancelIntended: false,
      isCancelledByCustomer: false,
    });
    trace.addLine(`JOB ${this.jobs.length}: ${id}, target ${plan.targetWh} Wh`);
    await this.server.customerApi.createRequest({
      id,
      customerRef: `customer-${id}`,
      vehicleMake: "Kia",
      vehicleModel: "EV6",
      vehicleColor: "Blue",
      plateSuffix: "4TX",
      targetKwh: (plan.targetWh / 1000).toFixed(2),
      lat: VAN_POSITION.lat + 0.003,
      lng: VAN_POSITION.lng,
    });
    await waitUntil(
      `job ${id} is offered`,
      async () => {
        if (app.getState("offer").offer?.jobId === id) return true;
        await this.advanceTick({ needsOffer: true });
        return false;
      },
      OFFER_TIMEOUT_MS,
    );
    await this.advanceUntil(`job ${id} has ended`, () => this.hasJobEnded(id));
  }

  private async hasJobEnded(jobId: string): Promise<boolean> {
    const { app, process } = this.van;
    if (process.isKilled || app.getState("auth").status !== "signedIn") return false;
    if (app.getState("job").job || app.services.outbox.hasPendingEntries()) return false;
    const statement = "SELECT 1 FROM jobs_job WHERE id = $1 AND ended_at IS NOT NULL";
    return (await this.server.database.runQuery(statement, jobId)).length > 0;
  }

  /** The app has to recover by itself: no restart, reconnect or refresh follows the last fault. */
  private async verifyInvariant(): Promise<void> {
    const { van } = this;
    await this.advanceUntil("every fault has ended", () => this.injector.isIdle());
    let violations: string[] = [];
    const checkInvariant = async (): Promise<boolean> => {
      await this.advanceTicks(
        60,
        () =>
          this.injector.isIdle() && findUnfinishedWork(van).length === 0 && violations.length === 0,
      );
      const serverJobs = await fetchServerJobs(this.server.database, this.account.id);
      const meteredWh = van.app.unit.getStatus().meterWh - this.meterStartWh;
      violations = findViolations(van, this.jobs, serverJobs, meteredWh);
      return this.injector.isIdle() && violations.length === 0;
    };
    await waitUntil("the invariant holds", checkInvariant, SOCKET_MESSAGE_TIMEOUT_MS).catch(
      (cause: unknown) => {
        throw new Error([String(cause), ...violations].join("\n"));
      },
    );
    this.unverifiedTraceIndex = van.trace.lines.length;
  }

  private handleMilestone(jobId: string, milestone: Milestone): void {
    const job = this.jobs.find(({ id }) => id === jobId);
    if (job) this.injector.scheduleFaults(job, milestone);
  }

  private async advanceUntil(
    description: string,
    condition: () => boolean | Promise<boolean>,
  ): Promise<void> {
    if (!(await this.advanceTicks(MAX_TICK_COUNT, condition)))
      throw new Error(
        `Timed out after ${MAX_TICK_COUNT} simulated seconds waiting until ${description}`,
      );
  }

  /** Resolves with true as soon as `condition` holds, or with false after `maxTickCount` ticks. */
  private async advanceTicks(
    maxTickCount: number,
    condition: () => boolean | Promise<boolean>,
  ): Promise<boolean> {
    for (let tickCount = 0; tickCount < maxTickCount; tickCount += 1) {
      if (await condition()) return true;
      await this.advanceTick();
    }
    return false;
  }

  /** Each fix costs a request, so there are fixes only where they matter: for dispatch, and in place of timers. */
  private advanceTick({ needsOffer = false } = {}): Promise<void> {
    this.driver.performNextAction();
    return this.van.advanceTick(needsOffer || !this.van.app.device.system.isInForeground());
  }
}
