import { memo, type ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/hooks/useTheme";

export const MARKER_SIZE = 68;

const VIEW_BOX = `${-MARKER_SIZE / 2} ${-MARKER_SIZE / 2} ${MARKER_SIZE} ${MARKER_SIZE}`;

/** An arrow that points up. */
export const DriverMarker = memo(function DriverMarker(): ReactElement {
  const { map } = useTheme();
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={VIEW_BOX}>
      <Circle r={33} fill={map.route} fillOpacity={0.22} />
      <Circle r={21} fill={map.driver} />
      <Path
        d="M0 -12.5L9.5 11L0 6L-9.5 11Z"
        fill={map.driverArrow}
        stroke={map.driverArrow}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

export const VehicleMarker = memo(function VehicleMarker(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox={VIEW_BOX}>
      <Circle r={33} fill={colors.primary} fillOpacity={0.22} />
      <Circle r={20} fill={colors.primary} />
      <Path
        d="M2.5 -11.5L-8 2H-1L-2.5 11.5L8 -2H1Z"
        fill={colors.onPrimary}
        stroke={colors.onPrimary}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
