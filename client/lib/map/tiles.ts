import type { BoundingBox } from "@/api/driverApi";
import type { MapFeatures, MapStreet } from "@/api/types";

import { decodePolyline, getPointAtDistance, type MeasuredLine } from "../polyline";
import { findStraightRuns, type StreetRun } from "./labels";
import {
  type Bounds,
  buildPathData,
  getBounds,
  type Point,
  projectCoordinate,
  unprojectPoint,
  WORLD_SIZE,
} from "./projection";
import type { Scene } from "./scene";

/** A tile at this level is about 1 km across and holds every street in full detail. */
const MAX_TILE_LEVEL = 15;
const ROUTE_SAMPLE_SPACING_M = 100;
/** World units on each side of a route. It exceeds half the width of the view that follows the driver. */
const ROUTE_MARGIN = 400;

/** A tile of the standard XYZ grid. Its bounding box never changes, which makes it cacheable. */
export interface TileId {
  level: number;
  column: number;
  row: number;
}

export type TileLayer = "parks" | "water" | "alleys" | "minorStreets" | "majorStreets";

export interface MapTile {
  key: string;
  origin: Point;
  /** SVG path data relative to `origin`. One path a layer keeps the native view count low. */
  paths: Record<TileLayer, string>;
  streetRuns: readonly StreetRun[];
}

export function getTileKey({ level, column, row }: TileId): string {
  return `${level}/${column}/${row}`;
}

function getTileOrigin({ level, column, row }: TileId): Point {
  const size = WORLD_SIZE / 2 ** level;
  return { x: column * size, y: row * size };
}

export function getTileBoundingBox(tile: TileId): BoundingBox {
  const northWest = unprojectPoint(getTileOrigin(tile));
  const southEast = unprojectPoint(
    getTileOrigin({ ...tile, column: tile.column + 1, row: tile.row + 1 }),
  );
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

function listTiles(bounds: Bounds, level: number): TileId[] {
  const size = WORLD_SIZE / 2 ** level;
  const tiles: TileId[] = [];
  for (let row = Math.floor(bounds.top / size); row * size < bounds.bottom; row += 1) {
    for (let column = Math.floor(bounds.left / size); column * size < bounds.right; column += 1) {
      tiles.push({ level, column, row });
    }
  }
  return tiles;
}

/** Returns the tiles that cover `scene`. Each is at least 512 screen points across. */
export function listSceneTiles({ bounds, zoom }: Scene): TileId[] {
  return listTiles(bounds, Math.min(MAX_TILE_LEVEL, Math.floor(zoom) - 1));
}

/** Returns the most detailed tiles along `route`, in driving order. */
export function listRouteTiles(route: MeasuredLine): TileId[] {
  const tilesByKey = new Map<string, TileId>();
  for (let distanceM = 0; distanceM <= route.lengthM; distanceM += ROUTE_SAMPLE_SPACING_M) {
    const point = projectCoordinate(getPointAtDistance(route, distanceM));
    for (const tile of listTiles(getBounds([point], ROUTE_MARGIN), MAX_TILE_LEVEL))
      tilesByKey.set(getTileKey(tile), tile);
  }
  return [...tilesByKey.values()];
}

function projectPolyline(encoded: string): Point[] {
  return decodePolyline(encoded).map(projectCoordinate);
}

function isClockwise(ring: readonly Point[]): boolean {
  const doubleArea = ring.reduce((sum, { x, y }, index) => {
    const next = ring[(index + 1) % ring.length];
    return sum + (x - next.x) * (y + next.y - 2 * ring[0].y);
  }, 0);
  return doubleArea > 0;
}

/** Winds outer rings clockwise and holes anticlockwise, so that the nonzero rule also fills areas that overlap. */
function buildAreaPath(areas: MapFeatures["water"], origin: Point): string {
  const rings = areas.flatMap((area) =>
    area.rings
      .map(projectPolyline)
      .map((ring, index) => (isClockwise(ring) === (index === 0) ? ring : ring.reverse())),
  );
  return rings.map((ring) => `${buildPathData(ring, origin)}Z`).join("");
}

/** A minor street without a name is an alley, a driveway or a parking aisle. */
function getStreetLayer({ kind, name }: MapStreet): TileLayer {
  if (kind === "major") return "majorStreets";
  return name === "" ? "alleys" : "minorStreets";
}

export function prepareTile(tile: TileId, features: MapFeatures): MapTile {
  const origin = getTileOrigin(tile);
  const streets = features.streets.map((street) => ({
    ...street,
    points: projectPolyline(street.polyline),
  }));
  const buildStreetPath = (layer: TileLayer) =>
    streets
      .filter((street) => getStreetLayer(street) === layer)
      .map(({ points }) => buildPathData(points, origin))
      .join("");

  return {
    key: getTileKey(tile),
    origin,
    paths: {
      parks: buildAreaPath(features.parks, origin),
      water: buildAreaPath(features.water, origin),
      alleys: buildStreetPath("alleys"),
      minorStreets: buildStreetPath("minorStreets"),
      majorStreets: buildStreetPath("majorStreets"),
    },
    streetRuns: streets.flatMap(({ name, kind, points }) =>
      name === "" ? [] : findStraightRuns(name, kind === "major", points),
    ),
  };
}
