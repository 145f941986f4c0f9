import { TZDate } from "@date-fns/tz";
import * as fc from "fast-check";

import {
  addDaysToDate,
  getCalendarDate,
  getDayStart,
  getTimeRange,
  getWeekRange,
} from "./calendar";

test.each([
  ["2026-11-01", "America/New_York", 25],
  ["2026-03-08", "America/New_York", 23],
  ["2026-09-06", "America/Santiago", 23],
  ["2026-10-04", "Australia/Lord_Howe", 23.5],
])("%s in %s has %d hours", (date, timeZone, expectedHours) => {
  const { from, to } = getTimeRange({ startDate: date, endDate: date }, timeZone);
  expect((to - from) / 3_600_000).toBe(expectedHours);
});

test("an instant has the date of the given time zone", () => {
  const time = Date.parse("2026-10-11T22:30:00Z");
  expect(getCalendarDate(time, "Europe/Berlin")).toBe("2026-10-12");
  expect(getCalendarDate(time, "America/New_York")).toBe("2026-10-11");
});

test("day starts equal those of @date-fns/tz", () => {
  const timeZones = fc.constantFrom(
    "Europe/Berlin",
    "Asia/Kathmandu",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
    "America/St_Johns",
  );
  fc.assert(
    fc.property(timeZones, fc.nat(730), (timeZone, dayIndex) => {
      const expectedTime = new TZDate(2026, 0, 1 + dayIndex, timeZone).getTime();
      expect(getDayStart(addDaysToDate("2026-01-01", dayIndex), timeZone)).toBe(expectedTime);
    }),
    { seed: 1 },
  );
});

test("a Sunday belongs to the week that began on Monday", () => {
  expect(getWeekRange("2027-01-03")).toEqual({ startDate: "2026-12-28", endDate: "2027-01-03" });
});
