import type { ReactElement } from "react";

import type { ChargeSession } from "@/api/types";
import { PowerChart } from "@/components/PowerChart";
import { SectionLabel } from "@/components/SectionLabel";
import { Skeleton } from "@/components/Skeleton";
import { StatRow } from "@/components/StatRow";
import { radii } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { getChargeSeconds } from "@/lib/history/jobList";

import type { PowerSummary } from "./useJobActivity";

const CURVE_HEIGHT = 88;
const CURVE_CARD_HEIGHT = 148;

interface ChargeSectionProps {
  session: ChargeSession;
  telemetry: readonly PowerSummary[];
  isLoading: boolean;
}

export function ChargeSection({ session, telemetry, isLoading }: ChargeSectionProps): ReactElement {
  const { formatPercent, getMinutesQuantity } = useFormatter();
  const formatSoc = (soc: number | null): string => (soc === null ? "–" : formatPercent(soc));
  const chargeSeconds = getChargeSeconds(session);
  const points = telemetry
    .map(({ t, kw }) => ({
      elapsedMs: Date.parse(t) - Date.parse(session.startedAt),
      powerW: Number(kw) * 1000,
    }))
    .sort((first, second) => first.elapsedMs - second.elapsedMs);

  return (
    <>
      <SectionLabel title="Charge" />
      <StatRow
        stats={[
          {
            label: "Duration",
            ...(chargeSeconds === null ? { value: "–" } : getMinutesQuantity(chargeSeconds)),
          },
          { label: "Start battery", value: formatSoc(session.startSoc) },
          { label: "End battery", value: formatSoc(session.endSoc) },
        ]}
      />
      {points.length > 0 && (
        <PowerChart points={points} peakW={Number(session.peakKw) * 1000} height={CURVE_HEIGHT} />
      )}
      {points.length === 0 && isLoading && (
        <Skeleton height={CURVE_CARD_HEIGHT} radius={radii.card} />
      )}
    </>
  );
}
