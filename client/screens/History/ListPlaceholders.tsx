import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import { LoadFailure } from "@/components/LoadFailure";
import { Notice } from "@/components/Notice";
import { Skeleton, SkeletonList } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";
import { useHistoryRetry } from "@/hooks/useHistoryRetry";
import { useIsOffline } from "@/hooks/useIsOffline";

interface EmptyListProps {
  isLoaded: boolean;
  error: Error | null;
  onClearFilter?: () => void;
}

export function EmptyList({ isLoaded, error, onClearFilter }: EmptyListProps): ReactElement {
  const navigation = useNavigation();
  if (!isLoaded)
    return error ? (
      <LoadFailure subject="History" error={error} />
    ) : (
      <DaySkeleton rowCount={6} label="Loading jobs" />
    );
  return onClearFilter ? (
    <EmptyState
      icon="calendar"
      title="No jobs on these dates"
      message="Try a longer date range."
      action={{ label: "Show all jobs", onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="zap"
      tone="primary"
      title="No jobs yet"
      message="Every job you finish is kept here, with its energy and pay."
      action={{
        label: "Go to your shift",
        tone: "primary",
        onPress: () => navigation.navigate("Tabs", { screen: "Home" }),
      }}
    />
  );
}

export function NextPage({ error }: { error: Error | null }): ReactElement {
  const isOffline = useIsOffline();
  const retryAction = useHistoryRetry();
  if (!error) return <DaySkeleton rowCount={2} label="Loading older jobs" />;
  return isOffline ? (
    <Notice
      tone="neutral"
      icon="cloud-off"
      message="Older jobs will load when you're back online."
    />
  ) : (
    <Notice tone="danger" message="Older jobs didn't load." action={retryAction} />
  );
}

function DaySkeleton({ rowCount, label }: { rowCount: number; label: string }): ReactElement {
  return (
    <View>
      <View style={styles.header}>
        <Skeleton width={72} height={12} />
        <Skeleton width={112} height={12} />
      </View>
      <SkeletonList rowCount={rowCount} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", justifyContent: "space-between", paddingVertical: spacing.lg },
});
