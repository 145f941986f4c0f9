import type { LocationFix } from "@/device/location";
import { type Announcement, findDueAnnouncement, formatAnnouncement } from "@/lib/announcements";
import { resolveLocale } from "@/lib/format";
import type { GuidedRoute } from "@/lib/route";
import { OFF_ROUTE_DISTANCE_M, type RouteProgress } from "@/lib/routeProgress";

import type { GuidanceDependencies } from "./dependencies";

/** Speaks each announcement of the current route once. */
export class VoiceGuide {
  private route: GuidedRoute | null = null;
  private history: Announcement[] = [];
  private travelledM = 0;
  private isOffRouteAnnounced = false;

  constructor(private readonly dependencies: Pick<GuidanceDependencies, "device" | "stores">) {}

  announceProgress(route: GuidedRoute, progress: RouteProgress, fix: LocationFix): void {
    if (route !== this.route) {
      this.route = route;
      this.history = [];
    }
    if (progress.offsetM > OFF_ROUTE_DISTANCE_M) return;
    this.isOffRouteAnnounced = false;
    // A driver who rejoins the route further back needs the steps ahead again.
    if (progress.travelledM < this.travelledM) {
      this.history = this.history.filter(({ stepIndexes }) =>
        stepIndexes.every((index) => index < progress.nextStepIndex),
      );
    }
    this.travelledM = progress.travelledM;
    const announcement = findDueAnnouncement(route, progress, fix, this.history);
    if (announcement === null) return;
    // A muted announcement is recorded too, so that unmuting does not replay it.
    this.history.push(announcement);

    const { device, stores } = this.dependencies;
    const { distanceUnit } = resolveLocale(
      device.system.getLocale(),
      stores.settings.getState().distanceUnit,
    );
    this.speakUnlessMuted(formatAnnouncement(route, announcement, distanceUnit));
  }

  /** Explains the silence to a driver who cannot see the screen, once until the route is rejoined. */
  announceOffRoute(): void {
    if (!this.isOffRouteAnnounced)
      this.speakUnlessMuted("You're off the route. Head to it to get directions.");
    this.isOffRouteAnnounced = true;
  }

  private speakUnlessMuted(text: string): void {
    const { device, stores } = this.dependencies;
    if (stores.settings.getState().isVoiceEnabled) device.speech.speakText(text);
  }
}
