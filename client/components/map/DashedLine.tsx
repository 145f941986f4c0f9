import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Line } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";
import type { Coordinate } from "@/lib/geo";
import { getBounds, type Point, projectCoordinate } from "@/lib/map/projection";
import type { Scene } from "@/lib/map/scene";

import { getRouteWidth } from "./RouteLine";
import { getPathTransform, SceneCanvas } from "./SceneCanvas";

const LINE_ORIGIN: Point = { x: 0, y: 0 };

interface DashedLineProps {
  /** The dashes are counted from this end. */
  from: Coordinate;
  to: Coordinate;
  scene: Scene;
  worldOrigin: Point;
}

/** Drawn along the x axis of a rotated canvas, so that the bitmap that each fix replaces is a thin strip. */
export const DashedLine = memo(function DashedLine({
  from,
  to,
  scene,
  worldOrigin,
}: DashedLineProps): ReactElement | null {
  const { map } = useTheme();
  const [start, end] = [projectCoordinate(from), projectCoordinate(to)];
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const width = getRouteWidth(scene.zoom);
  const dashPeriod = width * 2.5;

  // Only the part of the line that is level with the scene is drawn, starting at a whole dash.
  const { left, top, right, bottom } = scene.bounds;
  const cornerOffsets = [left, right].flatMap((x) =>
    [top, bottom].map((y) => (x - start.x) * Math.cos(angle) + (y - start.y) * Math.sin(angle)),
  );
  const minX = Math.max(0, Math.floor(Math.min(...cornerOffsets) / dashPeriod) * dashPeriod);
  const maxX = Math.min(Math.hypot(end.x - start.x, end.y - start.y), Math.max(...cornerOffsets));
  if (minX >= maxX) return null;

  const bounds = getBounds(
    [minX, maxX].map((x) => ({ x, y: 0 })),
    width,
  );
  const transform = [
    { translateX: start.x - worldOrigin.x },
    { translateY: start.y - worldOrigin.y },
    { rotate: `${angle}rad` },
  ];
  return (
    <View style={[styles.frame, { transform }]}>
      <SceneCanvas bounds={bounds} zoom={scene.zoom} worldOrigin={LINE_ORIGIN}>
        <Line
          x1={0}
          x2={maxX - minX}
          transform={getPathTransform({ x: minX, y: 0 }, bounds, scene.zoom)}
          stroke={map.route}
          strokeWidth={width * 0.6}
          strokeDasharray={[width, dashPeriod - width]}
          strokeLinecap="round"
        />
      </SceneCanvas>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, transformOrigin: "left top" },
});
