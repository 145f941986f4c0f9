import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { HistoryNotices } from "@/components/HistoryNotices";
import { JobRow } from "@/components/JobRow";
import { ListCard } from "@/components/ListCard";
import { LoadFailure } from "@/components/LoadFailure";
import { PeriodStepper } from "@/components/PeriodStepper";
import { SectionLabel } from "@/components/SectionLabel";
import { SkeletonList } from "@/components/Skeleton";
import { spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { usePeriodTotals } from "@/hooks/usePeriodTotals";
import { createDayBars, createWeekBars, findBestBarIndex } from "@/lib/history/bars";

import { BarChart, BarChartSkeleton } from "./BarChart";
import { BarSummary } from "./BarSummary";
import { MetricRows } from "./MetricRows";
import { getAdjacentDate, labelBar, type Period, type PeriodKind } from "./period";
import { PeriodHeading } from "./PeriodHeading";

const EARNINGS_CHART_HEIGHT = 88;
const ENERGY_CHART_HEIGHT = 48;

interface PeriodReportProps {
  period: Period;
  today: string;
  onOpenPeriod: (kind: PeriodKind, date: string) => void;
}

function getEmptyMessage({ kind, endDate }: Period, today: string): string {
  if (endDate < today) return `No jobs that ${kind}`;
  return kind === "week" ? "No jobs this week" : "No jobs today";
}

export function PeriodReport({ period, today, onOpenPeriod }: PeriodReportProps): ReactElement {
  const formatter = useFormatter();
  const { formatEnergy, formatMoney, formatNumber, locale } = formatter;
  const { kind, startDate } = period;
  const { totals, jobs, error } = usePeriodTotals(period);
  const [selection, setSelection] = useState<{ periodId: string; index: number }>();

  const createBars = kind === "week" ? createWeekBars : createDayBars;
  const bars = totals
    ? createBars({ jobs, startDate, currency: totals.currency, timeZone: locale.timeZone }).map(
        (bar, index) => labelBar(bar, index, kind, formatter),
      )
    : [];
  const hasJobs = totals !== undefined && jobs.length > 0;
  const periodId = `${kind} ${startDate}`;
  const bestIndex = findBestBarIndex(bars);
  const selectedIndex =
    selection?.periodId === periodId && selection.index < bars.length ? selection.index : bestIndex;
  const chartProps = {
    bars,
    selectedIndex,
    onSelect: (index: number) => setSelection({ periodId, index }),
  };

  return (
    <>
      <HistoryNotices error={totals ? error : null} />
      <Card style={styles.card}>
        <View style={styles.stepper}>
          <PeriodStepper
            periodName={kind}
            hasNext={period.endDate < today}
            onStep={(step) => onOpenPeriod(kind, getAdjacentDate(period, step))}
          >
            <PeriodHeading
              period={period}
              today={today}
              totals={totals}
              jobs={jobs}
              error={error}
            />
          </PeriodStepper>
        </View>
        {!totals &&
          (error ? (
            <LoadFailure subject="Earnings" error={error} />
          ) : (
            <BarChartSkeleton height={EARNINGS_CHART_HEIGHT} />
          ))}
        {totals && (
          <BarChart
            {...chartProps}
            color="primary"
            height={EARNINGS_CHART_HEIGHT}
            field="earnings"
            formatValue={(value) => formatMoney(value, totals.currency)}
            formatShortValue={(value) => formatMoney(value, totals.currency, 0)}
            emptyMessage={hasJobs ? undefined : getEmptyMessage(period, today)}
          />
        )}
        {hasJobs && (
          <BarSummary
            bar={bars[selectedIndex]}
            isBest={selectedIndex === bestIndex && Number(totals.earnings) > 0}
            onOpen={
              kind === "week" ? () => onOpenPeriod("day", bars[selectedIndex].date) : undefined
            }
          />
        )}
      </Card>
      {totals && (
        <Card style={styles.card}>
          <View
            accessible
            aria-label={`Energy delivered: ${formatEnergy(totals.energyKwh)}`}
            style={styles.energyHeader}
          >
            <AppText variant="label" color="textMuted">
              Energy delivered
            </AppText>
            <AppText variant="bodyStrong">{formatEnergy(totals.energyKwh)}</AppText>
          </View>
          {hasJobs && (
            <BarChart
              {...chartProps}
              color="info"
              height={ENERGY_CHART_HEIGHT}
              field="energyKwh"
              formatValue={formatEnergy}
              formatShortValue={formatNumber}
            />
          )}
        </Card>
      )}
      {totals && <MetricRows period={period} jobCount={totals.jobCount} />}
      {!totals && !error && <SkeletonList rowCount={4} label="Loading earnings" />}
      {kind === "day" && hasJobs && (
        <>
          <SectionLabel title="Job by job" />
          <ListCard>
            {jobs.map((job) => (
              <JobRow key={job.id} job={job} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  stepper: { marginHorizontal: -spacing.md },
  energyHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 28,
  },
});
