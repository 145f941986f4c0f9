import { Decimal } from "decimal.js";

import type { Locale } from "@/device/system";

/** A number, or a decimal string from the API. */
export type Amount = number | string;
/** Epoch milliseconds, or ISO 8601 text with an offset. */
export type Instant = number | string;

export interface Quantity {
  value: string;
  unit: string;
}

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

const DATE_STYLES = {
  time: { hour: "numeric", minute: "2-digit" },
  hour: { hour: "numeric" },
  monthDay: { month: "short", day: "numeric" },
  weekdayMonthDay: { weekday: "short", month: "short", day: "numeric" },
  full: { year: "numeric", month: "short", day: "numeric" },
  monthYear: { year: "numeric", month: "long" },
  weekdayInitial: { weekday: "narrow" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Applies the driver's distance unit setting to the phone's locale. */
export function resolveLocale(
  systemLocale: Locale,
  distanceUnit: Locale["distanceUnit"] | "system",
): Locale {
  return distanceUnit === "system" ? systemLocale : { ...systemLocale, distanceUnit };
}

/** Constructing an Intl format is a slow native call under Hermes, so each one is kept. */
function memoizeFormat<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

/** Hermes delegates rounding to the OS, whose default is half-even. */
function roundHalfUp(amount: Amount, fractionDigits: number): number {
  return new Decimal(amount).toDecimalPlaces(fractionDigits, Decimal.ROUND_HALF_UP).toNumber();
}

function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

function splitDuration(durationSeconds: number): {
  hours: number;
  minutes: number;
  seconds: number;
} {
  const total = Math.max(0, Math.round(durationSeconds));
  return {
    hours: Math.floor(total / 3600),
    minutes: Math.floor(total / 60) % 60,
    seconds: total % 60,
  };
}

function joinQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** Returns "7 s", "30 min 12 s" or "1 h 5 min". */
function formatDuration(durationSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSeconds);
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  if (minutes > 0) return seconds > 0 ? `${minutes} min ${seconds} s` : `${minutes} min`;
  return `${seconds} s`;
}

function roundToMinutes(durationSeconds: number): number {
  return Math.max(1, Math.round(durationSeconds / 60));
}

/** Returns "21:08" or "1:21:08". */
function formatElapsed(durationSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.floor(durationSeconds));
  const padNumber = (value: number): string => String(value).padStart(2, "0");
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`
    : `${minutes}:${padNumber(seconds)}`;
}

/** Uses only the `format` methods of Intl.NumberFormat and Intl.DateTimeFormat, which Hermes has on both platforms. */
export function createFormatter(locale: Locale) {
  const { languageTag, timeZone } = locale;
  const getNumberFormat = memoizeFormat(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
  );
  const getDateFormat = memoizeFormat(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, options),
  );

  function formatNumber(
    amount: Amount,
    maximumFractionDigits = 0,
    minimumFractionDigits = 0,
  ): string {
    return getNumberFormat({ minimumFractionDigits, maximumFractionDigits }).format(
      roundHalfUp(amount, maximumFractionDigits),
    );
  }

  function formatMoney(amount: Amount, currency: string, fractionDigits = 2): string {
    return getNumberFormat({
      style: "currency",
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(roundHalfUp(amount, fractionDigits));
  }

  function getDistanceQuantity(distanceM: number): Quantity {
    if (locale.distanceUnit === "mi") {
      const feet = distanceM / METERS_PER_FOOT;
      const roundedFeet = roundToStep(feet, feet < 100 ? 10 : 50);
      if (roundedFeet < 1000) return { value: formatNumber(roundedFeet), unit: "ft" };
      const miles = distanceM / METERS_PER_MILE;
      return { value: formatNumber(miles, miles < 10 ? 1 : 0), unit: "mi" };
    }
    const roundedMeters = roundToStep(distanceM, distanceM < 300 ? 10 : 50);
    if (roundedMeters < 1000) return { value: formatNumber(roundedMeters), unit: "m" };
    return { value: formatNumber(distanceM / 1000, distanceM < 10_000 ? 1 : 0), unit: "km" };
  }

  function formatDate(instant: Instant, style: DateStyle = "monthDay"): string {
    return getDateFormat({ ...DATE_STYLES[style], timeZone }).format(new Date(instant));
  }

  return {
    locale,
    formatNumber,
    formatMoney,
    /** Keeps every decimal place of `ratePerKwh`: "$0.45", "$0.4575". */
    formatRate: (ratePerKwh: Amount, currency: string): string =>
      formatMoney(ratePerKwh, currency, Math.max(2, new Decimal(ratePerKwh).decimalPlaces())),
    formatEnergy: (energyKwh: Amount, maximumFractionDigits = 2): string =>
      `${formatNumber(energyKwh, maximumFractionDigits)} kWh`,
    /** `percent` is 0 to 100. */
    formatPercent: (percent: number): string =>
      getNumberFormat({ style: "percent" }).format(Math.round(percent) / 100),
    getDistanceQuantity,
    formatDistance: (distanceM: number): string => joinQuantity(getDistanceQuantity(distanceM)),
    formatDuration,
    getMinutesQuantity: (durationSeconds: number): Quantity => ({
      value: formatNumber(roundToMinutes(durationSeconds)),
      unit: "min",
    }),
    /** Rounds to whole minutes, at least one: "6 min", "1 h 5 min". */
    formatMinutes: (durationSeconds: number): string =>
      formatDuration(roundToMinutes(durationSeconds) * 60),
    formatElapsed,
    formatTime: (instant: Instant): string => formatDate(instant, "time"),
    formatDate,
    /** `date` is YYYY-MM-DD, which names the same day in every time zone. */
    formatCalendarDate: (date: string, style: DateStyle = "monthDay"): string =>
      getDateFormat({ ...DATE_STYLES[style], timeZone: "UTC" }).format(
        new Date(`${date}T00:00:00Z`),
      ),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
