import { memo, type ReactElement, useMemo } from "react";
import { G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import { FOLLOW_ZOOM } from "@/lib/map/camera";
import { type Bounds, buildPathData, getZoomScale, type Point } from "@/lib/map/projection";

import { getPathTransform } from "./SceneCanvas";

export const ROUTE_GLOW_FACTOR = 2.4;

// Screen points.
const MAX_ROUTE_WIDTH = 9;
const MIN_ROUTE_WIDTH = 4.5;

/** Returns the route's stroke width in world units. */
export function getRouteWidth(zoom: number): number {
  const screenWidth = MAX_ROUTE_WIDTH - 2 * Math.max(0, FOLLOW_ZOOM - zoom);
  return Math.max(MIN_ROUTE_WIDTH, screenWidth) / getZoomScale(zoom);
}

interface RouteLineProps {
  points: readonly Point[];
  /** The bounds and zoom of the enclosing SceneCanvas. */
  bounds: Bounds;
  zoom: number;
}

export const RouteLine = memo(function RouteLine({
  points,
  bounds,
  zoom,
}: RouteLineProps): ReactElement | null {
  const { map } = useTheme();
  const pathData = useMemo(() => buildPathData(points, points[0]), [points]);
  if (points.length === 0) return null;

  const width = getRouteWidth(zoom);
  return (
    <G
      transform={getPathTransform(points[0], bounds, zoom)}
      fill="none"
      stroke={map.route}
      strokeLinejoin="round"
    >
      {/* The glow's butt caps let two sections of the route meet without a brighter overlap. */}
      <Path d={pathData} strokeWidth={width * ROUTE_GLOW_FACTOR} strokeOpacity={0.22} />
      <Path d={pathData} strokeWidth={width} strokeLinecap="round" />
    </G>
  );
});
