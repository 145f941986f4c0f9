import { screen } from "@testing-library/react-native";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { pressButton, renderApp, runStep } from "../../../dev/testing/renderApp";

const NOTIFIED_TEXT = "The customer has been notified.";

let app;

async function renderSummary(job = {}) {
  app.unit.setSpeedFactor(600);
  const { id } = await app.startCharge(job);
  await app.clock.advanceTime(10_000);
  await renderApp(app);
  return id;
}

beforeEach(async () => {
  app = await createTestApp();
});

test.each([
  ["18.37", "$8.27"],
  ["12.5", "$5.63"],
  ["18.9", "$8.51"],
])(
  "acceptance check 8: %s kWh at 0.45 shows %s, computed on the phone",
  async (targetKwh, earnings) => {
    await app.arriveAtJob({ targetKwh });
    await app.setAirplaneMode(true);

    await renderSummary();

    expect(screen.getByText(earnings)).toBeOnTheScreen();
    expect(screen.getByText(`${targetKwh} kWh × $0.45`)).toBeOnTheScreen();
  },
);

test("shows the energy, the duration, both SoC values and both meter readings", async () => {
  await renderSummary();

  for (const label of [
    "Energy delivered: 20 kWh",
    "Duration: 4 s",
    "Car battery: 23% to 48%",
    /4,182\.60+ to 4,202\.60+/,
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  ["Target reached", NOTIFIED_TEXT, () => {}],
  ["Battery full", NOTIFIED_TEXT, () => app.unit.plugCable({ soc: 95, fullAtSoc: 98 })],
  ["Unit fault", "Your unit reached its 10% reserve", () => app.unit.setSoc(15)],
])('"%s" comes with "%s"', async (title, notice, prepareUnit) => {
  prepareUnit();

  await renderSummary();

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  expect(screen.getByText(notice)).toBeOnTheScreen();
});

test("says that the customer was notified only once the end has synced", async () => {
  await app.arriveAtJob();
  await app.setAirplaneMode(true);
  await renderSummary();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.queryByText(NOTIFIED_TEXT)).toBeNull();

  await runStep(() => app.setAirplaneMode(false));

  expect(screen.getByText(NOTIFIED_TEXT)).toBeOnTheScreen();
});

test("a lost link's summary updates when the unit's record arrives", async () => {
  await app.startCharge();
  app.device.bluetooth.setRadioOn(false);
  await app.clock.advanceTime(70_000);
  await renderApp(app);
  expect(screen.getByText("$0.00")).toBeOnTheScreen();

  await runStep(() => app.device.bluetooth.setRadioOn(true));

  expect(screen.getByText("Your unit confirmed the stop")).toBeOnTheScreen();
  expect(screen.getByText("$0.32")).toBeOnTheScreen();
});

test.each([
  ["Complete", "completed", 90],
  ["Close job", "failed", 15],
])("%s leaves the job %s and returns to Shift Home", async (label, status, unitSoc) => {
  app.unit.setSoc(unitSoc);
  const jobId = await renderSummary();

  await pressButton(label);

  expect(app.server.getJob(jobId).status).toBe(status);
  expect(screen.getByRole("switch", { name: /shift/i })).toBeOnTheScreen();
});

test("a rejected meter reading has a button that opens the sync list", async () => {
  app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");
  await renderSummary();

  await pressButton("Review sync");

  expect(screen.getByRole("button", { name: "Retry: Final meter reading" })).toBeOnTheScreen();
});

test("a Complete that cannot be stored is reported and keeps the summary", async () => {
  await renderSummary();
  app.device.storage.isLocked = true;

  await pressButton("Complete");

  expect(screen.getByText(/Try again/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Complete" })).toBeEnabled();
});
