import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Path, Text } from "react-native-svg";

import * as labels from "@/lib/map/labels";
import * as projection from "@/lib/map/projection";
import { encodePolyline } from "@/lib/polyline";

import { createTestApp } from "../../../dev/testing/createTestApp";
import { pressButton, renderApp, runStep } from "../../../dev/testing/renderApp";
import { createCoordinate } from "../../../dev/testing/routes";
import { driveTo, startTrip } from "../../../dev/testing/startTrip";
import { SceneLayer } from "./SceneLayer";
import { StreetMap } from "./StreetMap";

const FEATURES = {
  streets: [
    {
      name: "Ash Avenue",
      kind: "major",
      polyline: encodePolyline([createCoordinate(0, 100), createCoordinate(250, 100)]),
    },
  ],
  water: [],
  parks: [],
};

async function openMap(reply = { status: 200, data: FEATURES }) {
  const app = await startTrip();
  app.faults.interceptRequests("GET /map/features", () => reply);
  await renderApp(app, StreetMap);
  return app;
}

function listLabels() {
  return screen.UNSAFE_queryAllByType(Text).map(({ props }) => props.children);
}

afterEach(() => jest.restoreAllMocks());

test("labels the server's streets and credits OpenStreetMap", async () => {
  await openMap();

  expect(listLabels()).toContain("Ash Ave");
  expect(screen.getByText("© OpenStreetMap contributors · ODbL")).toBeOnTheScreen();
});

test("a fix rebuilds only the near section of the route", async () => {
  const app = await openMap();
  await runStep(() => driveTo(app, 0, 5));
  const buildPathData = jest.spyOn(projection, "buildPathData");
  const placeLabels = jest.spyOn(labels, "placeLabels");

  for (const northM of [10, 20, 30]) await runStep(() => driveTo(app, 0, northM));

  expect(buildPathData).toHaveBeenCalledTimes(3);
  expect(placeLabels).not.toHaveBeenCalled();
});

test("a fix moves the straight line without redrawing the streets", async () => {
  const app = await createTestApp();
  app.faults.rejectRequests("GET /route", 422, "no_route");
  await app.acceptJob();
  await renderApp(app, StreetMap);
  const listScenePaths = () =>
    screen
      .UNSAFE_getByType(SceneLayer.type)
      .findAllByType(Path)
      .map(({ props }) => props.d);
  const initialPaths = listScenePaths();

  await runStep(() => driveTo(app, 0, 20));

  expect(listScenePaths()).toEqual(initialPaths);
});

describe("after a restart in airplane mode", () => {
  const LAST_STREET = {
    name: "Oak Avenue",
    kind: "major",
    polyline: encodePolyline([createCoordinate(-600, 1750), createCoordinate(-350, 1750)]),
  };

  async function restartAt(eastM, northM) {
    const app = await openMap({ status: 200, data: { ...FEATURES, streets: [LAST_STREET] } });
    screen.unmount();
    await app.setAirplaneMode(true);
    await app.restartApp();
    await driveTo(app, eastM, northM);
    await renderApp(app, StreetMap);
  }

  test("the streets along the route are drawn", async () => {
    await restartAt(-600, 1700);

    expect(listLabels()).toContain("Oak Ave");
  });

  test("the overview falls back to the streets along the route", async () => {
    await restartAt(-600, 1300);

    await pressButton("Show the whole route");

    expect(listLabels()).toContain("Oak Ave");
  });
});

test("requests each tile once during a drive", async () => {
  const app = await openMap();
  const initialCount = app.faults.getRequests("GET /map/features").length;

  for (let northM = 100; northM < 1000; northM += 100) await runStep(() => driveTo(app, 0, northM));
  await pressButton("Show the whole route");
  await pressButton("Recenter");

  const boxes = app.faults.getRequests("GET /map/features").map(({ query }) => query.bbox);
  expect(boxes.length).toBeGreaterThan(initialCount);
  expect(boxes).toEqual([...new Set(boxes)]);
});

test("draws the route when no tile loads", async () => {
  const buildPathData = jest.spyOn(projection, "buildPathData");

  await openMap({ status: 503, data: { code: "no_road_data", detail: "No road data." } });

  const pathData = buildPathData.mock.results.at(-1).value;
  expect(screen.UNSAFE_getAllByProps({ d: pathData })).not.toHaveLength(0);
});

test.each(["map-pan", "map-pinch"])("the %s gesture offers Recenter", async (testId) => {
  await openMap();

  await runStep(() => fireGestureHandler(getByGestureTestId(testId)));

  expect(screen.getByRole("button", { name: "Recenter" })).toBeOnTheScreen();
});
