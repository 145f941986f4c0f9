import { createFormatter, resolveLocale } from "./format";

const US_LOCALE = { languageTag: "en-US", timeZone: "America/New_York", distanceUnit: "mi" };
const american = createFormatter(US_LOCALE);
const german = createFormatter({
  languageTag: "de-DE",
  timeZone: "Europe/Berlin",
  distanceUnit: "km",
});

test("money follows the locale's separators and symbol position", () => {
  expect(american.formatMoney("1234.50", "USD")).toBe("$1,234.50");
  expect(german.formatMoney("1234.50", "EUR")).toBe("1.234,50\u00A0€");
});

test.each([
  ["0.4500", "$0.45"],
  ["0.4575", "$0.4575"],
  ["1", "$1.00"],
])("the rate %s is shown unrounded as %s", (rate, expected) => {
  expect(american.formatRate(rate, "USD")).toBe(expected);
});

test.each([
  ["20.000", "20 kWh"],
  ["22.500", "22.5 kWh"],
  ["1.005", "1.01 kWh"],
])("the energy %s is shown as %s", (energyKwh, expected) => {
  expect(american.formatEnergy(energyKwh)).toBe(expected);
});

test("percentages follow the locale", () => {
  expect([american.formatPercent(59), german.formatPercent(59)]).toEqual(["59%", "59\u00A0%"]);
});

test.each([
  [9, "30 ft"],
  [152, "500 ft"],
  [303, "0.2 mi"],
  [2414, "1.5 mi"],
  [20_000, "12 mi"],
])("%d m is %s", (distanceM, expected) => {
  expect(american.formatDistance(distanceM)).toBe(expected);
});

test.each([
  [152, "150 m"],
  [640, "650 m"],
  [990, "1 km"],
  [2414, "2,4 km"],
])("%d m is %s in German", (distanceM, expected) => {
  expect(german.formatDistance(distanceM)).toBe(expected);
});

test.each([
  [-5, "0 s"],
  [7, "7 s"],
  [59.6, "1 min"],
  [1812, "30 min 12 s"],
  [3600, "1 h"],
  [3900, "1 h 5 min"],
])("a duration of %d s is %s", (seconds, expected) => {
  expect(american.formatDuration(seconds)).toBe(expected);
});

test.each([
  [5, "1 min"],
  [350, "6 min"],
  [3590, "1 h"],
])("%d s rounds to %s", (seconds, expected) => {
  expect(american.formatMinutes(seconds)).toBe(expected);
});

test.each([
  [59.9, "0:59"],
  [1268, "21:08"],
  [3668, "1:01:08"],
])("an elapsed time of %d s is %s", (seconds, expected) => {
  expect(american.formatElapsed(seconds)).toBe(expected);
});

test("an instant is shown in the phone's time zone", () => {
  expect(german.formatDate("2026-10-11T22:30:00Z")).toBe("12. Okt.");
  expect(american.formatTime("2026-10-11T22:30:00Z")).toMatch(/^6:30\sPM$/);
});

test("a calendar date does not shift in a time zone west of UTC", () => {
  expect(american.formatCalendarDate("2027-01-04", "weekdayMonthDay")).toBe("Mon, Jan 4");
});

test.each([
  ["system", "mi"],
  ["km", "km"],
])("the distance setting %s gives %s on an American phone", (setting, expected) => {
  expect(resolveLocale(US_LOCALE, setting).distanceUnit).toBe(expected);
});
