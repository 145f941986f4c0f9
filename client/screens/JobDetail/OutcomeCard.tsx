import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Job } from "@/api/types";
import { AppText } from "@/components/AppText";
import { HeroCard } from "@/components/HeroCard";
import { Icon, type IconName } from "@/components/Icon";
import { spacing } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { useFormatter } from "@/hooks/useFormatter";
import { cancelReasonLabels, endReasonLabels, jobStatusLabels } from "@/lib/labels";

function getStatusAppearance({ status }: Job): { icon: IconName; color: ColorName } {
  if (status === "completed") return { icon: "check-circle", color: "heroAccent" };
  return status === "failed"
    ? { icon: "zap-off", color: "heroWarning" }
    : { icon: "x-circle", color: "onHeroMuted" };
}

function getReasonLabel({ cancelReason, session }: Job): string | null {
  if (cancelReason) return cancelReasonLabels[cancelReason];
  return session?.endReason ? endReasonLabels[session.endReason] : null;
}

export function OutcomeCard({ job }: { job: Job }): ReactElement {
  const { formatEnergy, formatMoney } = useFormatter();
  const { icon, color } = getStatusAppearance(job);
  const energy =
    Number(job.energyKwh) > 0
      ? `${formatEnergy(job.energyKwh, 3)} delivered`
      : "No energy delivered";

  return (
    <HeroCard
      accessible
      gradient={job.status === "completed" ? "green" : "navy"}
      style={styles.card}
    >
      <View style={styles.status}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant="label" color={color}>
          {jobStatusLabels[job.status]}
        </AppText>
      </View>
      <AppText variant="figure" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(job.earnings, job.currency)}
      </AppText>
      <AppText variant="callout" color="onHeroMuted" align="center">
        {[getReasonLabel(job), energy].filter(Boolean).join(" · ")}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
