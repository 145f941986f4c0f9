import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Job } from "@/api/types";
import { Button } from "@/components/Button";
import type { IconName } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { spacing } from "@/constants/layout";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { getCountLabel, getVehicleName, jobStatusLabels } from "@/lib/labels";
import { isDismissibleEntry } from "@/services/outbox/outboxService";
import type { OutboxEntry } from "@/stores/outboxStore";

interface UnsyncedJobProps {
  /** Undefined for a meter record of a job that this phone no longer holds. */
  job: Job | undefined;
  entries: OutboxEntry[];
}

export function UnsyncedJob({ job, entries }: UnsyncedJobProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel
        title={job ? getVehicleName(job) : "Earlier job"}
        detail={getCountLabel(entries.length, "update")}
      />
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </View>
  );
}

function describeEntry(entry: OutboxEntry): { title: string; icon: IconName } {
  switch (entry.kind) {
    case "status":
      return { title: jobStatusLabels[entry.body.status], icon: "flag" };
    case "sessionStart":
      return { title: "Charge started", icon: "zap" };
    case "telemetry":
      return { title: "Power readings", icon: "activity" };
    case "sessionEnd":
      return { title: "Final meter reading", icon: "file-text" };
  }
}

function EntryRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const { outbox } = useServices();
  const { formatDate, formatTime } = useFormatter();
  const retry = useAsyncAction(() => outbox.retryEntry(entry.id));
  const dismissal = useAsyncAction(() => outbox.dismissEntry(entry.id));
  const { title, icon } = describeEntry(entry);
  const createdAt = `${formatDate(entry.createdAt)}, ${formatTime(entry.createdAt)}`;

  if (entry.rejection === null)
    return (
      <ListRow
        icon={icon}
        tone="neutral"
        title={title}
        subtitle={createdAt}
        value="Waiting"
        valueColor="warning"
      />
    );
  return (
    <>
      <ListRow
        icon={icon}
        tone="danger"
        title={title}
        subtitle={createdAt}
        trailing={
          <Button
            label="Retry"
            aria-label={`Retry: ${title}`}
            variant="tinted"
            isPending={retry.isPending}
            onPress={retry.runAction}
          />
        }
      />
      <Notice
        tone="danger"
        message={
          retry.errorMessage ?? dismissal.errorMessage ?? `Rejected: ${entry.rejection.detail}`
        }
        action={
          isDismissibleEntry(entry)
            ? {
                label: "Dismiss",
                "aria-label": `Dismiss: ${title}`,
                tone: "neutral",
                onPress: dismissal.runAction,
              }
            : undefined
        }
        style={styles.rejection}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  rejection: { marginBottom: spacing.md },
});
