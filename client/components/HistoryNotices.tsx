import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { getErrorMessage } from "@/lib/errorMessages";
import { getCountLabel } from "@/lib/labels";
import { countFinishedJobs } from "@/services/history/localJobs";

import type { ButtonProps } from "./Button";
import { EmptyState } from "./EmptyState";
import { Notice } from "./Notice";

export function useIsOffline(): boolean {
  return useAppStore("connection", (state) => state.status === "offline");
}

export function useRetryAction(): ButtonProps {
  const { history } = useServices();
  return { label: "Try again", onPress: () => void history.refreshHistory() };
}

/** Says why the figures on screen may differ from the server's. `error` is that of the last refresh. */
export function HistoryNotices({ error }: { error: Error | null }): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const retryAction = useRetryAction();
  const pendingCount = useAppStore("outbox", (state) => countFinishedJobs(state, "pending"));
  const rejectedCount = useAppStore("outbox", (state) => countFinishedJobs(state, "rejected"));
  const offlineDetail =
    pendingCount > 0
      ? `${getCountLabel(pendingCount, "job")} will sync later.`
      : "Showing saved jobs.";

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

interface LoadFailureProps {
  /** What failed to load, such as "Earnings". */
  subject: string;
  error: Error;
}

/** Replaces content of which the phone has no copy. */
export function LoadFailure({ subject, error }: LoadFailureProps): ReactElement {
  const retryAction = useRetryAction();
  return useIsOffline() ? (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title="You're offline"
      message="This isn't saved on your phone. It will load when you're back online."
      action={retryAction}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={`${subject} didn't load`}
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
}
