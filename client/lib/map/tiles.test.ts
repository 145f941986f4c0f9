import { createCoordinate } from "../../../dev/testing/routes";
import { encodePolyline } from "../polyline";
import { getFollowCamera } from "./camera";
import { unprojectPoint } from "./projection";
import { updateScene } from "./scene";
import { getTileBoundingBox, listSceneTiles, prepareTile } from "./tiles";

const viewport = { width: 390, height: 844, insets: { top: 180, bottom: 280 } };
const camera = getFollowCamera({ ...createCoordinate(0, 0), heading: 0 });
const scene = updateScene(null, camera, viewport);

test("the tiles cover the scene", () => {
  const boxes = listSceneTiles(scene).map(getTileBoundingBox);
  const northWest = unprojectPoint({ x: scene.bounds.left, y: scene.bounds.top });
  const southEast = unprojectPoint({ x: scene.bounds.right, y: scene.bounds.bottom });

  expect(boxes[0].west).toBeLessThanOrEqual(northWest.lng);
  expect(boxes[0].north).toBeGreaterThanOrEqual(northWest.lat);
  expect(boxes.at(-1).east).toBeGreaterThanOrEqual(southEast.lng);
  expect(boxes.at(-1).south).toBeLessThanOrEqual(southEast.lat);
});

test.each([8, 11.9, 14, 16.5, 18])("a scene at zoom %d needs at most 16 tiles", (zoom) => {
  expect(
    listSceneTiles(updateScene(null, { ...camera, zoom }, viewport)).length,
  ).toBeLessThanOrEqual(16);
});

test("an area's path does not depend on the winding of its ring", () => {
  const ring = [
    [0, 0],
    [100, 0],
    [100, 100],
    [0, 0],
  ].map(([eastM, northM]) => createCoordinate(eastM, northM));
  const buildParkPath = (coordinates) =>
    prepareTile(listSceneTiles(scene)[0], {
      streets: [],
      water: [],
      parks: [{ rings: [encodePolyline(coordinates)] }],
    }).paths.parks;

  expect(buildParkPath(ring)).toBe(buildParkPath([...ring].reverse()));
});
