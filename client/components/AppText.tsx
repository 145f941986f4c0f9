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

export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= typography.heading.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.2 : 2}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"] },
});
