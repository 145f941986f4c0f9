import { expect, test } from "./support/fixtures";

test("acceptance check 9: Bluetooth off for 70 s fails the job, and the unit's record then corrects its energy", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.signInNewDriver();
  await app.setConditions({ speed: "real" });
  await app.startShift();
  const jobId = await app.acceptJob();
  await app.arriveAtCar();
  await app.startCharge();
  const fetchJob = () => page.evaluate((id) => world.services.api.getJob(id), jobId);
  await expect.poll(fetchJob).toMatchObject({ status: "charging" });

  await app.setConditions({ isBluetoothOn: false });
  await expect(app.getText("Reconnecting to your unit")).toBeVisible();
  await page.clock.fastForward(70_000);

  await expect(app.getText("Connection lost")).toBeVisible();
  await expect
    .poll(fetchJob)
    .toMatchObject({ status: "failed", session: { endReason: "link_lost", isSigned: false } });

  await app.setConditions({ isBluetoothOn: true });

  const [record] = await page.evaluate(() => world.getPairedUnit().meterRecords);
  await expect.poll(fetchJob).toMatchObject({
    status: "failed",
    energyKwh: ((record.meterStopWh - record.meterStartWh) / 1000).toFixed(3),
    session: { isSigned: true },
  });
  await page.waitForFunction(
    () => world.getPairedUnit().getStatus().unacknowledgedJobIds.length === 0,
  );
});
