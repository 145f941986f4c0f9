import { createStore, type StoreApi } from "zustand/vanilla";

export interface SettingsState {
  appearance: "system" | "light" | "dark";
  distanceUnit: "system" | "km" | "mi";
  isVoiceEnabled: boolean;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(): SettingsStore {
  return createStore<SettingsState>(() => ({
    appearance: "system",
    distanceUnit: "system",
    isVoiceEnabled: true,
  }));
}
