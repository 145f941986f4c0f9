import { AsyncLocalStorage } from "node:async_hooks";
import { randomUUID } from "node:crypto";

import accounts from "../accounts.json";
import { startTestServer, type TestServer } from "../testing/startTestServer";
import type { ServerJob } from "./invariant";
import { createJobPlans, type JobPlan } from "./plan";
import { Shift } from "./Shift";
import type { FaultCounts, Trace } from "./Trace";
import { Van, type VanSetup } from "./Van";

export const JOBS_PER_SHIFT = 10;

const VAN_ACCOUNTS = ["active", "secondActive", "withHistory", "suspended"] as const;
const ZONE_RADIUS_DEGREES = 0.1;
const SERVER_ENVIRONMENT = {
  ACCESS_TOKEN_LIFETIME_SECONDS: "5",
  // The phone counts an offer down in simulated time and the server in real time.
  OFFER_LIFETIME_SECONDS: "86400",
};

export interface SimulationOptions {
  seed: number;
  jobCount: number;
  /** Runs only this shift, counted from 1. */
  shiftNumber?: number;
  onShiftEnd?(result: SimulationResult): void;
}

export interface ShiftFailure {
  shiftNumber: number;
  message: string;
  /** Starts after the invariant last held. */
  traceLines: string[];
}

export interface SimulationResult {
  seed: number;
  /** The jobs of the shifts in which the invariant held. */
  jobs: ServerJob[];
  faultCounts: FaultCounts;
  failures: ShiftFailure[];
}

const currentTrace = new AsyncLocalStorage<Trace>();

/** Gives the van a zone of its own, so that dispatch offers each job to the van that has its plan. */
async function createVanSetup({ database }: TestServer, index: number): Promise<VanSetup> {
  const position = { lat: 10 + index, lng: 10 };
  const ring = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([east, north]) => [
    position.lng + east * ZONE_RADIUS_DEGREES,
    position.lat + north * ZONE_RADIUS_DEGREES,
  ]);
  const zoneId = randomUUID();
  await database.runQuery(
    "INSERT INTO fleet_zone (id, name, polygon) VALUES ($1, $2, $3)",
    zoneId,
    `Zone ${index + 1}`,
    { type: "Polygon", coordinates: [ring] },
  );
  return { account: VAN_ACCOUNTS[index], zoneId, position };
}

async function runShift(
  server: TestServer,
  setup: VanSetup,
  shiftNumber: number,
  plans: JobPlan[],
  result: SimulationResult,
): Promise<void> {
  const { database } = server;
  const account = await database.createDriver({ unitId: accounts.drivers[setup.account].unitId });
  await database.runQuery(
    "UPDATE fleet_driver SET zone_id = $1 WHERE id = $2",
    setup.zoneId,
    account.id,
  );
  const van = new Van(server.apiUrl, setup, result.faultCounts);
  const shift = new Shift(server, van, account);
  try {
    result.jobs.push(...(await currentTrace.run(van.trace, () => shift.runJobs(plans))));
  } catch (error) {
    const traceLines = van.trace.lines.slice(shift.unverifiedTraceIndex);
    result.failures.push({ shiftNumber, message: (error as Error).message, traceLines });
  }
  van.app.services.stop();
  await van.connection.waitUntilIdle();
  await database.runQuery("UPDATE fleet_driver SET on_shift = false WHERE id = $1", account.id);
  // After a failure, a waiting job would go to the van's next driver.
  await database.runQuery(
    "UPDATE jobs_job SET status = 'cancelled' WHERE zone_id = $1 AND status IN ('requested', 'offered')",
    setup.zoneId,
  );
}

/** Runs the jobs in shifts, in four vans at a time, against a server of their own. */
export async function runSimulation({
  seed,
  jobCount,
  shiftNumber,
  onShiftEnd,
}: SimulationOptions): Promise<SimulationResult> {
  const plans = createJobPlans(seed, jobCount);
  const shiftNumbers = shiftNumber
    ? [shiftNumber]
    : Array.from({ length: Math.ceil(jobCount / JOBS_PER_SHIFT) }, (_, index) => index + 1);
  const result: SimulationResult = { seed, jobs: [], faultCounts: {}, failures: [] };
  const server = await startTestServer({ environment: SERVER_ENVIRONMENT });

  async function runVan(index: number): Promise<void> {
    const setup = await createVanSetup(server, index);
    for (let number = shiftNumbers.shift(); number; number = shiftNumbers.shift()) {
      const shiftPlans = plans.slice((number - 1) * JOBS_PER_SHIFT, number * JOBS_PER_SHIFT);
      await runShift(server, setup, number, shiftPlans, result);
      onShiftEnd?.(result);
    }
  }

  // The app logs every failure that it handles. Those lines belong in the trace of their shift.
  const { warn } = console;
  console.warn = (...values: unknown[]) => {
    const trace = currentTrace.getStore();
    if (trace) trace.addLine(`app: ${values.join(": ")}`);
    else warn(...values);
  };
  try {
    // The invariant does not depend on push delivery.
    await server.stack.stopProcess("celery");
    await Promise.all(VAN_ACCOUNTS.map((_, index) => runVan(index)));
  } finally {
    console.warn = warn;
    await server.stopServer();
  }
  return result;
}
