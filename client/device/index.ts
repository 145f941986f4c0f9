import type { BleTransport } from "./bluetooth";
import type { Clock } from "./clock";
import type { Feedback } from "./feedback";
import type { LocationProvider } from "./location";
import type { Network } from "./network";
import type { Notifier } from "./notifications";
import type { PushGateway } from "./push";
import type { Speech } from "./speech";
import type { KeyValueStorage, SecureStorage } from "./storage";
import type { System } from "./system";

/** Every capability of the phone that the services use. An entry point supplies it. */
export interface Device {
  bluetooth: BleTransport;
  clock: Clock;
  feedback: Feedback;
  location: LocationProvider;
  network: Network;
  notifier: Notifier;
  push: PushGateway;
  secureStorage: SecureStorage;
  speech: Speech;
  storage: KeyValueStorage;
  system: System;
  /** Returns a random lower-case UUID. */
  createUuid(): string;
}
