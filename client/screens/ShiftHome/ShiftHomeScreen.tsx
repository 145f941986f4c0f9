import type { ReactElement } from "react";

import type { Driver } from "@/api/types";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionLabel } from "@/components/SectionLabel";
import { StatusPill } from "@/components/StatusPill";
import { UnitCard } from "@/components/UnitCard";
import { useAppStore } from "@/hooks/useAppStore";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useHistoryRefreshControl } from "@/hooks/useHistoryRefreshControl";
import { useHistoryRetry } from "@/hooks/useHistoryRetry";
import { useIsOffline } from "@/hooks/useIsOffline";
import { usePeriodTotals } from "@/hooks/usePeriodTotals";
import { getErrorMessage } from "@/lib/errorMessages";
import { getFirstName, getGreeting } from "@/lib/greeting";

import { ActiveJobCard } from "./ActiveJobCard";
import { BlockerNotices } from "./BlockerNotices";
import { LatestJobs } from "./LatestJobs";
import { NotificationsNotice } from "./NotificationsNotice";
import { ShiftCard } from "./ShiftCard";
import { TodayTiles } from "./TodayTiles";

export function ShiftHomeScreen(): ReactElement | null {
  const driver = useAppStore("auth", (state) => state.driver);
  const shiftError = useAppStore("shift", (state) => state.error);
  const isOffline = useIsOffline();
  const today = usePeriodTotals();
  const refreshControl = useHistoryRefreshControl();
  const retryAction = useHistoryRetry();
  if (driver === null) return null;

  const isLoading = today.totals === undefined && today.error === null;
  return (
    <Screen header={<GreetingHeader driver={driver} />} refreshControl={refreshControl}>
      <ShiftCard totals={today.totals} jobs={today.jobs} isLoading={isLoading} />
      <ErrorNotice message={shiftError && getErrorMessage(shiftError)} />
      <ActiveJobCard />
      <BlockerNotices zone={driver.zone} />
      {today.error && !isOffline && (
        <Notice
          tone={today.totals ? "warning" : "danger"}
          title={today.totals ? "Today's totals may be out of date" : "Today's totals didn't load"}
          message="Your jobs and earnings are safe."
          action={retryAction}
        />
      )}
      <TodayTiles totals={today.totals} isLoading={isLoading} />
      <NotificationsNotice />
      <SectionLabel title="Charging unit" />
      <UnitCard unit={driver.unit} />
      <LatestJobs {...today} />
    </Screen>
  );
}

function GreetingHeader({ driver }: { driver: Driver }): ReactElement {
  const hour = new Date(useCurrentTime(60_000)).getHours();
  return (
    <ScreenHeader
      overline={getGreeting(hour)}
      title={getFirstName(driver.displayName)}
      trailing={<StatusPill label={driver.zone.name} tone="info" icon="map-pin" />}
    />
  );
}
