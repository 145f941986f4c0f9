import type { Unsubscribe } from "@/lib/emitter";
import { watchStore } from "@/stores/watchStore";

import { dismissChargeAlert } from "./chargeAlerts";
import { deriveChargeState, deriveLinkPriority } from "./chargeState";
import { ChargeSupervisor } from "./chargeSupervisor";
import type { ChargingDependencies } from "./dependencies";

/** Starts and stops the active job's charge, and routes events to the signed-in driver's supervisor. */
export class ChargingService {
  private supervisor: ChargeSupervisor | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: ChargingDependencies) {}

  /** Must run before the sign-in is restored. */
  start(): void {
    const { device, outbox, reconciler, stores, unit } = this.dependencies;
    this.subscriptions = [
      watchStore(
        stores.auth,
        (state) => state.driver?.id,
        (driverId) => this.replaceSupervisor(driverId),
      ),
      stores.job.subscribe(({ job }, { job: previousJob }) => {
        if (job?.id === previousJob?.id) return;
        if (previousJob?.session) dismissChargeAlert(device);
        stores.charge.setState(stores.charge.getInitialState());
        this.publishState();
      }),
      watchStore(
        stores.job,
        (state) => state.job?.status,
        () => void this.supervisor?.reconcileEntries(),
      ),
      watchStore(
        stores.unit,
        (state) => state.linkState === "connected",
        (isConnected) =>
          isConnected ? this.supervisor?.handleConnection() : this.supervisor?.handleLinkLoss(),
      ),
      // The server issues a fresh unit token with the active job.
      watchStore(
        stores.charge,
        (state) => state.startErrorCode === "token_expired" || state.startErrorCode === "no_token",
        (needsToken) => needsToken && void reconciler.refreshJob(),
      ),
      unit.link.onEvent((event) => {
        this.supervisor?.handleUnitEvent(event);
        this.publishState();
      }),
      outbox.onDelivered((entry) => this.supervisor?.handleDelivery(entry)),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    this.supervisor?.stop();
    this.supervisor = null;
  }

  /**
   * Does nothing unless the job is `on_site` and `getStartBlocker` finds nothing. Never rejects: the
   * charge store's `phase` and `startErrorCode` have the outcome.
   */
  async startCharge(): Promise<void> {
    await this.supervisor?.startCharge();
  }

  /** Needs no network, token or storage. The phase is `stopping` until the unit confirms. Never rejects. */
  async stopCharge(): Promise<void> {
    await this.supervisor?.stopCharge();
  }

  private replaceSupervisor(driverId: string | undefined): void {
    this.supervisor?.stop();
    this.supervisor = driverId ? new ChargeSupervisor(this.dependencies, driverId) : null;
    this.dependencies.unit.setChargePriority("none");
    this.supervisor?.ledger.onChange(() => this.publishState());
    void this.supervisor?.reconcileEntries();
  }

  private publishState(): void {
    if (!this.supervisor) return;
    const { stores, unit } = this.dependencies;
    const { ledger } = this.supervisor;
    unit.setChargePriority(deriveLinkPriority(ledger));
    stores.charge.setState(deriveChargeState(ledger, stores.job.getState().job));
  }
}
