import { useMemo, useState } from "react";
import { type LayoutChangeEvent, type LayoutRectangle, useWindowDimensions } from "react-native";

import type { MapViewProps } from "@/device/map";
import type { Coordinate } from "@/lib/geo";
import { type Camera, getFollowCamera, getOverviewCamera, type Viewport } from "@/lib/map/camera";

interface CameraTarget {
  target: Camera;
  viewport: Viewport;
  /** For the `onLayout` of the map's container. */
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Returns where the camera belongs, so that both map implementations frame the same area. */
export function useCameraTarget(
  { driver, cameraMode, insets: { top, bottom } }: MapViewProps,
  overview: readonly Coordinate[],
): CameraTarget {
  const windowSize = useWindowDimensions();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const { width, height } = layout ?? windowSize;
  const viewport = useMemo(
    () => ({ width, height, insets: { top, bottom } }),
    [width, height, top, bottom],
  );
  const overviewCamera = useMemo(() => getOverviewCamera(overview, viewport), [overview, viewport]);

  return {
    target: cameraMode === "overview" || driver === null ? overviewCamera : getFollowCamera(driver),
    viewport,
    handleLayout: ({ nativeEvent }) => {
      // A screen that another one covers can report an empty layout.
      if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
    },
  };
}
