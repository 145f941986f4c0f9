import { captureState } from "../support/captureState";
import { expect, test } from "../support/fixtures";
import { JOB_LIST_URL, scrollScreen, signInWithHistory } from "./historySteps";
import { LONG_REQUEST } from "./longRequest";

test("History with weeks of jobs", async ({ app, page }) => {
  await signInWithHistory(app);
  await expect(
    app
      .getButton(/ min, \$/)
      .first()
      .or(app.getText("No jobs today")),
  ).toBeVisible();
  await captureState(page, "history-home");

  await app.openTab("History");
  await expect(app.getText("Yesterday")).toBeVisible();
  await captureState(page, "history-list", { isDense: true });

  await app.getButton(/^Date range/).click();
  await app.getButton("Previous month").click();
  await app.getButton(/ 9, \d{4}$/).click();
  await app.getButton(/ 24, \d{4}$/).click();
  await captureState(page, "history-calendar", { isDense: true });
  await app.getButton("Previous month").click();
  await app.getButton(/ 3, \d{4}$/).click();
  await app.getButton(/ 12, \d{4}$/).click();
  await app.getButton(/^Show /).click();
  await expect(app.getText("No jobs on these dates")).toBeVisible();
  await captureState(page, "history-none-in-range", { isDense: true });

  await page.route(JOB_LIST_URL, () => undefined);
  await app.getButton("Show all jobs").click();
  await expect(async () => {
    await scrollScreen(app, 3000);
    await expect(page.getByLabel("Loading older jobs")).toBeInViewport({ ratio: 1, timeout: 300 });
    await page.waitForTimeout(500);
    await expect(page.getByLabel("Loading older jobs")).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await captureState(page, "history-next-page");
  await expect(app.getText("Older jobs didn't load.")).toBeVisible();
  await captureState(page, "history-next-page-error");
});

test("Job details", async ({ app, page }) => {
  await signInWithHistory(app);
  await app.openTab("History");
  await app
    .getButton(/ min, \$/)
    .first()
    .click();
  await expect(app.getText(/^Peak/)).toBeVisible();
  await captureState(page, "detail-completed", { isDense: true });
  await scrollScreen(app, 520);
  await captureState(page, "detail-completed-timeline", { isDense: true });

  await app.getButton("Back").click();
  await app
    .getButton(/Car not found/)
    .first()
    .click();
  await expect(app.getText("On the way")).toBeVisible();
  await captureState(page, "detail-cancelled");

  await app.getButton("Back").click();
  await app.setConditions({ isAirplaneMode: true });
  await app
    .getButton(/Charge failed/)
    .first()
    .click();
  await expect(app.getText(/^The power curve/)).toBeVisible();
  await captureState(page, "detail-offline");
  await app.setConditions({ isAirplaneMode: false });
  await expect(app.getText(/^Peak/)).toBeVisible();
  await captureState(page, "detail-failed");
});

test("History of a new driver", async ({ app, page, server }) => {
  await page.route(JOB_LIST_URL, () => undefined);
  await app.signInNewDriver();
  await app.openTab("History");
  await captureState(page, "history-loading");
  await expect(app.getText("History didn't load")).toBeVisible();
  await captureState(page, "history-error");
  await page.unroute(JOB_LIST_URL);
  await app.getButton("Try again").click();
  await expect(app.getText("No jobs yet")).toBeVisible();
  await captureState(page, "history-empty");

  await app.getButton("Go to your shift").click();
  await app.startShift();
  const jobId = await app.acceptJob(LONG_REQUEST);
  await app.arriveAtCar();
  await app.setConditions({ isAirplaneMode: true, speed: "fastest" });
  await app.startCharge();
  await app.getButton("Complete").click();
  await app.openTab("History");
  await expect(app.getText("1 job will sync later")).toBeVisible();
  await captureState(page, "history-pending-sync", { isDense: true });
  await app.getButton(/Pending sync/).click();
  await captureState(page, "detail-pending-sync", { isDense: true });
  await app.getButton("Back").click();

  await page.route("**/sessions/*/end", (route) =>
    route.fulfill({ status: 400, json: { code: "invalid_request", detail: "Invalid reading." } }),
  );
  await app.setConditions({ isAirplaneMode: false });
  await expect(app.getButton(/Sync rejected/)).toBeVisible();
  await captureState(page, "history-sync-rejected");

  await page.unroute("**/sessions/*/end");
  await app.getButton("Review sync").click();
  await app
    .getButton(/^Retry/)
    .first()
    .click();
  await page.waitForFunction(() => world.services.stores.outbox.getState().entries.length === 0);
  await app.getButton("Back").click();
  await app.getButton(/Mercedes/).click();
  await server.database.runQuery(
    `WITH entry AS (
       INSERT INTO jobs_auditentry (id, job_id, action, reason, previous_energy_kwh, energy_kwh, previous_earnings, earnings)
       SELECT gen_random_uuid(), id, 'corrected', 'Matched to the meter log of the unit.', energy_kwh, 32.4, earnings, 14.58
       FROM jobs_job WHERE id = $1
     )
     UPDATE jobs_job SET energy_kwh = 32.4, earnings = 14.58, is_flagged = true, flag_reason = 'Check' WHERE id = $1`,
    jobId,
  );
  await expect(app.getText("Pay changes")).toBeVisible();
  await captureState(page, "detail-under-review");
});
