import { SimulatedBleTransport, SimulatedUnit } from "../../../dev/simulator";
import { createTestApp, TestApp } from "../../../dev/testing/createTestApp";
import { SCAN_DURATION_MS } from "./unitScanner";

const UNIT_ID = "KV-0142";

let app, bluetooth;

function findStoredPairing(phone = app) {
  return phone.device.secureStorage.values.get("kilovan.pairing");
}

async function pairUnit(phone, unitId = UNIT_ID) {
  await phone.services.unit.pairUnit(phone.device.bluetooth.getDeviceId(unitId));
  await phone.clock.advanceTime(0);
  return phone.getState("unit");
}

async function signInOnSecondPhone(account) {
  const phone = new TestApp({ account, clock: app.clock, server: app.server });
  phone.device.bluetooth = new SimulatedBleTransport(
    app.clock,
    bluetooth.units.toReversed(),
    "second",
  );
  await phone.restartApp();
  await phone.signIn();
  return phone;
}

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  app = await createTestApp();
  bluetooth = app.device.bluetooth;
  bluetooth.units.push(new SimulatedUnit("KV-9999", app.clock));
  await app.signIn();
});

describe("scan", () => {
  test("lists each unit once with its signal strength, then ends", async () => {
    app.services.unit.startScan();
    await app.clock.advanceTime(SCAN_DURATION_MS);

    expect(app.getState("unit")).toMatchObject({
      scanState: "finished",
      scanResults: [
        { name: UNIT_ID, rssi: -52 },
        { name: "KV-9999", rssi: -65 },
      ],
    });
  });

  test("works again after a native error", async () => {
    jest.spyOn(bluetooth, "startScan").mockImplementationOnce((_uuid, _onResult, onError) => {
      onError(new Error("LocationServicesDisabled"));
      return () => {};
    });
    app.services.unit.startScan();
    expect(app.getState("unit").scanState).toBe("failed");

    app.services.unit.startScan();
    await app.clock.advanceTime(0);

    expect(app.getState("unit").scanResults).toHaveLength(2);
  });
});

describe("pairing", () => {
  test("registers the serial number read from the unit and connects", async () => {
    expect(await pairUnit(app)).toMatchObject({
      linkState: "connected",
      soc: 90,
      availableKwh: 80,
    });
    expect(app.server.getDriver().unit.id).toBe(UNIT_ID);
  });

  test("keeps the device id in secure storage, so that a restart needs no scan", async () => {
    await pairUnit(app);
    const startScan = jest.spyOn(bluetooth, "startScan");

    await app.restartApp();

    expect(findStoredPairing()).toContain(bluetooth.getDeviceId(UNIT_ID));
    expect(app.getState("unit").linkState).toBe("connected");
    expect(startScan).not.toHaveBeenCalled();
  });

  test.each([
    ["unit_not_registered", "KV-9999", () => {}],
    ["unit_unreachable", UNIT_ID, () => bluetooth.setRadioOn(false)],
    ["server_unreachable", UNIT_ID, () => app.setAirplaneMode(true)],
    [
      "unit_incompatible",
      UNIT_ID,
      () => jest.spyOn(app.unit, "readInfo").mockReturnValue(new TextEncoder().encode('{"v":2}')),
    ],
  ])("fails with %s and stores nothing", async (errorCode, unitId, injectFault) => {
    await injectFault();

    expect(await pairUnit(app, unitId)).toMatchObject({
      pairing: null,
      pairingAttempt: { errorCode },
    });
    expect(findStoredPairing()).toBeUndefined();
  });

  test("a new phone finds the assigned unit among others", async () => {
    await pairUnit(app);

    const phone = await signInOnSecondPhone("active");

    expect(phone.getState("unit").linkState).toBe("connected");
    expect(findStoredPairing(phone)).toContain(phone.device.bluetooth.getDeviceId(UNIT_ID));
  });

  test("a takeover by another driver removes the pairing and the link", async () => {
    await pairUnit(app);

    await pairUnit(await signInOnSecondPhone("secondActive"));
    await app.services.auth.refreshDriver();
    await app.clock.advanceTime(0);

    expect(app.getState("unit")).toMatchObject({
      pairing: null,
      linkState: "disconnected",
      soc: null,
    });
    expect(findStoredPairing()).toBeUndefined();
  });

  test("a unit whose driver is on shift is refused", async () => {
    await app.startShift();

    const { pairingAttempt } = await pairUnit(await signInOnSecondPhone("secondActive"));

    expect(pairingAttempt.errorCode).toBe("unit_in_use");
  });

  test.each([
    ["forgetting the unit", () => app.services.unit.forgetUnit()],
    ["signing out", () => app.services.auth.signOut()],
  ])("%s removes the pairing and the link", async (_, releaseUnit) => {
    await pairUnit(app);

    await releaseUnit();
    await app.clock.advanceTime(60_000);

    expect(app.getState("unit")).toMatchObject({ pairing: null, linkState: "disconnected" });
    expect(findStoredPairing()).toBeUndefined();
  });

  test("forgetting the unit is refused during a job", async () => {
    await app.acceptJob();

    await expect(app.services.unit.forgetUnit()).rejects.toMatchObject({ code: "job_in_progress" });
  });

  test("a driver who has lost the pairing during a job can pair again", async () => {
    await app.acceptJob();
    app.server.updateDriver({ unit: null });
    await app.clock.advanceTime(0);

    expect(await pairUnit(app)).toMatchObject({ linkState: "connected", pairingAttempt: null });
  });

  test("pairing during a charge is refused and keeps the link", async () => {
    await app.startCharge();

    expect(await pairUnit(app, "KV-9999")).toMatchObject({
      linkState: "connected",
      pairingAttempt: { errorCode: "job_in_progress" },
    });
  });
});

describe("link", () => {
  beforeEach(() => pairUnit(app));

  test("is released in the background while off shift", () => {
    app.device.system.setForeground(false);

    expect(app.getState("unit").linkState).toBe("disconnected");
  });

  test("comes back in the background while on shift", async () => {
    await app.startShift();
    app.device.system.setForeground(false);
    bluetooth.setInRange(false);
    await app.clock.advanceTime(120_000);
    expect(app.getState("unit")).toMatchObject({ linkState: "failed", soc: 90 });

    bluetooth.setInRange(true);
    await app.clock.advanceTime(15_000);

    expect(app.getState("unit").linkState).toBe("connected");
  });

  test("finds the unit by scanning while the keychain is locked", async () => {
    app.device.secureStorage.isLocked = true;

    await app.restartApp();

    expect(app.getState("unit").linkState).toBe("connected");
  });

  test("finds a unit whose device id has changed", async () => {
    app.device.bluetooth = new SimulatedBleTransport(app.clock, [app.unit], "replaced");
    await app.restartApp();

    await app.clock.advanceTime(30_000);

    expect(findStoredPairing()).toContain(app.device.bluetooth.getDeviceId(UNIT_ID));
  });

  test("refuses a device that reports another serial number", async () => {
    jest.spyOn(app.unit, "readInfo").mockReturnValue(bluetooth.units[1].readInfo());

    await app.restartApp();

    expect(app.getState("unit").linkState).toBe("failed");
  });

  test("instant connection failures are retried about once a second", async () => {
    await app.startCharge();
    const connect = jest
      .spyOn(bluetooth, "connect")
      .mockRejectedValue(new Error("GATT status 133"));

    bluetooth.dropConnections();
    await app.clock.advanceTime(10_000);

    expect(connect).toHaveBeenCalledTimes(14);
  });

  test("leaves Bluetooth untouched until Connect asks for permission", async () => {
    bluetooth.setPermission("requestable");
    const onStateChange = jest.spyOn(bluetooth, "onStateChange");
    await app.restartApp();
    await app.clock.advanceTime(60_000);
    expect(onStateChange).not.toHaveBeenCalled();

    await app.services.unit.connectUnit();

    expect(app.getState("unit").linkState).toBe("connected");
  });
});
