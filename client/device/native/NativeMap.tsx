import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, View } from "react-native";
import MapView, {
  type Camera as NativeCamera,
  type LatLng,
  Marker,
  Polyline,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { MapCredit } from "@/components/map/MapCredit";
import { DriverMarker, MARKER_SIZE, VehicleMarker } from "@/components/map/markers";
import { useCameraTarget } from "@/components/map/useCameraTarget";
import { useMapLines } from "@/components/map/useMapLines";
import type { MapViewProps } from "@/device/map";
import { useTheme } from "@/hooks/useTheme";
import { convertToRadians, type Coordinate, getDistanceM } from "@/lib/geo";
import {
  type Camera,
  FOLLOW_DURATION_MS,
  getAnchor,
  getVisibleCenter,
  MODE_CHANGE_DURATION_MS,
  type Viewport,
} from "@/lib/map/camera";
import { getZoomScale, unprojectPoint } from "@/lib/map/projection";

const APPLE_FIELD_OF_VIEW_DEGREES = 30;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [8, 12];
/** Screen points. Android reports every jitter of a tap as a move. */
const TOUCH_SLOP = 8;

function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Google Maps reads `zoom` and Apple Maps reads `altitude`, so both are set. */
function convertToNativeCamera(camera: Camera, viewport: Viewport): NativeCamera {
  const center = getVisibleCenter(camera, viewport);
  const topEdge = { x: center.x, y: center.y - viewport.height / 2 / getZoomScale(camera.zoom) };
  const halfHeightM = getDistanceM(unprojectPoint(center), unprojectPoint(topEdge));
  return {
    center: convertToLatLng(unprojectPoint(center)),
    heading: camera.bearing,
    pitch: 0,
    zoom: camera.zoom,
    altitude: halfHeightM / Math.tan(convertToRadians(APPLE_FIELD_OF_VIEW_DEGREES / 2)),
  };
}

const Line = memo(function Line({
  coordinates,
  isDashed = false,
}: {
  coordinates: readonly Coordinate[];
  isDashed?: boolean;
}): ReactElement | null {
  const { map } = useTheme();
  if (coordinates.length === 0) return null;
  return (
    <Polyline
      coordinates={coordinates.map(convertToLatLng)}
      strokeColor={map.route}
      strokeWidth={isDashed ? 4 : 7}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
      lineCap="round"
      lineJoin="round"
    />
  );
});

interface MapMarkerProps {
  coordinate: Coordinate;
  /** Clockwise rotation on the screen, in degrees. */
  rotation?: number;
  children: ReactNode;
}

function MapMarker({ coordinate, rotation = 0, children }: MapMarkerProps): ReactElement {
  // Google Maps rasterises a marker repeatedly until tracksViewChanges is off.
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Marker
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      rotation={rotation}
      tracksViewChanges={!isLaidOut}
    >
      <View collapsable={false} onLayout={() => setIsLaidOut(true)}>
        {/* Apple Maps ignores the marker's `rotation`. */}
        <View style={Platform.OS === "ios" && { transform: [{ rotate: `${rotation}deg` }] }}>
          {children}
        </View>
      </View>
    </Marker>
  );
}

function ThemedMap(props: MapViewProps): ReactElement {
  const { driver, destination, cameraMode, insets, onGesture } = props;
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { nearRoute, farRoute, dashedLine, overview } = useMapLines(props);
  const { target, viewport, handleLayout } = useCameraTarget(props, overview);
  const [initialCamera] = useState(() => convertToNativeCamera(target, viewport));

  const { x, y, zoom, bearing } = target;
  useEffect(() => {
    if (!isReady || cameraMode === "free") return;
    const camera = convertToNativeCamera({ x, y, zoom, bearing }, viewport);
    const duration = cameraMode === "follow" ? FOLLOW_DURATION_MS : MODE_CHANGE_DURATION_MS;
    // animateCamera turns a duration of 0 into 500 ms.
    if (isMotionReduced) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration });
  }, [isReady, isMotionReduced, cameraMode, x, y, zoom, bearing, viewport]);

  // Rotation gestures are off, so a free camera keeps the last bearing that it was given.
  const [mapBearing, setMapBearing] = useState(bearing);
  if (cameraMode !== "free" && mapBearing !== bearing) setMapBearing(bearing);

  const touchOrigin = useRef({ pageX: 0, pageY: 0 });
  const handleTouchStart = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    touchOrigin.current = { pageX, pageY };
  };
  const handleTouchMove = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
    const origin = touchOrigin.current;
    if (Math.hypot(pageX - origin.pageX, pageY - origin.pageY) > TOUCH_SLOP) onGesture?.();
  };

  const anchor = getAnchor(viewport);
  const isInteractive = onGesture !== undefined;
  return (
    // Apple Maps reports neither `isGesture` nor pinches, so gestures are detected from touches.
    <View
      accessible
      role="img"
      aria-label="Map of the way to the car"
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
      onTouchStart={handleTouchStart}
      onTouchMove={handleTouchMove}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialCamera={initialCamera}
        mapPadding={isReady ? { ...viewport.insets, left: 0, right: 0 } : undefined}
        userInterfaceStyle={isDark ? "dark" : "light"}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onDoublePress={onGesture}
      >
        <Line coordinates={dashedLine} isDashed />
        <Line coordinates={farRoute} />
        <Line coordinates={nearRoute} />
        <MapMarker coordinate={destination}>
          <VehicleMarker />
        </MapMarker>
        {driver !== null && cameraMode !== "follow" && (
          <MapMarker coordinate={driver} rotation={driver.heading - mapBearing}>
            <DriverMarker />
          </MapMarker>
        )}
      </MapView>
      {/* A native marker would jump with each fix while the camera glides, so a followed driver is fixed to the screen. */}
      {driver !== null && cameraMode === "follow" && (
        <View style={[styles.followedDriver, { left: anchor.x, top: anchor.y }]}>
          <DriverMarker />
        </View>
      )}
      <MapCredit bottom={insets.bottom} />
    </View>
  );
}

/** Apple Maps on iOS and Google Maps on Android, where it crashes in a build without an API key. */
export function NativeMap(props: MapViewProps): ReactElement {
  // Android reads userInterfaceStyle only at mount.
  return <ThemedMap key={useTheme().isDark ? "dark" : "light"} {...props} />;
}

const styles = StyleSheet.create({
  followedDriver: { position: "absolute", margin: -MARKER_SIZE / 2, pointerEvents: "none" },
});
