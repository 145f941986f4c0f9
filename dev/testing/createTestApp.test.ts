import { createTestApp } from "./createTestApp";

test("a whole job runs through the services, the simulated unit and the fake server", async () => {
  const app = await createTestApp();
  app.unit.setSpeedFactor(60);
  const { id } = await app.startCharge();
  await app.clock.advanceTime(40_000);
  await app.completeJob();

  const { api } = app.services;
  const job = await api.getJob(id);
  expect(job.events.map((event) => event.status)).toEqual([
    "accepted",
    "en_route",
    "arriving",
    "on_site",
    "charging",
    "charged",
    "completed",
  ]);
  expect(await api.listJobs()).toMatchObject({
    results: [{ id, energyKwh: "20.000" }],
    next: null,
  });
  expect(
    await api.getMetrics({ period: "week", date: "2027-01-07", timeZone: "America/New_York" }),
  ).toMatchObject({
    startDate: "2027-01-04",
    endDate: "2027-01-10",
    jobCount: 1,
    earnings: "9.00",
    acceptanceRate: 1,
  });
});
