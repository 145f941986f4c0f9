import { logFailure, runInBackground } from "@/lib/background";
import { isInsideZone } from "@/lib/zone";

import { AutomaticMode } from "./AutomaticMode";
import type { Conditions } from "./conditions";
import type { World } from "./World";

const TICK_MS = 1000;
const VAN_STORAGE_KEY = "simulator.van";

/** Restores the simulated hardware, starts the app's services, and advances the world each second. */
export async function runWorld(world: World, conditions: Conditions): Promise<void> {
  const { clock, storage } = world.services.device;
  await restoreHardware(world);
  world.setConditions(conditions);
  world.services.stores.auth.subscribe(({ driver }, previous) => {
    const hasNewZone = driver && driver.zone.name !== previous.driver?.zone.name;
    if (hasNewZone && !(world.van.position && isInsideZone(driver.zone, world.van.position))) {
      world.van.parkAt(world.getZoneCenter());
    }
  });
  await world.services.start();

  const automaticMode = new AutomaticMode(world);
  function runTick(): void {
    clock.setTimer(TICK_MS, runTick);
    if (world.conditions.getState().isAutomatic)
      runInBackground("Automatic mode", automaticMode.advanceTime(TICK_MS));
    runInBackground("Emitting a fix", world.emitFix());
    runInBackground(
      "Saving the van",
      storage.setItem(VAN_STORAGE_KEY, JSON.stringify(world.van.position)),
    );
  }
  runTick();
}

/** Real hardware outlives a reload of the app, so the simulated hardware does too. */
async function restoreHardware(world: World): Promise<void> {
  const { storage } = world.services.device;
  world.van.position = JSON.parse((await storage.getItem(VAN_STORAGE_KEY)) ?? "null");
  for (const unit of world.units) {
    const key = `simulator.unit.${unit.unitId}`;
    const savedState = await storage.getItem(key);
    try {
      if (savedState) unit.restoreState(savedState);
    } catch (error) {
      logFailure(`Restoring ${key}`, error);
    }
    unit.onChange(() => runInBackground(`Saving ${key}`, storage.setItem(key, unit.saveState())));
  }
}
