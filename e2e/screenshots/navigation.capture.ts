import type { Page } from "@playwright/test";

import type { Coordinate } from "../../client/lib/geo";
import vehicles from "../../dev/vehicles.json";
import { captureState } from "../support/captureState";
import { expect, test } from "../support/fixtures";
import { LONG_REQUEST } from "./longRequest";

const ROUTE_URL = "**/route?*";

/** Returns the point that is `lat` and `lng` degrees from the centre of the zone. */
async function getPointInZone(page: Page, lat: number, lng: number): Promise<Coordinate> {
  const center = await page.evaluate(() => world.getZoneCenter());
  return { lat: center.lat + lat, lng: center.lng + lng };
}

/** Puts the van `distanceM` before the first manoeuvre whose type matches `typePattern`. */
async function approachManeuver(page: Page, typePattern: RegExp, distanceM: number): Promise<void> {
  await page.waitForFunction(() => world.services.stores.guidance.getState().status === "guiding");
  await page.evaluate(
    async (target) => {
      const route = world.services.stores.guidance.getState().route!;
      const step = route.steps.find(
        ({ maneuver, startM }) =>
          target.typePattern.test(maneuver.type) && startM > target.distanceM,
      );
      if (!step) throw new Error(`The route has no manoeuvre that matches ${target.typePattern}`);
      // The van starts a line that it has not seen from the beginning.
      world.van.driveAlong({ ...route }, step.startM - target.distanceM, 10);
      await world.emitFix();
    },
    { typePattern, distanceM },
  );
}

/** Waits for the tiles and for the camera's one-second move. */
async function captureMap(page: Page, name: string, options?: { isDense: boolean }): Promise<void> {
  await page.waitForTimeout(1200);
  await page.waitForFunction(() => world.services.queryClient.isFetching() === 0);
  await captureState(page, name, options);
}

test("guidance", async ({ app, page }) => {
  await app.signInNewDriver();
  await app.startShift();
  await app.acceptJob(await getPointInZone(page, 0.0095, -0.004));
  await approachManeuver(page, /^(left|right)$/, 100);
  await expect(app.getText(/^Turn (left|right)/)).toBeVisible();
  await captureMap(page, "navigation-guiding", { isDense: true });

  await app.getButton("Show the whole route").click();
  await captureMap(page, "navigation-overview");
  await app.getButton("Recenter").click();

  await app.getButton("Arrived").click();
  await captureState(page, "navigation-early-arrival");
  await app.getButton("Not yet").click();

  await app.getButton("Cancel job").click();
  await page.getByRole("radio", { name: "Can't get to the car" }).click();
  await captureState(page, "navigation-cancel-reasons", { isDense: true });
  await app.getButton("Close").click();

  await approachManeuver(page, /arrive/, 60);
  await expect(app.getText("Arriving")).toBeVisible();
  await captureMap(page, "navigation-arriving", { isDense: true });

  await page.evaluate(() => world.cancelRequest());
  await expect(app.getText("Cancelled by the customer")).toBeVisible();
  await captureMap(page, "navigation-cancelled-by-customer");
});

test("guidance with long texts", async ({ app, page, server }) => {
  await app.signInNewDriver();
  await app.startShift();
  const jobId = await app.acceptJob({
    ...LONG_REQUEST,
    ...(await getPointInZone(page, 0.0105, 0.0135)),
  });
  await approachManeuver(page, /roundabout|arrive/, 70);
  await captureMap(page, "navigation-roundabout", { isDense: true });

  await app.setConditions({ isAirplaneMode: true });
  await expect(app.getText("Offline · route saved")).toBeVisible();
  await captureState(page, "navigation-offline");

  await app.setConditions({ gps: "weak" });
  await expect(app.getText("Weak GPS")).toBeVisible();
  await captureState(page, "navigation-weak-gps", { isDense: true });
  await app.setConditions({ isAirplaneMode: false, gps: "good" });

  await app.getButton(/^Parking note/).click();
  await captureState(page, "navigation-parking-note");

  await server.database.runQuery(
    "UPDATE jobs_job SET status = 'cancelled', cancel_reason = 'dispatcher_cancelled' WHERE id = $1",
    jobId,
  );
  await expect(app.getText("Cancelled by dispatch")).toBeVisible();
  await captureMap(page, "navigation-cancelled-by-dispatch", { isDense: true });
});

test("guidance without a route", async ({ app, page }) => {
  /** Removes the deadline after which a pending route request counts as slow. */
  async function capturePendingRequest(text: string, name: string): Promise<void> {
    await expect(app.getText(text)).toBeVisible();
    await page.evaluate(() => world.services.deadlines.clearDeadline("guidance.slowRoute"));
    await captureState(page, name);
  }

  await app.signInNewDriver();
  await app.startShift();
  await page.route(ROUTE_URL, () => undefined);
  const destination = await getPointInZone(page, 0.0095, -0.004);
  await page.evaluate(
    (request) =>
      world.customerApi.createRequest({
        id: world.services.device.createUuid(),
        customerRef: "customer",
        ...request,
      }),
    { ...vehicles[0], ...destination },
  );
  await app.getButton("Accept").click();
  await capturePendingRequest("Finding your route", "navigation-route-loading");

  await expect(app.getText("Straight line to the car")).toBeVisible();
  await captureMap(page, "navigation-straight-line", { isDense: true });

  await page.unroute(ROUTE_URL);
  await approachManeuver(page, /left|right/, 100);
  await page.route(ROUTE_URL, () => undefined);
  await page.evaluate(() => {
    const { lat, lng } = world.van.position!;
    return world.moveVan({ lat: lat - 0.0008, lng: lng + 0.0009 });
  });
  await capturePendingRequest("Rerouting", "navigation-rerouting");

  await expect(app.getText("Head to the route")).toBeVisible();
  await captureMap(page, "navigation-off-route");
});
