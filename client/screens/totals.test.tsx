import { screen } from "@testing-library/react-native";

import { FakeClock } from "../../dev/standIns/FakeClock";
import { createTestApp } from "../../dev/testing/createTestApp";
import { correctJob, finishJob } from "../../dev/testing/finishedJobs";
import { expectTodayTotals, openTab } from "../../dev/testing/historySteps";
import { pressButton, pressControl, renderApp, runStep } from "../../dev/testing/renderApp";

async function createAppAt(instant, timeZone = "America/New_York") {
  const app = await createTestApp({ clock: new FakeClock(Date.parse(instant)) });
  app.device.system.locale = { ...app.device.system.locale, timeZone };
  return app;
}

test("acceptance check 12: two completed jobs of 10 and 12.5 kWh show as 2 jobs and 22.5 kWh", async () => {
  const app = await createTestApp();
  await finishJob(app, 10_000);
  await app.recordCharge(12_500);
  await renderApp(app);
  await pressButton("Complete");
  await expectTodayTotals(2, "22.5", "$10.13");
});

test("an offline start shows cached and pending jobs on all three screens", async () => {
  const app = await createTestApp();
  app.server.addFinishedJob();
  await finishJob(app, 12_500, { isOffline: true });
  await app.restartApp();
  await renderApp(app);
  await expectTodayTotals(2, "22.5", "$10.13");
});

test("a correction on the server changes all three screens", async () => {
  const app = await createTestApp();
  const jobId = await finishJob(app, 7200);
  await renderApp(app);
  await expectTodayTotals(1, "7.2", "$3.24");
  await runStep(() => correctJob(app, jobId, { energyKwh: "7.500", earnings: "3.38" }));
  await expectTodayTotals(1, "7.5", "$3.38");
});

test("earnings in two currencies show on all three screens", async () => {
  const app = await createAppAt("2027-01-07T15:00:00Z");
  app.server.addFinishedJob({ endedAt: "2027-01-07T13:00:00Z" });
  app.server.addFinishedJob({ endedAt: "2027-01-07T14:00:00Z", currency: "EUR" });
  await app.signIn();
  await renderApp(app);
  expect(screen.getByText("plus $4.50")).toBeVisible();
  await openTab("History");
  expect(screen.getByText("20 kWh · €4.50 plus $4.50")).toBeVisible();
  await openTab("Earnings");
  expect(screen.getByLabelText(/: €4\.50 plus \$4\.50$/)).toBeVisible();
});

test("day boundary: a job completed at 22:30Z on October 11 is on October 12 in Berlin", async () => {
  const app = await createAppAt("2026-10-11T22:30:00Z", "Europe/Berlin");
  app.server.addFinishedJob({ endedAt: "2026-10-11T21:59:59Z" });
  await finishJob(app, 18_370);
  await renderApp(app);
  await expectTodayTotals(1, "18.37", "$8.27");
  await pressControl("radio", "Week");
  expect(screen.getByRole("radio", { name: "Mon, Oct 12: $8.27" })).toBeVisible();
});

test("daylight saving: a charge from 01:40 EDT to 01:20 EST lasts 40 min", async () => {
  const app = await createAppAt("2026-11-01T01:40:00-04:00");
  const sessionId = await app.recordSessionStart();
  app.clock.pauseTimers();
  await app.setAirplaneMode(true);
  await app.clock.advanceTime(40 * 60_000);
  await app.services.jobs.recordSessionEnd(
    app.getActiveJob().id,
    sessionId,
    app.createSessionEnd(20_000),
  );
  await app.completeJob();
  await app.setAirplaneMode(false);
  await renderApp(app);

  const rowName = /1:20\sAM · 40 min/;
  expect(screen.getByRole("button", { name: rowName })).toBeVisible();
  await openTab("History");
  expect(screen.getByRole("button", { name: rowName })).toBeVisible();
  await openTab("Earnings");
  await pressControl("radio", "Day");
  await pressButton(rowName);
  expect(screen.getByLabelText("Duration: 40 min")).toBeVisible();
});

test("daylight saving: November 1 has the jobs of 25 hours", async () => {
  const app = await createAppAt("2026-11-01T23:59:30-05:00");
  for (const endedAt of [
    "2026-10-31T23:59:00-04:00",
    "2026-11-01T00:00:00-04:00",
    "2026-11-01T23:59:00-05:00",
  ])
    app.server.addFinishedJob({ endedAt });
  await app.signIn();
  await renderApp(app);
  await expectTodayTotals(2, "20", "$9.00");
});

test.each([
  ["online", false],
  ["offline", true],
])("midnight starts a new day and week while the app is open and %s", async (_state, isOffline) => {
  const app = await createAppAt("2027-01-10T23:59:30-05:00");
  await finishJob(app, 10_000, { isOffline });
  await renderApp(app);
  await expectTodayTotals(1, "10", "$4.50");
  await runStep(() => app.clock.advanceTime(30_000));

  expect(screen.getByLabelText("Earnings, Today: $0.00")).toBeVisible();
  await pressControl("radio", "Week");
  expect(screen.getByLabelText("Earnings, Jan 11 – Jan 17: $0.00")).toBeVisible();
  await openTab("History");
  expect(screen.getByRole("heading", { name: "Yesterday" })).toBeVisible();
  await openTab("Home");
  expect(screen.getByLabelText("Jobs today: 0")).toBeVisible();
  expect(screen.getByText("No jobs today")).toBeVisible();
});

test("a time zone change regroups cached jobs while offline", async () => {
  const app = await createAppAt("2027-01-07T15:00:00Z");
  app.server.addFinishedJob({ endedAt: "2027-01-07T02:00:00Z" });
  await app.signIn();
  await app.setAirplaneMode(true);
  await renderApp(app);
  expect(screen.getByLabelText("Jobs today: 0")).toBeVisible();
  app.device.system.locale = { ...app.device.system.locale, timeZone: "Europe/Berlin" };
  await runStep(() => app.device.system.setForeground(true));
  await expectTodayTotals(1, "10", "$4.50");
});
