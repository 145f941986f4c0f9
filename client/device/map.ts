import type { ComponentType } from "react";

import type { Coordinate } from "@/lib/geo";
import type { MeasuredLine } from "@/lib/polyline";

export interface DriverPosition extends Coordinate {
  /** Degrees clockwise from north. */
  heading: number;
}

/** `follow`: heading-up on the driver. `overview`: north-up on all that remains. `free`: moved only by gestures. */
export type CameraMode = "follow" | "overview" | "free";

/** Heights of the views that cover the map's top and bottom edges. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapViewProps {
  driver: DriverPosition | null;
  /** The customer's vehicle. */
  destination: Coordinate;
  route: MeasuredLine | null;
  /** The part of `route` before this distance is not drawn. */
  travelledM: number;
  /** Draws a dashed line from `driver` to the rest of `route`, or to `destination` if there is no route. */
  hasStraightLine: boolean;
  cameraMode: CameraMode;
  insets: MapInsets;
  /** Called when a pan or pinch moves the map. Without it the map ignores touches. */
  onGesture?: () => void;
}

/** A map that fills its parent. An entry point passes one to `App`. */
export type MapViewComponent = ComponentType<MapViewProps>;
