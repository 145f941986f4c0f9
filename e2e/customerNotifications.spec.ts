import type { DriverApp } from "./support/DriverApp";
import { expect, test } from "./support/fixtures";

const VEHICLE = {
  vehicleMake: "Kia",
  vehicleModel: "EV6",
  vehicleCapacityKwh: "77",
  targetSoc: null,
};
const DELIVERY_TIMEOUT_MS = 60_000;

/** Resolves with the id of the request. */
async function runJob(app: DriverApp, vehicleSoc: number): Promise<string> {
  await app.signInNewDriver();
  await app.setConditions({ speed: "fastest" });
  await app.startShift();
  const requestId = await app.acceptJob({ ...VEHICLE, vehicleSoc, targetKwh: "18.37" });
  await app.arriveAtCar();
  await app.startCharge();
  await app.getButton("Complete").click();
  return requestId;
}

const CASES = [
  {
    ending: "reaches its target",
    vehicleSoc: 20,
    title: "Your charge is complete",
    energy: "18.37",
  },
  {
    ending: "fills the battery",
    vehicleSoc: 90,
    title: "Your battery is topped up",
    energy: "7.7",
  },
];

for (const { ending, vehicleSoc, title, energy } of CASES) {
  test(`the customer of a charge that ${ending} gets three signed notifications in order`, async ({
    app,
    server,
  }) => {
    const requestId = await runJob(app, vehicleSoc);

    await expect
      .poll(() => server.stack.pushes.filter(({ data }) => data.requestId === requestId), {
        timeout: DELIVERY_TIMEOUT_MS,
      })
      .toMatchObject([
        {
          type: "en_route",
          title: "Your driver is on the way",
          body: expect.stringMatching(/^We'll be at your Kia EV6 in about \d+ minutes\.$/),
        },
        {
          type: "arriving",
          title: "Your driver is arriving",
          body: "Please make sure that the charge port of your Kia EV6 is unlocked.",
        },
        { type: "charged", title, body: `We added ${energy} kWh to your Kia EV6.` },
      ]);
  });
}
