import { memo, type ReactElement, useMemo } from "react";

import { MapView } from "@/components/map/MapViewContext";
import type { MapViewProps } from "@/device/map";
import { useAppStore } from "@/hooks/useAppStore";
import type { Coordinate } from "@/lib/geo";

/** `lat` and `lng` locate the vehicle. */
type GuidanceMapProps = Coordinate & Pick<MapViewProps, "cameraMode" | "insets" | "onGesture">;

export const GuidanceMap = memo(function GuidanceMap({
  lat,
  lng,
  ...mapProps
}: GuidanceMapProps): ReactElement {
  const destination = useMemo(() => ({ lat, lng }), [lat, lng]);
  const driver = useAppStore("guidance", (state) => state.position);
  const route = useAppStore("guidance", (state) => state.route);
  const travelledM = useAppStore("guidance", (state) => state.progress?.travelledM ?? 0);
  const hasStraightLine = useAppStore(
    "guidance",
    ({ status }) => status === "straightLine" || status === "offRoute",
  );

  return (
    <MapView
      driver={driver}
      destination={destination}
      route={route}
      travelledM={travelledM}
      hasStraightLine={hasStraightLine}
      {...mapProps}
    />
  );
});
