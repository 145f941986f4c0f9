import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/layout";
import { type Tone, toneColorNames } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { clampProgress, getProgressAccessibilityProps } from "./progress";

interface ProgressBarProps {
  /** 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = "primary" }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const fraction = clampProgress(progress);
  return (
    <View
      {...getProgressAccessibilityProps(label, fraction)}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: colors[toneColorNames[tone]] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: "hidden" },
});
