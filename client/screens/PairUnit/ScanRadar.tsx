import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { Icon, type IconName } from "@/components/Icon";
import { radii } from "@/constants/layout";
import { applyOpacity } from "@/constants/theme";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { usePulse } from "@/hooks/usePulse";
import { useTheme } from "@/hooks/useTheme";

const RING_SCALES = [1, 0.78, 0.56];
const CENTER_SCALE = 0.38;

export interface ScanRadarProps {
  icon: IconName;
  tone: "info" | "warning" | "danger";
  isPulsing: boolean;
}

export function ScanRadar({ icon, tone, isPulsing }: ScanRadarProps): ReactElement {
  const color = useTheme().colors[tone];
  const size = useIsShortScreen() ? 104 : 196;
  const pulse = usePulse(isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 - 0.12 * pulse.get() }] }));
  const ringColors = {
    backgroundColor: applyOpacity(color, 0.05),
    borderColor: applyOpacity(color, 0.2),
  };

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {RING_SCALES.map((scale) => (
        <Animated.View
          key={scale}
          style={[
            styles.circle,
            styles.ring,
            ringColors,
            { width: size * scale, height: size * scale },
            pulseStyle,
          ]}
        />
      ))}
      <View
        style={[
          styles.circle,
          { backgroundColor: color, width: size * CENTER_SCALE, height: size * CENTER_SCALE },
        ]}
      >
        <Icon name={icon} size={(size * CENTER_SCALE) / 2} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", borderWidth: 1 },
});
