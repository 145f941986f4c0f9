import { type ReactElement, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MapSheet } from "@/components/map/MapSheet";
import { sizes, spacing } from "@/constants/layout";
import type { CameraMode } from "@/device/map";
import { useAppStore } from "@/hooks/useAppStore";

import { CancelledSheet } from "./CancelledSheet";
import { GuidanceAlerts } from "./GuidanceAlerts";
import { GuidanceMap } from "./GuidanceMap";
import { ManeuverBanner } from "./ManeuverBanner";
import { MapControls } from "./MapControls";
import { TripSheet } from "./TripSheet";

// Typical heights, used until the first layout so that the camera starts near its position.
const INITIAL_BANNER_HEIGHT = 132;
const INITIAL_SHEET_HEIGHT = 280;

/** It reads nothing that changes with a location fix; its children select what they show. */
export function NavigationScreen(): ReactElement | null {
  const job = useAppStore("job", (state) => state.job);
  const bannerTop = useSafeAreaInsets().top + spacing.sm;
  const [cameraMode, setCameraMode] = useState<CameraMode>("follow");
  const releaseCamera = useCallback(() => setCameraMode("free"), []);
  const [bannerHeight, setBannerHeight] = useState(INITIAL_BANNER_HEIGHT);
  const [sheetHeight, setSheetHeight] = useState(INITIAL_SHEET_HEIGHT);
  const insets = useMemo(
    () => ({ top: bannerTop + bannerHeight, bottom: sheetHeight }),
    [bannerTop, bannerHeight, sheetHeight],
  );
  if (job === null) return null;

  const isCancelled = job.status === "cancelled";
  return (
    <View style={styles.screen}>
      <GuidanceMap
        lat={job.lat}
        lng={job.lng}
        cameraMode={cameraMode}
        insets={insets}
        onGesture={releaseCamera}
      />
      <View
        style={[styles.column, { marginTop: bannerTop }]}
        onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
      >
        <ManeuverBanner />
      </View>
      <View style={[styles.column, styles.mapArea]}>
        {!isCancelled && (
          <>
            <GuidanceAlerts />
            <MapControls cameraMode={cameraMode} onCameraModeChange={setCameraMode} />
          </>
        )}
      </View>
      <MapSheet onHeightChange={setSheetHeight}>
        {isCancelled ? <CancelledSheet job={job} /> : <TripSheet job={job} />}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none",
  },
  // The bottom padding keeps the controls clear of the map's credits.
  mapArea: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxxl,
  },
});
