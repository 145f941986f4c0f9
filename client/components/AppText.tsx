import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/theme";
import { type TextVariant, typography } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

/** Larger variants scale less, but none becomes smaller than body text at 200%. */
function getMaxFontScale(variant: TextVariant): number {
  if (variant === "heading") return 1.5;
  return typography[variant].fontSize > typography.heading.fontSize ? 1.2 : 2;
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"] },
});
