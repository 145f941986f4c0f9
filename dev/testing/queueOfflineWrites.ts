import type { TestApp } from "./createTestApp";

const WRITES_PER_JOB = 2;

/** Goes offline and queues `writeCount` session writes, spread over as many jobs as possible. */
export async function queueOfflineWrites(app: TestApp, writeCount: number): Promise<void> {
  await app.setAirplaneMode(true);
  for (let jobIndex = 0; jobIndex < writeCount / WRITES_PER_JOB; jobIndex += 1) {
    const jobId = app.server.addFinishedJob({ status: "cancelled", energyKwh: "0.000" }).id;
    const start = app.createSessionStart(jobId);
    await app.services.jobs.recordSessionStart(start);
    await app.services.jobs.recordSessionEnd(jobId, start.id, app.createSessionEnd(10_000));
  }
}
