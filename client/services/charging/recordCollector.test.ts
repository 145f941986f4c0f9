import { SimulatedBleTransport, SimulatedUnit } from "../../../dev/simulator";
import accounts from "../../../dev/accounts.json";
import { createTestApp, TestApp } from "../../../dev/testing/createTestApp";

let app, jobId;

/** Returns another phone within range of the same unit. */
async function pairOtherPhone(account) {
  const phone = new TestApp({ clock: app.clock, server: app.server });
  phone.device.bluetooth = new SimulatedBleTransport(app.clock, [app.unit], "other");
  await phone.restartApp();
  await phone.signIn(account);
  await phone.pairUnit();
  return phone;
}

/** The phone reports 50 Wh, and the unit delivers 300 Wh more. */
async function failJobWithoutRecord() {
  app.device.bluetooth.setRadioOn(false);
  await app.clock.advanceTime(70_000);
  await app.completeJob();
}

function expectCollectedRecord() {
  expect(app.server.getJob(jobId)).toMatchObject({
    energyKwh: "0.350",
    session: { isSigned: true },
  });
  expect(app.unit.getStatus().unacknowledgedJobIds).toEqual([]);
}

beforeEach(async () => {
  app = await createTestApp();
  app.unit.plugCable({ maxPowerKw: 18 });
  jobId = (await app.startCharge()).id;
  await app.clock.advanceTime(11_000);
});

test.each([
  ["signed out", () => app.services.auth.signOut()],
  ["forgot the unit", () => app.services.unit.forgetUnit()],
  ["was suspended", () => app.server.updateDriver({ status: "suspended", onShift: false })],
])("the next driver's phone uploads the record of a driver who %s", async (_, leaveUnit) => {
  await failJobWithoutRecord();
  await leaveUnit();

  await pairOtherPhone("secondActive");

  expectCollectedRecord();
});

test("the driver's new phone uploads the record", async () => {
  await failJobWithoutRecord();
  app.services.stop();

  await pairOtherPhone("active");

  expectCollectedRecord();
});

test("a record that synced away from the van is removed from the unit", async () => {
  await app.setAirplaneMode(true);
  await app.services.charging.stopCharge();
  await app.completeJob();
  app.device.bluetooth.setRadioOn(false);
  await app.setAirplaneMode(false);
  await app.services.shift.endShift();

  await pairOtherPhone("secondActive");

  expect(app.unit.getStatus().unacknowledgedJobIds).toEqual([]);
});

test("the record stays on the unit until its upload succeeds", async () => {
  await failJobWithoutRecord();
  await app.services.auth.signOut();
  const restoreRequests = app.faults.loseRequests("POST /driver/unit/records");
  app.device.bluetooth.setRadioOn(true);
  await app.signIn("secondActive");
  await app.pairUnit();
  expect(app.unit.getStatus().unacknowledgedJobIds).toEqual([jobId]);

  restoreRequests();
  await app.clock.advanceTime(15_000);

  expectCollectedRecord();
});

test("a record on a previous unit does not keep the link to the next unit open", async () => {
  const { bluetooth, system } = app.device;
  const nextUnitId = accounts.drivers.secondActive.unitId;
  await failJobWithoutRecord();
  bluetooth.units.splice(0, 1, new SimulatedUnit(nextUnitId, app.clock));
  bluetooth.setRadioOn(true);
  await app.services.unit.pairUnit(bluetooth.getDeviceId(nextUnitId));
  await app.clock.advanceTime(30_000);
  expect(app.getState("unit").linkState).toBe("connected");

  await app.services.shift.endShift();
  system.setForeground(false);

  expect(app.getState("unit").linkState).toBe("disconnected");
});
