import type { ProcessName } from "../dev/runner/ServerStack";
import type { TestServer } from "../dev/testing/startTestServer";
import { expect, test } from "./support/fixtures";

/** Covers the start of a process, or the longest backoff of the app. */
const RECOVERY_TIMEOUT_MS = 60_000;

/** Kills the process, runs `operation`, and starts the process again even if `operation` fails. */
async function runDuringOutage(
  { stack }: TestServer,
  name: ProcessName,
  operation: () => Promise<void>,
): Promise<void> {
  await stack.stopProcess(name, "SIGKILL");
  await operation().finally(() => stack.startProcess(name));
}

test("an API restart during a job loses no write, and the app reconnects by itself", async ({
  app,
  page,
  server,
}) => {
  await app.signInNewDriver();
  await app.startShift();
  const jobId = await app.acceptJob();
  const getConnectionStatus = () =>
    page.evaluate(() => world.services.stores.connection.getState().status);

  await runDuringOutage(server, "api", async () => {
    await expect.poll(getConnectionStatus).toBe("offline");
    await app.arriveAtCar();
  });

  await expect.poll(getConnectionStatus, { timeout: RECOVERY_TIMEOUT_MS }).toBe("online");
  await expect
    .poll(async () =>
      (await server.customerApi.getRequest(jobId)).events.map(({ status }) => status),
    )
    .toEqual(["requested", "accepted", "en_route", "arriving", "on_site"]);
});

test("a job that is requested while the dispatch worker is down is offered after its restart", async ({
  app,
  page,
  server,
}) => {
  await app.signInNewDriver();
  await app.startShift();

  await runDuringOutage(server, "dispatch", async () => {
    const jobId = await page.evaluate(() => world.requestCharge());
    expect(await server.customerApi.getRequest(jobId)).toMatchObject({ status: "requested" });
  });

  await app.getButton("Accept").click({ timeout: RECOVERY_TIMEOUT_MS });
  await expect(app.getButton("Arrived")).toBeVisible();
});

test("an offer that runs out while the dispatch worker is down expires after its restart, and its job waits again", async ({
  app,
  server,
}) => {
  await app.signInNewDriver();
  await app.startShift();
  const jobId = await app.receiveOffer();

  await runDuringOutage(server, "dispatch", async () => {
    await server.database.runQuery(
      "UPDATE dispatch_offer SET expires_at = now() WHERE job_id = $1",
      jobId,
    );
  });

  const statement =
    "SELECT status, response FROM jobs_job JOIN dispatch_offer ON job_id = jobs_job.id WHERE job_id = $1";
  await expect
    .poll(() => server.database.runQuery(statement, jobId), { timeout: RECOVERY_TIMEOUT_MS })
    .toEqual([{ status: "requested", response: "expired" }]);
  await expect(app.getButton("Accept")).toBeHidden();
});
