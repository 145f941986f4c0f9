import type { ReactElement } from "react";

import { useHistoryRetry } from "@/hooks/useHistoryRetry";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getErrorMessage } from "@/lib/errorMessages";

import { EmptyState } from "./EmptyState";

interface LoadFailureProps {
  /** What failed to load, such as "Earnings". */
  subject: string;
  error: Error;
}

/** Replaces content of which the phone has no copy. */
export function LoadFailure({ subject, error }: LoadFailureProps): ReactElement {
  const retryAction = useHistoryRetry();
  return useIsOffline() ? (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title="Not saved on your phone"
      message="This will load when you're back online."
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
