import { VEHICLE_POSITION } from "../../../dev/fakeServer";
import { createTestApp } from "../../../dev/testing/createTestApp";

let app, bluetooth, jobId;

function getMeteredKwh() {
  const { meterStartWh, meterStopWh } = app.unit.meterRecords.find(
    (record) => record.jobId === jobId,
  );
  return ((meterStopWh - meterStartWh) / 1000).toFixed(3);
}

beforeEach(async () => {
  app = await createTestApp();
  bluetooth = app.device.bluetooth;
  // 18 kW is 5 Wh a second.
  app.unit.plugCable({ maxPowerKw: 18 });
  jobId = (await app.startCharge()).id;
  await app.clock.advanceTime(11_000);
});

test("acceptance check 9: Bluetooth off for 70 s fails the job with link_lost", async () => {
  bluetooth.setRadioOn(false);

  await app.clock.advanceTime(59_000);
  expect(app.getActiveJob().status).toBe("charging");
  await app.clock.advanceTime(11_000);

  expect(app.server.getJob(jobId)).toMatchObject({
    status: "failed",
    session: { endReason: "link_lost" },
  });
  expect(app.unit.getStatus().isCharging).toBe(false);
});

test("failed connection attempts do not extend the deadline", async () => {
  const deadline = app.clock.getTime() + 60_000;
  bluetooth.setInRange(false);

  await app.clock.advanceTime(50_000);

  expect(app.getState("charge").reconnectDeadline).toBe(deadline);
});

test("timers paused in the background: the session continues after a 20 s link drop", async () => {
  const sessionId = app.getActiveJob().session.id;
  app.device.system.setForeground(false);
  app.clock.pauseTimers();

  bluetooth.setInRange(false);
  await app.clock.advanceTime(20_000);
  bluetooth.setInRange(true);
  await app.clock.advanceTime(70_000);

  expect(app.getActiveJob().session).toMatchObject({ id: sessionId, endedAt: null });
  expect(app.getState("charge")).toMatchObject({
    reconnectDeadline: null,
    sample: { energyWh: 500 },
  });
});

test("with timers paused, a Bluetooth event enforces the deadline", async () => {
  await app.setAirplaneMode(true);
  app.clock.pauseTimers();

  bluetooth.setInRange(false);
  await app.clock.advanceTime(80_000);

  expect(app.getActiveJob().status).toBe("failed");
});

test("with timers paused and Bluetooth off, a location fix enforces the deadline", async () => {
  await app.setAirplaneMode(true);
  app.clock.pauseTimers();
  bluetooth.setRadioOn(false);
  await app.clock.advanceTime(70_000);

  await app.device.location.emitFix(VEHICLE_POSITION);
  await app.clock.advanceTime(0);

  expect(app.getActiveJob().status).toBe("failed");
});

test("a lost end event is recovered when the readings stop", async () => {
  bluetooth.isDroppingNotifications = true;
  app.unit.unplugCable();
  bluetooth.isDroppingNotifications = false;

  await app.clock.advanceTime(5000);

  expect(app.getActiveJob().session).toMatchObject({ endReason: "fault", isSigned: true });
});

test("a unit that receives commands but never answers is stopped when the job fails", async () => {
  bluetooth.isDroppingNotifications = true;

  await app.clock.advanceTime(120_000);

  expect(app.getActiveJob().status).toBe("failed");
  expect(app.unit.getStatus().isCharging).toBe(false);
});

describe("notifications in the background", () => {
  beforeEach(() => app.device.system.setForeground(false));

  test("a lost link notifies once, until it is back", async () => {
    bluetooth.setInRange(false);
    await app.clock.advanceTime(30_000);
    expect(app.device.notifier.shownNotifications).toMatchObject([
      { title: "Reconnecting to your unit" },
    ]);

    bluetooth.setInRange(true);
    await app.clock.advanceTime(0);

    expect(app.device.notifier.visibleTopics).not.toContain("charge");
  });

  test("a drop that recovers at once does not notify", async () => {
    bluetooth.dropConnections();

    await app.clock.advanceTime(70_000);

    expect(app.device.notifier.shownNotifications).toEqual([]);
  });
});

describe("the signed record after an unsigned end", () => {
  async function loseLink() {
    bluetooth.setRadioOn(false);
    await app.clock.advanceTime(70_000);
  }

  async function restoreLink() {
    bluetooth.setRadioOn(true);
    await app.clock.advanceTime(0);
  }

  test("missing stop reading: 7,200 Wh pays 3.24, corrected to 3.38 for 7,500 Wh", async () => {
    await app.clock.advanceTime(1_430_000);
    await loseLink();
    expect(app.server.getJob(jobId)).toMatchObject({
      status: "failed",
      energyKwh: "7.200",
      earnings: "3.24",
    });

    await restoreLink();

    const correctedJob = { status: "failed", energyKwh: "7.500", earnings: "3.38" };
    expect(app.server.getJob(jobId)).toMatchObject(correctedJob);
    expect(app.getActiveJob()).toMatchObject(correctedJob);
  });

  test.each([
    ["after the summary was closed", () => {}],
    ["after a restart", () => app.restartApp()],
    ["after a sign-out and sign-in", () => app.services.auth.signOut().then(() => app.signIn())],
    ["during the next job", () => app.arriveAtJob()],
  ])("is uploaded and acknowledged %s", async (_, continueShift) => {
    await loseLink();
    await app.completeJob();
    await continueShift();

    await restoreLink();

    expect(app.server.getJob(jobId)).toMatchObject({
      energyKwh: getMeteredKwh(),
      session: { isSigned: true },
    });
    expect(app.unit.getStatus().unacknowledgedJobIds).toEqual([]);
  });

  test("leaves the next job's state and the driver alone", async () => {
    await loseLink();
    await app.completeJob();
    await app.arriveAtJob();
    const soundCount = app.device.feedback.playedSounds.length;

    await restoreLink();

    expect(app.getState("charge")).toEqual(app.services.stores.charge.getInitialState());
    expect(app.device.feedback.playedSounds).toHaveLength(soundCount);
  });
});
