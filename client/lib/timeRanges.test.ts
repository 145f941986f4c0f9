import { addTimeRange, getCoveredFrom } from "./timeRanges";

const RANGES = [
  { from: 30, to: 40 },
  { from: 10, to: 20 },
];

test("a range that fills a gap joins its neighbours", () => {
  expect(addTimeRange(RANGES, { from: 20, to: 30 })).toEqual([{ from: 10, to: 40 }]);
});

test("coverage ends at a gap", () => {
  expect(getCoveredFrom(RANGES, { from: 10, to: 40 })).toBe(30);
});

test("a range whose end is not covered has no coverage", () => {
  expect(getCoveredFrom(RANGES, { from: 10, to: 25 })).toBe(25);
});
