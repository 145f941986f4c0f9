import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { JobStatus } from "@/api/types";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { isDrivingStatus, isFinalStatus } from "@/lib/jobStatus";
import { jobStatusLabels } from "@/lib/labels";

import { AppText } from "./AppText";
import { StatusDot } from "./StatusDot";

/** The active job's status with its live figure: "On the way · 4 min", "Charging · 14.2 kWh". */
export function ActiveJobStatus({ status }: { status: JobStatus }): ReactElement {
  const { formatEnergy, formatMinutes } = useFormatter();
  const driveTime = useAppStore(
    "guidance",
    ({ estimate }) => isDrivingStatus(status) && estimate && formatMinutes(estimate.remainingS),
  );
  const energy = useAppStore(
    "charge",
    ({ sample }) => status === "charging" && sample && formatEnergy(sample.energyWh / 1000, 1),
  );
  const hasEnded = isFinalStatus(status);
  const color = hasEnded ? "warning" : "primary";

  return (
    <View style={styles.row}>
      <StatusDot color={color} isPulsing={!hasEnded} />
      <AppText variant="calloutStrong" color={color} numberOfLines={1} style={styles.label}>
        {[jobStatusLabels[status], driveTime, energy].filter(Boolean).join(" · ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingLeft: 2 },
  label: { flex: 1 },
});
