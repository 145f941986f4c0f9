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

  constructor(private readonly dependencies: Pick<GuidanceDependencies, "device" | "stores">) {}

  announceProgress(route: GuidedRoute, progress: RouteProgress, fix: LocationFix): void {
    if (route !== this.route) {
      this.route = route;
      this.history = [];
    }
    if (progress.offsetM > OFF_ROUTE_DISTANCE_M) return;
    const announcement = findDueAnnouncement(route, progress, fix, this.history);
    if (announcement === null) return;
    // A muted announcement is recorded too, so that unmuting does not replay it.
    this.history.push(announcement);

    const { device, stores } = this.dependencies;
    const settings = stores.settings.getState();
    if (!settings.isVoiceEnabled) return;
    const { distanceUnit } = resolveLocale(device.system.getLocale(), settings.distanceUnit);
    device.speech.speakText(formatAnnouncement(route, announcement, distanceUnit));
  }
}
