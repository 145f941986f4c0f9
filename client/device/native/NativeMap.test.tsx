import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { darkTheme, lightTheme } from "@/constants/theme";
import { ThemeContext } from "@/hooks/useTheme";
import { prepareRoute } from "@/lib/route";

import {
  createCoordinate,
  TWO_TURN_DESTINATION,
  TWO_TURN_ROUTE,
} from "../../../dev/testing/routes";
import { NativeMap } from "./NativeMap";

const mockAnimateCamera = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
      return <View testID="map" {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
  };
});

const DEFAULT_PROPS = {
  driver: { ...createCoordinate(0, 100), heading: 30 },
  destination: TWO_TURN_DESTINATION,
  route: prepareRoute(TWO_TURN_ROUTE),
  travelledM: 100,
  hasStraightLine: false,
  cameraMode: "follow",
  insets: { top: 180, bottom: 280 },
};

function createMap(props, theme = darkTheme) {
  return (
    <ThemeContext value={theme}>
      <NativeMap {...DEFAULT_PROPS} {...props} />
    </ThemeContext>
  );
}

function renderReadyMap(props) {
  render(createMap(props));
  fireEvent(screen.getByTestId("map"), "layout", {
    nativeEvent: { layout: { width: 750, height: 1334 } },
  });
  fireEvent(screen.getByTestId("map"), "mapReady");
}

function moveTouch(distance) {
  const map = screen.getByTestId("map");
  fireEvent(map, "touchStart", { nativeEvent: { pageX: 100, pageY: 300 } });
  fireEvent(map, "touchMove", { nativeEvent: { pageX: 100 + distance, pageY: 300 } });
}

beforeEach(() => mockAnimateCamera.mockClear());

test("sends no camera command before the map is ready", () => {
  render(createMap());

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

test("follows heading-up with Google's zoom and Apple's altitude", () => {
  renderReadyMap();

  expect(mockAnimateCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ heading: 30, zoom: 16.5, altitude: expect.closeTo(3270, -2) }),
    { duration: 1000 },
  );
});

test("the overview is north-up on the middle of the route", () => {
  renderReadyMap({ cameraMode: "overview" });

  const { lat, lng } = createCoordinate(-300, 900);
  expect(mockAnimateCamera.mock.lastCall[0]).toMatchObject({
    heading: 0,
    center: { latitude: expect.closeTo(lat, 4), longitude: expect.closeTo(lng, 4) },
  });
});

test("leaves a free camera alone", () => {
  renderReadyMap({ cameraMode: "free" });

  expect(mockAnimateCamera).not.toHaveBeenCalled();
});

test("reports a moving touch as a gesture", () => {
  const onGesture = jest.fn();
  renderReadyMap({ onGesture });

  moveTouch(30);

  expect(onGesture).toHaveBeenCalled();
});

test("does not report the jitter of a tap as a gesture", () => {
  const onGesture = jest.fn();
  renderReadyMap({ onGesture });

  moveTouch(2);

  expect(onGesture).not.toHaveBeenCalled();
});

test("without onGesture the map neither scrolls nor zooms", () => {
  renderReadyMap();

  expect(screen.getByTestId("map").props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

test("remounts for a new theme, which Android reads only at mount", () => {
  renderReadyMap();
  const darkMap = screen.getByTestId("map");

  screen.rerender(createMap({}, lightTheme));

  expect(darkMap).not.toBeOnTheScreen();
  expect(screen.getByTestId("map").props.userInterfaceStyle).toBe("light");
});

test("a marker stops tracking view changes after its first layout", () => {
  renderReadyMap();
  const marker = screen.getByTestId("marker");
  expect(marker.props.tracksViewChanges).toBe(true);

  fireEvent(marker.children[0], "layout");

  expect(marker.props.tracksViewChanges).toBe(false);
});

test("the driver's marker rotates by its prop, and on iOS also by a transform", () => {
  renderReadyMap({ cameraMode: "overview" });

  const marker = screen.getAllByTestId("marker").at(-1);
  const rotatedViews = marker.findAll(
    ({ props }) => props.style?.transform?.[0].rotate === "30deg",
  );
  expect(marker.props.rotation).toBe(30);
  expect(rotatedViews.length > 0).toBe(Platform.OS === "ios");
});

test("a fix does not send the far part of the route to the native view again", () => {
  renderReadyMap();
  const { coordinates } = screen.getAllByTestId("polyline")[0].props;

  screen.rerender(
    createMap({ travelledM: 110, driver: { ...createCoordinate(0, 110), heading: 0 } }),
  );

  expect(screen.getAllByTestId("polyline")[0].props.coordinates).toBe(coordinates);
});

test("the straight line is dashed", () => {
  renderReadyMap({ route: null, hasStraightLine: true });

  expect(screen.getByTestId("polyline").props.lineDashPattern).toEqual([8, 12]);
});
