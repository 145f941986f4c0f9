import type { Job, Route } from "@/api/types";
import type { LocationFix } from "@/device/location";
import { decodePolyline } from "@/lib/polyline";

import { flushPromises } from "../standIns/FakeClock";
import { createTestApp, type TestApp } from "./createTestApp";
import { createCoordinate, ROUTE_SPEED_MPS, TWO_TURN_DESTINATION, TWO_TURN_ROUTE } from "./routes";

export function serveRoute(app: TestApp, route: Route): void {
  app.faults.interceptRequests("GET /route", () => ({ status: 200, data: route }));
}

/** Returns an app that has accepted a job and is at the start of `route`. */
export async function startTrip(
  route = TWO_TURN_ROUTE,
  job: Partial<Job> = TWO_TURN_DESTINATION,
): Promise<TestApp> {
  const app = await createTestApp();
  serveRoute(app, route);
  await app.startShift(decodePolyline(route.polyline)[0]);
  await app.acceptJob(job);
  return app;
}

/** Lets one second pass, then delivers a fix at an offset in metres from the town centre. */
export async function driveTo(
  app: TestApp,
  eastM: number,
  northM: number,
  values: Partial<LocationFix> = {},
): Promise<void> {
  await app.clock.advanceTime(1000);
  await app.device.location.emitFix({
    ...createCoordinate(eastM, northM),
    speedMps: ROUTE_SPEED_MPS,
    ...values,
  });
  await flushPromises();
}
