import { SimulatedBleTransport, SimulatedUnit } from "../../../dev/simulator";
import { createTestApp, TestApp } from "../../../dev/testing/createTestApp";

let app, bluetooth, jobId;

async function arriveAtJob() {
  app = await createTestApp();
  bluetooth = app.device.bluetooth;
  bluetooth.mtu = 185;
  app.unit.plugCable();
  jobId = (await app.arriveAtJob()).id;
}

function expectServerToMatchMeter() {
  expect(app.unit.meterRecords).toHaveLength(1);
  const [{ sessionId, meterStartWh, meterStopWh }] = app.unit.meterRecords;
  expect(app.server.getJob(jobId).session).toMatchObject({
    id: sessionId,
    meterStartWh,
    meterStopWh,
    isSigned: true,
  });
  expect(app.unit.getStatus()).toMatchObject({ isCharging: false, unacknowledgedJobIds: [] });
}

async function restartAfter(durationMs) {
  app.services.stop();
  await app.clock.advanceTime(durationMs);
  await app.restartApp();
}

beforeEach(arriveAtJob);

describe("a lost Start response", () => {
  beforeEach(async () => {
    bluetooth.isDroppingNotifications = true;
    void app.services.charging.startCharge();
    await app.clock.advanceTime(2000);
    bluetooth.isDroppingNotifications = false;
  });

  async function reconnectAfter(durationMs) {
    bluetooth.setInRange(false);
    await app.clock.advanceTime(durationMs);
    bluetooth.setInRange(true);
    await app.clock.advanceTime(20_000);
  }

  test("the session is found with its true start time", async () => {
    const startedAt = new Date(app.clock.getTime() - 2000).toISOString();

    await app.clock.advanceTime(10_000);

    expect(app.getActiveJob()).toMatchObject({ status: "charging", session: { startedAt } });
  });

  test("the job is released for cancellation once the unit must have stopped", async () => {
    bluetooth.setInRange(false);

    await app.clock.advanceTime(70_000);

    expect(app.getState("charge")).toMatchObject({ phase: "idle", startErrorCode: "no_response" });
  });

  test("the energy is paid although the driver then cancelled the job", async () => {
    await app.services.jobs.cancelJob("unit_fault");

    await reconnectAfter(120_000);

    expectServerToMatchMeter();
    expect(app.server.getJob(jobId)).toMatchObject({ status: "cancelled", earnings: "0.34" });
  });

  test("the driver gets the Stop button although the customer then cancelled the job", async () => {
    app.server.cancelJob(jobId);

    await reconnectAfter(10_000);

    expect(app.getActiveJob().status).toBe("charging");
    expect(app.getState("charge").phase).toBe("charging");
  });

  test("a running session of a cancelled job is stopped during the next job", async () => {
    await app.services.jobs.cancelJob("unit_fault");
    await app.clock.advanceTime(0);
    const nextJob = await app.acceptJob();

    await reconnectAfter(10_000);

    expectServerToMatchMeter();
    expect(app.getActiveJob()).toMatchObject({ id: nextJob.id, session: null });
  });
});

test("a lost status event does not keep Start blocked", async () => {
  app.unit.setFault("overheated");
  await app.clock.advanceTime(15_000);
  bluetooth.isDroppingNotifications = true;
  app.unit.setFault(null);
  bluetooth.isDroppingNotifications = false;

  await app.clock.advanceTime(10_000);
  await app.services.charging.startCharge();

  expect(app.unit.getStatus().isCharging).toBe(true);
});

test("a link_lost end that cannot be stored is retried every 5 s, not in a busy loop", async () => {
  await app.startCharge();
  bluetooth.setRadioOn(false);
  await app.clock.advanceTime(59_000);
  app.device.storage.isLocked = true;
  let failureCount = 0;
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {
    // Unlocking ends a busy loop, so that the test fails instead of hanging.
    if (++failureCount > 100) app.device.storage.isLocked = false;
  });

  await app.clock.advanceTime(10_000);
  app.device.storage.isLocked = false;
  await app.clock.advanceTime(5000);

  warn.mockRestore();
  expect(failureCount).toBeLessThan(20);
  expect(app.getActiveJob().status).toBe("failed");
});

describe("a restart", () => {
  beforeEach(async () => {
    await app.startCharge();
    await app.clock.advanceTime(20_000);
  });

  test("resumes a running session with its power curve", async () => {
    await restartAfter(30_000);
    await app.clock.advanceTime(60_000);

    const { phase, sample, powerCurve } = app.getState("charge");
    expect([phase, sample.elapsedMs, powerCurve[0].elapsedMs]).toEqual(["charging", 110_000, 0]);
  });

  test("keeps the reconnect deadline", async () => {
    bluetooth.setInRange(false);
    await app.clock.advanceTime(1000);
    const { reconnectDeadline } = app.getState("charge");

    await restartAfter(30_000);

    expect(app.getState("charge").reconnectDeadline).toBe(reconnectDeadline);
  });

  test("long after the deadline, asks the unit before it declares link_lost", async () => {
    app.unit.setSpeedFactor(600);
    bluetooth.setInRange(false);
    await restartAfter(600_000);

    await app.clock.advanceTime(5000);
    bluetooth.setInRange(true);
    await app.clock.advanceTime(0);

    expect(app.server.getJob(jobId)).toMatchObject({ status: "charged", energyKwh: "20.000" });
  });

  test("waits for a Bluetooth state that is still unknown", async () => {
    app.unit.setSpeedFactor(600);
    jest
      .spyOn(bluetooth, "onStateChange")
      .mockImplementation((listener) => app.clock.setTimer(2000, () => listener("on")));

    await restartAfter(600_000);
    await app.clock.advanceTime(2000);

    expect(app.getActiveJob().status).toBe("charged");
  });

  test("without the unit, fails the job at the last stored sample", async () => {
    const { energyWh } = app.getState("charge").sample;
    app.services.stop();
    bluetooth.setRadioOn(false);

    await restartAfter(600_000);
    await app.clock.advanceTime(0);

    expect(app.getActiveJob()).toMatchObject({
      status: "failed",
      energyKwh: (energyWh / 1000).toFixed(3),
    });
  });

  test("fails the job if the unit has lost the session", async () => {
    app.unit.restoreState(new SimulatedUnit(app.unit.unitId, app.clock).saveState());

    await app.restartApp();

    expect(app.getActiveJob().session).toMatchObject({ endReason: "fault", isSigned: false });
  });

  test("sends no second end for a session whose last ledger writes failed", async () => {
    jest.spyOn(console, "warn").mockImplementation(() => {});
    await app.startCharge();
    await app.clock.advanceTime(8000);
    const { storage } = app.device;
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) =>
      key.endsWith("/charges") ? Promise.reject(new Error("Disk full")) : setItem(key, value);
    await app.services.charging.stopCharge();
    await app.completeJob();
    storage.setItem = setItem;

    await restartAfter(1000);
    await app.clock.advanceTime(1000);

    const ends = app.faults.getRequests("POST /sessions/:id/end");
    expect(ends.filter(({ body }) => !body.meterSignature)).toEqual([]);
    expectServerToMatchMeter();
  });

  test("recovers the session from the job if the ledger is corrupt", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    const { values } = app.device.storage;
    values.set(
      [...values.keys()].find((key) => key.endsWith("/charges")),
      "{",
    );
    await app.restartApp();

    await app.services.charging.stopCharge();
    await app.clock.advanceTime(0);

    expectServerToMatchMeter();
  });
});

describe("a second phone", () => {
  async function signInOnSecondPhone(units) {
    await app.startCharge();
    const phone = new TestApp({ clock: app.clock, server: app.server });
    phone.device.bluetooth = new SimulatedBleTransport(app.clock, units, "second");
    await phone.restartApp();
    await phone.signIn();
    return phone;
  }

  test("takes over the running session and can stop it", async () => {
    const phone = await signInOnSecondPhone([app.unit]);
    app.services.stop();
    await app.clock.advanceTime(90_000);

    await phone.services.charging.stopCharge();
    await app.clock.advanceTime(0);

    expectServerToMatchMeter();
    expect(phone.getActiveJob().session.endReason).toBe("manual");
  });

  test("recovers a session that the first phone started offline", async () => {
    await app.setAirplaneMode(true);
    const phone = await signInOnSecondPhone([app.unit]);
    app.services.stop();
    app.unit.setSpeedFactor(600);

    await app.clock.advanceTime(10_000);

    expectServerToMatchMeter();
    expect(phone.getActiveJob().status).toBe("charged");
  });

  test("does not fail a session that it has never reached", async () => {
    await signInOnSecondPhone([]);

    await app.clock.advanceTime(180_000);

    expect(app.server.getJob(jobId).status).toBe("charging");
  });

  test("can end an unreachable session with Stop", async () => {
    const phone = await signInOnSecondPhone([]);
    app.services.stop();

    await phone.services.charging.stopCharge();
    await app.clock.advanceTime(80_000);

    expect(phone.getActiveJob().status).toBe("failed");
  });
});

describe("a crash", () => {
  const MICROTASK_STEP = 4;

  /** Kills the app `microtaskCount` microtasks into `command`. Returns whether `isFinished` held by then. */
  async function crashDuring(command, microtaskCount, isFinished) {
    void app.services.charging[command]();
    for (let index = 0; index < microtaskCount; index += 1) await undefined;
    const wasFinished = isFinished();
    await restartAfter(3000);
    return wasFinished;
  }

  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));

  test("at any point of Start loses no session", async () => {
    const isStartStored = () => app.server.getJob(jobId).session !== null;
    for (let count = 0, isFinished = false; !isFinished; count += MICROTASK_STEP) {
      await arriveAtJob();

      isFinished = await crashDuring("startCharge", count, isStartStored);

      expect(app.server.getJob(jobId).status).toBe(
        app.unit.getStatus().isCharging ? "charging" : "on_site",
      );
      expect(app.getState("charge").phase).toBe(
        app.unit.getStatus().isCharging ? "charging" : "idle",
      );
    }
  });

  test("at any point from Stop to the acknowledgement records the meter once", async () => {
    const isAcknowledged = () =>
      app.unit.meterRecords.length > app.unit.getStatus().unacknowledgedJobIds.length;
    for (let count = 0, isFinished = false; !isFinished; count += MICROTASK_STEP) {
      await arriveAtJob();
      await app.startCharge();
      await app.clock.advanceTime(3000);

      isFinished = await crashDuring("stopCharge", count, isAcknowledged);
      await app.services.charging.stopCharge();
      await app.clock.advanceTime(0);

      expectServerToMatchMeter();
      expect(app.server.getJob(jobId)).toMatchObject({ status: "charged", isFlagged: false });
    }
  });
});
