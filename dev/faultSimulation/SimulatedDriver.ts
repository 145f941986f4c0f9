import type { Job } from "@/api/types";
import { isCancellableStatus } from "@/lib/jobStatus";
import { getStartBlocker } from "@/services/charging/startBlocker";
import { isDismissibleEntry } from "@/services/outbox/outboxService";

import type { TestDriver } from "../testing/TestDatabase";
import type { AppProcess } from "./AppProcess";
import type { JobPlan, Milestone } from "./plan";
import type { Van } from "./Van";

/** The simulated vehicle's 44 kW. */
const WH_PER_MS = 44_000 / 3_600_000;

/** A job of the shift, with the decisions of its driver and its customer. */
export interface SimulatedJob {
  id: string;
  plan: JobPlan;
  isStopIntended: boolean;
  isCancelIntended: boolean;
  isCancelledByCustomer: boolean;
}

interface Action {
  name: string;
  jobId?: string;
  milestone?: Milestone;
  run(): Promise<void>;
}

/** Does what the app's current state offers, one action at a time, and repeats an action that fails. */
export class SimulatedDriver {
  private busyProcess: AppProcess | null = null;
  private nextActionAt = 0;
  private pluggedJobId: string | null = null;

  constructor(
    private readonly van: Van,
    private readonly credentials: TestDriver,
    private readonly jobs: SimulatedJob[],
    private readonly onMilestone: (jobId: string, milestone: Milestone) => void,
  ) {}

  performNextAction(): void {
    const { app, clock, process, trace } = this.van;
    if (process.isKilled || process === this.busyProcess) return;
    if (!app.device.system.isInForeground() || clock.getTime() < this.nextActionAt) return;
    const action = this.chooseAction();
    if (!action) return;
    if (action.jobId && action.milestone) this.onMilestone(action.jobId, action.milestone);
    if (process.isKilled) return;

    trace.addLine(`driver: ${action.name}`);
    this.nextActionAt = clock.getTime() + (this.jobs.at(-1)?.plan.reactionTimeMs ?? 0);
    this.busyProcess = process;
    void action
      .run()
      .catch((error: unknown) => trace.addLine(`driver: ${action.name} failed with ${error}`))
      .finally(() => {
        if (this.busyProcess === process) this.busyProcess = null;
      });
  }

  private chooseAction(): Action | null {
    const { app } = this.van;
    const { auth, offers, outbox, shift } = app.services;
    const { status } = app.getState("auth");
    const { email, password } = this.credentials;
    if (status === "restoring") return null;
    if (status === "signedOut") return { name: "sign in", run: () => auth.signIn(email, password) };

    const { job } = app.getState("job");
    if (job) return this.chooseJobAction(job);
    if (!app.getState("shift").isOnShift)
      return { name: "start shift", run: () => shift.startShift() };
    // Only a customer's cancellation is a valid cause of a rejection. Any other stays in the outbox.
    const rejectedEntry = app
      .getState("outbox")
      .entries.find(
        (entry) => isDismissibleEntry(entry) && this.getJob(entry.jobId).isCancelledByCustomer,
      );
    if (rejectedEntry?.kind === "status")
      return { name: "dismiss rejected write", run: () => outbox.dismissEntry(rejectedEntry.id) };
    const jobId = app.getState("offer").offer?.jobId;
    if (!jobId) return null;
    return { name: "accept", jobId, milestone: "accept", run: () => offers.acceptOffer() };
  }

  private chooseJobAction({ id: jobId, status }: Job): Action | null {
    const { app, trace } = this.van;
    const { charging, jobs } = app.services;
    const { phase } = app.getState("charge");
    const job = this.getJob(jobId);
    const createAction = (milestone: Milestone, run: () => Promise<void>): Action => ({
      name: milestone,
      jobId,
      milestone,
      run,
    });

    if (job.isCancelIntended && isCancellableStatus(status) && phase === "idle") {
      trace.countFault("driver_cancellation");
      return createAction("close", () => jobs.cancelJob("access_denied"));
    }
    switch (status) {
      case "accepted":
        return createAction("navigate", () => jobs.startNavigation());
      case "en_route":
      case "arriving":
        return createAction("arrive", () => jobs.markArrived());
      case "on_site":
        this.plugCable(job);
        if (phase !== "idle" || getStartBlocker(app.getState("unit"))) return null;
        return createAction("start", () => charging.startCharge());
      case "charging":
        if (!job.isStopIntended || phase !== "charging") return null;
        trace.countFault("manual_stop");
        return createAction("charge_end", () => charging.stopCharge());
      default:
        return createAction("close", () => jobs.completeJob());
    }
  }

  private plugCable({ id, plan }: SimulatedJob): void {
    if (this.pluggedJobId === id) return;
    this.pluggedJobId = id;
    const { unit } = this.van.app;
    unit.plugCable({ soc: plan.vehicleSoc });
    unit.setSoc(90);
    unit.setSpeedFactor(plan.targetWh / (plan.chargeDurationMs * WH_PER_MS));
  }

  private getJob(jobId: string): SimulatedJob {
    const job = this.jobs.find(({ id }) => id === jobId);
    if (!job) throw new Error(`The app has job ${jobId}, which this shift did not request`);
    return job;
  }
}
