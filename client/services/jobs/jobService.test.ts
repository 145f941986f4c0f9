import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createTestApp } from "../../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});
afterEach(() => jest.restoreAllMocks());

function getQueuedKinds() {
  return app.getState("outbox").entries.map((entry) => entry.body.status ?? entry.kind);
}

describe("status changes", () => {
  let job;

  beforeEach(async () => {
    job = await app.acceptJob();
    await app.setAirplaneMode(true);
  });

  test("Arrived from en_route writes arriving, then on_site", async () => {
    await app.services.jobs.startNavigation();
    await app.services.jobs.markArrived();
    expect(getQueuedKinds()).toEqual(["en_route", "arriving", "on_site"]);
  });

  test("repeated and concurrent calls write each status once", async () => {
    const { jobs } = app.services;
    await Promise.all([
      jobs.startNavigation(),
      jobs.markArrived(),
      jobs.markArrived(),
      jobs.startNavigation(),
    ]);
    await app.recordCharge(1_000);
    await Promise.all([jobs.completeJob(), jobs.completeJob()]);
    expect(getQueuedKinds()).toEqual([
      "en_route",
      "arriving",
      "on_site",
      "sessionStart",
      "sessionEnd",
      "completed",
    ]);
  });

  test("the driver's cancellation closes the job without an alert and sends its reason", async () => {
    await app.services.jobs.cancelJob("access_denied");
    expect(app.getState("job")).toEqual({ job: null, unitToken: null });

    await app.setAirplaneMode(false);
    expect(app.server.getJob(job.id)).toMatchObject({
      status: "cancelled",
      cancelReason: "access_denied",
    });
    expect(app.device.feedback.playedSounds).not.toContain("cancelled");
  });

  test("a charging job cannot be cancelled, completed or dismissed", async () => {
    await app.recordSessionStart();
    await expect(app.services.jobs.cancelJob("unit_fault")).rejects.toThrow(
      'from "charging" to "cancelled"',
    );
    await expect(app.services.jobs.completeJob()).rejects.toThrow('from "charging" to "completed"');
    await app.services.jobs.dismissJob();
    expect(app.getActiveJob().status).toBe("charging");
  });

  test("closing a failed job's summary sends no completed", async () => {
    await app.recordCharge(7_200, { endReason: "fault" });
    await app.completeJob();
    expect(app.getState("job").job).toBeNull();
    expect(getQueuedKinds().at(-1)).toBe("sessionEnd");
  });
});

describe("meter records", () => {
  let jobId, sessionId;

  function recordEnd(energyWh, values) {
    return app.services.jobs.recordSessionEnd(jobId, sessionId, {
      ...app.createSessionEnd(energyWh),
      ...values,
    });
  }

  beforeEach(async () => {
    jobId = (await app.arriveAtJob()).id;
    await app.setAirplaneMode(true);
    sessionId = await app.recordSessionStart();
  });

  test("acceptance check 8: 18.37 kWh at 0.45 earns 8.27 without the server", async () => {
    await recordEnd(18_370);
    expect(app.getActiveJob()).toMatchObject({
      status: "charged",
      energyKwh: "18.370",
      earnings: "8.27",
    });
  });

  test.each([
    ["target", "charged"],
    ["full", "charged"],
    ["manual", "charged"],
    ["fault", "failed"],
    ["link_lost", "failed"],
  ])("the end reason %s makes the job %s", async (endReason, expectedStatus) => {
    await recordEnd(1_000, { endReason });
    expect(app.getActiveJob().status).toBe(expectedStatus);
  });

  test.each([120, 50_000 + 100_001])(
    "impossible meter reading: a stop at %d Wh is sent, and the summary uses telemetry",
    async (meterStopWh) => {
      await app.services.jobs.recordTelemetry(jobId, sessionId, [
        { t: "2027-01-07T15:10:00.000Z", kw: "44.000", kwh: "7.200", soc: 30 },
      ]);
      await recordEnd(0, { meterStopWh });

      expect(app.getActiveJob()).toMatchObject({
        energyKwh: "7.200",
        earnings: "3.24",
        isFlagged: true,
      });
      expect(app.getState("outbox").entries.at(-1).body.meterStopWh).toBe(meterStopWh);
    },
  );

  test("duplicate record: repeats and a later unsigned end change nothing", async () => {
    await app.services.jobs.recordSessionStart({ ...app.createSessionStart(jobId), id: sessionId });
    await Promise.all([recordEnd(18_370), recordEnd(18_370), recordEnd(18_370)]);
    await recordEnd(19_000, { meterSignature: null });

    expect(getQueuedKinds()).toEqual(["sessionStart", "sessionEnd"]);
    expect(app.getActiveJob().earnings).toBe("8.27");
  });

  test("missing stop reading: the signed record corrects the energy, and the job stays failed", async () => {
    await recordEnd(7_200, { endReason: "link_lost", meterSignature: null });
    expect(app.getActiveJob()).toMatchObject({ status: "failed", earnings: "3.24" });

    await recordEnd(7_500, { endReason: "target" });
    expect(app.getActiveJob()).toMatchObject({ status: "failed", earnings: "3.38" });
  });

  test("the corrected earnings never revert while both ends are replayed", async () => {
    await recordEnd(7_200, { endReason: "link_lost", meterSignature: null });
    await recordEnd(7_500, { endReason: "link_lost" });
    const shownEarnings = new Set();
    app.services.stores.job.subscribe(({ job }) => shownEarnings.add(job.earnings));
    await app.setAirplaneMode(false);
    expect([...shownEarnings]).toEqual(["3.38"]);
  });

  test("a signed record reaches the server after its job has left the phone", async () => {
    await recordEnd(7_200, { endReason: "link_lost", meterSignature: null });
    await app.completeJob();
    await app.setAirplaneMode(false);
    const nextJob = await app.acceptJob();

    await recordEnd(7_500, { endReason: "link_lost" });
    await flushPromises();

    expect(app.server.getJob(jobId)).toMatchObject({ status: "failed", earnings: "3.38" });
    expect(app.getActiveJob()).toEqual(nextJob);
  });

  test("a signed end that is recorded again after its delivery is reported as delivered again", async () => {
    await recordEnd(18_370);
    await app.setAirplaneMode(false);
    const onDelivered = jest.fn();
    app.services.outbox.onDelivered(onDelivered);

    await recordEnd(18_370);
    await flushPromises();
    expect(onDelivered).toHaveBeenCalledWith(
      expect.objectContaining({ kind: "sessionEnd", sessionId }),
    );
  });
});
