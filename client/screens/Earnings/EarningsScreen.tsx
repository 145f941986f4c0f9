import { type ReactElement, useState } from "react";

import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useHistoryRefreshControl } from "@/hooks/useHistoryRefreshControl";
import { useToday } from "@/hooks/useToday";

import { getPeriod, type PeriodKind } from "./period";
import { PeriodReport } from "./PeriodReport";

const KIND_OPTIONS: { value: PeriodKind; label: string }[] = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
];

export function EarningsScreen(): ReactElement {
  const today = useToday();
  const refreshControl = useHistoryRefreshControl();
  const [kind, setKind] = useState<PeriodKind>("week");
  // Null follows the current date across midnight.
  const [pastDate, setPastDate] = useState<string | null>(null);

  function openPeriod(newKind: PeriodKind, date: string): void {
    setKind(newKind);
    setPastDate(getPeriod(newKind, date).endDate < today ? date : null);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Earnings"
          trailing={
            <SegmentedControl
              label="Period"
              options={KIND_OPTIONS}
              value={kind}
              onChange={setKind}
            />
          }
        />
      }
      refreshControl={refreshControl}
    >
      <PeriodReport
        period={getPeriod(kind, pastDate ?? today)}
        today={today}
        onOpenPeriod={openPeriod}
      />
    </Screen>
  );
}
