import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "@/App";
import { StreetMap } from "@/components/map/StreetMap";
import { createNativeDevice } from "@/device/native/createNativeDevice";
import { NativeMap } from "@/device/native/NativeMap";
import { apiUrlSchema } from "@/lib/apiUrl";
import { runInBackground } from "@/lib/background";
import { ConfigurationErrorScreen } from "@/screens/ConfigurationError/ConfigurationErrorScreen";
import { createServices } from "@/services/createServices";

function startApp(apiUrl: string): void {
  // Services start outside React, because the OS can launch the app with no screen.
  const services = createServices(createNativeDevice(), { apiUrl });
  runInBackground("Starting the services", services.start());

  // On Android, react-native-maps crashes without a Google Maps key.
  const hasNativeMap = Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  const MapView = hasNativeMap ? NativeMap : StreetMap;
  registerRootComponent(() => createElement(App, { services, MapView }));
}

function showConfigurationError(detail: string): void {
  registerRootComponent(() => createElement(ConfigurationErrorScreen, { detail }));
}

const apiUrl = apiUrlSchema.safeParse(process.env.EXPO_PUBLIC_API_URL);
if (apiUrl.success) startApp(apiUrl.data);
else showConfigurationError(apiUrl.error.issues[0].message);
