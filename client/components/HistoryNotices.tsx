import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useHistoryRetry } from "@/hooks/useHistoryRetry";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getCountLabel } from "@/lib/labels";
import { countFinishedJobs } from "@/services/history/localJobs";

import { Notice } from "./Notice";

/** Says why the figures on screen may differ from the server's. `error` is that of the last refresh. */
export function HistoryNotices({ error }: { error: Error | null }): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const retryAction = useHistoryRetry();
  const pendingCount = useAppStore("outbox", (state) => countFinishedJobs(state, "pending"));
  const rejectedCount = useAppStore("outbox", (state) => countFinishedJobs(state, "rejected"));
  const offlineDetail =
    pendingCount > 0
      ? `${getCountLabel(pendingCount, "job")} will sync later.`
      : "Figures may be out of date.";

  return (
    <>
      {isOffline && <Notice icon="cloud-off" message={`You're offline. ${offlineDetail}`} />}
      {error && !isOffline && (
        <Notice
          title="Couldn't refresh"
          message="These figures may be out of date."
          action={retryAction}
        />
      )}
      {rejectedCount > 0 && (
        <Notice
          tone="danger"
          message={`${getCountLabel(rejectedCount, "job")} couldn't sync. Nothing is lost.`}
          action={{ label: "Review sync", onPress: () => navigation.navigate("Sync") }}
        />
      )}
    </>
  );
}
