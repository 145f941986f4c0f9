import { isAxiosError } from "axios";

import { LINK_LOSS_TIMEOUT_MS } from "@/unit/messages";

import type { CustomerApi } from "../world/CustomerApi";
import type { Fault, Milestone } from "./plan";
import type { SimulatedJob } from "./SimulatedDriver";
import type { Van } from "./Van";

/** How long a restart waits for the operation that it is to interrupt. */
const RESTART_WINDOW_MS = 60_000;

/** Begins and ends the planned faults of a van's jobs. */
export class FaultInjector {
  private readonly reachedMilestones = new Set<string>();
  private readonly activeConditions = new Set<string>();
  private timerCount = 0;

  constructor(
    private readonly van: Van,
    private readonly customerApi: CustomerApi,
  ) {}

  /** Whether every fault that was scheduled has ended. */
  isIdle(): boolean {
    return this.timerCount === 0 && !this.van.process.isKilled;
  }

  /** Does nothing the second time that `job` reaches `milestone`. */
  scheduleFaults(job: SimulatedJob, milestone: Milestone): void {
    const key = `${job.id} ${milestone}`;
    if (this.reachedMilestones.has(key)) return;
    this.reachedMilestones.add(key);
    for (const fault of job.plan.faults.filter((planned) => planned.milestone === milestone)) {
      if (fault.delayMs === 0) this.injectFault(fault, job);
      else this.setTimer(fault.delayMs, () => this.injectFault(fault, job));
    }
  }

  private injectFault(fault: Fault, job: SimulatedJob): void {
    const { app, connection, faults, process, trace } = this.van;
    const { bluetooth, network, system } = app.device;
    const { name, durationMs } = fault;
    const setAirplaneMode = (isOn: boolean): void => network.setAirplaneMode(isOn);
    const setLinkDown = (isDown: boolean): void =>
      fault.linkDropCause === "radio_off"
        ? bluetooth.setRadioOn(!isDown)
        : bluetooth.setInRange(!isDown);

    switch (name) {
      case "airplane_mode":
        return this.applyCondition(fault, "offline", durationMs, setAirplaneMode);
      case "short_link_drop":
        return this.applyCondition(fault, "link", durationMs % LINK_LOSS_TIMEOUT_MS, setLinkDown);
      case "long_link_drop":
        return this.applyCondition(fault, "link", durationMs + LINK_LOSS_TIMEOUT_MS, setLinkDown);
      case "lost_unit_responses":
        return this.applyCondition(fault, name, durationMs, (isOn) => {
          bluetooth.isDroppingNotifications = isOn;
        });
      case "unit_fault":
        return this.applyCondition(fault, name, durationMs, (isOn) =>
          app.unit.setFault(isOn ? "overheated" : null),
        );
      case "paused_timers":
        return this.applyCondition(fault, name, durationMs, (isOn) => {
          if (isOn) app.clock.pauseTimers();
          else app.clock.resumeTimers();
          system.setForeground(!isOn);
        });
      case "half_open_socket":
        trace.countFault(name);
        return app.faults.stallSockets();
      case "manual_stop":
        job.isStopIntended = true;
        return;
      case "driver_cancellation":
        job.isCancelIntended = true;
        return;
      case "offline_customer_cancellation":
        this.injectFault({ ...fault, name: "airplane_mode" }, job);
        return void connection.trackCall(this.cancelRequest(job));
      case "customer_cancellation":
        return void connection.trackCall(this.cancelRequest(job));
      case "restart":
        if (process.isKilled) return;
        trace.countFault(name);
        return process.killProcess(fault);
      case "restart_in_storage_write":
      case "restart_in_request":
      case "restart_in_unit_command":
        return this.setTimer(RESTART_WINDOW_MS, faults.addFault(fault));
      case "late_duplicate":
        // The last duplicate is sent `durationMs` after the fault ends.
        this.setTimer(2 * durationMs, () => trace.addLine(`end of ${name}`));
        return this.setTimer(durationMs, faults.addFault(fault));
      default:
        return this.setTimer(durationMs, faults.addFault(fault));
    }
  }

  /** Skips `fault` if another one already holds `condition`. */
  private applyCondition(
    fault: Fault,
    condition: string,
    durationMs: number,
    setCondition: (isOn: boolean) => void,
  ): void {
    if (this.activeConditions.has(condition)) return;
    this.activeConditions.add(condition);
    this.van.trace.countFault(fault.name, `for ${durationMs} ms`);
    setCondition(true);
    this.setTimer(durationMs, () => {
      this.van.trace.addLine(`end of ${fault.name}`);
      this.activeConditions.delete(condition);
      setCondition(false);
    });
  }

  private async cancelRequest(job: SimulatedJob): Promise<void> {
    const { app, trace } = this.van;
    const isOffline = app.device.network.isAirplaneMode;
    try {
      await this.customerApi.cancelRequest(job.id);
    } catch (error) {
      // The server refuses once it knows that the charge has started.
      if (isAxiosError(error) && error.response?.status === 409) return;
      throw error;
    }
    if (job.isCancelledByCustomer) return;
    job.isCancelledByCustomer = true;
    trace.countFault(isOffline ? "offline_customer_cancellation" : "customer_cancellation");
  }

  private setTimer(delayMs: number, callback: () => void): void {
    this.timerCount += 1;
    this.van.clock.setTimer(delayMs, () => {
      this.timerCount -= 1;
      callback();
    });
  }
}
