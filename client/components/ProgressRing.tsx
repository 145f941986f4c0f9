import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { type Tone, toneColorNames } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { clampProgress, getProgressAccessibilityProps } from "./progress";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  size: number;
  /** The accessible name. Screen readers read it in place of `children`. */
  label: string;
  strokeWidth?: number;
  tone?: Tone;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  label,
  strokeWidth = 16,
  tone = "primary",
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const fraction = clampProgress(progress);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  const animatedFraction = useDerivedValue(() => withTiming(fraction, { duration: 400 }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.rotation]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.border} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[toneColorNames[tone]]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  rotation: { transform: [{ rotate: "-90deg" }] },
});
