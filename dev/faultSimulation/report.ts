import { sumValues } from "./invariant";
import { FAULT_NAMES } from "./plan";
import { JOBS_PER_SHIFT, type ShiftFailure, type SimulationResult } from "./runSimulation";
import type { CountedFault } from "./Trace";

const COUNTED_FAULTS: CountedFault[] = [...FAULT_NAMES, "expired_access_token"];
const MAX_TRACE_LINE_COUNT = 500;
const UUID_SUFFIX = /(?<=[0-9a-f]{8})-[0-9a-f-]{27}/g;

function formatRow(label: string, value: number | string): string {
  return `  ${label.padEnd(32)}${String(value).padStart(12)}`;
}

export function formatFailure(
  seed: number,
  { shiftNumber, message, traceLines }: ShiftFailure,
): string {
  return [
    `Shift ${shiftNumber} of seed ${seed} failed. To repeat it:`,
    `npm run simulate:faults -- --jobs ${shiftNumber * JOBS_PER_SHIFT} --seed ${seed} --shift ${shiftNumber}`,
    message,
    ...traceLines.slice(0, MAX_TRACE_LINE_COUNT),
  ]
    .join("\n")
    .replace(UUID_SUFFIX, "");
}

export function formatSummary({ seed, jobs, faultCounts, failures }: SimulationResult): string {
  return [
    "Injected faults",
    ...COUNTED_FAULTS.map((name) => formatRow(name, faultCounts[name] ?? 0)),
    "Verified jobs",
    ...["completed", "failed", "cancelled"].map((status) =>
      formatRow(status, jobs.filter((job) => job.status === status).length),
    ),
    formatRow("cancelled, charged and paid", jobs.filter((job) => job.isFlagged).length),
    formatRow("energy (Wh)", sumValues(jobs.map((job) => job.energyWh))),
    formatRow("earnings", (sumValues(jobs.map((job) => job.earningsCents)) / 100).toFixed(2)),
    `Seed ${seed}: ${jobs.length} jobs verified, ${failures.length} shifts failed`,
  ].join("\n");
}
