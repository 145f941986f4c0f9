import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { radii, spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

export interface CardProps extends ViewProps {
  /** For a card on a sheet, which has the surface colour itself. */
  isRaised?: boolean;
}

export function Card({ isRaised = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isRaised ? colors.surfaceRaised : colors.surface;
  return (
    <View
      style={[styles.card, { backgroundColor, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
