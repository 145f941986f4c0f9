import accounts from "../dev/accounts.json";
import type { TestServer } from "../dev/testing/startTestServer";
import { expect, test } from "./support/fixtures";

const SECOND_DRIVER = { displayName: "Noor Haddad", unitId: accounts.drivers.secondActive.unitId };
const TAKEN_MESSAGE = "Job taken by another driver";

function fetchOffers({ database }: TestServer, jobId: string) {
  return database.runQuery(
    `SELECT driver_id AS "driverId", response, round(extract(epoch FROM expires_at - created_at))::int AS seconds
     FROM dispatch_offer WHERE job_id = $1 ORDER BY response`,
    jobId,
  );
}

test("acceptance check 3: an offer that is ignored for 30 s closes, expires and goes to another driver", async ({
  app,
  secondApp,
  server,
}) => {
  const firstDriver = await app.signInNewDriver();
  const secondDriver = await secondApp.signInNewDriver(SECOND_DRIVER);
  await app.startShift();
  const jobId = await app.receiveOffer();

  await expect(app.getButton("Accept")).toBeHidden({ timeout: 60_000 });

  const expiredOffer = { driverId: firstDriver.id, response: "expired", seconds: 30 };
  await expect.poll(() => fetchOffers(server, jobId)).toEqual([expiredOffer]);
  await expect(app.getText("Waiting for requests")).toBeVisible();
  await secondApp.getShiftSwitch().click();
  await expect(secondApp.getButton("Accept")).toBeVisible();
  expect(await fetchOffers(server, jobId)).toMatchObject([
    expiredOffer,
    { driverId: secondDriver.id, response: "pending" },
  ]);
});

test("acceptance check 4: of two drivers who both tap Accept, one gets Navigation and one sees that the job is taken", async ({
  app,
  secondApp,
  server,
}) => {
  const apps = [app, secondApp];
  const drivers = [await app.signInNewDriver(), await secondApp.signInNewDriver(SECOND_DRIVER)];
  // Neither request reaches the server until both drivers have tapped.
  const heldRequests: (() => Promise<void>)[] = [];
  for (const driverApp of apps) {
    await driverApp.startShift();
    await driverApp.page.route("**/offers/*/accept", (route) => {
      heldRequests.push(() => route.continue());
    });
  }
  const jobId = await app.page.evaluate(() => world.requestCharge());
  await expect.poll(() => fetchOffers(server, jobId)).not.toEqual([]);
  // Ending the first driver's exclusive window leaves both almost the whole countdown.
  await server.database.runQuery(
    "UPDATE dispatch_offer SET exclusive_until = now() WHERE job_id = $1",
    jobId,
  );
  for (const driverApp of apps) await driverApp.getButton("Accept").click({ trial: true });

  await Promise.all(apps.map((driverApp) => driverApp.getButton("Accept").click()));
  await expect.poll(() => heldRequests.length).toBe(2);
  const responses = apps.map(({ page }) => page.waitForResponse("**/offers/*/accept"));
  await Promise.all(heldRequests.map((sendRequest) => sendRequest()));

  const statuses = (await Promise.all(responses)).map((response) => response.status());
  expect([...statuses].sort()).toEqual([200, 409]);
  const [winnerIndex, loserIndex] = [statuses.indexOf(200), statuses.indexOf(409)];
  await expect(apps[loserIndex].getText(TAKEN_MESSAGE)).toBeVisible();
  await expect(apps[winnerIndex].getButton("Arrived")).toBeVisible();
  expect(await fetchOffers(server, jobId)).toMatchObject([
    { driverId: drivers[winnerIndex].id, response: "accepted" },
    { driverId: drivers[loserIndex].id, response: "expired" },
  ]);
});
