import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { CallDispatchButton } from "@/components/CallDispatchButton";
import { EmptyState } from "@/components/EmptyState";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { sizes, spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useServices } from "@/hooks/useServices";
import type { RootScreenProps } from "@/navigation/types";

import { UnsyncedJob } from "./UnsyncedJob";

export function SyncScreen({ navigation }: RootScreenProps<"Sync">): ReactElement {
  const { outbox, realtime } = useServices();
  const { entries, unsyncedJobs } = useAppStore("outbox", (state) => state);
  const isOffline = useIsOffline();
  const sync = useAsyncAction(() => {
    if (isOffline) realtime.reconnect();
    return outbox.flushOutbox();
  });
  const header = <ScreenHeader title="Sync" onBack={navigation.goBack} />;

  if (entries.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="check-circle"
          tone="primary"
          title="Everything is synced"
          message="Work you do offline waits here until it can be sent."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        <>
          <ErrorNotice message={sync.errorMessage} />
          {entries.some((entry) => !entry.rejection) && (
            <Button
              label="Sync now"
              icon="refresh-cw"
              isPending={sync.isPending}
              onPress={sync.runAction}
            />
          )}
          {entries.some((entry) => entry.rejection) && <CallDispatchButton icon="phone" />}
        </>
      }
    >
      <FlatList
        data={[...new Set(entries.map((entry) => entry.jobId))]}
        keyExtractor={(jobId) => jobId}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          isOffline ? (
            <Notice
              icon="cloud-off"
              message="You're offline. These updates are saved on your phone and will sync later."
            />
          ) : (
            <Notice
              tone="info"
              icon="upload-cloud"
              message="These updates stay on your phone until dispatch has them."
            />
          )
        }
        renderItem={({ item: jobId }) => (
          <UnsyncedJob
            job={unsyncedJobs[jobId]}
            entries={entries.filter((entry) => entry.jobId === jobId)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
});
