import { z } from "zod";

import type { Scheduler } from "@/lib/scheduler";
import type { SettingsState, SettingsStore } from "@/stores/settingsStore";

import type { DocumentFormat, Persistence } from "./persistence";
import { RetryingTask } from "./retryingTask";

const SETTINGS_FORMAT: DocumentFormat<SettingsState> = {
  name: "settings",
  version: 1,
  schema: z.object({
    appearance: z.enum(["system", "light", "dark"]),
    distanceUnit: z.enum(["system", "km", "mi"]),
    isVoiceEnabled: z.boolean(),
  }),
};

/** Settings belong to the phone and survive sign-out. No method rejects: a storage failure is retried. */
export class SettingsService {
  private readonly restoreTask: RetryingTask;
  private readonly saveTask: RetryingTask;

  constructor(
    persistence: Persistence,
    scheduler: Scheduler,
    private readonly store: SettingsStore,
  ) {
    const document = persistence.openPreference(SETTINGS_FORMAT);
    this.restoreTask = new RetryingTask("settings.restore", scheduler, async () =>
      store.setState((await document.readValue()) ?? {}),
    );
    this.saveTask = new RetryingTask("settings.save", scheduler, () =>
      document.writeValue(store.getState()),
    );
  }

  restoreSettings(): Promise<void> {
    return this.restoreTask.runTask();
  }

  updateSettings(changes: Partial<SettingsState>): Promise<void> {
    this.store.setState(changes);
    return this.saveTask.runTask();
  }
}
