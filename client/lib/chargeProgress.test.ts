import { getChargeProgress } from "./chargeProgress";

const JOB = {
  targetKwh: null,
  targetSoc: null,
  vehicleCapacityKwh: null,
  session: { startSoc: 20 },
};
const MEASUREMENT = { energyWh: 10_000, powerW: 40_000, soc: 40 };

test.each([
  ["an energy target", { targetKwh: "20.000" }, {}, 0.5, 900],
  [
    "a SoC target and a known capacity",
    { targetSoc: 100, vehicleCapacityKwh: "60" },
    {},
    0.25,
    3240,
  ],
  ["a SoC target and a measured capacity", { targetSoc: 100 }, {}, 0.25, 2700],
  ["the nearer of two targets", { targetKwh: "40.000", targetSoc: 60 }, {}, 0.5, 900],
  ["an unknown SoC", { targetSoc: 80 }, { soc: null }, 0, null],
  ["no SoC gain yet", { targetSoc: 80 }, { soc: 20 }, 0, null],
  ["zero power", { targetKwh: "20.000" }, { powerW: 0 }, 0.5, null],
  ["an exceeded target", { targetKwh: "9.000" }, {}, 1, 0],
])("progress with %s", (_, job, measurement, fraction, remainingSeconds) => {
  expect(getChargeProgress({ ...JOB, ...job }, { ...MEASUREMENT, ...measurement })).toEqual({
    fraction,
    remainingSeconds,
  });
});
