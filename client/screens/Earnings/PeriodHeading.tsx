import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import type { PeriodTotals } from "@/hooks/usePeriodTotals";
import { getDateRangeLabel, getDayLabel } from "@/lib/history/dateLabels";
import { formatEarnings } from "@/lib/history/totals";

import type { Period } from "./period";

interface PeriodHeadingProps extends PeriodTotals {
  period: Period;
  today: string;
}

export function PeriodHeading({
  period,
  today,
  totals,
  jobs,
  error,
}: PeriodHeadingProps): ReactElement {
  const formatter = useFormatter();
  const name =
    period.kind === "week"
      ? getDateRangeLabel(period, today, formatter)
      : getDayLabel(period.startDate, today, formatter);
  const amounts = totals ? formatEarnings(jobs, totals.currency, formatter) : [];

  return (
    <View
      accessible
      aria-live="polite"
      aria-label={`Earnings, ${name}: ${amounts.join(" plus ") || "not loaded"}`}
      style={styles.heading}
    >
      <AppText variant="callout" color="textMuted" align="center">
        {name}
      </AppText>
      {totals || error ? (
        <AppText variant="figureSmall" numberOfLines={1} adjustsFontSizeToFit>
          {amounts.at(0) ?? "–"}
        </AppText>
      ) : (
        <Skeleton width={140} height={30} style={styles.skeleton} />
      )}
      {amounts.slice(1).map((amount) => (
        <AppText key={amount} variant="calloutStrong">
          plus {amount}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: "stretch", alignItems: "center" },
  skeleton: { marginVertical: spacing.sm },
});
