import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ChargeSession } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { CallDispatchButton } from "@/components/CallDispatchButton";
import { type DetailRow, DetailRows } from "@/components/DetailRows";
import { ErrorNotice } from "@/components/ErrorNotice";
import { HeroCard } from "@/components/HeroCard";
import { Screen } from "@/components/Screen";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useServices } from "@/hooks/useServices";
import type { Formatter } from "@/lib/format";
import { getChargeSeconds } from "@/lib/history/jobList";

import { OutcomeHeading } from "./OutcomeHeading";
import { FailureNotice, SyncNotice } from "./SummaryNotices";

function createSessionRows(session: ChargeSession, formatter: Formatter): DetailRow[] {
  const { startSoc, endSoc, meterStartWh, meterStopWh } = session;
  const formatSoc = (soc: number | null): string =>
    soc === null ? "unknown" : formatter.formatPercent(soc);
  const formatMeter = (meterWh: number): string => formatter.formatNumber(meterWh / 1000, 3, 3);
  return [
    { label: "Energy delivered", value: formatter.formatEnergy(session.energyKwh, 3) },
    { label: "Duration", value: formatter.formatDuration(getChargeSeconds(session) ?? 0) },
    {
      label: "Car battery",
      value:
        startSoc === null && endSoc === null
          ? "Not reported"
          : `${formatSoc(startSoc)} to ${formatSoc(endSoc)}`,
    },
    {
      label: "Meter",
      value: `${formatMeter(meterStartWh)} to ${formatMeter(meterStopWh ?? meterStartWh)}\u00A0kWh`,
    },
  ];
}

export function JobSummaryScreen(): ReactElement | null {
  const { jobs } = useServices();
  const formatter = useFormatter();
  const isShortScreen = useIsShortScreen();
  const job = useAppStore("job", (state) => state.job);
  const completion = useAsyncAction(() => jobs.completeJob());
  if (!job) return null;

  const hasFailed = job.status === "failed";
  const footer = (
    <>
      <ErrorNotice message={completion.errorMessage} />
      <View style={styles.actions}>
        {hasFailed && <CallDispatchButton variant="outline" style={styles.action} />}
        <Button
          label={hasFailed ? "Close job" : "Complete"}
          isPending={completion.isPending}
          onPress={completion.runAction}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Screen footer={footer}>
      <OutcomeHeading job={job} />
      {job.session && <FailureNotice session={job.session} />}
      <HeroCard accessible gradient={hasFailed ? "navy" : "green"} style={styles.earnings}>
        <AppText variant="label" color="onHeroMuted">
          You earned
        </AppText>
        <AppText variant="figure" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
          {formatter.formatMoney(job.earnings, job.currency)}
        </AppText>
        <AppText variant="callout" color="onHeroMuted">
          {formatter.formatEnergy(job.energyKwh, 3)} ×{" "}
          {formatter.formatRate(job.ratePerKwh, job.currency)}
        </AppText>
      </HeroCard>
      {isShortScreen && <SyncNotice job={job} />}
      {job.session && <DetailRows rows={createSessionRows(job.session, formatter)} />}
      {!isShortScreen && <SyncNotice job={job} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  earnings: { alignItems: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
