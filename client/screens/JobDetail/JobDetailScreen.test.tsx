import { screen } from "@testing-library/react-native";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { correctJob, finishJob } from "../../../dev/testing/finishedJobs";
import { pressButton, renderApp, runStep } from "../../../dev/testing/renderApp";

const COMPLETED_STEPS = [
  "Accepted",
  "On the way",
  "Arriving",
  "At the car",
  "Charging",
  "Charge finished",
  "Completed",
];

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openLatestJob() {
  await renderApp(app);
  await pressButton(/kWh$|no earnings$/);
}

function getTimelineSteps() {
  return screen
    .getAllByLabelText(/ at \d+:\d\d/)
    .map((step) => step.props["aria-label"].split(" at ")[0]);
}

test("the pay is derived from both meter readings", async () => {
  await finishJob(app, 18_370);
  await openLatestJob();
  expect(screen.getByLabelText("Meter at stop: 68.370 kWh")).toBeVisible();
  expect(screen.getByLabelText("Meter at start: − 50.000 kWh")).toBeVisible();
  expect(screen.getByLabelText(/^Energy: 18\.370 kWh/)).toBeVisible();
  expect(screen.getByLabelText("Rate per kWh: × $0.45")).toBeVisible();
  expect(screen.getByLabelText("Earnings: $8.27")).toBeVisible();
});

test("the car's SoC shows for start and end", async () => {
  await finishJob(app, 18_370);
  await openLatestJob();
  expect(screen.getByLabelText("Start battery: 20%")).toBeVisible();
  expect(screen.getByLabelText("End battery: 50%")).toBeVisible();
});

test.each([
  ["synced", false],
  ["pending", true],
])("a %s job has its timeline and power curve", async (_state, isOffline) => {
  await app.acceptJob({ targetKwh: "3" });
  if (isOffline) await app.setAirplaneMode(true);
  await app.startCharge();
  await app.clock.advanceTime(5 * 60_000);
  await app.completeJob();
  await openLatestJob();
  expect(getTimelineSteps()).toEqual(COMPLETED_STEPS);
  expect(screen.getByLabelText(/^Power over time/)).toBeVisible();
});

test("a cancelled job has its reason and no pay calculation", async () => {
  await app.acceptJob();
  await app.services.jobs.cancelJob("access_denied");
  await openLatestJob();
  expect(screen.getByText("Can't get to the car · No energy delivered")).toBeVisible();
  expect(screen.queryByText("How your pay adds up")).toBeNull();
});

test("a failed job is paid for its metered energy", async () => {
  await app.recordCharge(7200, { endReason: "fault" });
  await app.completeJob();
  await openLatestJob();
  expect(screen.getByLabelText("Earnings: $3.24")).toBeVisible();
  expect(getTimelineSteps().slice(-2)).toEqual(["Charging", "Charge failed"]);
});

test("a correction appears with its reason while the job is open", async () => {
  const jobId = await finishJob(app, 7200);
  await openLatestJob();
  const adjustments = [
    {
      at: "2027-01-07T16:00:00Z",
      reason: "Final meter reading",
      previousEarnings: "3.24",
      earnings: "3.38",
    },
  ];
  app.faults.interceptRequests("GET /jobs/:id", async (forward) => ({
    status: 200,
    data: { ...JSON.parse((await forward()).data), adjustments },
  }));
  await runStep(() => correctJob(app, jobId, { energyKwh: "7.500", earnings: "3.38" }));
  expect(screen.getByLabelText(/^\$3\.24 to \$3\.38: \+\$0\.14/)).toBeVisible();
  expect(screen.getByText("Final meter reading")).toBeVisible();
});

test("a flagged job is marked as under review", async () => {
  await correctJob(app, await finishJob(app, 7200), { isFlagged: true });
  await openLatestJob();
  expect(screen.getByText("Under review")).toBeVisible();
});
