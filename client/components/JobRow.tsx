import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { type Tone, toneColorNames } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { Formatter } from "@/lib/format";
import { type FinishedJob, getChargeSeconds } from "@/lib/history/jobList";
import { cancelReasonLabels, getVehicleName, jobStatusLabels } from "@/lib/labels";
import { getSyncStatus, type SyncStatus } from "@/services/history/localJobs";

import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface RowAppearance {
  icon: IconName;
  tone: Tone;
  subtitle: string;
}

function getCancellationLabel({ cancelReason }: FinishedJob): string {
  if (cancelReason === null) return jobStatusLabels.cancelled;
  const reason = cancelReasonLabels[cancelReason];
  return reason.startsWith(jobStatusLabels.cancelled)
    ? reason
    : `${jobStatusLabels.cancelled} · ${reason}`;
}

function getRowAppearance(
  job: FinishedJob,
  syncStatus: SyncStatus,
  formatter: Formatter,
): RowAppearance {
  if (syncStatus === "rejected")
    return { icon: "alert-circle", tone: "danger", subtitle: "Sync rejected" };
  if (syncStatus === "pending")
    return { icon: "upload-cloud", tone: "warning", subtitle: "Pending sync" };

  const time = formatter.formatTime(job.endedAt);
  if (job.isFlagged) return { icon: "flag", tone: "info", subtitle: `${time} · Under review` };
  if (job.status === "cancelled")
    return { icon: "x", tone: "neutral", subtitle: getCancellationLabel(job) };
  if (job.status === "failed")
    return { icon: "zap-off", tone: "danger", subtitle: `${time} · ${jobStatusLabels.failed}` };
  const chargeSeconds = job.session && getChargeSeconds(job.session);
  const subtitle =
    chargeSeconds === null ? time : `${time} · ${formatter.formatMinutes(chargeSeconds)}`;
  return { icon: "zap", tone: "primary", subtitle };
}

/** A finished job in a list. It opens the job's detail. */
export const JobRow = memo(function JobRow({ job }: { job: FinishedJob }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const align = useHasLargeText() ? "left" : "right";
  const syncStatus = useAppStore("outbox", (state) => getSyncStatus(state.entries, job.id));
  const { icon, tone, subtitle } = getRowAppearance(job, syncStatus, formatter);
  const title = getVehicleName(job);
  const isPaid = job.status !== "cancelled" || Number(job.earnings) !== 0;
  const earnings = formatter.formatMoney(job.earnings, job.currency);
  const energy = formatter.formatEnergy(job.energyKwh);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      subtitleColor={tone === "primary" ? "textMuted" : toneColorNames[tone]}
      aria-label={`${title}, ${subtitle}, ${isPaid ? `${earnings}, ${energy}` : "no earnings"}`}
      hasChevron={false}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
      trailing={
        isPaid ? (
          <View>
            <AppText variant="bodyStrong" align={align}>
              {earnings}
            </AppText>
            <AppText variant="caption" color="textMuted" align={align}>
              {energy}
            </AppText>
          </View>
        ) : (
          <AppText variant="bodyStrong" color="textMuted">
            –
          </AppText>
        )
      }
    />
  );
});
