import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { radii, sizes, spacing } from "@/constants/layout";
import {
  applyOpacity,
  type ColorName,
  type Theme,
  type Tone,
  toneColorNames,
} from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

type ButtonVariant = "filled" | "outline" | "tinted" | "text";

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: "large" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  "aria-label"?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_TONES: Record<ButtonVariant, Tone> = {
  filled: "primary",
  outline: "neutral",
  tinted: "info",
  text: "info",
};

function getAppearance(
  { colors, tints }: Theme,
  variant: ButtonVariant,
  tone: Tone,
  isDisabled: boolean,
): { contentColor: ColorName; containerStyle?: ViewStyle } {
  if (isDisabled) {
    return {
      contentColor: "textMuted",
      containerStyle: variant === "text" ? undefined : { backgroundColor: tints.neutral },
    };
  }
  const colorName = toneColorNames[tone];
  const color = colors[colorName];
  switch (variant) {
    case "filled":
      return {
        contentColor: "onPrimary",
        containerStyle: {
          backgroundColor: color,
          boxShadow: `0 6px 20px ${applyOpacity(color, 0.22)}`,
        },
      };
    case "outline":
      return tone === "neutral"
        ? {
            contentColor: "textPrimary",
            containerStyle: { borderWidth: 1, borderColor: applyOpacity(color, 0.4) },
          }
        : { contentColor: colorName, containerStyle: { borderWidth: 1, borderColor: color } };
    case "tinted":
      return { contentColor: colorName, containerStyle: { backgroundColor: tints[tone] } };
    case "text":
      return { contentColor: colorName };
  }
}

export function Button({
  label,
  onPress,
  variant = "filled",
  tone = DEFAULT_TONES[variant],
  size = variant === "filled" || variant === "outline" ? "large" : "small",
  icon,
  isDisabled = false,
  isPending = false,
  "aria-label": accessibleName = label,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { contentColor, containerStyle } = getAppearance(theme, variant, tone, isDisabled);
  const isProminent = size === "large" && variant === "filled";

  return (
    <SpringPressable
      aria-label={accessibleName}
      aria-busy={isPending}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isPending}
      haptic={isProminent ? "impact" : "selection"}
      onPress={onPress}
      style={[styles.button, styles[size], containerStyle, style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={theme.colors[contentColor]} />}
      {icon && !isPending && (
        <Icon name={icon} size={size === "large" ? 20 : 16} color={contentColor} />
      )}
      <AppText
        variant={isProminent ? "subheading" : "bodyStrong"}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
