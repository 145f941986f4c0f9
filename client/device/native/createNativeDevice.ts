import { randomUUID } from "expo-crypto";

import type { Device } from "..";
import { createNativeBluetooth } from "./nativeBluetooth";
import { createNativeFeedback } from "./nativeFeedback";
import { createNativeLocation } from "./nativeLocation";
import { nativeNetwork } from "./nativeNetwork";
import { createNativeNotifier } from "./nativeNotifier";
import { nativeSpeech } from "./nativeSpeech";
import { nativeSecureStorage, nativeStorage } from "./nativeStorage";
import { createNativeSystem } from "./nativeSystem";
import { nullPushGateway } from "./nullPushGateway";
import { systemClock } from "./systemClock";

/** Shows no prompt and needs no screen. */
export function createNativeDevice(): Device {
  return {
    bluetooth: createNativeBluetooth(),
    clock: systemClock,
    createUuid: randomUUID,
    feedback: createNativeFeedback(),
    location: createNativeLocation(),
    network: nativeNetwork,
    notifier: createNativeNotifier(),
    push: nullPushGateway,
    secureStorage: nativeSecureStorage,
    speech: nativeSpeech,
    storage: nativeStorage,
    system: createNativeSystem(),
  };
}
