import type { ReactElement } from "react";

import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SectionLabel } from "@/components/SectionLabel";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { useUnitLinkStatus } from "@/hooks/useUnitLinkStatus";
import { faultLabels } from "@/lib/faultLabels";
import { isUnitBatteryLow } from "@/services/charging/startBlocker";
import { RESERVE_SOC } from "@/unit/messages";

const PASSED = { icon: "check", tone: "primary", tileSize: 32 } as const;
const UNKNOWN = { icon: "minus", tone: "neutral", tileSize: 32 } as const;
const BLOCKED = { icon: "alert-circle", tone: "warning", tileSize: 32 } as const;

function LinkRow({ isConnected }: { isConnected: boolean }): ReactElement {
  const { title, advice, tone } = useUnitLinkStatus();
  const unitId = useAppStore("unit", (state) => state.pairing?.unitId);
  if (isConnected) return <ListRow {...PASSED} title={title} value={unitId} />;
  return (
    <ListRow
      {...BLOCKED}
      icon="bluetooth"
      tone={tone === "neutral" ? "info" : tone}
      title={title}
      subtitle={advice}
    />
  );
}

function BatteryRow({ isConnected }: { isConnected: boolean }): ReactElement {
  const { formatPercent } = useFormatter();
  const value = useAppStore("unit", ({ soc }) => (soc === null ? undefined : formatPercent(soc)));
  const isLow = useAppStore("unit", isUnitBatteryLow);
  if (!isConnected) return <ListRow {...UNKNOWN} title="Unit battery" value={value} />;
  if (!isLow) return <ListRow {...PASSED} title="Unit battery" value={value} />;
  return (
    <ListRow
      {...BLOCKED}
      icon="battery"
      tone="danger"
      title="Unit battery too low"
      subtitle={`It needs more than ${formatPercent(RESERVE_SOC)}. Recharge it or cancel the job.`}
      value={value}
      valueColor="danger"
    />
  );
}

function CableRow({ isConnected }: { isConnected: boolean }): ReactElement {
  const isCableConnected = useAppStore("unit", (state) => state.isCableConnected);
  if (!isConnected) return <ListRow {...UNKNOWN} title="Cable" />;
  if (isCableConnected) return <ListRow {...PASSED} title="Cable plugged in" />;
  return (
    <ListRow {...BLOCKED} title="Plug the cable into the car" subtitle="No cable detected yet" />
  );
}

export function StartChecklist(): ReactElement {
  const isConnected = useAppStore("unit", (state) => state.linkState === "connected");
  const fault = useAppStore("unit", (state) => state.fault && faultLabels[state.fault]);
  return (
    <>
      <SectionLabel title="Before you start" />
      <ListCard aria-live="polite" collapsable={false}>
        <LinkRow isConnected={isConnected} />
        {fault && (
          <ListRow
            {...BLOCKED}
            icon="alert-triangle"
            tone="danger"
            title={fault.cause}
            subtitle={fault.advice}
          />
        )}
        <BatteryRow isConnected={isConnected} />
        <CableRow isConnected={isConnected} />
      </ListCard>
    </>
  );
}
