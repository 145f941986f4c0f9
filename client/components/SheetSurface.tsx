import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, sizes, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** A panel with rounded top corners that clears the home bar. On its own it is the non-modal sheet over a map. */
export function SheetSurface({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
  return (
    <View
      style={[
        styles.sheet,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    boxShadow: "0 -8px 28px rgba(0, 0, 0, 0.18)",
  },
});
