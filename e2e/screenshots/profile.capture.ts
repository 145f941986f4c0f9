import { captureState } from "../support/captureState";
import { expect, test } from "../support/fixtures";

test("Profile, settings and permissions", async ({ app, page }) => {
  await app.signInNewDriver();
  await expect(app.getText("Connected")).toBeVisible();
  await app.openTab("Profile");
  await captureState(page, "profile-paired", { isDense: true });

  await app.getButton("Forget unit").click();
  await captureState(page, "profile-forget-confirmation");
  await app.getButton("Cancel").click();

  await app.getButton(/^Appearance/).click();
  await captureState(page, "profile-appearance", { isDense: true });
  await app.getButton("Close").click();

  await app.setConditions({ isBluetoothOn: false });
  await expect(app.getText("Bluetooth is off")).toBeVisible();
  await captureState(page, "profile-bluetooth-off", { isDense: true });

  await app.setConditions({
    isBluetoothOn: true,
    isBluetoothAllowed: false,
    locationPermission: "approximate",
  });
  await expect(app.getText("Bluetooth isn't allowed")).toBeVisible();
  await captureState(page, "profile-bluetooth-denied");

  await app.getButton(/^Permissions/).click();
  await captureState(page, "profile-permissions", { isDense: true });
});

test("Sync and sign-out with unsent writes", async ({ app, page }) => {
  await app.signInNewDriver();
  await app.startShift();
  await app.acceptJob();
  await app.setConditions({ isAirplaneMode: true });
  await app.arriveAtCar();
  await page.evaluate(() => world.services.jobs.cancelJob("charge_port_locked"));
  await app.openTab("Profile");
  await app.getButton("Sign out").click();
  await expect(app.getText("1 job not synced yet")).toBeVisible();
  await captureState(page, "profile-sign-out-unsent", { isDense: true });
  await app.getButton("Cancel").click();

  await app.getButton(/^Sync/).click();
  await captureState(page, "profile-sync-waiting");

  await page.route("**/jobs/*/status", (route) =>
    route.request().postDataJSON().status === "on_site"
      ? route.fulfill({
          status: 400,
          json: { code: "invalid_request", detail: "The request is not valid." },
        })
      : route.continue(),
  );
  await app.setConditions({ isAirplaneMode: false });
  await expect(app.getText("Rejected:")).toBeVisible();
  await captureState(page, "profile-sync-rejected", { isDense: true });

  await app.getButton(/^Dismiss/).click();
  await expect(app.getText("Everything is synced")).toBeVisible();
  await captureState(page, "profile-sync-empty");
});
