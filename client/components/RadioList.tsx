import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ListCard } from "./ListCard";
import { SpringPressable } from "./SpringPressable";

export interface RadioOption<Value extends string> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface RadioGroupProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <ListCard isRaised role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.row}
          >
            {option.icon && (
              <IconTile icon={option.icon} size={32} tone={isSelected ? "primary" : "neutral"} />
            )}
            <AppText variant={isSelected ? "bodyStrong" : "body"} style={styles.label}>
              {option.label}
            </AppText>
            <Icon
              name={isSelected ? "check-circle" : "circle"}
              color={isSelected ? "primary" : "textMuted"}
            />
          </SpringPressable>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
