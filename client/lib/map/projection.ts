import { convertToDegrees, convertToRadians, type Coordinate } from "../geo";

/** World units are Web Mercator pixels at this zoom level, with y pointing south. */
const WORLD_ZOOM = 17;

export const WORLD_SIZE = 256 * 2 ** WORLD_ZOOM;

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns screen points per world unit. */
export function getZoomScale(zoom: number): number {
  "worklet";
  return 2 ** (zoom - WORLD_ZOOM);
}

export function getZoomForScale(scale: number): number {
  return WORLD_ZOOM + Math.log2(scale);
}

export function projectCoordinate({ lat, lng }: Coordinate): Point {
  return {
    x: (0.5 + lng / 360) * WORLD_SIZE,
    y: (0.5 - Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI)) * WORLD_SIZE,
  };
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    lat: convertToDegrees(Math.atan(Math.sinh((0.5 - y / WORLD_SIZE) * 2 * Math.PI))),
    lng: (x / WORLD_SIZE - 0.5) * 360,
  };
}

export function getBounds(points: readonly Point[], margin = 0): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return bounds;
}

export function isInsideBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;
}

/** Returns SVG path data relative to `origin`, because absolute world units exceed 32-bit float precision. */
export function buildPathData(points: readonly Point[], origin: Point): string {
  const pairs = points.map(
    ({ x, y }) => `${(x - origin.x).toFixed(1)} ${(y - origin.y).toFixed(1)}`,
  );
  return `M${pairs.join("L")}`;
}
