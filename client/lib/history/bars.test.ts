import * as fc from "fast-check";

import { createJob } from "../../../dev/fakeServer";
import { getTimeRange } from "../calendar";
import { createDayBars } from "./bars";

test.each([
  ["2027-01-07", "America/New_York"],
  ["2026-11-01", "America/New_York"],
  ["2026-03-08", "America/New_York"],
  ["2026-10-04", "Australia/Lord_Howe"],
])("every job of %s in %s is in exactly one of at most 7 bars", (startDate, timeZone) => {
  const { from, to } = getTimeRange({ startDate, endDate: startDate }, timeZone);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: from, max: to - 1 })), (endTimes) => {
      const jobs = endTimes
        .sort((first, second) => second - first)
        .map((endTime) => createJob({ endedAt: new Date(endTime).toISOString() }));
      const bars = createDayBars({ jobs, startDate, currency: "USD", timeZone });
      expect(bars.length).toBeLessThanOrEqual(7);
      expect(bars.reverse().flatMap((bar) => bar.jobs)).toEqual(jobs);
    }),
    { seed: 1 },
  );
});
