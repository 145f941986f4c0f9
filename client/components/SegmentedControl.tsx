import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import type { RadioGroupProps } from "./RadioList";
import { SpringPressable } from "./SpringPressable";

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const { colors, tints } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: tints.neutral }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? "onPrimary" : "textMuted"}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.pill },
  touchTarget: { flexGrow: 1, height: sizes.touchTarget, padding: 3 },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    overflow: "hidden",
  },
});
