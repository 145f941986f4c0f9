import type { Job } from "@/api/types";

/** A smaller SoC gain is mostly rounding, and says little about the battery's size. */
const MIN_SOC_GAIN = 2;

export interface ChargeProgress {
  /** 0 to 1, towards the nearer target. */
  fraction: number;
  /** At the current power. Null if it cannot be estimated. */
  remainingSeconds: number | null;
}

type ChargeTargets = Pick<Job, "targetKwh" | "targetSoc" | "vehicleCapacityKwh" | "session">;

interface Measurement {
  energyWh: number;
  powerW: number;
  soc: number | null;
}

interface TargetProgress {
  fraction: number;
  remainingWh: number;
}

const UNKNOWN_PROGRESS: TargetProgress = { fraction: 0, remainingWh: Infinity };

function getEnergyProgress(
  { targetKwh }: ChargeTargets,
  { energyWh }: Measurement,
): TargetProgress {
  if (targetKwh === null) return UNKNOWN_PROGRESS;
  const targetWh = Number(targetKwh) * 1000;
  return { fraction: energyWh / targetWh, remainingWh: targetWh - energyWh };
}

function getSocProgress(
  { targetSoc, vehicleCapacityKwh, session }: ChargeTargets,
  { energyWh, soc }: Measurement,
): TargetProgress {
  if (targetSoc === null || soc === null) return UNKNOWN_PROGRESS;
  if (soc >= targetSoc) return { fraction: 1, remainingWh: 0 };
  const socGain = Math.max(0, soc - (session?.startSoc ?? soc));
  const measuredWhPerPercent = socGain >= MIN_SOC_GAIN ? energyWh / socGain : Infinity;
  const whPerPercent =
    vehicleCapacityKwh === null ? measuredWhPerPercent : Number(vehicleCapacityKwh) * 10;
  return {
    fraction: socGain / (socGain + targetSoc - soc),
    remainingWh: (targetSoc - soc) * whPerPercent,
  };
}

export function getChargeProgress(job: ChargeTargets, measurement: Measurement): ChargeProgress {
  const energy = getEnergyProgress(job, measurement);
  const soc = getSocProgress(job, measurement);
  const remainingWh = Math.max(0, Math.min(energy.remainingWh, soc.remainingWh));
  const remainingSeconds = (remainingWh / measurement.powerW) * 3600;
  return {
    fraction: Math.min(1, Math.max(energy.fraction, soc.fraction)),
    remainingSeconds: Number.isFinite(remainingSeconds) ? remainingSeconds : null,
  };
}
