import { convertToRadians, type Coordinate, EARTH_RADIUS_M, interpolateCoordinate } from "./geo";
import type { MeasuredLine } from "./polyline";

/** `findNearbySegments` returns at least every segment within this distance. */
const SEARCH_RADIUS_M = 150;
const SAMPLE_SPACING_M = 25;
const CELL_SIZE_M = SEARCH_RADIUS_M + SAMPLE_SPACING_M;
const CELL_HEIGHT_DEGREES = CELL_SIZE_M / (EARTH_RADIUS_M * convertToRadians(1));

/** A spatial hash from grid cells to the indexes of the segments that pass through them. */
export interface SegmentGrid {
  cellWidthDegrees: number;
  cells: ReadonlyMap<string, ReadonlySet<number>>;
}

function getCellKey(
  cellWidthDegrees: number,
  point: Coordinate,
  columnOffset = 0,
  rowOffset = 0,
): string {
  const column = Math.floor(point.lng / cellWidthDegrees) + columnOffset;
  const row = Math.floor(point.lat / CELL_HEIGHT_DEGREES) + rowOffset;
  return `${column},${row}`;
}

export function buildSegmentGrid({ coordinates, distancesM }: MeasuredLine): SegmentGrid {
  const cellWidthDegrees = CELL_HEIGHT_DEGREES / Math.cos(convertToRadians(coordinates[0].lat));
  const cells = new Map<string, Set<number>>();
  for (let index = 0; index < coordinates.length - 1; index += 1) {
    const sampleCount = Math.ceil((distancesM[index + 1] - distancesM[index]) / SAMPLE_SPACING_M);
    // A segment of zero length has no bearing and is left out.
    if (sampleCount === 0) continue;
    for (let sample = 0; sample <= sampleCount; sample += 1) {
      const point = interpolateCoordinate(
        coordinates[index],
        coordinates[index + 1],
        sample / sampleCount,
      );
      const key = getCellKey(cellWidthDegrees, point);
      cells.set(key, (cells.get(key) ?? new Set<number>()).add(index));
    }
  }
  return { cellWidthDegrees, cells };
}

/** Returns the indexes of the segments in the cell of `point` and its eight neighbours. */
export function findNearbySegments(grid: SegmentGrid, point: Coordinate): Set<number> {
  const segmentIndexes = new Set<number>();
  for (const columnOffset of [-1, 0, 1]) {
    for (const rowOffset of [-1, 0, 1]) {
      const key = getCellKey(grid.cellWidthDegrees, point, columnOffset, rowOffset);
      grid.cells.get(key)?.forEach((index) => segmentIndexes.add(index));
    }
  }
  return segmentIndexes;
}
