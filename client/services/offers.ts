import type { DriverApi } from "@/api/driverApi";
import { ApiError } from "@/api/errors";
import type { RealtimeClient } from "@/api/realtimeClient";
import type { Offer, RealtimeMessage } from "@/api/types";
import type { Device } from "@/device";
import { logFailure, runInBackground } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import { isJobInProgress } from "@/lib/jobStatus";
import type { Stores } from "@/stores";
import { watchStore } from "@/stores/watchStore";

import type { Deadlines } from "./deadlines";
import type { JobReconciler } from "./jobs/jobReconciler";
import { RetryingTask } from "./retryingTask";

const DEADLINE_KEY = "offers.close";
const TAKEN_NOTICE_MS = 30_000;

type CloseReason = Extract<RealtimeMessage, { type: "offer_closed" }>["reason"];

interface Dependencies {
  api: DriverApi;
  deadlines: Deadlines;
  device: Pick<Device, "clock" | "feedback" | "notifier" | "system">;
  realtime: RealtimeClient;
  reconciler: JobReconciler;
  stores: Pick<Stores, "auth" | "job" | "offer" | "shift">;
}

function describeOffer(offer: Offer): string {
  const target =
    offer.targetKwh === null ? `to ${offer.targetSoc}%` : `${Number(offer.targetKwh)} kWh`;
  const driveMinutes = Math.max(1, Math.round(offer.driveSeconds / 60));
  return `${offer.vehicleMake} ${offer.vehicleModel} · ${target} · ${driveMinutes} min away`;
}

/** Shows each offer once, whether it arrives by socket, by push or by refetch. */
export class OfferService {
  private readonly refreshTask: RetryingTask;
  /** Offers that were shown or closed. A late response or message must not show them again. */
  private readonly handledOfferIds = new Set<string>();

  constructor(private readonly dependencies: Dependencies) {
    this.refreshTask = new RetryingTask("offers.refresh", dependencies.deadlines, () =>
      this.fetchLiveOffer(),
    );
  }

  subscribeToEvents(): Unsubscribe[] {
    const { device, realtime, stores } = this.dependencies;
    return [
      realtime.onMessage((message) => {
        if (message.type === "offer_created") this.showOffer(message.offer);
        if (message.type === "offer_closed")
          this.handleClosedOffer(message.offerId, message.reason);
      }),
      device.notifier.onOpen((topic) => {
        if (topic === "offer") void this.refreshOffer();
      }),
      watchStore(
        stores.auth,
        (state) => state.driver?.id,
        () => {
          this.handledOfferIds.clear();
          this.dismissOffer();
        },
      ),
      watchStore(
        stores.shift,
        (state) => state.isOnShift,
        (isOnShift) => {
          if (!isOnShift) this.dismissOffer();
        },
      ),
      watchStore(
        stores.job,
        (state) => isJobInProgress(state.job),
        (hasJob) => {
          if (hasJob) this.dismissOffer();
          else void this.refreshOffer();
        },
      ),
    ];
  }

  /** Never rejects: a failure is retried in the background. */
  refreshOffer(): Promise<void> {
    return this.refreshTask.runTask();
  }

  /** Never rejects: the outcome is the job store's job, or the phase "taken" or "failed". */
  async acceptOffer(): Promise<void> {
    const { api, device, reconciler, stores } = this.dependencies;
    const { offer, phase } = stores.offer.getState();
    if (!offer || phase === "accepting" || phase === "taken") return;
    stores.offer.setState({ phase: "accepting" });
    try {
      const { job, unitToken } = await api.acceptOffer(offer.id);
      // A refetch completed before this response, whose job may therefore be stale.
      if (!this.isShown(offer.id)) return await reconciler.refreshJob();
      await reconciler.activateJob(job, unitToken);
      device.feedback.playHaptic("success");
      this.dismissOffer();
    } catch (error) {
      this.handleAcceptFailure(offer, error);
    }
  }

  /** Closes the offer at once. If the request fails, the server lets the offer expire. */
  async declineOffer(): Promise<void> {
    const { api, stores } = this.dependencies;
    const { offer, phase } = stores.offer.getState();
    if (!offer || phase === "accepting") return;
    this.dismissOffer();
    if (phase === "taken") return;
    await api
      .declineOffer(offer.id)
      .catch((error: unknown) => logFailure(`Declining offer ${offer.id}`, error));
  }

  /** Closes the offer without a response to the server. */
  dismissOffer(): void {
    const { deadlines, stores } = this.dependencies;
    if (!stores.offer.getState().offer) return;
    deadlines.clearDeadline(DEADLINE_KEY);
    stores.offer.setState(stores.offer.getInitialState());
    this.dismissNotification();
  }

  private async fetchLiveOffer(): Promise<void> {
    const { api, stores } = this.dependencies;
    const offerBeforeRequest = stores.offer.getState().offer;
    const liveOffer = await api.getLiveOffer();
    const { offer, phase } = stores.offer.getState();
    // A socket message during the request is newer than the response.
    if (offer && offer !== offerBeforeRequest) return;
    if (liveOffer) this.showOffer(liveOffer);
    else if (phase === "open") this.dismissOffer();
  }

  private showOffer(offer: Offer): void {
    const { deadlines, device, stores } = this.dependencies;
    if (
      this.handledOfferIds.has(offer.id) ||
      offer.expiresInMs <= 0 ||
      isJobInProgress(stores.job.getState().job)
    )
      return;
    this.handledOfferIds.add(offer.id);
    const expiresAt = device.clock.getTime() + offer.expiresInMs;
    stores.offer.setState({ offer, expiresAt, phase: "open" });
    deadlines.setDeadline(DEADLINE_KEY, expiresAt, () =>
      this.handleClosedOffer(offer.id, "expired"),
    );
    device.feedback.playSound("offer");
    device.feedback.playHaptic("warning");
    if (device.system.isInForeground()) return;
    runInBackground(
      "Showing the offer notification",
      device.notifier.showNotification({
        topic: "offer",
        title: "New charge request",
        body: describeOffer(offer),
      }),
    );
  }

  private handleClosedOffer(offerId: string, reason: CloseReason): void {
    const { reconciler, stores } = this.dependencies;
    const { phase } = stores.offer.getState();
    this.handledOfferIds.add(offerId);
    if (reason === "accepted") void reconciler.refreshJob();
    if (!this.isShown(offerId) || phase === "taken") return;
    if (reason === "taken") this.showTakenNotice();
    // While an accept request is open, its response decides.
    else if (phase !== "accepting") this.dismissOffer();
  }

  private handleAcceptFailure(offer: Offer, error: unknown): void {
    const { device, reconciler, stores } = this.dependencies;
    if (!(error instanceof ApiError)) logFailure(`Accepting offer ${offer.id}`, error);
    // The server may have committed the acceptance and lost only the response.
    void reconciler.refreshJob();
    const { expiresAt, phase } = stores.offer.getState();
    if (!this.isShown(offer.id) || phase === "taken") return;
    if (error instanceof ApiError && (error.status === 409 || error.status === 404))
      this.showTakenNotice();
    else if (expiresAt !== null && expiresAt <= device.clock.getTime()) this.dismissOffer();
    else stores.offer.setState({ phase: "failed" });
  }

  private showTakenNotice(): void {
    const { deadlines, stores } = this.dependencies;
    stores.offer.setState({ phase: "taken" });
    deadlines.setDelay(DEADLINE_KEY, TAKEN_NOTICE_MS, () => this.dismissOffer());
    this.dismissNotification();
  }

  private isShown(offerId: string): boolean {
    return this.dependencies.stores.offer.getState().offer?.id === offerId;
  }

  private dismissNotification(): void {
    runInBackground(
      "Dismissing the offer notification",
      this.dependencies.device.notifier.dismissNotification("offer"),
    );
  }
}
