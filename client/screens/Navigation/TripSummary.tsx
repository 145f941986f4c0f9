import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Skeleton } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";

/** The remaining time and distance, and the time of arrival. It renders only when their rounded text changes. */
export const TripSummary = memo(function TripSummary(): ReactElement {
  const { formatDistance, formatMinutes, formatTime } = useFormatter();
  const durationText = useAppStore(
    "guidance",
    ({ estimate }) => estimate && formatMinutes(estimate.remainingS),
  );
  const detailText = useAppStore(
    "guidance",
    ({ estimate }) =>
      estimate &&
      `${formatDistance(estimate.remainingM)} · arrive ${formatTime(estimate.arrivalAt)}`,
  );

  if (durationText === null) {
    return (
      <View
        accessible
        aria-label="Estimating the time of arrival"
        style={[styles.summary, styles.skeleton]}
      >
        <Skeleton width={88} height={28} />
        <Skeleton width={160} height={18} />
      </View>
    );
  }
  return (
    <View accessible style={styles.summary}>
      <AppText variant="title" color="primary">
        {durationText}
      </AppText>
      <AppText variant="callout" color="textMuted">
        {detailText}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1 },
  skeleton: { gap: spacing.sm },
});
