import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { radii, spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import { getCountLabel } from "@/lib/labels";

import type { LabelledBar } from "./period";

interface BarSummaryProps {
  bar: LabelledBar;
  /** Whether the bar has the period's highest earnings. */
  isBest: boolean;
  onOpen?: () => void;
}

/** The exact figures of the selected bar. */
export function BarSummary({
  bar: { name, totals },
  isBest,
  onOpen,
}: BarSummaryProps): ReactElement {
  const { colors } = useTheme();
  const { formatEnergy, formatMoney } = useFormatter();
  const detail = `${getCountLabel(totals.jobCount, "job")} · ${formatEnergy(totals.energyKwh)}`;
  const earnings = formatMoney(totals.earnings, totals.currency);
  const containerProps = {
    "aria-label": `${name}, ${detail}, ${earnings}${isBest ? ", your best" : ""}`,
    style: [styles.summary, { backgroundColor: colors.surfaceRaised }],
  };
  const content = (
    <>
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText variant="calloutStrong">{name}</AppText>
          {isBest && (
            <AppText variant="label" color="primary">
              Best
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{earnings}</AppText>
    </>
  );

  if (!onOpen)
    return (
      <View accessible {...containerProps}>
        {content}
      </View>
    );
  return (
    <SpringPressable accessibilityHint="Opens this day" onPress={onOpen} {...containerProps}>
      {content}
      <Icon name="chevron-right" size={18} color="textMuted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
  title: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.sm },
});
