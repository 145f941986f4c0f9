import { Platform } from "react-native";
import { checkMultiple, PERMISSIONS, requestMultiple } from "react-native-permissions";

import { createBluetoothPermission } from "./bluetoothPermission";

jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));

const { ANDROID, IOS } = PERMISSIONS;

afterEach(() => jest.restoreAllMocks());

test.each([
  ["ios", "18.0", [IOS.BLUETOOTH]],
  ["android", 30, [ANDROID.ACCESS_FINE_LOCATION]],
  ["android", 31, [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]],
])("%s %s requests %j", async (system, version, expectedPermissions) => {
  jest.replaceProperty(Platform, "OS", system);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  checkMultiple.mockResolvedValue({});
  requestMultiple.mockResolvedValue({});
  await createBluetoothPermission().requestPermission();
  expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

test.each([
  [{ scan: "granted", connect: "granted" }, "granted"],
  [{ scan: "granted", connect: "denied" }, "requestable"],
  [{ bluetooth: "blocked" }, "denied"],
  [{ bluetooth: "unavailable" }, "granted"],
])("results %j give status %s", async (results, expectedStatus) => {
  checkMultiple.mockResolvedValue(results);
  expect(await createBluetoothPermission().getPermission()).toBe(expectedStatus);
});

test("a refusal on iOS with the radio off is denied", async () => {
  requestMultiple.mockResolvedValue({ bluetooth: "unavailable" });
  checkMultiple.mockResolvedValue({ bluetooth: "blocked" });
  expect(await createBluetoothPermission().requestPermission()).toBe("denied");
});

test("a blocked request on Android stays denied until settings grant it", async () => {
  const permission = createBluetoothPermission();
  requestMultiple.mockResolvedValue({ scan: "blocked" });
  checkMultiple.mockResolvedValue({ scan: "denied" });
  await permission.requestPermission();
  expect(await permission.getPermission()).toBe("denied");
  checkMultiple.mockResolvedValue({ scan: "granted" });
  expect(await permission.getPermission()).toBe("granted");
});
