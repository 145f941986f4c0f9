import { createTestApp } from "../../../dev/testing/createTestApp";
import { createCoordinate, createRoute, TWO_TURN_ROUTE } from "../../../dev/testing/routes";
import { driveTo, serveRoute, startTrip } from "../../../dev/testing/startTrip";

/** Counts in the app, because a request in airplane mode never reaches the network's log. */
function spyOnRouteRequests(app) {
  return jest.spyOn(app.services.api, "getRoute");
}

describe("the first route", () => {
  test("is the one that the offer showed", async () => {
    const app = await startTrip();

    expect(app.getState("guidance").status).toBe("guiding");
    expect(app.faults.getRequests("GET /route")).toHaveLength(1);
  });

  test("gives way to the straight line while it is slow", async () => {
    const app = await createTestApp();
    const deliverRoute = app.faults.delayResponses("GET /route");
    await app.acceptJob();
    expect(app.getState("guidance").status).toBe("loading");

    await app.clock.advanceTime(4000);
    expect(app.getState("guidance").status).toBe("straightLine");

    deliverRoute();
    await app.clock.advanceTime(0);
    expect(app.getState("guidance").status).toBe("guiding");
  });

  test("on failure leaves an estimate from the straight-line distance", async () => {
    const app = await createTestApp();
    app.faults.rejectRequests("GET /route", 503, "no_road_data");

    await app.acceptJob(createCoordinate(0, 2500));

    expect(app.getState("guidance")).toMatchObject({
      status: "straightLine",
      estimate: { remainingM: expect.closeTo(2500, 0), remainingS: expect.closeTo(360, 0) },
    });
  });

  test("is retried while parked, with no timer firing", async () => {
    const app = await createTestApp();
    const restoreRoutes = app.faults.loseRequests("GET /route");
    await app.acceptJob();
    app.clock.pauseTimers();

    restoreRoutes();
    for (let second = 0; second < 5; second += 1) await driveTo(app, 0, 0, { speedMps: 0 });

    expect(app.getState("guidance").status).toBe("guiding");
  });

  test("is retried at most once in 5 s", async () => {
    const app = await createTestApp();
    app.faults.loseRequests("GET /route");
    await app.acceptJob();
    const getRoute = spyOnRouteRequests(app);

    for (let second = 1; second <= 14; second += 1) await driveTo(app, 0, second * 20);

    expect(getRoute).toHaveBeenCalledTimes(2);
  });

  test("counts as failed if the response is malformed", async () => {
    const logWarning = jest.spyOn(console, "warn").mockImplementation(() => {});
    const app = await createTestApp();
    serveRoute(app, { ...TWO_TURN_ROUTE, polyline: "" });

    await app.acceptJob();

    expect(app.getState("guidance").status).toBe("straightLine");
    logWarning.mockRestore();
  });
});

describe("rerouting", () => {
  test("starts from the position and heading of an accurate fix over 50 m off the route", async () => {
    const app = await startTrip();
    app.faults.delayResponses("GET /route");

    await driveTo(app, 0, -55, { heading: 182 });

    expect(app.getState("guidance").status).toBe("rerouting");
    expect(app.faults.getRequests("GET /route").at(-1).query).toMatchObject({
      from: "38.899505,-77.030000",
      heading: 182,
    });
  });

  test("continues on the new route", async () => {
    const app = await startTrip();
    serveRoute(app, createRoute([{ type: "depart", streetName: "Ash Lane", path: [[900, 0]] }]));

    await driveTo(app, 60, 0, { heading: 90 });

    expect(app.getState("guidance").status).toBe("guiding");
    expect(app.device.speech.spokenTexts.at(-1)).toBe("Drive along Ash Lane.");
  });

  test.each([
    [45, 5],
    [80, 30],
    [500, 2000],
  ])("ignores a fix %d m off the route with an accuracy of %d m", async (offsetM, accuracyM) => {
    const app = await startTrip();
    const getRoute = spyOnRouteRequests(app);

    await driveTo(app, offsetM, 100, { accuracyM });

    expect(getRoute).not.toHaveBeenCalled();
  });

  test("ignores two outliers in a row among fixes with an accuracy of 18 m", async () => {
    const app = await startTrip();
    const getRoute = spyOnRouteRequests(app);

    for (const eastM of [30, 61, 56, 35]) await driveTo(app, eastM, 100, { accuracyM: 18 });

    expect(getRoute).not.toHaveBeenCalled();
  });

  test("starts once fixes with an accuracy of 18 m have been off the route for 3 s", async () => {
    const app = await startTrip();
    const getRoute = spyOnRouteRequests(app);

    for (const eastM of [56, 60, 64, 68]) await driveTo(app, eastM, 100, { accuracyM: 18 });

    expect(getRoute).toHaveBeenCalledTimes(1);
  });

  test("waits 5 s between requests, however far the driver moves", async () => {
    const app = await startTrip();
    const getRoute = spyOnRouteRequests(app);

    for (let second = 0; second <= 9; second += 1) await driveTo(app, 100 + second * 60, 100);

    expect(getRoute).toHaveBeenCalledTimes(2);
  });

  test("waits 50 m between requests, however long that takes", async () => {
    const app = await startTrip();
    const getRoute = spyOnRouteRequests(app);

    for (let second = 0; second <= 30; second += 1) await driveTo(app, 100 + second * 3, 100);

    expect(getRoute).toHaveBeenCalledTimes(2);
  });

  test("reroute loop: 60 fixes while parked 80 m off the route and offline make one request and keep the route", async () => {
    const app = await startTrip();
    const { route } = app.getState("guidance");
    await app.setAirplaneMode(true);
    const getRoute = spyOnRouteRequests(app);

    for (let second = 0; second < 60; second += 1) {
      await driveTo(app, 80 + 8 * Math.sin(second), 300 + 8 * Math.cos(second), { speedMps: 0 });
    }

    expect(getRoute).toHaveBeenCalledTimes(1);
    expect(app.getState("guidance").route).toBe(route);
  });

  test("a failed reroute is repeated when the connection returns", async () => {
    const app = await startTrip();
    await app.setAirplaneMode(true);
    await driveTo(app, 80, 300);
    const getRoute = spyOnRouteRequests(app);

    await app.setAirplaneMode(false);
    await driveTo(app, 80, 300);

    expect(getRoute).toHaveBeenCalledTimes(1);
  });

  test("does not start in a car park between the end of the route and the vehicle", async () => {
    const app = await startTrip(TWO_TURN_ROUTE, createCoordinate(-480, 1800));
    const getRoute = spyOnRouteRequests(app);

    for (const eastM of [-600, -570, -540, -510]) await driveTo(app, eastM, 1800);

    expect(getRoute).not.toHaveBeenCalled();
    expect(app.getState("guidance").estimate.remainingM).toBeCloseTo(30, 0);
  });
});
