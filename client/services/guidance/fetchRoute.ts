import type { DriverApi } from "@/api/driverApi";
import { ApiError } from "@/api/errors";
import type { LocationFix } from "@/device/location";
import { logFailure } from "@/lib/background";
import type { Coordinate } from "@/lib/geo";
import { getReliableHeading } from "@/lib/heading";
import { type GuidedRoute, prepareRoute } from "@/lib/route";

import { parseRoute } from "./storedRoute";

/** Resolves with the route from the position and heading of `fix`, or with null if there is none to be had. */
export async function fetchRoute(
  api: Pick<DriverApi, "getRoute">,
  fix: LocationFix,
  destination: Coordinate,
): Promise<GuidedRoute | null> {
  try {
    const response = await api.getRoute({
      from: fix,
      to: destination,
      heading: getReliableHeading(fix),
    });
    return prepareRoute(parseRoute(response));
  } catch (error) {
    // An ApiError is an expected outcome, which the driver sees as the straight line or the old route.
    if (!(error instanceof ApiError)) logFailure("Reading the route", error);
    return null;
  }
}
