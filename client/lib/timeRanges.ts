/** Epoch milliseconds. `from` is inclusive and `to` exclusive. */
export interface TimeRange {
  from: number;
  to: number;
}

/** The bounds are finite because JSON has no Infinity. */
export const ALL_TIME: TimeRange = { from: 0, to: Number.MAX_SAFE_INTEGER };

export function containsTime({ from, to }: TimeRange, time: number): boolean {
  return from <= time && time < to;
}

/** Returns the union as ranges that neither overlap nor touch, newest first. */
export function addTimeRange(ranges: readonly TimeRange[], addedRange: TimeRange): TimeRange[] {
  const union: TimeRange[] = [];
  for (const range of [...ranges, addedRange].sort((first, second) => second.to - first.to)) {
    const laterRange = union.at(-1);
    if (laterRange && range.to >= laterRange.from)
      laterRange.from = Math.min(laterRange.from, range.from);
    else union.push({ ...range });
  }
  return union;
}

/** Returns the earliest time from which `ranges` cover `range` to its end, or `range.to` if they do not. */
export function getCoveredFrom(ranges: readonly TimeRange[], range: TimeRange): number {
  const coveringRange = ranges.find((candidate) => containsTime(candidate, range.to - 1));
  return coveringRange ? Math.max(coveringRange.from, range.from) : range.to;
}
