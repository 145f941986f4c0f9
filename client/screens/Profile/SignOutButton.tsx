import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { getCountLabel } from "@/lib/labels";

import { ConfirmedActionButton } from "./ConfirmedActionButton";

export function SignOutButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { auth } = useServices();
  const isOnShift = useAppStore("shift", (state) => state.isOnShift);
  const unsyncedJobCount = useAppStore(
    "outbox",
    (state) => new Set(state.entries.map((entry) => entry.jobId)).size,
  );
  const message = isOnShift
    ? "This ends your shift, and you stop receiving requests."
    : "You need your email and password to sign in again.";

  return (
    <ConfirmedActionButton
      button={{ label: "Sign out", variant: "text", tone: "danger", icon: "log-out", isDisabled }}
      dialog={{ icon: "log-out", title: "Sign out?", message }}
      action={() => auth.signOut()}
    >
      {unsyncedJobCount > 0 && (
        <Notice
          icon="upload-cloud"
          title={`${getCountLabel(unsyncedJobCount, "job")} not synced yet`}
          message="Your work stays on this phone, but it can't be paid until you sign in here again."
        />
      )}
    </ConfirmedActionButton>
  );
}
