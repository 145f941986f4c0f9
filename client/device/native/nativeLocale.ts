import { getCalendars, getLocales } from "expo-localization";

import type { Locale } from "../system";

const REGIONS_WITH_MILES = new Set(["US", "GB", "LR", "MM"]);

export function getNativeLocale(): Locale {
  const [{ languageTag, measurementSystem, regionCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  const usesMiles = measurementSystem
    ? measurementSystem !== "metric"
    : REGIONS_WITH_MILES.has(regionCode ?? "");
  return { languageTag, timeZone: timeZone ?? "UTC", distanceUnit: usesMiles ? "mi" : "km" };
}
