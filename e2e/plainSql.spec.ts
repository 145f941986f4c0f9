import { expect, test } from "./support/fixtures";

test("a job that is inserted with plain SQL is offered, and its cancellation with plain SQL is shown", async ({
  app,
  page,
  server,
}) => {
  await app.signInNewDriver();
  await app.startShift();
  const { lat, lng } = await page.evaluate(() => world.getZoneCenter());
  const [job] = await server.database.runQuery(
    `INSERT INTO jobs_job
       (customer_ref, vehicle_make, vehicle_model, vehicle_color, plate_suffix, lat, lng, target_kwh)
     VALUES ('customer-1042', 'Kia', 'EV6', 'Blue', '7K2', $1, $2, 20) RETURNING id`,
    lat + 0.005,
    lng,
  );
  await app.getButton("Accept").click();
  await expect(app.getButton("Arrived")).toBeVisible();

  await server.database.runQuery("UPDATE jobs_job SET status = 'cancelled' WHERE id = $1", job.id);

  await expect(app.getText("Cancelled by dispatch")).toBeVisible();
});

test("a driver who is suspended with plain SQL loses the offer and is signed out", async ({
  app,
  server,
}) => {
  const driver = await app.signInNewDriver();
  await app.startShift();
  await app.receiveOffer();

  await server.database.runQuery(
    "UPDATE fleet_driver SET status = 'suspended' WHERE id = $1",
    driver.id,
  );

  await expect(app.getText("This account is not registered as a service provider")).toBeVisible();
  await expect(app.getButton("Accept")).toBeHidden();
  const statement =
    "SELECT on_shift, response FROM fleet_driver JOIN dispatch_offer ON driver_id = fleet_driver.id WHERE driver_id = $1";
  await expect
    .poll(() => server.database.runQuery(statement, driver.id))
    .toEqual([{ on_shift: false, response: "expired" }]);
});
