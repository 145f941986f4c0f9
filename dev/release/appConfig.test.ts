import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { darkTheme } from "@/constants/theme";
import { CHANNELS } from "@/device/native/nativeNotifier";

import devConfig from "../app.json";
import { EXPO_CLI_PATH, ROOT_DIRECTORY } from "../runner/paths";

jest.mock("expo-notifications", () => ({}));

/** Returns the app config with the Info.plist, entitlements and manifest that its plugins generate. */
function introspectConfig(googleMapsKey) {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, "config", "--type", "introspect", "--json"],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: "1", GOOGLE_MAPS_ANDROID_API_KEY: googleMapsKey },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, ...ios, ...android.manifest };
}

const { config, entitlements, infoPlist, manifest } = introspectConfig("");

function getPermissions(mergeRule) {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === mergeRule)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

function findAttributes(elements, name) {
  return elements.find(({ $ }) => $["android:name"] === name)?.$;
}

function getPluginOptions(name) {
  return config.plugins.find(([pluginName]) => pluginName === name)[1];
}

describe("iOS", () => {
  test("declares just the background modes in use", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio", "bluetooth-central", "location"]);
  });

  test("has just these purpose texts", () => {
    const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    expect(Object.fromEntries(texts)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining("charging unit"),
      NSBluetoothPeripheralUsageDescription: expect.stringContaining("charging unit"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("on shift"),
      NSMotionUsageDescription: expect.stringContaining("does not read"),
      // expo-dev-client removes a text that has these words from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    });
  });

  test("is entitled to time-sensitive notifications only", () => {
    expect(entitlements).toEqual({ "com.apple.developer.usernotifications.time-sensitive": true });
  });

  test("keeps App Transport Security on", () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe("Android", () => {
  test("declares just the permissions in use", () => {
    expect(getPermissions(undefined)).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("removes the permissions that libraries merge in", () => {
    expect(getPermissions("remove")).toEqual(
      expect.arrayContaining([
        "ACCESS_WIFI_STATE",
        "READ_APP_BADGE",
        "READ_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
        "USE_BIOMETRIC",
        "WRITE_EXTERNAL_STORAGE",
        "com.google.android.c2dm.permission.RECEIVE",
      ]),
    );
  });

  test("scans without location, and caps no location permission", () => {
    expect(
      findAttributes(manifest["uses-permission"], "android.permission.BLUETOOTH_SCAN"),
    ).toMatchObject({
      "android:usesPermissionFlags": "neverForLocation",
    });
    expect(JSON.stringify(manifest["uses-permission-sdk-23"])).not.toContain("maxSdkVersion");
  });

  test("keeps tokens out of backups and device transfers", () => {
    expect(manifest.application[0].$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  test("without a Google Maps key the app is told so", () => {
    expect(config.extra.hasGoogleMapsKey).toBe(false);
  });

  test("a Google Maps key reaches the manifest and the app", () => {
    const build = introspectConfig("maps-key");
    const metadata = build.manifest.application[0]["meta-data"];
    expect(findAttributes(metadata, "com.google.android.geo.API_KEY")["android:value"]).toBe(
      "maps-key",
    );
    expect(build.config.extra.hasGoogleMapsKey).toBe(true);
  });
});

test("every icon and sound that the config names exists", () => {
  const assetPaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);
  expect(assetPaths.filter((file) => !existsSync(path.join(ROOT_DIRECTORY, file)))).toEqual([]);
});

test.each(Object.values(CHANNELS))(
  "$sound is bundled under a valid Android resource name",
  ({ sound }) => {
    expect(getPluginOptions("expo-notifications").sounds).toContain(`./assets/sounds/${sound}`);
    expect(sound).toMatch(/^[a-z][a-z0-9_]*\.wav$/);
  },
);

test("the splash screen has the background of the screen that follows it", () => {
  expect(getPluginOptions("expo-splash-screen").backgroundColor).toBe(darkTheme.colors.background);
});

test("the dev entry point opens in the same development build", () => {
  expect(devConfig.expo).toMatchObject({ slug: config.slug, scheme: config.scheme });
});
