import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";
import type { ColorName, Tone } from "@/constants/theme";
import { useHasLargeText } from "@/hooks/useHasLargeText";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { SpringPressable } from "./SpringPressable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  tileSize?: number;
  /** Short text at the end of the row. With large text it moves under the titles, as `trailing` does. */
  value?: string;
  valueColor?: ColorName;
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  /** The accessible name of a pressable row. The default joins `title`, `subtitle` and `value`. */
  "aria-label"?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor = "textMuted",
  icon,
  tone,
  tileSize = subtitle ? 40 : 32,
  value,
  valueColor = "textMuted",
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  "aria-label": accessibleName = [title, subtitle, value].filter(Boolean).join(", "),
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const details = (
    <>
      {value ? (
        <AppText variant="callout" color={valueColor} style={!hasLargeText && styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} size={tileSize} />}
      <View style={styles.titles}>
        <AppText
          variant={subtitle ? "bodyStrong" : "body"}
          numberOfLines={hasLargeText ? undefined : 3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && <View style={styles.stackedDetails}>{details}</View>}
      </View>
      {!hasLargeText && details}
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </>
  );

  const rowStyle = [styles.row, !subtitle && styles.singleLineRow];
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <SpringPressable aria-label={accessibleName} onPress={onPress} style={rowStyle}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  singleLineRow: { minHeight: 52, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  value: { maxWidth: "45%", textAlign: "right" },
  stackedDetails: { alignItems: "flex-start" },
});
