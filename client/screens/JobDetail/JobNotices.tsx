import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Job } from "@/api/types";
import { Notice } from "@/components/Notice";
import { useAppStore } from "@/hooks/useAppStore";
import { useHistoryRetry } from "@/hooks/useHistoryRetry";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getSyncStatus } from "@/services/history/localJobs";

interface JobNoticesProps {
  job: Job;
  /** The job's events, telemetry and adjustments failed to load. */
  isIncomplete: boolean;
}

export function JobNotices({ job, isIncomplete }: JobNoticesProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const retryAction = useHistoryRetry();
  const syncStatus = useAppStore("outbox", (state) => getSyncStatus(state.entries, job.id));

  return (
    <>
      {syncStatus === "pending" && (
        <Notice
          icon="upload-cloud"
          title="Pending sync"
          message="This job is saved on your phone and already counts in your totals."
        />
      )}
      {syncStatus === "rejected" && (
        <Notice
          tone="danger"
          title="Sync rejected"
          message="Part of this job is only on your phone, so its pay isn't confirmed."
          action={{ label: "Review sync", onPress: () => navigation.navigate("Sync") }}
        />
      )}
      {job.isFlagged && (
        <Notice
          tone="info"
          icon="flag"
          title="Under review"
          message="Dispatch is checking this job. Its pay may change."
        />
      )}
      {isIncomplete && syncStatus === "synced" && (
        <Notice
          icon={isOffline ? "cloud-off" : undefined}
          title={isOffline ? "You're offline" : "Some details didn't load"}
          message="The power curve and parts of the timeline are missing."
          action={isOffline ? undefined : retryAction}
        />
      )}
    </>
  );
}
