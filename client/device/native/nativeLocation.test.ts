import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { flushPromises } from "../../../dev/standIns/FakeClock";
import { setAppState } from "../../../dev/testing/setAppState";
import { createNativeLocation, LOCATION_TASK_NAME } from "./nativeLocation";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn(), getTaskOptionsAsync: jest.fn() }));

const COORDS = { latitude: 38.9, longitude: -77.03, accuracy: 8, heading: 90, speed: 11 };

let location;
let listener;

function runTask(body) {
  const [, executeTask] = TaskManager.defineTask.mock.lastCall;
  return executeTask(body);
}

function deliverLocation(coords) {
  return runTask({
    data: { locations: [{ coords: { ...COORDS, ...coords }, timestamp: 1000.4 }] },
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(console, "warn").mockImplementation();
  setAppState("active");
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  location = createNativeLocation();
  listener = jest.fn();
  location.onFix(listener);
});

describe("permission", () => {
  test.each([
    [{ granted: false, canAskAgain: true }, "requestable"],
    [{ granted: false, canAskAgain: false }, "denied"],
    [{ granted: true, android: { accuracy: "fine" } }, "granted"],
    [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
    [{ granted: true, ios: { accuracy: "full" } }, "granted"],
    [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  ])("%j is %s", async (response, expectedPermission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await location.getPermission()).toBe(expectedPermission);
  });

  test("location that is off for the whole phone is disabled", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await location.getPermission()).toBe("disabled");
  });

  test("only while-in-use permission is requested", async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    await location.requestPermission();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("updates", () => {
  test("they run in a foreground service and continue while parked", async () => {
    await location.startUpdates(15_000);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TaskManager.defineTask.mock.lastCall[0],
      expect.objectContaining({
        timeInterval: 15_000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
      }),
    );
  });

  test("a running task is restarted in the foreground, which restores its service", async () => {
    TaskManager.getTaskOptionsAsync.mockResolvedValue({ timeInterval: 15_000 });
    await location.startUpdates(15_000);
    expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
  });

  test("a headless start keeps the running task", async () => {
    setAppState("background");
    TaskManager.getTaskOptionsAsync.mockResolvedValue({ timeInterval: 15_000 });
    await location.startUpdates(15_000);
    expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test("a new interval is applied in the background where the OS allows it", async () => {
    setAppState("background");
    TaskManager.getTaskOptionsAsync.mockResolvedValue({ timeInterval: 15_000 });
    await location.startUpdates(1000);
    expect(Location.startLocationUpdatesAsync.mock.lastCall[1].timeInterval).toBe(1000);
  });

  test("a refused change rejects and leaves the task running", async () => {
    setAppState("background");
    TaskManager.getTaskOptionsAsync.mockResolvedValue({ timeInterval: 15_000 });
    Location.startLocationUpdatesAsync.mockRejectedValue(new Error("Not allowed"));
    await expect(location.startUpdates(1000)).rejects.toThrow("Not allowed");
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test.each([
    [true, [[LOCATION_TASK_NAME]]],
    [false, []],
  ])("with hasStarted %s, stopping makes the calls %j", async (hasStarted, expectedCalls) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);
    await location.stopUpdates();
    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  });
});

describe("task", () => {
  test("a location becomes a fix", async () => {
    await deliverLocation({});
    expect(listener).toHaveBeenCalledWith({
      lat: 38.9,
      lng: -77.03,
      accuracyM: 8,
      heading: 90,
      speedMps: 11,
      timestamp: 1000,
    });
  });

  test("a negative heading and speed become null", async () => {
    await deliverLocation({ heading: -1, speed: -1 });
    expect(listener.mock.lastCall[0]).toMatchObject({ heading: null, speedMps: null });
  });

  test("a location with a negative accuracy is dropped", async () => {
    await deliverLocation({ accuracy: -1 });
    expect(listener).not.toHaveBeenCalled();
  });

  test("a batch delivers only its newest fix", async () => {
    const locations = [2000, 3000, 1000].map((timestamp) => ({ coords: COORDS, timestamp }));
    await runTask({ data: { locations } });
    expect(listener.mock.calls).toEqual([[expect.objectContaining({ timestamp: 3000 })]]);
  });

  test("it finishes only after the listener has", async () => {
    let finishUpload;
    listener.mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
    const onFinish = jest.fn();
    void deliverLocation({}).then(onFinish);
    await flushPromises();
    expect(onFinish).not.toHaveBeenCalled();
    finishUpload();
    await flushPromises();
    expect(onFinish).toHaveBeenCalled();
  });

  test.each([
    ["kCLErrorLocationUnknown", 0, 0],
    ["kCLErrorDenied", 1, 1],
  ])("%s (code %i) is logged %i times", async (message, code, expectedCount) => {
    await runTask({ data: null, error: { code, message } });
    expect(console.warn).toHaveBeenCalledTimes(expectedCount);
  });
});
