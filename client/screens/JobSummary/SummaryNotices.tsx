import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { ChargeSession, Job } from "@/api/types";
import { Notice } from "@/components/Notice";
import { useAppStore } from "@/hooks/useAppStore";
import { faultLabels } from "@/lib/faultLabels";

export function FailureNotice({ session }: { session: ChargeSession }): ReactElement | null {
  const fault = useAppStore("charge", (state) => faultLabels[state.fault ?? "internal"]);
  if (session.endReason === "fault")
    return <Notice tone="danger" title={fault.cause} message={fault.advice} />;
  if (session.endReason !== "link_lost") return null;
  return session.isSigned ? (
    <Notice
      tone="primary"
      title="Your unit confirmed the stop"
      message="These figures are from its final meter reading."
    />
  ) : (
    <Notice
      title="Check that charging has stopped"
      message="Your pay updates to the final meter reading when your unit reconnects."
    />
  );
}

export function SyncNotice({ job }: { job: Job }): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useAppStore("connection", (state) => state.status === "online");
  const unsentEnd = useAppStore("outbox", ({ entries }) =>
    entries.find((entry) => entry.jobId === job.id && entry.kind === "sessionEnd"),
  );

  if (unsentEnd?.rejection) {
    return (
      <Notice
        tone="danger"
        message="This charge is saved on your phone but couldn't sync."
        action={{ label: "Review sync", onPress: () => navigation.navigate("Sync") }}
      />
    );
  }
  if (unsentEnd && isOnline)
    return <Notice tone="info" icon="upload-cloud" message="Saved on your phone. Syncing now." />;
  // A failed job has no further write once its end is delivered.
  if (!isOnline && (unsentEnd || job.status !== "failed"))
    return (
      <Notice
        icon="cloud-off"
        message="You're offline. This job is saved on your phone and will sync later."
      />
    );
  if (job.isFlagged && job.session?.isSigned)
    return <Notice tone="info" icon="flag" message="Dispatch will review this meter reading." />;
  return job.status === "failed" ? null : (
    <Notice tone="info" icon="bell" message="The customer has been notified." />
  );
}
