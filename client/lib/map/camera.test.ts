import { createCoordinate } from "../../../dev/testing/routes";
import {
  convertToScreenOffset,
  convertToWorldPoint,
  FOLLOW_ZOOM,
  getAnchor,
  getFollowCamera,
  getOverviewCamera,
  panCamera,
  zoomCamera,
} from "./camera";
import { getZoomScale, projectCoordinate } from "./projection";
import { updateScene } from "./scene";

const viewport = { width: 390, height: 844, insets: { top: 180, bottom: 280 } };

function createCamera(eastM, heading = 90) {
  return getFollowCamera({ ...createCoordinate(eastM, 0), heading });
}

test("the road ahead of a followed driver points up", () => {
  const offset = convertToScreenOffset(
    createCamera(0),
    projectCoordinate(createCoordinate(100, 0)),
  );

  expect(offset.x).toBeCloseTo(0);
  expect(offset.y).toBeLessThan(0);
});

test.each([
  [3000, 200],
  [200, 3000],
  [-40_000, 60_000],
])(
  "the overview keeps a route of %d by %d m clear of the banner and the sheet",
  (eastM, northM) => {
    const ends = [createCoordinate(0, 0), createCoordinate(eastM, northM)];
    const camera = getOverviewCamera(ends, viewport);

    for (const end of ends) {
      const offset = convertToScreenOffset(camera, projectCoordinate(end));
      expect(Math.abs(offset.x)).toBeLessThan(195 - 40);
      expect(getAnchor(viewport).y + offset.y).toBeGreaterThan(180 + 40);
      expect(getAnchor(viewport).y + offset.y).toBeLessThan(844 - 280 - 40);
    }
  },
);

test("the overview of one point stops at street level", () => {
  expect(getOverviewCamera([createCoordinate(0, 0)], viewport).zoom).toBe(FOLLOW_ZOOM);
});

test("a pan moves a rotated map with the finger", () => {
  const camera = createCamera(0);

  expect(convertToScreenOffset(panCamera(camera, { x: 30, y: -50 }), camera)).toEqual({
    x: expect.closeTo(30),
    y: expect.closeTo(-50),
  });
});

test("a pinch keeps the point between the fingers still", () => {
  const camera = createCamera(0);
  const focus = { x: 80, y: -120 };

  const zoomed = zoomCamera(camera, 2, focus);

  expect(zoomed.zoom).toBe(FOLLOW_ZOOM + 1);
  expect(convertToScreenOffset(zoomed, convertToWorldPoint(camera, focus))).toEqual({
    x: expect.closeTo(80),
    y: expect.closeTo(-120),
  });
});

describe("a scene", () => {
  const scene = updateScene(null, createCamera(0), viewport);

  test("is kept for the next 100 m", () => {
    expect(updateScene(scene, createCamera(100), viewport)).toBe(scene);
  });

  test("is replaced before the viewport leaves it", () => {
    expect(updateScene(scene, createCamera(300), viewport)).not.toBe(scene);
  });

  test("is replaced after a turn, to keep its labels upright", () => {
    expect(updateScene(scene, createCamera(0, 180), viewport).bearing).toBe(180);
  });
});

test("the smallest scale has a determinant that Android does not round to zero", () => {
  const { zoom } = zoomCamera(createCamera(0), 1e-9, { x: 0, y: 0 });

  expect(getZoomScale(zoom) ** 2).toBeGreaterThan(1e-5);
});
