import { screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { Text } from "react-native-svg";

import * as labels from "@/lib/map/labels";
import * as projection from "@/lib/map/projection";
import { encodePolyline } from "@/lib/polyline";

import { pressButton, renderApp, runStep } from "../../../dev/testing/renderApp";
import { createCoordinate } from "../../../dev/testing/routes";
import { driveTo, startTrip } from "../../../dev/testing/startTrip";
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

afterEach(() => jest.restoreAllMocks());

test("labels the server's streets and credits OpenStreetMap", async () => {
  await openMap();

  expect(screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children)).toContain("Ash Ave");
  expect(screen.getByText("© OpenStreetMap")).toBeOnTheScreen();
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
