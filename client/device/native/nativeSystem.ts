import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";

import { runInBackground } from "@/lib/background";

import type { System } from "../system";
import { isInForeground, onForegroundChange } from "./appState";
import { getNativeLocale } from "./nativeLocale";

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: "android.settings.BLUETOOTH_SETTINGS",
  location: "android.settings.LOCATION_SOURCE_SETTINGS",
};

export function createNativeSystem(): System {
  let keepAwakeCount = 0;

  return {
    getLocale: getNativeLocale,
    isInForeground,
    onForegroundChange,

    // iOS has a public URL only for the app's own page.
    openSettings: (page) =>
      Platform.OS === "android" && page !== "app"
        ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : Linking.openSettings(),

    async callPhoneNumber(phoneNumber) {
      await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+,;]/g, "")}`);
    },

    async openMapApp({ lat, lng }) {
      const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
      await Linking.openURL(
        Platform.OS === "android"
          ? `geo:0,0?q=${destination}`
          : `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
      );
    },

    keepScreenAwake() {
      // The screen stays on until every tag is deactivated.
      const tag = `kilovan-${++keepAwakeCount}`;
      runInBackground("Activating keep-awake", activateKeepAwakeAsync(tag));
      return () => runInBackground("Deactivating keep-awake", deactivateKeepAwake(tag));
    },
  };
}
