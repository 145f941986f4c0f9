import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "@/constants/layout";
import { type Tone, toneColorNames } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { StatusDot } from "./StatusDot";

interface StatusPillProps {
  label: string;
  tone?: Tone;
  /** Replaces the dot. */
  icon?: IconName;
}

export function StatusPill({ label, tone = "primary", icon }: StatusPillProps): ReactElement {
  const { tints } = useTheme();
  const color = toneColorNames[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : <StatusDot color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
