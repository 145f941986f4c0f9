import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { PowerChart } from "@/components/PowerChart";
import { StatRow } from "@/components/StatRow";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";

const NO_VALUE = { value: "–" };

export function LiveStats(): ReactElement {
  const { formatElapsed, formatNumber } = useFormatter();
  const sample = useAppStore("charge", (state) => state.sample);
  const isConnected = useAppStore("unit", (state) => state.linkState === "connected");
  const soc = sample?.soc ?? null;
  return (
    <StatRow
      stats={[
        {
          label: "Power",
          ...(sample && isConnected
            ? { value: formatNumber(sample.powerW / 1000, 1, 1), unit: "kW" }
            : NO_VALUE),
        },
        {
          label: "Car battery",
          ...(soc === null ? NO_VALUE : { value: formatNumber(soc), unit: "%" }),
        },
        {
          label: "Elapsed",
          ...(sample ? { value: formatElapsed(sample.elapsedMs / 1000) } : NO_VALUE),
        },
      ]}
    />
  );
}

export function LivePowerChart(): ReactElement {
  const points = useAppStore("charge", (state) => state.powerCurve);
  const peakW = useAppStore("charge", (state) => state.peakW);
  return <PowerChart points={points} peakW={peakW} />;
}

export function UnknownSocNotice({ targetSoc }: { targetSoc: number | null }): ReactElement {
  const { formatPercent } = useFormatter();
  const cause = "This car doesn't report its battery level";
  return targetSoc === null ? (
    <Notice tone="info" message={`${cause}. Charging still stops at the target.`} />
  ) : (
    <Notice
      message={`${cause}, so charging won't stop at ${formatPercent(targetSoc)}. Check the car's display and tap Stop.`}
    />
  );
}
