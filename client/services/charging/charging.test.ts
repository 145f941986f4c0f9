import accounts from "../../../dev/accounts.json";
import { signUnitToken } from "../../../dev/simulator";
import { createTestApp } from "../../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  app = await createTestApp();
});

async function runCharge(job = {}) {
  app.unit.setSpeedFactor(600);
  const { id } = await app.startCharge(job);
  await app.clock.advanceTime(60_000);
  return app.server.getJob(id);
}

describe("start", () => {
  beforeEach(async () => {
    app.unit.plugCable();
    await app.arriveAtJob();
  });

  test.each([
    ["without a cable", () => app.unit.unplugCable()],
    ["with the unit below 10%", () => app.unit.setSoc(9)],
    ["with a unit fault", () => app.unit.setFault("overheated")],
    ["without a link", () => app.device.bluetooth.setRadioOn(false)],
  ])("sends no Start %s", async (_, blockStart) => {
    blockStart();
    await app.clock.advanceTime(0);

    await app.services.charging.startCharge();

    expect(app.getState("charge")).toMatchObject({ phase: "idle", startErrorCode: null });
  });

  test("a double tap starts one session", async () => {
    await Promise.all([app.services.charging.startCharge(), app.services.charging.startCharge()]);
    await app.clock.advanceTime(0);

    expect(app.faults.getRequests("POST /sessions")).toHaveLength(1);
  });

  test("sends no Start if the intent cannot be stored", async () => {
    app.device.storage.isLocked = true;

    await app.services.charging.startCharge();

    expect(app.unit.getStatus().isCharging).toBe(false);
    expect(app.getState("charge")).toMatchObject({
      phase: "idle",
      startErrorCode: "storage_failed",
    });
  });

  test("a session start that fails to store is retried while readings arrive", async () => {
    jest
      .spyOn(app.services.jobs, "recordSessionStart")
      .mockRejectedValueOnce(new Error("Disk full"));
    await app.services.charging.startCharge();

    await app.clock.advanceTime(5000);

    expect(app.getActiveJob().status).toBe("charging");
  });

  test("a rejected Start reports the unit's code and leaves the job on site", async () => {
    app.services.stores.job.setState({ unitToken: "a.b.c" });

    await app.services.charging.startCharge();

    expect(app.getState("charge")).toMatchObject({
      phase: "idle",
      startErrorCode: "token_invalid",
    });
    expect(app.getActiveJob().status).toBe("on_site");
  });

  test("a token that expired offline is renewed on reconnect", async () => {
    const expiredToken = signUnitToken(
      {
        jobId: app.getActiveJob().id,
        unitId: app.unit.unitId,
        targetWh: 1,
        targetSoc: null,
        exp: 1,
      },
      accounts.unitTokenSigningKey,
    );
    app.server.store.getJobRow(app.getActiveJob().id).unitToken = expiredToken;
    await app.restartApp();
    await app.setAirplaneMode(true);
    delete app.server.store.getJobRow(app.getActiveJob().id).unitToken;
    await app.services.charging.startCharge();
    expect(app.getState("charge").startErrorCode).toBe("token_expired");

    await app.setAirplaneMode(false);
    await app.services.charging.startCharge();

    expect(app.unit.getStatus().isCharging).toBe(true);
  });

  test("a missing token is fetched for the next Start", async () => {
    app.services.stores.job.setState({ unitToken: null });
    const requestCount = app.faults.getRequests("GET /jobs/active").length;

    await app.services.charging.startCharge();
    await app.clock.advanceTime(0);

    expect(app.faults.getRequests("GET /jobs/active")).toHaveLength(requestCount + 1);
  });
});

describe("end", () => {
  test("acceptance check 7: the session ends with target at 20.0 kWh and the job is charged", async () => {
    expect(await runCharge({ targetKwh: "20.000" })).toMatchObject({
      status: "charged",
      energyKwh: "20.000",
      session: { endReason: "target", isSigned: true },
    });
  });

  test("the session reaches its target and the server in the background with timers paused", async () => {
    const { id } = await app.startCharge({ targetKwh: "0.500" });
    app.device.system.setForeground(false);
    app.clock.pauseTimers();

    await app.clock.advanceTime(60_000);

    expect(app.server.getJob(id)).toMatchObject({ status: "charged", energyKwh: "0.500" });
  });

  test("sentinel value: a vehicle SoC of 65535 is unknown and does not reach an 80% target", async () => {
    app.unit.plugCable({ isSocReported: false });
    await app.startCharge({ targetKwh: null, targetSoc: 80 });

    await app.clock.advanceTime(10_000);

    expect(app.getState("charge")).toMatchObject({ phase: "charging", sample: { soc: null } });
    expect(app.getActiveJob().session.startSoc).toBeNull();
  });

  test("full below 100%: a vehicle that is full at 98% is charged with full", async () => {
    app.unit.plugCable({ soc: 90, fullAtSoc: 98 });

    expect(await runCharge({ targetKwh: null, targetSoc: 100 })).toMatchObject({
      status: "charged",
      session: { endReason: "full", endSoc: 98 },
    });
  });

  test("a fault fails the job and pays the metered energy", async () => {
    app.unit.setSoc(15);

    expect(await runCharge()).toMatchObject({
      status: "failed",
      energyKwh: "5.000",
      earnings: "2.25",
    });
    expect(app.getState("charge").fault).toBe("reserve_reached");
  });

  test("a stop reading below the start reading is flagged and paid by the last sample", async () => {
    app.unit.plugCable({ maxPowerKw: 36 });
    app.unit.setSpeedFactor(60);
    const { id } = await app.startCharge();
    await app.clock.advanceTime(13_000);
    const snapshot = JSON.parse(app.unit.saveState());
    snapshot.unit.sessions[0].deliveredWh = 120 - snapshot.unit.sessions[0].meterStartWh;
    app.unit.restoreState(JSON.stringify(snapshot));
    await app.clock.advanceTime(2000);

    await app.services.charging.stopCharge();
    await app.clock.advanceTime(0);

    expect(app.server.getJob(id)).toMatchObject({
      energyKwh: "7.200",
      earnings: "3.24",
      isFlagged: true,
    });
  });

  test("a phone clock that changes during the charge does not change its duration", async () => {
    await app.startCharge();
    await app.clock.advanceTime(10_000);
    app.device.clock.offsetMs = 7_200_000;
    await app.clock.advanceTime(10_000);

    await app.services.charging.stopCharge();

    const { startedAt, endedAt } = app.getActiveJob().session;
    expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(20_000);
  });

  test("an end in the background notifies and sounds once", async () => {
    await app.arriveAtJob();
    app.device.system.setForeground(false);

    await runCharge();

    expect(app.device.notifier.shownNotifications).toEqual([
      {
        topic: "charge",
        title: "Target reached",
        body: expect.stringContaining("20 kWh delivered"),
      },
    ]);
    expect(app.device.feedback.playedSounds).toEqual(["offer", "chargeEnded"]);
  });
});

describe("stop", () => {
  beforeEach(async () => {
    await app.startCharge();
    await app.clock.advanceTime(10_000);
  });

  test.each([
    ["a network", () => app.setAirplaneMode(true)],
    ["a valid sign-in", () => app.server.revokeSignIns()],
  ])("works without %s", async (_, removeDependency) => {
    await removeDependency();
    await app.clock.advanceTime(5000);

    await app.services.charging.stopCharge();

    expect(app.getActiveJob()).toMatchObject({
      status: "charged",
      session: { endReason: "manual" },
    });
  });

  test("cuts power while the storage fails, and records the end once it works", async () => {
    app.device.storage.isLocked = true;
    await app.services.charging.stopCharge();
    expect(app.unit.getStatus().isCharging).toBe(false);

    app.device.storage.isLocked = false;
    await app.clock.advanceTime(5000);

    expect(app.getActiveJob().status).toBe("charged");
  });

  test("stays stopping until the unit confirms", async () => {
    app.device.bluetooth.isDroppingNotifications = true;
    void app.services.charging.stopCharge();
    await app.clock.advanceTime(3000);
    expect(app.getState("charge").phase).toBe("stopping");
    expect(app.getActiveJob().status).toBe("charging");

    app.device.bluetooth.isDroppingNotifications = false;
    await app.clock.advanceTime(6000);

    expect(app.getActiveJob().status).toBe("charged");
  });

  test("a Stop without a link is sent after a restart and reconnection", async () => {
    app.device.bluetooth.setInRange(false);
    await app.services.charging.stopCharge();
    await app.clock.advanceTime(1000);
    await app.restartApp();

    app.device.bluetooth.setInRange(true);
    await app.clock.advanceTime(0);

    expect(app.unit.meterRecords).toMatchObject([{ endReason: "manual" }]);
  });
});

describe("acknowledgement", () => {
  test("the unit keeps its record until the server has stored it", async () => {
    await app.arriveAtJob();
    await app.setAirplaneMode(true);
    const job = await runCharge();
    await app.completeJob();
    expect(app.unit.getStatus().unacknowledgedJobIds).toEqual([job.id]);

    await app.setAirplaneMode(false);

    expect(app.unit.getStatus().unacknowledgedJobIds).toEqual([]);
  });

  test("a record that the server rejects stays on the unit", async () => {
    app.faults.rejectRequests("POST /sessions/:id/end", 400, "invalid_request");

    const job = await runCharge();

    expect(app.unit.getStatus().unacknowledgedJobIds).toEqual([job.id]);
  });

  test("a stopped charge uploads its end once", async () => {
    await app.startCharge();

    await app.services.charging.stopCharge();
    await app.clock.advanceTime(30_000);

    expect(app.faults.getRequests("POST /sessions/:id/end")).toHaveLength(1);
  });
});
