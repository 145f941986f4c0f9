import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { logFailure } from "@/lib/background";

import type { LocationFix, LocationPermission, LocationProvider } from "../location";
import { isInForeground } from "./appState";

/** The OS stores the task under this name across app updates. */
export const LOCATION_TASK_NAME = "shift-location";
/** iOS's kCLErrorLocationUnknown: there is no fix at present, as in a garage. Updates continue. */
const LOCATION_UNKNOWN_CODE = 0;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  // With the defaults of these two options a parked van gets no fixes.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Kilovan is running",
    notificationBody: "Sharing your location with dispatch while you're on shift or on a job.",
    killServiceOnDestroy: false,
  },
};

async function getPermission(): Promise<LocationPermission> {
  // While location is off, iOS reports the permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return "disabled";
  const { android, canAskAgain, granted, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? "requestable" : "denied";
  return android?.accuracy === "fine" || ios?.accuracy === "full" ? "granted" : "approximate";
}

/** iOS reports an invalid accuracy, heading or speed as a negative number. */
function parseMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

/** Returns null for a location whose coordinates are invalid. */
function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix | null {
  const accuracyM = parseMeasurement(coords.accuracy);
  if (accuracyM === null) return null;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM,
    heading: parseMeasurement(coords.heading),
    speedMps: parseMeasurement(coords.speed),
    timestamp: Math.round(timestamp),
  };
}

function findNewestFix(locations: Location.LocationObject[]): LocationFix | undefined {
  return locations
    .flatMap((location) => convertToFix(location) ?? [])
    .sort((first, second) => first.timestamp - second.timestamp)
    .at(-1);
}

async function isRunningAtInterval(intervalMs: number): Promise<boolean> {
  const options = await TaskManager.getTaskOptionsAsync<Location.LocationTaskOptions | null>(
    LOCATION_TASK_NAME,
  );
  return options?.timeInterval === intervalMs;
}

/**
 * Must be called while the bundle loads, with `onFix` following synchronously: the OS can start the
 * app with no screen to deliver a fix, and expo-task-manager unregisters a task that is not defined.
 */
export function createNativeLocation(): LocationProvider {
  const listeners = new Set<(fix: LocationFix) => Promise<void>>();

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      if (error) {
        if (error.code !== LOCATION_UNKNOWN_CODE) logFailure("The location task", error);
        return;
      }
      // The older fixes of a batch would announce turns that the van has passed.
      const fix = findNewestFix(data.locations);
      if (fix) await Promise.all([...listeners].map((listener) => listener(fix)));
    },
  );

  return {
    getPermission,

    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
      return getPermission();
    },

    async startUpdates(intervalMs) {
      // Android refuses the call in the background, where a headless start finds the task running.
      if (!isInForeground() && (await isRunningAtInterval(intervalMs))) return;
      await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
        ...TASK_OPTIONS,
        timeInterval: intervalMs,
      });
    },

    async stopUpdates() {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    },

    onFix(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
