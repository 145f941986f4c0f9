import type { Job } from "@/api/types";

import { flushPromises } from "../standIns/FakeClock";
import type { TestApp } from "./createTestApp";

/** Adds completed jobs of 10 kWh to the fake server. The newest ends now. */
export function addFinishedJobs(app: TestApp, jobCount: number, intervalHours: number): Job[] {
  return Array.from({ length: jobCount }, (_, index) => {
    const endTime = app.clock.getTime() - index * intervalHours * 3_600_000;
    return app.server.addFinishedJob({ endedAt: new Date(endTime).toISOString() });
  });
}

/** Runs a whole job of exactly `energyWh` on the phone. With `isOffline` the network goes after acceptance. */
export async function finishJob(
  app: TestApp,
  energyWh: number,
  { isOffline = false } = {},
): Promise<string> {
  const { id } = await app.acceptJob();
  if (isOffline) await app.setAirplaneMode(true);
  await app.recordCharge(energyWh);
  await app.completeJob();
  return id;
}

/** Changes a finished job on the fake server, as the dispatcher would. */
export async function correctJob(
  { server }: TestApp,
  jobId: string,
  values: Partial<Job>,
): Promise<void> {
  const { status } = Object.assign(server.store.getJobRow(jobId).job, values);
  server.store.sendMessage(server.getDriver().id, { type: "job_changed", jobId, status });
  await flushPromises();
}
