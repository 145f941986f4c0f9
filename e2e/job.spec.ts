import accounts from "../dev/accounts.json";
import { expect, test } from "./support/fixtures";

test("a driver runs a whole job with the app's own buttons in automatic mode", async ({
  app,
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1000, height: 880 });
  await app.openApp({ hasPanel: true, conditions: { isAutomatic: true } });
  await app.getButton("active").click();
  await app.getButton("Sign in").click();

  await app.getButton(/^Pair/).click();
  await app.getButton(new RegExp(accounts.drivers.active.unitId)).click();
  await app.startShift();
  await app.getButton("Accept").click();

  await expect(app.getText(/^Turn (left|right)/)).toBeVisible({ timeout: 60_000 });
  await page.waitForFunction(
    () => world.services.stores.job.getState().job?.status === "arriving",
    null,
    { timeout: 90_000 },
  );
  await app.getButton("Arrived").click();
  await app.getButton("Start").click();
  await expect(app.getText("Target reached")).toBeVisible({ timeout: 60_000 });
  await app.setConditions({ isAutomatic: false });
  await app.getButton("Complete").click();

  await expect(app.getShiftSwitch()).toBeVisible();
  await expect(app.getText("$9.00")).toBeVisible();
  await expect
    .poll(() =>
      server.database.runQuery(
        "SELECT status, energy_kwh, earnings FROM jobs_job WHERE customer_ref = 'customer-7K2' ORDER BY requested_at DESC LIMIT 1",
      ),
    )
    .toEqual([{ status: "completed", energy_kwh: "20.000", earnings: "9.00" }]);
});
