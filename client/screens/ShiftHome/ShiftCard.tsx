import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Job } from "@/api/types";
import { AppText } from "@/components/AppText";
import { HeroCard, type HeroGradient } from "@/components/HeroCard";
import { Skeleton } from "@/components/Skeleton";
import { StatusDot } from "@/components/StatusDot";
import { Switch } from "@/components/Switch";
import { spacing } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import type { AvailabilityStatus } from "@/lib/availability";
import { formatEarnings } from "@/lib/history/totals";

import type { TotalsProps } from "./TodayTiles";
import { useAvailability } from "./useAvailability";

const STATUS_LABELS: Record<AvailabilityStatus, string> = {
  waiting: "Waiting for requests",
  onJob: "No requests: on a job",
  offShift: "Not receiving requests",
  connecting: "Connecting…",
  offline: "Offline – not receiving jobs",
  suspended: "No requests: account suspended",
  signInExpired: "No requests: sign-in expired",
  chargeRejected: "No requests: a charge didn't sync",
  noUnit: "No requests: no unit paired",
  locationDenied: "No requests: location not allowed",
  locationApproximate: "No requests: location not precise",
  locationDisabled: "No requests: location is off",
  unitLow: "No requests: unit battery low",
  noFix: "Finding your location…",
  outsideZone: "No requests: outside your zone",
};

/** Every shift begins with `connecting` or `noFix`, so neither is shown as a problem. */
function getOnShiftGradient(status: AvailabilityStatus): HeroGradient {
  if (status === "connecting" || status === "noFix") return "navy";
  return status === "waiting" || status === "onJob" ? "green" : "amber";
}

function getDotColor(status: AvailabilityStatus): ColorName {
  if (status === "offShift") return "onHeroMuted";
  return status === "waiting" || status === "onJob" ? "heroAccent" : "heroWarning";
}

export function ShiftCard({
  totals,
  jobs,
  isLoading,
}: TotalsProps & { jobs: Job[] }): ReactElement {
  const { shift } = useServices();
  const formatter = useFormatter();
  const { status } = useAvailability();
  const isOnShift = useAppStore("shift", (state) => state.isOnShift);
  const isChanging = useAppStore("shift", (state) => state.isChanging);
  const [earnings, ...otherEarnings] = totals
    ? formatEarnings(jobs, totals.currency, formatter)
    : ["–"];
  useAnnouncement(isOnShift ? STATUS_LABELS[status] : null);

  return (
    <HeroCard gradient={isOnShift ? getOnShiftGradient(status) : "navy"} style={styles.card}>
      <View style={styles.shiftRow}>
        <View style={styles.fill}>
          <AppText variant="heading" color="onHero">
            {isOnShift ? "You're on shift" : "You're off shift"}
          </AppText>
          <View accessible aria-live="polite" style={styles.statusRow}>
            <StatusDot color={getDotColor(status)} isPulsing={status === "waiting"} />
            <AppText variant="callout" color="onHeroMuted" style={styles.fill}>
              {STATUS_LABELS[status]}
            </AppText>
          </View>
        </View>
        <Switch
          label="On shift"
          variant="hero"
          isOn={isOnShift}
          isPending={isChanging}
          onChange={(isOn) => (isOn ? shift.startShift() : shift.endShift())}
        />
      </View>
      <View accessible aria-busy={isLoading}>
        <AppText variant="label" color="onHeroMuted">
          Earned today
        </AppText>
        {isLoading ? (
          <Skeleton width={160} height={44} color="onHero" style={styles.skeleton} />
        ) : (
          <AppText variant="figure" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {earnings}
          </AppText>
        )}
        {otherEarnings.map((amount) => (
          <AppText key={amount} variant="calloutStrong" color="onHero">
            plus {amount}
          </AppText>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxl, paddingBottom: spacing.lg },
  fill: { flex: 1 },
  shiftRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  statusRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: 2,
    paddingLeft: 2,
  },
  skeleton: { marginVertical: 6 },
});
