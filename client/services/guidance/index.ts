import type { Offer } from "@/api/types";
import { runInBackground } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import { getDistanceM } from "@/lib/geo";
import { isDrivingStatus } from "@/lib/jobStatus";
import { IDLE_GUIDANCE } from "@/stores/guidanceStore";

import type { GuidanceDependencies } from "./dependencies";
import { fetchRoute } from "./fetchRoute";
import { Trip } from "./Trip";

/** Previews the route of an offer, and runs a Trip while the driver is on the way to a job. */
export class GuidanceService {
  private trip: Trip | null = null;
  private previewedOfferId: string | null = null;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: GuidanceDependencies) {}

  start(): void {
    const { device, stores } = this.dependencies;
    this.subscriptions = [
      stores.job.subscribe(() => this.syncTrip()),
      stores.offer.subscribe(() => this.syncOfferPreview()),
      stores.location.subscribe(({ fix }, previous) => {
        if (fix === null || fix === previous.fix) return;
        this.trip?.handleFix();
        this.syncOfferPreview();
      }),
      stores.connection.subscribe(({ status }, previous) => {
        if (status === "online" && previous.status !== "online") this.trip?.handleReconnect();
      }),
      stores.settings.subscribe(({ isVoiceEnabled }, previous) => {
        if (previous.isVoiceEnabled && !isVoiceEnabled) device.speech.stopSpeaking();
      }),
    ];
    this.syncTrip();
    this.syncOfferPreview();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.trip?.stop();
    this.trip = null;
    this.previewedOfferId = null;
  }

  private syncTrip(): void {
    const { stores } = this.dependencies;
    const { job } = stores.job.getState();
    if (job === null || !isDrivingStatus(job.status)) return this.endTrip();

    const isSameJob = this.trip?.jobId === job.id;
    if (this.trip !== null && isSameJob && getDistanceM(this.trip.destination, job) === 0) return;
    this.endTrip();
    // The same job with another destination was corrected by dispatch, which outdates the preview.
    const { offerPreview } = stores.guidance.getState();
    const route = !isSameJob && offerPreview?.jobId === job.id ? offerPreview.route : null;
    this.trip = new Trip(this.dependencies, job.id, { lat: job.lat, lng: job.lng });
    runInBackground("Starting guidance", this.trip.start(route));
  }

  private endTrip(): void {
    if (this.trip === null) return;
    this.trip.stop();
    this.trip.removeStoredRoute();
    this.trip = null;
    this.dependencies.device.speech.stopSpeaking();
    this.dependencies.stores.guidance.setState({ ...IDLE_GUIDANCE, offerPreview: null });
  }

  /** The preview outlives its offer, so that the trip can start on it whichever store changes first. */
  private syncOfferPreview(): void {
    const { offer } = this.dependencies.stores.offer.getState();
    if (offer !== null && offer.id !== this.previewedOfferId) {
      runInBackground("Previewing the route", this.loadOfferPreview(offer));
    }
  }

  private async loadOfferPreview(offer: Offer): Promise<void> {
    const { api, stores } = this.dependencies;
    const { fix } = stores.location.getState();
    if (fix === null) return;
    this.previewedOfferId = offer.id;
    stores.guidance.setState({ offerPreview: null });
    const route = await fetchRoute(api, fix, offer);
    if (route !== null && this.previewedOfferId === offer.id) {
      stores.guidance.setState({ offerPreview: { jobId: offer.jobId, route } });
    }
  }
}
