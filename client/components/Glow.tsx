import { type ReactElement, useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface GlowProps {
  size: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** An absolutely positioned radial gradient. Without offsets in `style`, it follows its parent's alignment. */
export function Glow({ size, color = "heroAccent", style }: GlowProps): ReactElement {
  const stopColor = useTheme().colors[color];
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, { width: size, height: size }, style]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={stopColor} stopOpacity={0.16} />
            <Stop offset={0.5} stopColor={stopColor} stopOpacity={0.07} />
            <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: "absolute", pointerEvents: "none" },
});
