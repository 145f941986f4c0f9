import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { createElement } from "react";

import { createNativeFeedback } from "@/device/native/nativeFeedback";
import { getNativeLocale } from "@/device/native/nativeLocale";
import { nativeNetwork } from "@/device/native/nativeNetwork";
import { nativeSpeech } from "@/device/native/nativeSpeech";
import { systemClock } from "@/device/native/systemClock";
import { runInBackground } from "@/lib/background";

import { DevRoot } from "./DevRoot";
import { createPrefixedStorage } from "./standIns/createPrefixedStorage";
import { type Conditions, DEFAULT_CONDITIONS } from "./world/conditions";
import { runWorld } from "./world/runWorld";
import { World } from "./world/World";

export interface DevOptions {
  apiUrl: string;
  receiverUrl: string;
  hasPanel: boolean;
  conditions: Partial<Conditions>;
}

declare global {
  /** A browser test sets this before the bundle loads. */
  var devOptions: DevOptions | undefined;
  /** For browser tests and the developer console. */
  var world: World;
}

const { apiUrl, receiverUrl, hasPanel, conditions } = globalThis.devOptions ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000",
  receiverUrl: process.env.EXPO_PUBLIC_RECEIVER_URL ?? "http://localhost:8001",
  hasPanel: true,
  conditions: {},
};

const world = new World(
  {
    clock: systemClock,
    createUuid: randomUUID,
    feedback: createNativeFeedback(),
    network: nativeNetwork,
    secureStorage: createPrefixedStorage(AsyncStorage, "simulator.keychain."),
    speech: nativeSpeech,
    storage: AsyncStorage,
  },
  apiUrl,
);
world.system.locale = getNativeLocale();
globalThis.world = world;

runInBackground(
  "Starting the simulation",
  runWorld(world, { ...DEFAULT_CONDITIONS, ...conditions }),
);
registerRootComponent(() => createElement(DevRoot, { world, receiverUrl, hasPanel }));
