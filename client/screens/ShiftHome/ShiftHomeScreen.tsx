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
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useServices } from "@/hooks/useServices";
import { useTodayTotals } from "@/hooks/useTodayTotals";
import { getErrorMessage } from "@/lib/errorMessages";
import { getFirstName, getGreeting } from "@/lib/greeting";

import { ActiveJobCard } from "./ActiveJobCard";
import { BlockerNotices } from "./BlockerNotices";
import { NotificationsNotice } from "./NotificationsNotice";
import { ShiftCard } from "./ShiftCard";
import { TodayTiles } from "./TodayTiles";

export function ShiftHomeScreen(): ReactElement | null {
  const { queryClient } = useServices();
  const driver = useAppStore("auth", (state) => state.driver);
  const shiftError = useAppStore("shift", (state) => state.error);
  const isOffline = useAppStore("connection", (state) => state.status === "offline");
  const totals = useTodayTotals();
  const refresh = useAsyncAction(() => queryClient.refetchQueries({ type: "active" }));
  if (driver === null) return null;

  const isLoading = totals.data === undefined && !totals.isError;
  return (
    <Screen
      header={<GreetingHeader driver={driver} />}
      onRefresh={refresh.runAction}
      isRefreshing={refresh.isPending}
    >
      <ShiftCard totals={totals.data} isLoading={isLoading} />
      <ErrorNotice message={shiftError && getErrorMessage(shiftError)} />
      <ActiveJobCard />
      <BlockerNotices zone={driver.zone} />
      {totals.isError && !isOffline && (
        <Notice
          tone="danger"
          title="Today's totals didn't load"
          message="Your jobs and earnings are safe."
          action={{ label: "Try again", onPress: refresh.runAction, isPending: refresh.isPending }}
        />
      )}
      <TodayTiles totals={totals.data} isLoading={isLoading} />
      <NotificationsNotice />
      <SectionLabel title="Charging unit" />
      <UnitCard unit={driver.unit} />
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
