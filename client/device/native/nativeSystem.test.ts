import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars, getLocales } from "expo-localization";
import { Linking, Platform } from "react-native";

import { setAppState } from "../../../dev/testing/setAppState";
import { createNativeSystem } from "./nativeSystem";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const system = createNativeSystem();

beforeEach(() => jest.clearAllMocks());

test.each([
  ["metric", "US", "km"],
  ["us", "US", "mi"],
  ["uk", "GB", "mi"],
  [null, "GB", "mi"],
  [null, "DE", "km"],
])("measurement system %s in region %s uses %s", (measurementSystem, regionCode, distanceUnit) => {
  getLocales.mockReturnValue([{ languageTag: "en-GB", measurementSystem, regionCode }]);
  getCalendars.mockReturnValue([{ timeZone: "Europe/London" }]);
  expect(system.getLocale()).toEqual({
    languageTag: "en-GB",
    timeZone: "Europe/London",
    distanceUnit,
  });
});

test("a system prompt on iOS is no foreground change, and locking the phone is one", () => {
  const listener = jest.fn();
  setAppState("active");
  system.onForegroundChange(listener);
  for (const state of ["inactive", "active", "inactive", "background", "active"])
    setAppState(state);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  ["app", undefined],
  ["bluetooth", "android.settings.BLUETOOTH_SETTINGS"],
  ["location", "android.settings.LOCATION_SOURCE_SETTINGS"],
])("settings page %s opens Android's intent %s, or else the app's page", async (page, action) => {
  await system.openSettings(page);
  const expectedAction = Platform.select({ android: action });
  expect(Linking.sendIntent.mock.lastCall?.[0]).toBe(expectedAction);
  expect(Linking.openSettings).toHaveBeenCalledTimes(expectedAction ? 0 : 1);
});

test("a formatted phone number becomes a tel URL", async () => {
  await system.callPhoneNumber("+1 (202) 555-0142");
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+12025550142");
});

test("the map app gets coordinates without an exponent", async () => {
  await system.openMapApp({ lat: 51.4779, lng: 1e-7 });
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=51.477900,0.000000&dirflg=d",
      android: "geo:0,0?q=51.477900,0.000000",
    }),
  );
});

test("releasing one keep-awake request leaves another active", () => {
  const releaseFirstRequest = system.keepScreenAwake();
  system.keepScreenAwake();
  releaseFirstRequest();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
