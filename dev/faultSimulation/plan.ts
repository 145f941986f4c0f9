import * as fc from "fast-check";

/** The points of a job at which faults begin. Each of the driver's actions is one, just before it. */
const MILESTONES = ["accept", "navigate", "arrive", "start", "charge_end", "close"] as const;

export const FAULT_NAMES = [
  "lost_request",
  "lost_response",
  "delayed_response",
  "concurrent_duplicate",
  "late_duplicate",
  "server_error",
  "airplane_mode",
  "half_open_socket",
  "short_link_drop",
  "long_link_drop",
  "lost_unit_responses",
  "paused_timers",
  "unit_fault",
  "manual_stop",
  "driver_cancellation",
  "customer_cancellation",
  "offline_customer_cancellation",
  "storage_failure",
  "slow_storage",
  "restart",
  "restart_in_storage_write",
  "restart_in_request",
  "restart_in_unit_command",
] as const;

export type Milestone = (typeof MILESTONES)[number];
export type FaultName = (typeof FAULT_NAMES)[number];

export interface Fault {
  name: FaultName;
  milestone: Milestone;
  delayMs: number;
  /** For a restart, how long the app stays closed. */
  durationMs: number;
  /** How many requests, storage calls or unit commands pass before the first affected one. */
  skipCount: number;
  /** After the first, every nth is affected. */
  period: number;
  /** Whether an operation that ends in a restart or a 5xx takes effect first. */
  isApplied: boolean;
  linkDropCause: "radio_off" | "out_of_range";
}

export interface JobPlan {
  targetWh: number;
  chargeDurationMs: number;
  /** Above about 50% the vehicle can be full before the target. */
  vehicleSoc: number;
  /** The time between two actions of the driver. */
  reactionTimeMs: number;
  /** If true, the next job begins while this job's faults and uploads may still be under way. */
  overlapsNextJob: boolean;
  faults: Fault[];
}

const faultArbitrary: fc.Arbitrary<Fault> = fc.record({
  name: fc.constantFrom(...FAULT_NAMES),
  milestone: fc.oneof(fc.constantFrom(...MILESTONES), fc.constantFrom("start", "charge_end")),
  delayMs: fc.oneof(fc.constant(0), fc.constant(0), fc.nat(3000), fc.nat(70_000)),
  durationMs: fc.oneof(
    fc.integer({ min: 500, max: 15_000 }),
    fc.integer({ min: 500, max: 90_000 }),
  ),
  skipCount: fc.oneof(fc.constant(0), fc.nat(2), fc.nat(8)),
  period: fc.constantFrom(1, 1, 2, 3),
  isApplied: fc.boolean(),
  linkDropCause: fc.constantFrom("radio_off", "out_of_range"),
});

/** An early cancellation would end the job before most of its other faults begin. */
function isUsefulFault({ name, milestone }: Fault): boolean {
  return !name.endsWith("cancellation") || (milestone !== "accept" && milestone !== "navigate");
}

const planArbitrary: fc.Arbitrary<JobPlan> = fc.record({
  targetWh: fc.integer({ min: 100, max: 4000 }).map((value) => value * 10),
  chargeDurationMs: fc.integer({ min: 5000, max: 150_000 }),
  vehicleSoc: fc.integer({ min: 5, max: 90 }),
  reactionTimeMs: fc.integer({ min: 0, max: 4000 }),
  overlapsNextJob: fc.constantFrom(true, false, false),
  faults: fc.array(faultArbitrary.filter(isUsefulFault), {
    minLength: 2,
    maxLength: 12,
    size: "max",
  }),
});

/** The plan at an index depends on `seed` only, not on `jobCount`. */
export function createJobPlans(seed: number, jobCount: number): JobPlan[] {
  return fc.sample(planArbitrary, { seed, numRuns: jobCount, unbiased: true });
}
