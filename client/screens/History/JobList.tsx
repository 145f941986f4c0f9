import { useScrollToTop } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { SectionList, StyleSheet, View, type ViewToken } from "react-native";

import { Divider } from "@/components/Divider";
import { HistoryNotices } from "@/components/HistoryNotices";
import { JobRow } from "@/components/JobRow";
import { SectionLabel } from "@/components/SectionLabel";
import { radii, sizes, spacing } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useFormatter } from "@/hooks/useFormatter";
import { useHistoryRefreshControl } from "@/hooks/useHistoryRefreshControl";
import { useJobs } from "@/hooks/useJobs";
import { useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { getDayStart } from "@/lib/calendar";
import { getDayLabel } from "@/lib/history/dateLabels";
import { getContiguousJobs, groupJobsByDay, type JobDay } from "@/lib/history/days";
import type { FinishedJob } from "@/lib/history/jobList";
import { formatEarnings } from "@/lib/history/totals";
import type { TimeRange } from "@/lib/timeRanges";

import { EmptyList, NextPage } from "./ListPlaceholders";

interface JobListProps {
  range: TimeRange;
  /** Set while a date filter applies. */
  onClearFilter?: () => void;
}

export function JobList({ range, onClearFilter }: JobListProps): ReactElement {
  const { timeZone } = useFormatter().locale;
  const today = useToday();
  const bottomInset = useBottomInset();
  const listRef = useRef<SectionList<FinishedJob, JobDay>>(null);
  useScrollToTop(listRef);

  // A page is fetched when the end of the list is near, or when a cached day that may be stale is in view.
  const [oldestViewedDate, setOldestViewedDate] = useState<string>();
  const [nextPageTo, setNextPageTo] = useState(range.to);
  const viewedFrom = oldestViewedDate ? getDayStart(oldestViewedDate, timeZone) : range.to;
  const { jobs, loadedFrom, error } = useJobs(range, Math.min(viewedFrom, range.to - 1));
  const nextPage = useJobs({ from: range.from, to: loadedFrom }, nextPageTo - 1);
  const hasNextPage = loadedFrom > range.from;

  const refreshControl = useHistoryRefreshControl();
  const sections = useMemo(
    () =>
      groupJobsByDay(getContiguousJobs(jobs, loadedFrom, range.to), loadedFrom, timeZone).map(
        (day) => ({ ...day, key: day.date, data: day.jobs }),
      ),
    [jobs, loadedFrom, range.to, timeZone],
  );
  const trackViewedDate = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setOldestViewedDate(viewableItems.at(-1)?.section?.date),
    [],
  );
  const hasContent = sections.length > 0 || !hasNextPage;

  return (
    <SectionList
      ref={listRef}
      aria-label="Job history"
      sections={sections}
      renderSectionHeader={({ section }) => <DayHeader day={section} today={today} />}
      renderItem={({ item, index, section }) => (
        <CardRow job={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={14}
      windowSize={7}
      onViewableItemsChanged={trackViewedDate}
      onEndReached={() => setNextPageTo(loadedFrom)}
      onEndReachedThreshold={1}
      ListHeaderComponent={hasContent ? <HistoryNotices error={error} /> : null}
      ListHeaderComponentStyle={styles.notices}
      ListEmptyComponent={
        <EmptyList
          isLoaded={!hasNextPage}
          error={error ?? nextPage.error}
          onClearFilter={onClearFilter}
        />
      }
      ListFooterComponent={
        sections.length > 0 && hasNextPage ? <NextPage error={nextPage.error} /> : null
      }
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      refreshControl={refreshControl}
    />
  );
}

function DayHeader({
  day: { date, jobs, totals },
  today,
}: {
  day: JobDay;
  today: string;
}): ReactElement {
  const formatter = useFormatter();
  const detail = totals
    ? `${formatter.formatEnergy(totals.energyKwh)} · ${formatEarnings(jobs, totals.currency, formatter).join(" plus ")}`
    : undefined;
  return (
    <SectionLabel
      title={getDayLabel(date, today, formatter)}
      detail={detail}
      style={styles.dayHeader}
    />
  );
}

interface CardRowProps {
  job: FinishedJob;
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its own part of the day's card, so that rows can be unmounted one by one. */
function CardRow({ job, isFirst, isLast }: CardRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider />}
      <JobRow job={job} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter },
  notices: { gap: spacing.sm },
  footer: { marginTop: spacing.lg },
  dayHeader: { marginTop: 0, paddingVertical: spacing.md },
  row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
