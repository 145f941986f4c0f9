import { convertToDegrees } from "../geo";
import { getTurnAngle } from "../heading";
import { abbreviateStreetName } from "../streetNames";
import { getZoomScale, isInsideBounds, type Point } from "./projection";
import type { Scene } from "./scene";

export const LABEL_FONT_SIZE = 12;

const CHARACTER_WIDTH = LABEL_FONT_SIZE * 0.55;
const MIN_MAJOR_LABEL_ZOOM = 14.5;
const MIN_MINOR_LABEL_ZOOM = 15.5;
const MAX_LABEL_COUNT = 60;
/** A run ends where the street bends by more than this many degrees. */
const MAX_RUN_BEND = 9;
// The remaining distances are in screen points.
const CANDIDATE_SPACING = 60;
const REPEAT_DISTANCE = 280;
const COLLISION_CELL_SIZE = 12;

/** A nearly straight part of a named street, in world units. */
export interface StreetRun {
  text: string;
  isMajor: boolean;
  start: Point;
  end: Point;
}

export interface StreetLabel extends Point {
  text: string;
  /** Clockwise rotation in degrees from the world's x axis. */
  angle: number;
}

function getAngle(start: Point, end: Point): number {
  return convertToDegrees(Math.atan2(end.y - start.y, end.x - start.x));
}

function getLength(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function findStraightRuns(
  name: string,
  isMajor: boolean,
  points: readonly Point[],
): StreetRun[] {
  const text = abbreviateStreetName(name);
  const runs: StreetRun[] = [];
  let start = points[0];
  for (let index = 1; index < points.length; index += 1) {
    const end = points[index];
    const isLast = index === points.length - 1;
    if (
      isLast ||
      Math.abs(getTurnAngle(getAngle(start, end), getAngle(end, points[index + 1]))) > MAX_RUN_BEND
    ) {
      runs.push({ text, isMajor, start, end });
      start = end;
    }
  }
  return runs;
}

/** Records which cells of a scene are covered by a label or by the route. */
class CollisionGrid {
  private readonly occupiedCells = new Set<string>();
  private readonly cellSize: number;

  constructor(private readonly scene: Scene) {
    this.cellSize = COLLISION_CELL_SIZE / getZoomScale(scene.zoom);
  }

  isSegmentFree(start: Point, end: Point): boolean {
    return this.listCells(start, end).every(({ x, y }) => !this.occupiedCells.has(`${x},${y}`));
  }

  occupySegment(start: Point, end: Point): void {
    for (const { x, y } of this.listCells(start, end)) {
      for (const column of [x - 1, x, x + 1]) {
        for (const row of [y - 1, y, y + 1]) this.occupiedCells.add(`${column},${row}`);
      }
    }
  }

  private listCells(start: Point, end: Point): Point[] {
    const sampleCount = Math.max(1, Math.ceil(getLength(start, end) / this.cellSize));
    return Array.from({ length: sampleCount + 1 }, (_, index) =>
      interpolatePoint(start, end, index / sampleCount),
    )
      .filter((point) => isInsideBounds(point, this.scene.bounds))
      .map(({ x, y }) => ({ x: Math.floor(x / this.cellSize), y: Math.floor(y / this.cellSize) }));
  }
}

/** Returns the angle along the run at which text reads left to right, or upward if it is near vertical. */
function getUprightAngle({ start, end }: StreetRun, bearing: number): number {
  const angle = getAngle(start, end);
  const screenAngle = getTurnAngle(bearing, angle);
  return screenAngle >= -100 && screenAngle < 80 ? angle : angle + 180;
}

/** Places names along their streets, clear of each other and of `routePoints`. Major and long streets go first. */
export function placeLabels(
  runs: readonly StreetRun[],
  scene: Scene,
  routePoints: readonly Point[],
): StreetLabel[] {
  const scale = getZoomScale(scene.zoom);
  const grid = new CollisionGrid(scene);
  routePoints.slice(1).forEach((end, index) => grid.occupySegment(routePoints[index], end));

  const fittingRuns = runs
    .filter(({ isMajor }) => scene.zoom >= (isMajor ? MIN_MAJOR_LABEL_ZOOM : MIN_MINOR_LABEL_ZOOM))
    .map((run) => ({
      run,
      length: getLength(run.start, run.end) * scale,
      textWidth: run.text.length * CHARACTER_WIDTH,
    }))
    .filter(({ length, textWidth }) => length >= textWidth)
    .sort(
      (first, second) =>
        Number(second.run.isMajor) - Number(first.run.isMajor) || second.length - first.length,
    );

  const labels: StreetLabel[] = [];
  for (const { run, length, textWidth } of fittingRuns) {
    const getPointAt = (offset: number) => interpolatePoint(run.start, run.end, offset / length);
    const firstOffset = ((length - textWidth) % CANDIDATE_SPACING) / 2;
    for (let offset = firstOffset; offset + textWidth <= length; offset += CANDIDATE_SPACING) {
      const center = getPointAt(offset + textWidth / 2);
      if (!isInsideBounds(center, scene.bounds)) continue;
      if (
        labels.some(
          (label) => label.text === run.text && getLength(label, center) * scale < REPEAT_DISTANCE,
        )
      )
        continue;
      const [start, end] = [getPointAt(offset), getPointAt(offset + textWidth)];
      if (!grid.isSegmentFree(start, end)) continue;
      grid.occupySegment(start, end);
      labels.push({ ...center, text: run.text, angle: getUprightAngle(run, scene.bearing) });
      if (labels.length === MAX_LABEL_COUNT) return labels;
    }
  }
  return labels;
}
