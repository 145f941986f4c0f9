import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";
import type { Tone } from "@/constants/theme";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** Replaces content that is empty or failed to load. It grows to fill its parent. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "info",
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button variant="tinted" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.sm, width: "100%", maxWidth: 320 },
});
