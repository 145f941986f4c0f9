import { getTurnAngle } from "../heading";
import { type Camera, convertToWorldPoint, getAnchor, type Viewport } from "./camera";
import { type Bounds, getBounds, getZoomScale, isInsideBounds, type Point } from "./projection";

/** Screen points that the camera can move before the scene must be drawn again. */
export const SCENE_MARGIN = 120;

const MAX_ZOOM_DIFFERENCE = 0.25;
const MAX_BEARING_DIFFERENCE = 25;
/** The map also shows behind the rounded corners of the sheet that covers its bottom edge. */
const SHEET_OVERLAP = 24;

/** The part of the world that is drawn once and then only transformed as the camera moves. */
export interface Scene {
  bounds: Bounds;
  zoom: number;
  /** The camera bearing at which the labels are upright. */
  bearing: number;
}

function getCornerOffsets(viewport: Viewport): Point[] {
  const anchor = getAnchor(viewport);
  const bottom = viewport.height - viewport.insets.bottom + SHEET_OVERLAP;
  return [0, viewport.width].flatMap((x) =>
    [0, bottom].map((y) => ({ x: x - anchor.x, y: y - anchor.y })),
  );
}

/** Returns a scene that fills the viewport at any bearing, so that a turn never exposes its edge. */
function createScene(camera: Camera, viewport: Viewport): Scene {
  const radius = Math.max(...getCornerOffsets(viewport).map(({ x, y }) => Math.hypot(x, y)));
  return {
    bounds: getBounds([camera], (radius + SCENE_MARGIN) / getZoomScale(camera.zoom)),
    zoom: camera.zoom,
    bearing: camera.bearing,
  };
}

/** Returns `scene` itself while it still suits `camera`, and a new scene otherwise. */
export function updateScene(scene: Scene | null, camera: Camera, viewport: Viewport): Scene {
  const isSuitable =
    scene !== null &&
    Math.abs(scene.zoom - camera.zoom) <= MAX_ZOOM_DIFFERENCE &&
    Math.abs(getTurnAngle(scene.bearing, camera.bearing)) <= MAX_BEARING_DIFFERENCE &&
    getCornerOffsets(viewport).every((offset) =>
      isInsideBounds(convertToWorldPoint(camera, offset), scene.bounds),
    );
  return isSuitable ? scene : createScene(camera, viewport);
}
