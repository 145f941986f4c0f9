import type { ReactElement, ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { type Bounds, getZoomScale, type Point } from "@/lib/map/projection";

/** Android backs each Svg with a bitmap. This limit keeps one at 26 MB, whatever the screen. */
const MAX_BITMAP_SIDE_PX = 2560;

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
  const longerSidePx =
    Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) * scale * PixelRatio.get();
  const resolution = Math.min(1, MAX_BITMAP_SIDE_PX / longerSidePx);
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
