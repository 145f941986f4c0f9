import { resolveDateFilter } from "./dateFilter";

test.each([
  ["Today", "2027-01-07", "2027-01-07"],
  ["This week", "2027-01-04", "2027-01-07"],
  ["Last week", "2026-12-28", "2027-01-03"],
  ["This month", "2027-01-01", "2027-01-07"],
  ["Last month", "2026-12-01", "2026-12-31"],
])("the preset %s is %s to %s", (preset, startDate, endDate) => {
  expect(resolveDateFilter(preset, "2027-01-07")).toEqual({ startDate, endDate });
});
