import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { radii, spacing } from "@/constants/layout";
import { type Tone, toneColorNames } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** The button that fixes the problem. */
  action?: ButtonProps;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: "check-circle",
  info: "info",
  warning: "alert-triangle",
  danger: "alert-circle",
  neutral: "info",
};

export function Notice({
  message,
  title,
  tone = "warning",
  icon = DEFAULT_ICONS[tone],
  action,
  trailing,
  style,
}: NoticeProps): ReactElement {
  const { tints } = useTheme();
  const isAlert = tone === "danger" || tone === "warning";
  useAnnouncement(isAlert ? (title ?? message) : null);

  return (
    <View style={[styles.notice, { backgroundColor: tints[tone] }, style]}>
      <Icon name={icon} color={toneColorNames[tone]} />
      <View style={styles.body}>
        <View accessible role={isAlert ? "alert" : undefined} aria-live="polite">
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText variant="callout" color={title ? "textMuted" : "textPrimary"}>
            {message}
          </AppText>
        </View>
        {action && (
          <Button variant="outline" size="small" tone={tone} style={styles.action} {...action} />
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  body: { flex: 1, gap: spacing.sm },
  action: { alignSelf: "flex-start" },
});
