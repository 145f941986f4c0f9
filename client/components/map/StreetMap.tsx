import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { MapViewProps } from "@/device/map";
import { useTheme } from "@/hooks/useTheme";
import { getBounds, getZoomScale, projectCoordinate } from "@/lib/map/projection";

import { AnimatedMarker } from "./AnimatedMarker";
import { DashedLine } from "./DashedLine";
import { MapCredit } from "./MapCredit";
import { DriverMarker, VehicleMarker } from "./markers";
import { getRouteWidth, ROUTE_GLOW_FACTOR, RouteLine } from "./RouteLine";
import { SceneCanvas } from "./SceneCanvas";
import { SceneLayer } from "./SceneLayer";
import { useCameraTarget } from "./useCameraTarget";
import { useMapCamera } from "./useMapCamera";
import { useMapLines } from "./useMapLines";

/** A street map drawn with react-native-svg from the server's own road data. It needs no API key. */
export function StreetMap(props: MapViewProps): ReactElement {
  const { driver, destination, route, cameraMode, insets, onGesture } = props;
  const { map } = useTheme();
  const { nearRoute, farRoute, dashedLine, overview } = useMapLines(props);
  const { target, viewport, handleLayout } = useCameraTarget(props, overview);
  const { camera, anchor, scene, gesture } = useMapCamera({
    target,
    mode: cameraMode,
    viewport,
    onGesture,
  });

  // Native transforms are 32-bit floats, so all offsets are measured from a nearby point.
  const [worldOrigin] = useState(() => projectCoordinate(destination));
  const worldStyle = useAnimatedStyle(() => {
    const { x, y, zoom, bearing } = camera.get();
    return {
      transform: [
        { translateX: anchor.get().x },
        { translateY: anchor.get().y },
        { rotate: `${-bearing}deg` },
        { scale: getZoomScale(zoom) },
        { translateX: worldOrigin.x - x },
        { translateY: worldOrigin.y - y },
      ],
    };
  });

  const nearPoints = useMemo(() => nearRoute.map(projectCoordinate), [nearRoute]);
  const nearBounds = getBounds(nearPoints, getRouteWidth(scene.zoom) * ROUTE_GLOW_FACTOR);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Map of the way to the car"
          style={[styles.map, { backgroundColor: map.land }]}
        >
          <Animated.View style={[styles.world, worldStyle]}>
            <SceneLayer scene={scene} worldOrigin={worldOrigin} route={route} farRoute={farRoute} />
            {dashedLine.length > 0 && (
              <DashedLine
                from={dashedLine[0]}
                to={dashedLine[1]}
                scene={scene}
                worldOrigin={worldOrigin}
              />
            )}
            {nearPoints.length > 0 && (
              <SceneCanvas bounds={nearBounds} zoom={scene.zoom} worldOrigin={worldOrigin}>
                <RouteLine points={nearPoints} bounds={nearBounds} zoom={scene.zoom} />
              </SceneCanvas>
            )}
          </Animated.View>
          <AnimatedMarker coordinate={destination} camera={camera} anchor={anchor}>
            <VehicleMarker />
          </AnimatedMarker>
          {driver !== null && (
            <AnimatedMarker
              coordinate={driver}
              heading={driver.heading}
              camera={camera}
              anchor={anchor}
            >
              <DriverMarker />
            </AnimatedMarker>
          )}
        </View>
      </GestureDetector>
      <MapCredit bottom={insets.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  world: { ...StyleSheet.absoluteFill, transformOrigin: "left top", pointerEvents: "none" },
});
