import { screen } from "@testing-library/react-native";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { addFinishedJobs } from "../../../dev/testing/finishedJobs";
import { openTab } from "../../../dev/testing/historySteps";
import { pressButton, pressControl, renderApp, runStep } from "../../../dev/testing/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
  app.server.addFinishedJob({ energyKwh: "20.000", endedAt: "2027-01-05T09:10:00-05:00" });
  app.server.addFinishedJob({ energyKwh: "12.500", endedAt: "2027-01-05T11:30:00-05:00" });
  app.server.addFinishedJob({ energyKwh: "18.900", endedAt: "2027-01-04T00:00:00-05:00" });
  app.server.addFinishedJob({ energyKwh: "10.000", endedAt: "2027-01-03T23:59:00-05:00" });
});

async function openEarnings() {
  if (!app.getState("auth").driver) await app.signIn();
  await renderApp(app);
  await openTab("Earnings");
}

/** Declines one offer and accepts another after 7 s. */
async function answerTwoOffers() {
  await app.startShift();
  app.server.emitOffer();
  await app.clock.advanceTime(1000);
  await app.services.offers.declineOffer();
  app.server.emitOffer();
  await app.clock.advanceTime(7000);
  await app.services.offers.acceptOffer();
  await app.services.jobs.cancelJob("vehicle_not_found");
}

test("the week runs from Monday and sums rounded jobs", async () => {
  await openEarnings();
  expect(screen.getByLabelText("Earnings, Jan 4 – Jan 10: $23.14")).toBeVisible();
  expect(screen.getByLabelText("Energy delivered: 51.4 kWh")).toBeVisible();
  expect(screen.getByLabelText("Jobs: 3")).toBeVisible();
});

test("previous and next move by a week and stop at the current one", async () => {
  await openEarnings();
  await pressButton("Previous week");
  expect(screen.getByLabelText("Earnings, Dec 28 – Jan 3: $4.50")).toBeVisible();
  await pressButton("Next week");
  expect(screen.getByRole("button", { name: "Next week" })).toBeDisabled();
});

test("a pressed bar is selected in both charts", async () => {
  await openEarnings();
  await pressControl("radio", "Mon, Jan 4: $8.51");
  expect(screen.getByRole("radio", { name: "Mon, Jan 4: 18.9 kWh" })).toBeChecked();
  expect(screen.getByLabelText("Mon, Jan 4, 1 job · 18.9 kWh, $8.51")).toBeVisible();
});

test("the selected bar opens its day, with earnings by hour", async () => {
  await openEarnings();
  await pressButton("Tue, Jan 5, 2 jobs · 32.5 kWh, $14.63, your best");
  expect(screen.getByLabelText("Earnings, Tue, Jan 5: $14.63")).toBeVisible();
  expect(screen.getByRole("radio", { name: /^11\sAM – 12\sPM: \$5\.63/ })).toBeVisible();
});

test("a period without offers has no acceptance rate", async () => {
  await openEarnings();
  expect(screen.getByLabelText("Acceptance rate: No offers")).toBeVisible();
});

test("the response time and acceptance rate survive an offline restart", async () => {
  await answerTwoOffers();
  await openEarnings();
  screen.unmount();
  await app.setAirplaneMode(true);
  await app.restartApp();
  await openEarnings();
  expect(screen.getByLabelText("Average response time: 7 s")).toBeVisible();
  expect(screen.getByLabelText("Acceptance rate: 50%")).toBeVisible();
});

test("a declined offer updates the acceptance rate", async () => {
  await app.startShift();
  await openEarnings();
  await runStep(() => app.server.emitOffer());
  await runStep(() => app.services.offers.declineOffer());
  expect(screen.getByLabelText("Acceptance rate: 0%")).toBeVisible();
});

test("a week that is not on the phone shows no total while offline", async () => {
  addFinishedJobs(app, 60, 0.1);
  await app.signIn();
  await app.setAirplaneMode(true);
  await openEarnings();
  await pressButton("Previous week");
  expect(screen.getByLabelText("Earnings, Dec 28 – Jan 3: not loaded")).toBeVisible();
  await runStep(() => app.setAirplaneMode(false));
  expect(screen.getByLabelText("Earnings, Dec 28 – Jan 3: $4.50")).toBeVisible();
});

test("earnings in two currencies are not added together", async () => {
  app.server.addFinishedJob({ currency: "EUR" });
  await openEarnings();
  expect(screen.getByLabelText("Earnings, Jan 4 – Jan 10: €4.50 plus $23.14")).toBeVisible();
});
