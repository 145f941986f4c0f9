import { captureState } from "../support/captureState";
import { expect, test } from "../support/fixtures";
import { JOB_LIST_URL, scrollScreen, signInWithHistory } from "./historySteps";

test("Earnings with weeks of jobs", async ({ app, page }) => {
  await signInWithHistory(app);
  await app.openTab("Earnings");
  await app.getButton("Previous week").click();
  await expect(page.getByLabel(/^Acceptance rate: \d/)).toBeVisible();
  await captureState(page, "earnings-week", { isDense: true });

  await page
    .getByRole("radio", { name: /: \$[1-9]/ })
    .nth(2)
    .click();
  await captureState(page, "earnings-selected-bar");

  await app.getButton(/jobs · /).click();
  await expect(app.getText("Job by job")).toBeVisible();
  await captureState(page, "earnings-day", { isDense: true });
  await scrollScreen(app, 2000);
  await captureState(page, "earnings-day-jobs", { isDense: true });
  await scrollScreen(app, -2000);

  await page.getByRole("radio", { name: "Week" }).click();
  await app.setConditions({ isAirplaneMode: true });
  await expect(app.getText("Figures may be out of date")).toBeVisible();
  await captureState(page, "earnings-offline");
  for (let step = 0; step < 4; step += 1) await app.getButton("Previous week").click();
  await expect(app.getText("Not saved on your phone")).toBeVisible();
  await captureState(page, "earnings-offline-not-saved");

  await page.route(JOB_LIST_URL, () => undefined);
  await app.setConditions({ isAirplaneMode: false });
  await expect(page.getByLabel("Loading earnings")).toBeVisible();
  await captureState(page, "earnings-loading");
  await expect(app.getText("Earnings didn't load")).toBeVisible();
  await captureState(page, "earnings-error");

  await page.unroute(JOB_LIST_URL);
  await app.getButton("Try again").click();
  await expect(app.getText("No offers")).toBeVisible();
  await captureState(page, "earnings-empty", { isDense: true });
});
