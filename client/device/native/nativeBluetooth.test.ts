import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { BleErrorCode, BleManager, ScanMode } from "react-native-ble-plx";

import { flushPromises } from "../../../dev/standIns/FakeClock";
import { createNativeBluetooth } from "./nativeBluetooth";

// The library's JavaScript runs for real, over a mock of its native module.
jest.mock("react-native-ble-plx", () => {
  jest.requireActual("react-native").NativeModules.BlePlx = {};
  return jest.requireActual("react-native-ble-plx");
});
jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));

const DEVICE_ID = "C4:7F:51:00:01:42";
const ADDRESS = { serviceUuid: "service", characteristicUuid: "characteristic" };
const nativeModule = NativeModules.BlePlx;

let bluetooth;

function emitDisconnect(id = DEVICE_ID) {
  DeviceEventEmitter.emit("DisconnectionEvent", [null, { id }]);
}

function emitMonitorEvent(errorCode, value) {
  const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];
  const error = errorCode === null ? null : JSON.stringify({ errorCode });
  DeviceEventEmitter.emit("ReadEvent", [error, { value }, transactionId]);
}

function createNativeError(errorCode) {
  return new Error(JSON.stringify({ errorCode }));
}

beforeEach(() => {
  jest.spyOn(console, "warn").mockImplementation();
  Object.assign(nativeModule, {
    DisconnectionEvent: "DisconnectionEvent",
    ReadEvent: "ReadEvent",
    RestoreStateEvent: "RestoreStateEvent",
    ScanEvent: "ScanEvent",
    StateChangeEvent: "StateChangeEvent",
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(),
    state: jest.fn(async () => "PoweredOn"),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    isDeviceConnected: jest.fn(async () => false),
    connectToDevice: jest.fn(async (id) => ({ id, mtu: 23 })),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id) => ({ id, mtu: 185 })),
    servicesForDevice: jest.fn(async () => []),
    cancelDeviceConnection: jest.fn(async (id) => ({ id })),
    readCharacteristicForDevice: jest.fn(async () => ({ value: "AP+A" })),
    writeCharacteristicForDevice: jest.fn(async () => ({})),
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: jest.fn(),
  });
  bluetooth = createNativeBluetooth();
});

afterEach(() => new BleManager().destroy());

describe("state", () => {
  test("reading the permission creates no client, which would prompt on iOS", async () => {
    await bluetooth.getPermission();
    expect(nativeModule.createClient).not.toHaveBeenCalled();
  });

  test("one client is created, with state restoration", () => {
    bluetooth.onStateChange(jest.fn());
    bluetooth.onStateChange(jest.fn());
    expect(nativeModule.createClient.mock.calls).toEqual([["unit-link"]]);
  });

  test("a subscriber gets the current state and each change", async () => {
    const states = [];
    bluetooth.onStateChange((state) => states.push(state));
    await flushPromises();
    for (const state of ["Resetting", "PoweredOff", "Unauthorized", "Unsupported"])
      DeviceEventEmitter.emit("StateChangeEvent", state);
    expect(states).toEqual(["on", "unknown", "off", "unauthorized", "unsupported"]);
  });
});

describe("scan", () => {
  test("it filters by service at low latency", () => {
    bluetooth.startScan("service", jest.fn(), jest.fn());
    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(
      ["service"],
      expect.objectContaining({ scanMode: ScanMode.LowLatency }),
    );
  });

  test("a result has the advertised name, not the cached one", () => {
    const onResult = jest.fn();
    bluetooth.startScan("service", onResult, jest.fn());
    const device = { id: DEVICE_ID, name: "Cached", localName: "KV-0142", rssi: -60 };
    DeviceEventEmitter.emit("ScanEvent", [null, device]);
    expect(onResult).toHaveBeenCalledWith({ deviceId: DEVICE_ID, name: "KV-0142", rssi: -60 });
  });

  test("an error event ends it", () => {
    const onResult = jest.fn();
    const onError = jest.fn();
    const errorCode = BleErrorCode.LocationServicesDisabled;
    bluetooth.startScan("service", onResult, onError);
    DeviceEventEmitter.emit("ScanEvent", [JSON.stringify({ errorCode }), null]);
    DeviceEventEmitter.emit("ScanEvent", [null, { id: DEVICE_ID }]);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ errorCode }));
    expect(onResult).not.toHaveBeenCalled();
  });

  test("a rejected start is reported", async () => {
    const onError = jest.fn();
    nativeModule.startDeviceScan.mockRejectedValue(createNativeError(BleErrorCode.ScanStartFailed));
    bluetooth.startScan("service", jest.fn(), onError);
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test("a repeated stop leaves the next scan running", () => {
    const stopScan = bluetooth.startScan("service", jest.fn(), jest.fn());
    stopScan();
    bluetooth.startScan("service", jest.fn(), jest.fn());
    stopScan();
    expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe("connect", () => {
  test("the timeout and the MTU request are native", async () => {
    await bluetooth.connect(DEVICE_ID, 8000);
    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, {
      timeout: 8000,
      requestMTU: 517,
    });
  });

  test("the MTU is read after discovery", async () => {
    expect((await bluetooth.connect(DEVICE_ID, 8000)).mtu).toBe(185);
  });

  test("an existing link is adopted on iOS and replaced on Android", async () => {
    nativeModule.isDeviceConnected.mockResolvedValue(true);
    await bluetooth.connect(DEVICE_ID, 8000);
    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  });

  test("a failed discovery releases the link", async () => {
    const errorCode = BleErrorCode.ServicesDiscoveryFailed;
    nativeModule.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(
      createNativeError(errorCode),
    );
    await expect(bluetooth.connect(DEVICE_ID, 8000)).rejects.toMatchObject({ errorCode });
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  test("it waits for a pending disconnect", async () => {
    const connection = await bluetooth.connect(DEVICE_ID, 8000);
    let finishDisconnect;
    nativeModule.cancelDeviceConnection.mockReturnValue(
      new Promise((resolve) => (finishDisconnect = resolve)),
    );
    void connection.disconnect();
    const reconnection = bluetooth.connect(DEVICE_ID, 8000);
    await flushPromises();
    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(1);
    finishDisconnect({ id: DEVICE_ID });
    await reconnection;
    expect(nativeModule.connectToDevice).toHaveBeenCalledTimes(2);
  });

  test("onDisconnect reports only its own device", () => {
    const listener = jest.fn();
    bluetooth.onDisconnect(DEVICE_ID, listener);
    emitDisconnect("another");
    emitDisconnect();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("connection", () => {
  let connection;
  let listener;
  let stopMonitor;

  beforeEach(async () => {
    connection = await bluetooth.connect(DEVICE_ID, 8000);
    listener = jest.fn();
    stopMonitor = connection.monitorCharacteristic(ADDRESS, listener);
  });

  test("a read is decoded from base64", async () => {
    expect(await connection.readCharacteristic(ADDRESS)).toEqual(Uint8Array.of(0, 255, 128));
  });

  test("a write is encoded as base64 and asks for a response", async () => {
    await connection.writeCharacteristic(ADDRESS, Uint8Array.of(0, 255, 128));
    expect(nativeModule.writeCharacteristicForDevice).toHaveBeenCalledWith(
      DEVICE_ID,
      "service",
      "characteristic",
      "AP+A",
      true,
      expect.any(String),
    );
  });

  test("notifications arrive until the monitor is removed", () => {
    emitMonitorEvent(null, "AQ==");
    stopMonitor();
    emitMonitorEvent(null, "Ag==");
    expect(listener.mock.calls).toEqual([[Uint8Array.of(1)]]);
  });

  test.each([
    ["CharacteristicNotifyChangeFailed", 1],
    ["OperationCancelled", 0],
    ["DeviceDisconnected", 0],
  ])("monitor error %s causes %i disconnects", async (codeName, expectedCount) => {
    emitMonitorEvent(BleErrorCode[codeName]);
    await flushPromises();
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(expectedCount);
  });

  test("a dropped connection cannot write to the next link", async () => {
    emitDisconnect();
    await bluetooth.connect(DEVICE_ID, 8000);
    await expect(connection.writeCharacteristic(ADDRESS, Uint8Array.of(1))).rejects.toThrow(
      "is closed",
    );
  });

  test("a dropped connection cannot close the next link", async () => {
    emitDisconnect();
    await bluetooth.connect(DEVICE_ID, 8000);
    await connection.disconnect();
    expect(nativeModule.cancelDeviceConnection).not.toHaveBeenCalled();
  });
});
