import { randomInt } from "node:crypto";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import { z } from "zod";

import { PrerequisiteError, runCommand } from "../runner/prerequisites";
import type { TestServer } from "../testing/startTestServer";
import { formatFailure, formatSummary } from "./report";
import { JOBS_PER_SHIFT, runSimulation, type SimulationOptions } from "./runSimulation";

/** Each server holds about 10 of PostgreSQL's default 100 connections. */
const MAX_SERVER_COUNT = 4;
const USAGE = "Usage: npm run simulate:faults -- [--jobs COUNT] [--seed INTEGER] [--shift NUMBER]";

const optionsSchema = z
  .object({
    jobs: z.coerce.number().int().positive().max(100_000).default(100),
    seed: z.coerce.number().pipe(z.int32()).default(randomInt(1_000_000)),
    shift: z.coerce.number().int().positive().optional(),
  })
  .refine(({ jobs, shift = 1 }) => shift <= Math.ceil(jobs / JOBS_PER_SHIFT), {
    error: `--shift is past the last job: a shift has ${JOBS_PER_SHIFT} jobs`,
  });

function parseOptions(): SimulationOptions {
  try {
    const { values } = parseArgs({
      options: { jobs: { type: "string" }, seed: { type: "string" }, shift: { type: "string" } },
    });
    const { jobs, seed, shift } = optionsSchema.parse(values);
    return {
      jobCount: jobs,
      seed,
      serverCount: Math.min(availableParallelism(), MAX_SERVER_COUNT),
      shiftNumber: shift,
    };
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new PrerequisiteError(`${message}\n${USAGE}`);
  }
}

runCommand(async () => {
  const options = parseOptions();
  console.error(`Simulating with seed ${options.seed}`);
  const servers: TestServer[] = [];
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      await Promise.allSettled(servers.map((server) => server.stopServer()));
      process.exit(1);
    });
  }
  let printedFailureCount = 0;
  const result = await runSimulation({
    ...options,
    onServerStart: (server) => servers.push(server),
    onShiftEnd({ seed, jobs, failures }) {
      for (const failure of failures.slice(printedFailureCount))
        console.log(formatFailure(seed, failure));
      printedFailureCount = failures.length;
      console.error(`${new Date().toLocaleTimeString("en-GB")} ${jobs.length} jobs verified`);
    },
  });
  console.log(formatSummary(result));
  if (result.failures.length > 0) process.exitCode = 1;
});
