import { Decimal } from "decimal.js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Job, JobAdjustment } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { SectionLabel } from "@/components/SectionLabel";
import { spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { calculateEarnings, convertWhToKwh } from "@/lib/earnings";

interface PaySectionProps {
  job: Job;
  adjustments: readonly JobAdjustment[];
}

/** Says where the paid energy comes from. */
function getEnergySource({ session, energyKwh }: Job): string | undefined {
  if (!session || session.meterStopWh === null) return undefined;
  const meteredKwh = convertWhToKwh(session.meterStopWh - session.meterStartWh);
  if (!new Decimal(energyKwh).equals(meteredKwh)) return "Corrected, so it differs from the meter";
  return session.isSigned ? "Confirmed by your unit" : "Not confirmed by your unit";
}

/** The steps from the meter readings to the earnings. */
export function PaySection({ job, adjustments }: PaySectionProps): ReactElement | null {
  const { formatDate, formatMoney, formatNumber, formatRate, formatTime } = useFormatter();
  const { session, currency } = job;
  if (!session && Number(job.earnings) === 0 && adjustments.length === 0) return null;

  const formatKwh = (energyKwh: string): string => `${formatNumber(energyKwh, 3, 3)} kWh`;
  const formatMeter = (meterWh: number | null): string =>
    meterWh === null ? "No reading" : formatKwh(convertWhToKwh(meterWh));
  const formatChange = (change: Decimal): string =>
    (change.isNegative() ? "−" : "+") + formatMoney(change.abs().toFixed(2), currency);
  const netAdjustment = new Decimal(job.earnings).minus(
    calculateEarnings(job.energyKwh, job.ratePerKwh),
  );

  return (
    <>
      <SectionLabel title="How your pay adds up" />
      <Card style={styles.card}>
        {session && (
          <>
            <PayRow label="Meter at stop" value={formatMeter(session.meterStopWh)} />
            <PayRow label="Meter at start" value={`− ${formatMeter(session.meterStartWh)}`} />
            <Divider />
          </>
        )}
        <PayRow label="Energy" note={getEnergySource(job)} value={formatKwh(job.energyKwh)} />
        <PayRow label="Rate per kWh" value={`× ${formatRate(job.ratePerKwh, currency)}`} />
        {!netAdjustment.isZero() && (
          <PayRow label="Adjustment" value={formatChange(netAdjustment)} />
        )}
        <Divider />
        <PayRow isTotal label="Earnings" value={formatMoney(job.earnings, currency)} />
      </Card>
      {adjustments.length > 0 && <SectionLabel title="Pay changes" />}
      {adjustments.map(({ at, reason, previousEarnings, earnings }, index) => (
        <Card key={index} style={styles.card}>
          <PayRow
            label={`${formatMoney(previousEarnings, currency)} to ${formatMoney(earnings, currency)}`}
            note={`${formatDate(at, "full")} · ${formatTime(at)}`}
            value={formatChange(new Decimal(earnings).minus(previousEarnings))}
          />
          {reason !== "" && <AppText variant="callout">{reason}</AppText>}
        </Card>
      ))}
    </>
  );
}

interface PayRowProps {
  label: string;
  value: string;
  note?: string;
  isTotal?: boolean;
}

function PayRow({ label, value, note, isTotal = false }: PayRowProps): ReactElement {
  return (
    <View accessible aria-label={[`${label}: ${value}`, note].filter(Boolean).join(". ")}>
      <View style={styles.row}>
        <AppText
          variant={isTotal ? "subheading" : "body"}
          color={isTotal ? "textPrimary" : "textMuted"}
        >
          {label}
        </AppText>
        <AppText
          variant={isTotal ? "subheading" : "bodyStrong"}
          color={isTotal ? "primary" : "textPrimary"}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      </View>
      {note ? (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  value: { flexGrow: 1 },
});
