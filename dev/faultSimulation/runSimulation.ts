import { AsyncLocalStorage } from "node:async_hooks";

import { startTestServer, type TestServer } from "../testing/startTestServer";
import type { ServerJob } from "./invariant";
import { createJobPlans, type JobPlan } from "./plan";
import { Shift } from "./Shift";
import type { FaultCounts, Trace } from "./Trace";
import { Van } from "./Van";

export const JOBS_PER_SHIFT = 10;

const SERVER_ENVIRONMENT = {
  ACCESS_TOKEN_LIFETIME_SECONDS: "15",
  DATABASE_POOL_SIZE: "4",
  // Each server imports the town into its own directory, because they start at the same time.
  ROAD_DATA_DIRECTORY: undefined,
  ROAD_DATA_FILE: undefined,
  // The phone counts an offer down in simulated time and the server in real time.
  OFFER_LIFETIME_SECONDS: "86400",
};

export interface SimulationOptions {
  seed: number;
  jobCount: number;
  /** Each server runs one shift at a time, so that dispatch offers a job to the driver who has its plan. */
  serverCount: number;
  /** Runs only this shift, counted from 1. */
  shiftNumber?: number;
  onServerStart?(server: TestServer): void;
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

async function runShift(
  server: TestServer,
  shiftNumber: number,
  plans: JobPlan[],
  result: SimulationResult,
): Promise<void> {
  await server.database.resetFleet();
  const account = await server.database.createDriver();
  const van = new Van(server.apiUrl, result.faultCounts);
  const shift = new Shift(server, van, account);
  try {
    result.jobs.push(...(await currentTrace.run(van.trace, () => shift.runJobs(plans))));
  } catch (error) {
    const traceLines = van.trace.lines.slice(shift.unverifiedTraceIndex);
    result.failures.push({ shiftNumber, message: (error as Error).message, traceLines });
  }
  van.app.services.stop();
  await van.connection.waitUntilIdle();
}

/** Runs the jobs in shifts, against servers that it starts and stops. */
export async function runSimulation({
  seed,
  jobCount,
  serverCount,
  shiftNumber,
  onServerStart,
  onShiftEnd,
}: SimulationOptions): Promise<SimulationResult> {
  const plans = createJobPlans(seed, jobCount);
  const shiftNumbers = shiftNumber
    ? [shiftNumber]
    : Array.from({ length: Math.ceil(jobCount / JOBS_PER_SHIFT) }, (_, index) => index + 1);
  const result: SimulationResult = { seed, jobs: [], faultCounts: {}, failures: [] };

  async function runServer(): Promise<void> {
    const server = await startTestServer({ environment: SERVER_ENVIRONMENT });
    onServerStart?.(server);
    try {
      // The invariant does not depend on push delivery.
      await server.stack.stopProcess("celery");
      for (let number = shiftNumbers.shift(); number; number = shiftNumbers.shift()) {
        const shiftPlans = plans.slice((number - 1) * JOBS_PER_SHIFT, number * JOBS_PER_SHIFT);
        await runShift(server, number, shiftPlans, result);
        onShiftEnd?.(result);
      }
    } finally {
      await server.stopServer();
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
    await Promise.all(
      Array.from({ length: Math.min(serverCount, shiftNumbers.length) }, runServer),
    );
  } finally {
    console.warn = warn;
  }
  return result;
}
