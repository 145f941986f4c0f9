import { createTestApp } from "../../../dev/testing/createTestApp";
import { extendPowerCurve, MAX_CURVE_POINTS } from "./telemetry";

function listTelemetryKeys(app) {
  return [...app.device.storage.values.keys()].filter((key) => key.includes("/telemetry/"));
}

test("uploads one summary a minute, and one for the last partial minute", async () => {
  const app = await createTestApp();
  app.unit.plugCable({ maxPowerKw: 36 });
  const job = await app.startCharge();
  await app.clock.advanceTime(150_000);
  expect(app.server.getJob(job.id).telemetry).toHaveLength(2);

  await app.services.charging.stopCharge();
  await app.clock.advanceTime(0);

  expect(app.server.getJob(job.id).telemetry).toMatchObject([
    { kw: "34.80", kwh: "0.580", soc: 23 },
    { kw: "36.00", kwh: "1.180", soc: 24 },
    { kw: "36.00", kwh: "1.490", soc: 24 },
  ]);
});

test("oversized storage row: eight offline 40-minute charges stay small and are pruned after upload", async () => {
  const app = await createTestApp();
  app.device.bluetooth.mtu = 517;
  await app.startShift();
  // Accepting a job needs the server, so only the uploads fail.
  const restoreUploads = app.faults.loseRequests("POST /sessions");
  const jobIds = [];
  for (let index = 0; index < 8; index += 1) {
    app.unit.setSoc(90);
    const job = await app.startCharge({ targetKwh: "50.000" });
    await app.clock.advanceTime(40 * 60_000);
    await app.services.charging.stopCharge();
    await app.completeJob();
    jobIds.push(job.id);
  }
  const sizes = [...app.device.storage.values.values()].map((value) => value.length);
  expect(listTelemetryKeys(app)).toHaveLength(8 * 41);
  expect(Math.max(...sizes)).toBeLessThan(20_000);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(1_000_000);

  restoreUploads();
  await app.clock.advanceTime(30_000);

  expect(listTelemetryKeys(app)).toEqual([]);
  expect(jobIds.map((id) => app.server.getJob(id).telemetry.length)).toEqual(Array(8).fill(41));
}, 300_000);

test("the power curve of a long session is bounded and has no large gap", () => {
  const durationMs = 4 * 3_600_000;
  let curve = [];
  for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += 1000)
    curve = extendPowerCurve(curve, { elapsedMs });

  const times = [...curve.map((point) => point.elapsedMs), durationMs];
  expect(curve.length).toBeLessThanOrEqual(MAX_CURVE_POINTS);
  expect(Math.max(...times.map((time, index) => time - (times[index - 1] ?? 0)))).toBeLessThan(
    durationMs / 30,
  );
});
