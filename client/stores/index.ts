import { createAuthStore, type AuthStore } from "./authStore";
import { createChargeStore, type ChargeStore } from "./chargeStore";
import { createConnectionStore, type ConnectionStore } from "./connectionStore";
import { createGuidanceStore, type GuidanceStore } from "./guidanceStore";
import { createHistoryStore, type HistoryStore } from "./historyStore";
import { createJobStore, type JobStore } from "./jobStore";
import { createLocationStore, type LocationStore } from "./locationStore";
import { createOfferStore, type OfferStore } from "./offerStore";
import { createOutboxStore, type OutboxStore } from "./outboxStore";
import { createPermissionsStore, type PermissionsStore } from "./permissionsStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";
import { createShiftStore, type ShiftStore } from "./shiftStore";
import { createSignInFormStore, type SignInFormStore } from "./signInFormStore";
import { createUnitStore, type UnitStore } from "./unitStore";

export interface Stores {
  auth: AuthStore;
  charge: ChargeStore;
  connection: ConnectionStore;
  guidance: GuidanceStore;
  history: HistoryStore;
  job: JobStore;
  location: LocationStore;
  offer: OfferStore;
  outbox: OutboxStore;
  permissions: PermissionsStore;
  settings: SettingsStore;
  shift: ShiftStore;
  signInForm: SignInFormStore;
  unit: UnitStore;
}

export function createStores(): Stores {
  return {
    auth: createAuthStore(),
    charge: createChargeStore(),
    connection: createConnectionStore(),
    guidance: createGuidanceStore(),
    history: createHistoryStore(),
    job: createJobStore(),
    location: createLocationStore(),
    offer: createOfferStore(),
    outbox: createOutboxStore(),
    permissions: createPermissionsStore(),
    settings: createSettingsStore(),
    shift: createShiftStore(),
    signInForm: createSignInFormStore(),
    unit: createUnitStore(),
  };
}
