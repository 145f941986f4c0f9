import type { ReactElement, ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { type Bounds, getZoomScale, type Point } from "@/lib/map/projection";

/** Android backs each Svg with a bitmap. Two pixels a point keep a full scene near 25 MB on any phone. */
const MAX_PIXEL_RATIO = 2;

interface SceneCanvasProps {
  bounds: Bounds;
  zoom: number;
  /** The world point at the parent's top left corner. */
  worldOrigin: Point;
  /** Drawn in screen points at `zoom`, from the top left corner of `bounds`. */
  children: ReactNode;
}

/** An Svg that covers `bounds` in a parent that is laid out in world units. */
export function SceneCanvas({
  bounds,
  zoom,
  worldOrigin,
  children,
}: SceneCanvasProps): ReactElement {
  const scale = getZoomScale(zoom);
  const resolution = Math.min(1, MAX_PIXEL_RATIO / PixelRatio.get());
  const width = Math.ceil((bounds.right - bounds.left) * scale * resolution);
  const height = Math.ceil((bounds.bottom - bounds.top) * scale * resolution);
  const transform = [
    { translateX: bounds.left - worldOrigin.x },
    { translateY: bounds.top - worldOrigin.y },
    { scale: 1 / (scale * resolution) },
  ];
  return (
    <View style={[styles.canvas, { width, height, transform }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${width / resolution} ${height / resolution}`}
      >
        {children}
      </Svg>
    </View>
  );
}

/** Returns the SVG transform that draws path data relative to `pathOrigin` on a SceneCanvas. */
export function getPathTransform(pathOrigin: Point, bounds: Bounds, zoom: number): string {
  return `scale(${getZoomScale(zoom)}) translate(${pathOrigin.x - bounds.left} ${pathOrigin.y - bounds.top})`;
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", left: 0, top: 0, transformOrigin: "left top" },
});
