import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, sizes } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: "surface" | "plain";
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  color,
  size = sizes.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        variant === "surface" && surfaceStyle,
        style,
      ]}
    >
      <View style={isDisabled && styles.disabled}>
        <Icon name={icon} size={22} color={color} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  disabled: { opacity: 0.25 },
});
