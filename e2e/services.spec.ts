import { randomUUID } from "node:crypto";

import { FakeClock } from "../dev/standIns/FakeClock";
import { createTestApp, type TestApp } from "../dev/testing/createTestApp";
import { nodeNetwork } from "../dev/testing/nodeNetwork";
import type { TestServer } from "../dev/testing/startTestServer";
import { expect, test } from "./support/fixtures";

// The app's services against the real server, for the behaviour that Jest checks against the fake one.

const TWO_HOURS_MS = 2 * 3_600_000;

let phone: TestApp;
let backend: TestServer;
let driverId: string;

test.beforeEach(async ({ server }) => {
  const driver = await server.database.createDriver({ unitId: null });
  backend = server;
  driverId = driver.id;
  phone = await createTestApp({
    credentials: driver,
    clock: new FakeClock(Date.now()),
    network: nodeNetwork,
    apiUrl: server.apiUrl,
  });
  await phone.startShift();
  await expect.poll(() => phone.getState("connection").status).toBe("online");
});

test.afterEach(() => phone.services.stop());

async function requestCharge(): Promise<string> {
  const { id } = await backend.customerApi.createRequest({
    id: randomUUID(),
    customerRef: "customer-1",
    vehicleMake: "Kia",
    vehicleModel: "EV6",
    vehicleColor: "Blue",
    plateSuffix: "4TX",
    lat: 38.905,
    lng: -77.025,
    targetKwh: "18.37",
  });
  await expect.poll(() => phone.getState("offer").offer?.jobId).toBe(id);
  return id;
}

async function acceptRequest(): Promise<string> {
  const jobId = await requestCharge();
  await phone.services.offers.acceptOffer();
  await expect.poll(() => phone.getState("job").job?.id).toBe(jobId);
  return jobId;
}

async function startCharge(): Promise<void> {
  phone.unit.setSpeedFactor(10);
  await phone.startCharge();
}

async function finishCharge(): Promise<void> {
  await phone.clock.advanceTime(180_000);
  await phone.completeJob();
}

async function expectPaidJob(jobId: string, status: string, isFlagged = false): Promise<void> {
  const statement = "SELECT status, energy_kwh, earnings, is_flagged FROM jobs_job WHERE id = $1";
  await expect
    .poll(() => backend.database.runQuery(statement, jobId))
    .toEqual([{ status, energy_kwh: "18.370", earnings: "8.27", is_flagged: isFlagged }]);
}

test("an offline job from a phone that is 2 h ahead replays in order, with no timestamp in the future", async () => {
  const jobId = await acceptRequest();
  await phone.setAirplaneMode(true);
  phone.device.clock.offsetMs = TWO_HOURS_MS;
  await startCharge();
  await finishCharge();
  await phone.restartApp();
  await phone.setAirplaneMode(false);

  await expectPaidJob(jobId, "completed");
  const job = await phone.services.api.getJob(jobId);
  expect(job.events.map((event) => event.status).slice(-7)).toEqual([
    "accepted",
    "en_route",
    "arriving",
    "on_site",
    "charging",
    "charged",
    "completed",
  ]);
  expect(job.telemetry).toHaveLength(3);
  expect(Date.parse(job.completedAt!)).toBeLessThanOrEqual(Date.now());
});

test("the server accepts the client's query parameters", async () => {
  const { api } = phone.services;
  const route = await api.getRoute({
    from: { lat: 38.9, lng: -77.03 },
    to: { lat: 38.905, lng: -77.025 },
    heading: 359.7,
  });
  const features = await api.getMapFeatures({
    west: -77.035,
    south: 38.895,
    east: -77.025,
    north: 38.905,
  });
  const metrics = await api.getMetrics({
    period: "week",
    date: "2026-10-14",
    timeZone: "Etc/GMT+5",
  });
  const page = await api.listJobs({
    from: "2026-10-12T00:00:00+02:00",
    to: "2026-10-13T00:00:00+02:00",
  });

  expect(route.maneuvers.at(-1)?.type).toBe("arrive");
  expect(features.streets).not.toHaveLength(0);
  expect(metrics).toMatchObject({ startDate: "2026-10-12", jobCount: 0 });
  expect(page).toEqual({ results: [], next: null });
});

test("a lost accept response still yields a unit token that starts the charge", async () => {
  phone.faults.loseResponses("POST /offers/:id/accept");
  await acceptRequest();
  await startCharge();
  expect(phone.unit.getStatus().isCharging).toBe(true);
});

test("a decline is recorded", async () => {
  await requestCharge();
  await phone.services.offers.declineOffer();
  expect(
    await backend.database.runQuery(
      "SELECT response FROM dispatch_offer WHERE driver_id = $1",
      driverId,
    ),
  ).toEqual([{ response: "declined" }]);
});

test("the driver's cancellation reaches the customer", async () => {
  const jobId = await acceptRequest();
  await phone.services.jobs.cancelJob("access_denied");
  await expect
    .poll(() => backend.customerApi.getRequest(jobId))
    .toMatchObject({ status: "cancelled", cancelReason: "access_denied" });
});

test("the customer's cancellation reaches the driver with sound", async () => {
  await backend.customerApi.cancelRequest(await acceptRequest());
  await expect.poll(() => phone.getActiveJob().cancelReason).toBe("customer_cancelled");
  expect(phone.device.feedback.playedSounds).toEqual(["offer", "cancelled"]);
});

test("a job that was cancelled while the driver charged it offline is paid and flagged", async () => {
  const jobId = await acceptRequest();
  await phone.setAirplaneMode(true);
  await backend.customerApi.cancelRequest(jobId);
  await startCharge();
  await finishCharge();
  await phone.setAirplaneMode(false);

  await expectPaidJob(jobId, "cancelled", true);
  await expect.poll(() => phone.getState("outbox").unsyncedJobs[jobId]?.status).toBe("cancelled");
});

test("a refresh token stays usable after lost responses", async () => {
  let expiredResponseCount = 3;
  phone.faults.interceptRequests("GET /jobs", (forward) =>
    expiredResponseCount-- > 0
      ? { status: 401, data: { code: "not_authenticated", detail: "Expired" } }
      : forward(),
  );
  const restore = phone.faults.loseResponses("POST /auth/refresh");
  await expect(phone.services.api.listJobs()).rejects.toMatchObject({ status: null });
  await expect(phone.services.api.listJobs()).rejects.toMatchObject({ status: null });
  restore();
  await expect(phone.services.api.listJobs()).resolves.toMatchObject({ results: [] });
});

test("a driver who is suspended during a charge is paid, then signed out", async () => {
  const jobId = await acceptRequest();
  await startCharge();
  await backend.database.runQuery(
    "UPDATE fleet_driver SET status = 'suspended' WHERE id = $1",
    driverId,
  );
  await expect.poll(() => phone.getState("auth").pendingSignOutReason).toBe("not_registered");
  await finishCharge();

  await expectPaidJob(jobId, "completed");
  await expect.poll(() => phone.getState("auth").signOutReason).toBe("not_registered");
});

test("a sign-in that is revoked during a charge loses no energy", async () => {
  const jobId = await acceptRequest();
  await startCharge();
  await backend.database.runQuery(
    "UPDATE accounts_signin SET revoked_at = now() WHERE user_id = $1",
    driverId,
  );
  await expect.poll(() => phone.getState("auth").pendingSignOutReason).toBe("expired");
  await finishCharge();
  await expect.poll(() => phone.getState("auth").signOutReason).toBe("expired");

  await phone.signIn();
  await expectPaidJob(jobId, "completed");
});

test("sign-out ends the shift and clears the push token", async () => {
  const getDriverRows = () =>
    backend.database.runQuery(
      "SELECT on_shift, push_token FROM fleet_driver WHERE id = $1",
      driverId,
    );
  await expect
    .poll(getDriverRows)
    .toEqual([{ on_shift: true, push_token: phone.device.push.token }]);
  await phone.services.auth.signOut();
  expect(await getDriverRows()).toEqual([{ on_shift: false, push_token: null }]);
});

test("a sign-out with an unsent Complete frees the unit, and the next sign-in is paid", async () => {
  const jobId = await acceptRequest();
  await phone.setAirplaneMode(true);
  await startCharge();
  await finishCharge();
  await phone.services.auth.signOut();
  await phone.setAirplaneMode(false);
  await phone.restartApp();

  const statement = "SELECT on_shift, unit_id FROM fleet_driver WHERE id = $1";
  await expect
    .poll(() => backend.database.runQuery(statement, driverId))
    .toEqual([{ on_shift: false, unit_id: null }]);
  await phone.signIn();
  await expectPaidJob(jobId, "completed");
});

test("the next driver's phone uploads a meter record that was left on the unit", async () => {
  const jobId = await acceptRequest();
  await startCharge();
  await phone.services.outbox.waitUntilIdle();
  await phone.setAirplaneMode(true);
  phone.device.bluetooth.setRadioOn(false);
  phone.unit.setSpeedFactor(60);
  await finishCharge();
  await phone.setAirplaneMode(false);
  await expect.poll(() => phone.getState("outbox").entries).toEqual([]);
  await phone.services.auth.signOut();

  const nextDriver = await backend.database.createDriver({ unitId: null });
  await phone.services.auth.signIn(nextDriver.email, nextDriver.password);
  phone.device.bluetooth.setRadioOn(true);
  await phone.pairUnit();

  await expectPaidJob(jobId, "failed");
  await expect.poll(() => phone.unit.getStatus().unacknowledgedJobIds).toEqual([]);
});

for (const account of ["unregistered", "suspended"] as const) {
  test(`acceptance check 1: the ${account} account is refused as not registered`, async () => {
    const otherPhone = await createTestApp({
      account,
      network: nodeNetwork,
      apiUrl: backend.apiUrl,
    });
    await expect(otherPhone.signIn()).rejects.toMatchObject({ code: "not_registered" });
    otherPhone.services.stop();
  });
}
