import { expect, test } from "@playwright/test";

import { FAULT_NAMES } from "../dev/faultSimulation/plan";
import { formatFailure, formatSummary } from "../dev/faultSimulation/report";
import { runSimulation } from "../dev/faultSimulation/runSimulation";

const SEED = 1;
const JOB_COUNT = 40;

test("jobs under random faults are paid once, for exactly the metered energy", async () => {
  test.setTimeout(900_000);

  const result = await runSimulation({ seed: SEED, jobCount: JOB_COUNT, serverCount: 2 });

  console.log(formatSummary(result));
  expect(result.failures.map((failure) => formatFailure(SEED, failure))).toEqual([]);
  expect(result.jobs).toHaveLength(JOB_COUNT);
  expect(FAULT_NAMES.filter((name) => !result.faultCounts[name])).toEqual([]);
});
