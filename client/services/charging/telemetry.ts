import type { TelemetrySummary } from "@/api/types";
import { convertWhToKwh } from "@/lib/earnings";
import type { TelemetrySample } from "@/stores/chargeStore";

const MINUTE_MS = 60_000;
export const MAX_CURVE_POINTS = 120;

export function convertWToKw(powerW: number): string {
  return (powerW / 1000).toFixed(2);
}

export function getMinuteIndex(sample: Pick<TelemetrySample, "elapsedMs">): number {
  return Math.floor(sample.elapsedMs / MINUTE_MS);
}

/** Returns the mean power of `samples`, with the time, energy and SoC of the last one. */
export function summarizeSamples(samples: TelemetrySample[], startedAt: number): TelemetrySummary {
  const lastSample = samples[samples.length - 1];
  const totalPowerW = samples.reduce((total, sample) => total + sample.powerW, 0);
  return {
    t: new Date(startedAt + lastSample.elapsedMs).toISOString(),
    kw: convertWToKw(totalPowerW / samples.length),
    kwh: convertWhToKwh(lastSample.energyWh),
    soc: lastSample.soc,
  };
}

/** Halves the resolution whenever the curve is full. Returns `curve` itself if `sample` adds no point. */
export function extendPowerCurve(
  curve: TelemetrySample[],
  sample: TelemetrySample,
): TelemetrySample[] {
  const minSpacingMs = sample.elapsedMs / MAX_CURVE_POINTS;
  const lastPoint = curve.at(-1);
  if (lastPoint && sample.elapsedMs - lastPoint.elapsedMs < minSpacingMs) return curve;
  const points =
    curve.length < MAX_CURVE_POINTS ? curve : curve.filter((_, index) => index % 2 === 0);
  return [...points, sample];
}
