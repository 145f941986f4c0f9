import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { radii, sizes, spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconButton } from "./IconButton";

export interface TextFieldProps extends Omit<
  TextInputProps,
  "style" | "secureTextEntry" | "onFocus" | "onBlur"
> {
  label: string;
  icon: IconName;
  error?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  error,
  isPassword = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        <Icon name={icon} color={error ? "danger" : "textMuted"} />
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={isDark ? "dark" : "light"}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.textPrimary }]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            color="textMuted"
            icon={isRevealed ? "eye-off" : "eye"}
            label={isRevealed ? "Hide password" : "Show password"}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <AppText variant="callout" color="danger">
            {error}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
