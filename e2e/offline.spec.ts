import { expect, test } from "./support/fixtures";

test("acceptance check 10: a job completed in airplane mode is pending sync, then completed on the server", async ({
  app,
  server,
}) => {
  await app.signInNewDriver();
  await app.setConditions({ speed: "fastest" });
  await app.startShift();
  const jobId = await app.acceptJob({ targetKwh: "18.37", targetSoc: null });
  await app.arriveAtCar();
  await app.startCharge();
  const fetchJobs = () =>
    server.database.runQuery("SELECT status, earnings FROM jobs_job WHERE id = $1", jobId);
  await expect(app.getButton("Complete")).toBeVisible({ timeout: 60_000 });
  await expect.poll(fetchJobs).toMatchObject([{ status: "charged" }]);

  await app.setConditions({ isAirplaneMode: true });
  await app.getButton("Complete").click();
  await app.openTab("History");

  const row = app.getButton(/\$8\.27/);
  await expect(row).toContainText("Pending sync");
  expect(await fetchJobs()).toMatchObject([{ status: "charged" }]);

  await app.setConditions({ isAirplaneMode: false });

  await expect.poll(fetchJobs).toEqual([{ status: "completed", earnings: "8.27" }]);
  await expect(row).not.toContainText("Pending sync");
});
