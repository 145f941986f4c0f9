import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import type { Coordinate } from "@/lib/geo";
import { getTurnAngle } from "@/lib/heading";
import {
  type Camera,
  convertToScreenOffset,
  FOLLOW_DURATION_MS,
  FOLLOW_ZOOM,
} from "@/lib/map/camera";
import { type Point, projectCoordinate } from "@/lib/map/projection";

import { MARKER_SIZE } from "./markers";

const MIN_MARKER_SCALE = 0.7;

interface AnimatedMarkerProps {
  coordinate: Coordinate;
  /** Without a heading the marker stays upright. */
  heading?: number;
  camera: SharedValue<Camera>;
  anchor: SharedValue<Point>;
  children: ReactNode;
}

/** Keeps `children` over `coordinate` on the UI thread, and glides when the coordinate changes. */
export function AnimatedMarker({
  coordinate,
  heading,
  camera,
  anchor,
  children,
}: AnimatedMarkerProps): ReactElement {
  const { x, y } = projectCoordinate(coordinate);
  const isUpright = heading === undefined;
  const unwrappedHeading = useRef(heading ?? 0);
  const pose = useSharedValue({ x, y, heading: heading ?? 0 });

  useEffect(() => {
    unwrappedHeading.current += getTurnAngle(unwrappedHeading.current, heading ?? 0);
    pose.set(
      withTiming(
        { x, y, heading: unwrappedHeading.current },
        { duration: FOLLOW_DURATION_MS, easing: Easing.linear },
      ),
    );
  }, [pose, x, y, heading]);

  const animatedStyle = useAnimatedStyle(() => {
    const { zoom, bearing } = camera.get();
    const offset = convertToScreenOffset(camera.get(), pose.get());
    return {
      transform: [
        { translateX: anchor.get().x + offset.x },
        { translateY: anchor.get().y + offset.y },
        { rotate: `${isUpright ? 0 : pose.get().heading - bearing}deg` },
        { scale: Math.min(1, Math.max(MIN_MARKER_SCALE, 1 - 0.2 * (FOLLOW_ZOOM - zoom))) },
      ],
    };
  });

  return <Animated.View style={[styles.marker, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  marker: { position: "absolute", left: -MARKER_SIZE / 2, top: -MARKER_SIZE / 2 },
});
