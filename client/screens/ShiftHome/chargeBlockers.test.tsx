import { screen } from "@testing-library/react-native";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { pressButton, renderApp, runStep } from "../../../dev/testing/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

test("a unit that stopped at its reserve is named as the reason for no requests", async () => {
  app.unit.setSoc(11);
  app.unit.setSpeedFactor(600);
  await app.startCharge();
  await app.clock.advanceTime(2000);
  await app.completeJob();

  await renderApp(app);

  expect(screen.getByText("No requests: unit battery low")).toBeVisible();
  expect(screen.getByText("Recharge your unit")).toBeVisible();
});

describe("a rejected session end", () => {
  const STATUS = "No requests: a charge didn't sync";
  let jobId, restoreRequests;

  beforeEach(async () => {
    restoreRequests = app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");
    jobId = (await app.recordCharge(18_370)).id;
    await app.completeJob();
    await renderApp(app);
  });

  test("is named as the reason for no requests, with a way to call dispatch", () => {
    expect(screen.getByText(STATUS)).toBeVisible();
    expect(screen.getByRole("button", { name: /Call dispatch/ })).toBeVisible();
  });

  test("can be retried from Shift Home", async () => {
    restoreRequests();

    await pressButton("Retry sync");

    expect(app.server.getJob(jobId)).toMatchObject({ status: "completed", earnings: "8.27" });
    expect(screen.queryByText(STATUS)).toBeNull();
  });

  test("stops blocking requests once the dispatcher closes the job", async () => {
    const { store } = app.server;

    await runStep(() => store.moveJob(store.getJobRow(jobId), "failed"));

    expect(screen.getByText("Waiting for requests")).toBeVisible();
  });
});
