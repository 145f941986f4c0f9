import { randomUUID } from "node:crypto";

import type { Device } from "@/device";
import type { Clock } from "@/device/clock";
import type { Network } from "@/device/network";

import { SimulatedBleTransport, type SimulatedUnit } from "../simulator";
import type { FakeClock } from "../standIns/FakeClock";
import { FakeFeedback } from "../standIns/FakeFeedback";
import { FakeNotifier } from "../standIns/FakeNotifier";
import { FakePushGateway } from "../standIns/FakePushGateway";
import { FakeSpeech } from "../standIns/FakeSpeech";
import { FakeSystem } from "../standIns/FakeSystem";
import { MemoryStorage } from "../standIns/MemoryStorage";
import { SimulatedLocation } from "../standIns/SimulatedLocation";
import { SwitchableNetwork } from "../standIns/SwitchableNetwork";

export interface TestDevice extends Device {
  bluetooth: SimulatedBleTransport;
  /** `offsetMs` is the error of the phone's clock against the server's and the unit's. */
  clock: Clock & { offsetMs: number };
  feedback: FakeFeedback;
  location: SimulatedLocation;
  network: SwitchableNetwork;
  notifier: FakeNotifier;
  push: FakePushGateway;
  secureStorage: MemoryStorage;
  speech: FakeSpeech;
  storage: MemoryStorage;
  system: FakeSystem;
}

export function createTestDevice(
  clock: FakeClock,
  network: Network,
  unit: SimulatedUnit,
): TestDevice {
  const phoneClock: TestDevice["clock"] = {
    offsetMs: 0,
    getTime: () => clock.getTime() + phoneClock.offsetMs,
    setTimer: (delayMs, callback) => clock.setTimer(delayMs, callback),
  };
  return {
    bluetooth: new SimulatedBleTransport(clock.createExternalClock(), [unit]),
    clock: phoneClock,
    feedback: new FakeFeedback(),
    location: new SimulatedLocation(phoneClock),
    network: new SwitchableNetwork(network),
    notifier: new FakeNotifier(),
    push: new FakePushGateway(),
    secureStorage: new MemoryStorage(),
    speech: new FakeSpeech(),
    storage: new MemoryStorage(),
    system: new FakeSystem(),
    createUuid: () => randomUUID(),
  };
}
