import { captureState } from "../support/captureState";
import { expect, test } from "../support/fixtures";

const JOB_LIST_URL = /\/jobs(\?|$)/;

test("Shift Home before a shift", async ({ app, page }) => {
  await page.route(JOB_LIST_URL, () => undefined);
  await app.signInNewDriver({ unitId: null });
  await captureState(page, "home-loading");
  await expect(app.getText("Today's totals didn't load")).toBeVisible();
  await captureState(page, "home-load-error");

  await page.unroute(JOB_LIST_URL);
  await page.evaluate(() => world.services.history.refreshHistory());
  await app.getShiftSwitch().click();
  await expect(app.getButton("Pair unit")).toBeVisible();
  await captureState(page, "home-no-unit", { isDense: true });
  await app.openTab("Profile");
  await captureState(page, "profile-no-unit");
});

test("Shift Home with missing permissions", async ({ app, page }) => {
  await app.signInNewDriver();
  await expect(app.getText("Connected")).toBeVisible();
  await captureState(page, "home-off-shift");

  await app.setConditions({ locationPermission: "denied" });
  await expect(app.getText("Location access is needed")).toBeVisible();
  await captureState(page, "home-location-denied");

  await app.setConditions({ locationPermission: "approximate" });
  await expect(app.getText("Precise location is needed")).toBeVisible();
  await captureState(page, "home-location-approximate", { isDense: true });

  await app.setConditions({ locationPermission: "granted", areNotificationsAllowed: false });
  await app.startShift();
  await expect(app.getText("Notifications are off")).toBeVisible();
  await captureState(page, "home-notifications-off");

  await app.setConditions({ areNotificationsAllowed: true });
  await expect(app.getText("Notifications are off")).toBeHidden();
  await page.route("**/driver/push-token", (route) =>
    route.fulfill({ status: 400, json: { code: "invalid_request", detail: "Refused." } }),
  );
  await page.reload();
  await expect(app.getText("Waiting for requests")).toBeVisible();
  await expect(app.getText("Push notifications are unavailable")).toBeVisible();
  await captureState(page, "home-no-push-token");
});

test("Shift Home on shift", async ({ app, page }) => {
  await app.signInNewDriver();
  await app.setConditions({ gps: "none" });
  await app.startShift();
  await expect(app.getText("No GPS signal")).toBeVisible();
  await captureState(page, "home-no-fix");

  await app.setConditions({ gps: "good" });
  await expect(app.getText("Waiting for requests")).toBeVisible();
  await captureState(page, "home-waiting", { isDense: true });

  await app.setConditions({ isAirplaneMode: true });
  await expect(app.getText("Offline – not receiving jobs")).toBeVisible();
  await captureState(page, "home-offline");

  await app.setConditions({ isAirplaneMode: false });
  await page.evaluate(() => world.moveVan({ ...world.getZoneCenter(), lat: 40 }));
  await expect(app.getText("No requests: outside your zone")).toBeVisible();
  await captureState(page, "home-outside-zone");

  await page.evaluate(() => world.moveVan(world.getZoneCenter()));
  await page.evaluate(() => world.getPairedUnit().setSoc(8));
  await expect(app.getText("Recharge your unit")).toBeVisible();
  await captureState(page, "home-unit-low");

  await page.evaluate(() => world.getPairedUnit().setSoc(59));
  await expect(app.getText("59%")).toBeVisible();
  await app.setConditions({ isUnitInRange: false });
  await expect(app.getText("Can't reach your unit")).toBeVisible();
  await captureState(page, "home-unit-out-of-range");
});

test("an active job with long names", async ({ app, page }) => {
  await app.signInNewDriver({ displayName: "Maximiliana-Alexandrina Wolfeschlegelstein" });
  await app.startShift();
  await app.acceptJob({
    vehicleMake: "Mercedes-Benz",
    vehicleModel: "EQS 580 4MATIC SUV Night Edition",
    vehicleColor: "Sodalite Blue Metallic",
  });
  await app.getButton("Back to Home").click();
  await expect(app.getButton("Resume job")).toBeVisible();
  await captureState(page, "home-active-job", { isDense: true });

  await app.openTab("Profile");
  await captureState(page, "profile-active-job", { isDense: true });
});
