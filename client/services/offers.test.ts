import { VAN_POSITION } from "../../dev/fakeServer";
import { flushPromises } from "../../dev/standIns/FakeClock";
import { createTestApp } from "../../dev/testing/createTestApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.startShift();
});
afterEach(() => jest.restoreAllMocks());

async function emitOffer(options) {
  const offer = app.server.emitOffer(options);
  await flushPromises();
  return offer;
}

async function pushOffer(offer) {
  app.device.push.emitMessages({ type: "offer_created", offerId: offer.id });
  await flushPromises();
}

describe("delivery", () => {
  test("an offer in the foreground shows with sound and haptics, and no notification", async () => {
    const offer = await emitOffer();
    expect(app.getState("offer")).toEqual({
      offer,
      phase: "open",
      expiresAt: app.clock.getTime() + 30_000,
    });
    expect(app.device.feedback).toMatchObject({
      playedSounds: ["offer"],
      playedHaptics: ["warning"],
    });
    expect(app.device.notifier.shownNotifications).toEqual([]);
  });

  test("an offer in the background raises a notification", async () => {
    app.device.system.setForeground(false);
    app.clock.pauseTimers();
    await emitOffer();
    expect(app.device.notifier.shownNotifications).toEqual([
      {
        topic: "offer",
        title: "New charge request",
        body: "Hyundai Ioniq 5 · 20 kWh · 6 min away",
      },
    ]);
  });

  test("an offer that arrives by socket and by push alerts once", async () => {
    await pushOffer(await emitOffer());
    expect(app.device.feedback.playedSounds).toEqual(["offer"]);
  });

  test("a late push alone shows the offer with its remaining time", async () => {
    app.faults.stallSockets();
    const offer = await emitOffer();
    await app.clock.advanceTime(12_000);
    await pushOffer(offer);
    expect(app.getState("offer")).toMatchObject({
      offer: { id: offer.id },
      expiresAt: app.clock.getTime() + 18_000,
    });
  });

  test("opening the notification fetches the offer", async () => {
    app.faults.stallSockets();
    const offer = await emitOffer();
    app.device.notifier.openNotification("offer");
    await flushPromises();
    expect(app.getState("offer").offer).toEqual(offer);
  });

  test("a stale empty response does not close a newer offer", async () => {
    const deliverResponse = app.faults.delayResponses("GET /offers/live");
    const refresh = app.services.offers.refreshOffer();
    await flushPromises();
    const offer = await emitOffer();
    deliverResponse();
    await refresh;
    expect(app.getState("offer").offer).toEqual(offer);
  });

  test("no offer covers a job in progress", async () => {
    await app.startCharge();
    await emitOffer();
    expect(app.getState("offer").offer).toBeNull();
  });
});

describe("closing", () => {
  test("wrong device clock: a phone that is 2 h ahead counts a full 30 s", async () => {
    app.device.clock.offsetMs = 2 * 3_600_000;
    await emitOffer();
    expect(app.getState("offer").expiresAt - app.device.clock.getTime()).toBe(30_000);

    await app.clock.advanceTime(29_999);
    expect(app.getState("offer").offer).not.toBeNull();
    await app.clock.advanceTime(1);
    expect(app.getState("offer").offer).toBeNull();
  });

  test("offline and with timers paused, the next fix closes an expired offer and its notification", async () => {
    app.device.system.setForeground(false);
    app.clock.pauseTimers();
    await emitOffer();
    await app.setAirplaneMode(true);
    await app.clock.advanceTime(30_000);
    await app.device.location.emitFix(VAN_POSITION);

    expect(app.getState("offer").offer).toBeNull();
    expect(app.device.notifier.visibleTopics.size).toBe(0);
  });

  test("the customer's cancellation closes the offer", async () => {
    app.server.cancelJob((await emitOffer()).jobId);
    await flushPromises();
    expect(app.getState("offer").offer).toBeNull();
  });

  test("a decline reaches the server", async () => {
    await emitOffer();
    await app.services.offers.declineOffer();
    expect(app.server.store.offers).toMatchObject([{ closeReason: "declined" }]);
  });

  test("an offer whose decline was lost is neither queued nor shown again", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const offer = await emitOffer();
    app.faults.loseRequests("POST /offers/:id/decline");
    await app.services.offers.declineOffer();
    await pushOffer(offer);
    expect(app.getState("offer").offer).toBeNull();
    expect(app.getState("outbox").entries).toEqual([]);
  });
});

describe("accepting", () => {
  let offer;

  beforeEach(async () => {
    offer = await emitOffer();
  });

  test("a double tap sends one request and replaces the offer with the job", async () => {
    await Promise.all([app.services.offers.acceptOffer(), app.services.offers.acceptOffer()]);
    expect(app.faults.getRequests("POST /offers/:id/accept")).toHaveLength(1);
    expect(app.getState("job")).toMatchObject({
      job: { id: offer.jobId, status: "accepted" },
      unitToken: expect.any(String),
    });
    expect(app.getState("offer").offer).toBeNull();
  });

  test("a 409 shows the offer as taken", async () => {
    app.server.setAcceptConflict(true);
    await app.services.offers.acceptOffer();
    await app.services.offers.refreshOffer();
    expect(app.getState("offer")).toMatchObject({ offer, phase: "taken" });
    expect(app.getState("job").job).toBeNull();
  });

  test("of two drivers who accept, one gets the job and the other sees it taken", async () => {
    const otherApp = await createTestApp({
      account: "secondActive",
      clock: app.clock,
      server: app.server,
    });
    await otherApp.startShift();
    await emitOffer({ account: "secondActive", job: { id: offer.jobId } });

    await Promise.all([app.services.offers.acceptOffer(), otherApp.services.offers.acceptOffer()]);
    expect(app.getActiveJob().id).toBe(offer.jobId);
    expect(otherApp.getState("offer").phase).toBe("taken");
  });

  test("a lost request can be retried", async () => {
    const restore = app.faults.loseRequests("POST /offers/:id/accept");
    await app.services.offers.acceptOffer();
    expect(app.getState("offer").phase).toBe("failed");

    restore();
    await app.services.offers.acceptOffer();
    expect(app.getActiveJob().id).toBe(offer.jobId);
  });

  test("a lost response still leads to the job, without the socket", async () => {
    app.faults.stallSockets();
    app.faults.loseResponses("POST /offers/:id/accept");
    await app.services.offers.acceptOffer();
    await flushPromises();
    expect(app.getActiveJob().id).toBe(offer.jobId);
    expect(app.getState("offer").offer).toBeNull();
  });

  test("a response that arrives after the countdown still leads to the job", async () => {
    await app.clock.advanceTime(29_000);
    app.faults.stallSockets();
    const deliverResponse = app.faults.delayResponses("POST /offers/:id/accept");
    const acceptance = app.services.offers.acceptOffer();
    await app.clock.advanceTime(3_000);
    expect(app.getState("offer").phase).toBe("accepting");

    deliverResponse();
    await acceptance;
    expect(app.getActiveJob().id).toBe(offer.jobId);
  });
});
