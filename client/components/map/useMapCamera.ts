import { useEffect, useMemo, useRef, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { Easing, type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CameraMode } from "@/device/map";
import { getTurnAngle } from "@/lib/heading";
import {
  type Camera,
  convertToScreenOffset,
  FOLLOW_DURATION_MS,
  getAnchor,
  MODE_CHANGE_DURATION_MS,
  panCamera,
  type Viewport,
  zoomCamera,
} from "@/lib/map/camera";
import type { Point } from "@/lib/map/projection";
import { type Scene, SCENE_MARGIN, updateScene } from "@/lib/map/scene";

/** During a gesture, React state updates only after the camera has moved or zoomed this much. */
const REPORT_DISTANCE = SCENE_MARGIN / 2;
const REPORT_ZOOM_DIFFERENCE = 0.75;

interface MapCameraOptions {
  /** Ignored in the `free` mode. */
  target: Camera;
  mode: CameraMode;
  viewport: Viewport;
  onGesture?: () => void;
}

interface MapCamera {
  camera: SharedValue<Camera>;
  anchor: SharedValue<Point>;
  scene: Scene;
  gesture: ComposedGesture;
}

/** Animates the camera on the UI thread, and tells React only which scene to draw. */
export function useMapCamera({ target, mode, viewport, onGesture }: MapCameraOptions): MapCamera {
  const { x: anchorX, y: anchorY } = getAnchor(viewport);
  const anchor = useSharedValue<Point>({ x: anchorX, y: anchorY });
  useEffect(() => {
    anchor.set(withTiming({ x: anchorX, y: anchorY }, { duration: MODE_CHANGE_DURATION_MS }));
  }, [anchor, anchorX, anchorY]);

  const camera = useSharedValue(target);
  const lastMove = useRef({ mode, bearing: target.bearing });
  const { x, y, zoom, bearing } = target;
  useEffect(() => {
    const isFollowing = mode === "follow" && lastMove.current.mode === "follow";
    lastMove.current.mode = mode;
    if (mode === "free") return;
    // The bearing is unwrapped so that 359 to 1 degrees turns by 2 degrees, not by 358.
    lastMove.current.bearing += getTurnAngle(lastMove.current.bearing, bearing);
    const timing = isFollowing
      ? { duration: FOLLOW_DURATION_MS, easing: Easing.linear }
      : { duration: MODE_CHANGE_DURATION_MS };
    camera.set(withTiming({ x, y, zoom, bearing: lastMove.current.bearing }, timing));
  }, [camera, mode, x, y, zoom, bearing]);

  const [gestureCamera, setGestureCamera] = useState(target);
  const reportedCamera = useSharedValue(target);
  const gesture = useMemo(() => {
    const reportCamera = () => {
      "worklet";
      reportedCamera.set(camera.get());
      scheduleOnRN(setGestureCamera, { ...camera.get() });
    };
    const startGesture = () => {
      "worklet";
      reportCamera();
      if (onGesture) scheduleOnRN(onGesture);
    };
    const moveCamera = (moved: Camera) => {
      "worklet";
      camera.set(moved);
      const offset = convertToScreenOffset(moved, reportedCamera.get());
      const zoomDifference = Math.abs(moved.zoom - reportedCamera.get().zoom);
      if (
        Math.hypot(offset.x, offset.y) > REPORT_DISTANCE ||
        zoomDifference > REPORT_ZOOM_DIFFERENCE
      )
        reportCamera();
    };

    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .enabled(onGesture !== undefined)
      .averageTouches(true)
      .onStart(startGesture)
      .onChange(({ changeX, changeY }) =>
        moveCamera(panCamera(camera.get(), { x: changeX, y: changeY })),
      )
      .onEnd(reportCamera);
    const pinch = Gesture.Pinch()
      .withTestId("map-pinch")
      .enabled(onGesture !== undefined)
      .onStart(startGesture)
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX - anchor.get().x, y: focalY - anchor.get().y };
        moveCamera(zoomCamera(camera.get(), scaleChange, focus));
      })
      .onEnd(reportCamera);
    return Gesture.Simultaneous(pan, pinch);
  }, [anchor, camera, reportedCamera, onGesture]);

  const [previousScene, setPreviousScene] = useState<Scene | null>(null);
  const scene = updateScene(previousScene, mode === "free" ? gestureCamera : target, viewport);
  if (scene !== previousScene) setPreviousScene(scene);

  return { camera, anchor, scene, gesture };
}
