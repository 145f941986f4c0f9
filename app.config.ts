import type { ExpoConfig } from "expo/config";
import { withAndroidManifest, withEntitlementsPlist, withInfoPlist } from "expo/config-plugins";

const APPLICATION_ID = process.env.APPLICATION_ID || "com.kilovan.driver";
const GOOGLE_MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const BUILD_NUMBER = 1;
const SPLASH_COLOR = "#050510";

const LOCATION_TEXT =
  "Kilovan uses your location while you're on shift or on a job, also with the phone locked, to offer you nearby requests and guide you to the car.";
const BLUETOOTH_TEXT =
  "Kilovan uses Bluetooth to connect to your van's charging unit, so you can start, monitor and stop a charge.";

const ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.POST_NOTIFICATIONS",
  // expo-task-manager delivers location fixes as persisted jobs, which Android refuses without it.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  "android.permission.VIBRATE",
  // expo-audio's player holds a wake lock during playback.
  "android.permission.WAKE_LOCK",
];

/** Libraries merge these into the manifest for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's project template and expo-file-system
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-network: the IP address
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store: biometric unlock
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications: Firebase push and the install referrer
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications: launcher badges
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** `audio` is for spoken directions with the phone locked. */
const IOS_BACKGROUND_MODES = ["audio", "bluetooth-central", "location"];

const config: ExpoConfig = {
  name: "Kilovan",
  slug: "kilovan",
  scheme: "kilovan",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_KEY) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: {
      // A development build reaches Metro over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // react-native-permissions requires this key too.
      NSBluetoothPeripheralUsageDescription: BLUETOOTH_TEXT,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // A backup would copy tokens and unsent job records off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon-foreground.png",
      backgroundImage: "./assets/images/adaptive-icon-background.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The app is in English, so a right-to-left system language must not mirror it.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links Core Motion, so the App Store requires the text.
        motionUsagePermission: "Kilovan does not read your motion or fitness activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/images/notification-icon.png",
        color: "#047857",
        sounds: ["offer", "cancelled", "charge_ended"].map((name) => `./assets/sounds/${name}.wav`),
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash-icon.png", imageWidth: 120, backgroundColor: SPLASH_COLOR },
    ],
    [
      "react-native-ble-plx",
      { modes: ["central"], isBackgroundEnabled: true, bluetoothAlwaysPermission: BLUETOOTH_TEXT },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: GOOGLE_MAPS_KEY }],
    ["react-native-permissions", { iosPermissions: ["Bluetooth"] }],
  ],
};

/** Drops `fetch`, which expo-task-manager adds unconditionally. */
function withExactBackgroundModes(expoConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(expoConfig, (mod) => {
    mod.modResults.UIBackgroundModes = IOS_BACKGROUND_MODES;
    return mod;
  });
}

/** expo-notifications adds this entitlement unconditionally. Local notifications do not need it. */
function withoutPushEntitlement(expoConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(expoConfig, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
}

/**
 * Lets Android 12 and later scan without location. react-native-ble-plx's `neverForLocation` option
 * would also cap the location permissions at Android 11.
 */
function withLocationFreeScan(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (mod) => {
    for (const { $: attributes } of mod.modResults.manifest["uses-permission"] ?? []) {
      if (attributes["android:name"] === "android.permission.BLUETOOTH_SCAN")
        Object.assign(attributes, { "android:usesPermissionFlags": "neverForLocation" });
    }
    return mod;
  });
}

// Mods run in reverse order of registration, so these three run after those of `plugins`.
export default withExactBackgroundModes(withoutPushEntitlement(withLocationFreeScan(config)));
