import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import type { IconName } from "@/components/Icon";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Skeleton } from "@/components/Skeleton";
import type { Tone } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { useHistoryRetry } from "@/hooks/useHistoryRetry";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useServices } from "@/hooks/useServices";
import { getOfferMetricsId } from "@/services/history/driverHistory";

import type { Period } from "./period";

export function MetricRows({
  period,
  jobCount,
}: {
  period: Period;
  jobCount: number;
}): ReactElement {
  const { history } = useServices();
  const { formatDuration, formatNumber, formatPercent, locale } = useFormatter();
  const isOffline = useIsOffline();
  const retryAction = useHistoryRetry();
  const query = { period: period.kind, date: period.startDate, timeZone: locale.timeZone };
  const { isError, isFetching } = useQuery(history.getOfferMetricsQuery(query));
  const metrics = useAppStore("history", (state) =>
    state.offerMetrics.find(({ id }) => id === getOfferMetricsId(query)),
  );
  const hasFailed = isError && !isFetching;
  const isLoading = !metrics && !hasFailed;
  const responseSeconds = metrics?.averageResponseSeconds ?? null;
  const acceptanceRate = metrics?.acceptanceRate ?? null;
  const placeholder = metrics ? "No offers" : "Not loaded";

  return (
    <>
      <ListCard>
        <MetricRow icon="check-circle" tone="info" title="Jobs" value={formatNumber(jobCount)} />
        <MetricRow
          icon="clock"
          tone="warning"
          title="Average response time"
          value={responseSeconds === null ? null : formatDuration(responseSeconds)}
          placeholder={acceptanceRate === null ? placeholder : "None accepted"}
          isLoading={isLoading}
        />
        <MetricRow
          icon="thumbs-up"
          tone="primary"
          title="Acceptance rate"
          value={acceptanceRate === null ? null : formatPercent(acceptanceRate * 100)}
          placeholder={placeholder}
          isLoading={isLoading}
        />
      </ListCard>
      {hasFailed && !metrics && !isOffline && (
        <Notice
          tone="danger"
          message="Your response time and acceptance rate didn't load."
          action={retryAction}
        />
      )}
    </>
  );
}

interface MetricRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string | null;
  /** Says why `value` is null. */
  placeholder?: string;
  isLoading?: boolean;
}

function MetricRow({
  value,
  placeholder,
  isLoading = false,
  ...rowProps
}: MetricRowProps): ReactElement {
  const text =
    value === null ? (
      <AppText variant="caption" color="textMuted">
        {placeholder}
      </AppText>
    ) : (
      <AppText variant="bodyStrong">{value}</AppText>
    );
  return (
    <View
      accessible
      aria-busy={isLoading}
      aria-label={`${rowProps.title}: ${value ?? placeholder}`}
    >
      <ListRow {...rowProps} trailing={isLoading ? <Skeleton width={36} height={14} /> : text} />
    </View>
  );
}
