import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SpringPressable } from "@/components/SpringPressable";
import { radii, sizes, spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { getTimeRange } from "@/lib/calendar";
import { type DateFilter, resolveDateFilter } from "@/lib/history/dateFilter";
import { getDateRangeLabel } from "@/lib/history/dateLabels";
import { ALL_TIME } from "@/lib/timeRanges";

import { DateRangeSheet } from "./DateRangeSheet";
import { JobList } from "./JobList";

export function HistoryScreen(): ReactElement {
  const { tints } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const [filter, setFilter] = useState<DateFilter>("All dates");
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const dates = resolveDateFilter(filter, today);
  const range = dates ? getTimeRange(dates, formatter.locale.timeZone) : ALL_TIME;
  const filterLabel =
    typeof filter === "string" ? filter : getDateRangeLabel(filter, today, formatter);

  function applyFilter(newFilter: DateFilter): void {
    setFilter(newFilter);
    setIsSheetVisible(false);
  }

  const filterButton = (
    <SpringPressable
      aria-label={`Date range: ${filterLabel}`}
      onPress={() => setIsSheetVisible(true)}
      style={[styles.filter, { backgroundColor: tints.info }]}
    >
      <Icon name="calendar" size={16} color="info" />
      <AppText
        variant="calloutStrong"
        color="info"
        maxFontSizeMultiplier={1.3}
        style={styles.filterLabel}
      >
        {filterLabel}
      </AppText>
    </SpringPressable>
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="History" trailing={filterButton} />}>
      <JobList
        key={`${range.from}-${range.to}`}
        range={range}
        onClearFilter={dates ? () => setFilter("All dates") : undefined}
      />
      {isSheetVisible && (
        <DateRangeSheet
          filter={filter}
          onApply={applyFilter}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  filterLabel: { flexShrink: 1 },
});
