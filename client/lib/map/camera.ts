import type { DriverPosition, MapInsets } from "@/device/map";

import type { Coordinate } from "../geo";
import {
  getBounds,
  getZoomForScale,
  getZoomScale,
  type Point,
  projectCoordinate,
} from "./projection";

export const FOLLOW_ZOOM = 16.5;
/** Fixes arrive once a second, so moves of this length join into continuous motion. */
export const FOLLOW_DURATION_MS = 1000;
export const MODE_CHANGE_DURATION_MS = 450;

/** Keeps the markers inside the visible area, and clear of the buttons at its sides. */
const OVERVIEW_PADDING = { x: 84, y: 44 };

/** Android ignores a transform whose determinant is below 1e-5, which the map's is below zoom 8.7. */
const MIN_ZOOM = 9;
const MAX_ZOOM = 18;
/** The driver sits this far down the visible area, which leaves most of it for the road ahead. */
const ANCHOR_HEIGHT_FRACTION = 0.7;

export interface Viewport {
  width: number;
  height: number;
  insets: MapInsets;
}

/** `x` and `y` are the world point at the viewport's anchor. */
export interface Camera extends Point {
  zoom: number;
  /** The direction that points up, in degrees clockwise from north. */
  bearing: number;
}

function getVisibleHeight({ height, insets }: Viewport): number {
  return Math.max(0, height - insets.top - insets.bottom);
}

/** Returns the screen point at which a followed driver is drawn. */
export function getAnchor(viewport: Viewport): Point {
  return {
    x: viewport.width / 2,
    y: viewport.insets.top + getVisibleHeight(viewport) * ANCHOR_HEIGHT_FRACTION,
  };
}

function getCenterOffset(viewport: Viewport): Point {
  return { x: 0, y: getVisibleHeight(viewport) * (0.5 - ANCHOR_HEIGHT_FRACTION) };
}

function rotatePoint({ x, y }: Point, degrees: number): Point {
  "worklet";
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the screen offset of the world point `point` from the anchor. */
export function convertToScreenOffset(camera: Camera, point: Point): Point {
  "worklet";
  const scale = getZoomScale(camera.zoom);
  return rotatePoint(
    { x: (point.x - camera.x) * scale, y: (point.y - camera.y) * scale },
    -camera.bearing,
  );
}

/** The inverse of `convertToScreenOffset`. */
export function convertToWorldPoint(camera: Camera, offset: Point): Point {
  "worklet";
  const scale = getZoomScale(camera.zoom);
  const rotated = rotatePoint(offset, camera.bearing);
  return { x: camera.x + rotated.x / scale, y: camera.y + rotated.y / scale };
}

/** Moves the map by `translation` screen points. */
export function panCamera(camera: Camera, translation: Point): Camera {
  "worklet";
  return { ...camera, ...convertToWorldPoint(camera, { x: -translation.x, y: -translation.y }) };
}

/** Scales the map by `factor` around `focus`, a screen offset from the anchor. */
export function zoomCamera(camera: Camera, factor: number, focus: Point): Camera {
  "worklet";
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + Math.log2(factor)));
  return panCamera({ ...camera, ...convertToWorldPoint(camera, focus), zoom }, focus);
}

/** Returns the world point in the middle of the visible area. */
export function getVisibleCenter(camera: Camera, viewport: Viewport): Point {
  return convertToWorldPoint(camera, getCenterOffset(viewport));
}

export function getFollowCamera(driver: DriverPosition): Camera {
  return { ...projectCoordinate(driver), zoom: FOLLOW_ZOOM, bearing: driver.heading };
}

/** Returns the north-up camera that fits `coordinates` into the visible area. */
export function getOverviewCamera(coordinates: readonly Coordinate[], viewport: Viewport): Camera {
  const { left, top, right, bottom } = getBounds(coordinates.map(projectCoordinate));
  const visibleHeight = getVisibleHeight(viewport);
  const scale = Math.min(
    (viewport.width - 2 * OVERVIEW_PADDING.x) / (right - left),
    Math.max(visibleHeight - 2 * OVERVIEW_PADDING.y, visibleHeight / 2, 1) / (bottom - top),
  );
  const zoom = Math.min(FOLLOW_ZOOM, Math.max(MIN_ZOOM, getZoomForScale(scale)));
  const centeredCamera = { x: (left + right) / 2, y: (top + bottom) / 2, zoom, bearing: 0 };
  return panCamera(centeredCamera, getCenterOffset(viewport));
}
