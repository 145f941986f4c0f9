import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Job } from "@/api/types";
import { AppText } from "@/components/AppText";
import { ProgressRing } from "@/components/ProgressRing";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { getChargeProgress } from "@/lib/chargeProgress";

const MIN_LARGE_SIZE = 220;
const NO_SAMPLE = { energyWh: 0, powerW: 0, soc: null };

export function ChargeGauge({ job, size }: { job: Job; size: number }): ReactElement {
  const { formatEnergy, formatMinutes, formatNumber } = useFormatter();
  const sample = useAppStore("charge", (state) => state.sample ?? NO_SAMPLE);
  const isStopping = useAppStore("charge", (state) => state.phase === "stopping");
  const isStale = useAppStore(
    "charge",
    (state) => state.reconnectDeadline !== null && state.sample !== null,
  );
  const { fraction, remainingSeconds } = getChargeProgress(job, sample);
  // Rounded down, so that the figure reaches the target only when the meter does.
  const energy = formatNumber(Math.floor(sample.energyWh / 100) / 10, 1, 1);
  const caption = job.targetKwh === null ? "kWh delivered" : `of ${formatEnergy(job.targetKwh)}`;
  const tone = isStale || isStopping ? "warning" : "primary";
  const isLarge = size >= MIN_LARGE_SIZE;

  function getStatusText(): string | null {
    if (isStale) return "Last reading";
    if (isStopping) return "Cable still live";
    return remainingSeconds === null
      ? null
      : `${isLarge ? "About " : ""}${formatMinutes(remainingSeconds)} left`;
  }
  const statusText = getStatusText();

  return (
    <View style={styles.gauge}>
      <ProgressRing
        progress={fraction}
        size={size}
        strokeWidth={isLarge ? 16 : 12}
        tone={tone}
        label={[`${energy} ${caption}`, statusText].filter(Boolean).join(". ")}
      >
        <AppText variant={isLarge ? "figureLarge" : "figure"} maxFontSizeMultiplier={1}>
          {energy}
        </AppText>
        <AppText color="textMuted" maxFontSizeMultiplier={1.1} style={styles.caption}>
          {caption}
        </AppText>
        {statusText && (
          <AppText
            variant="calloutStrong"
            color={tone}
            maxFontSizeMultiplier={1.1}
            style={styles.status}
          >
            {statusText}
          </AppText>
        )}
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  caption: { marginTop: -spacing.xs },
  status: { marginTop: spacing.xs },
});
