import * as fc from "fast-check";

import { calculateEarnings, convertWhToKwh } from "./earnings";

test.each([
  ["18.37", "8.27"],
  ["12.5", "5.63"], // Half-even gives 5.62.
  ["18.9", "8.51"], // Floating point gives 8.50.
  ["7.5", "3.38"],
  ["0", "0.00"],
])("%s kWh at 0.45 earns %s", (energyKwh, expectedEarnings) => {
  expect(calculateEarnings(energyKwh, "0.45")).toBe(expectedEarnings);
});

test("earnings equal half-up integer arithmetic for any meter difference and rate", () => {
  const energiesWh = fc.oneof(
    fc.nat(500_000),
    fc.nat(5_000).map((count) => count * 100),
  );
  const rates = fc.oneof(
    fc.nat(9_999),
    fc.nat(99).map((cents) => cents * 100),
  );

  fc.assert(
    fc.property(energiesWh, rates, (energyWh, rateTenThousandths) => {
      const ratePerKwh = `0.${String(rateTenThousandths).padStart(4, "0")}`;
      const cents = (BigInt(energyWh) * BigInt(rateTenThousandths) + 50_000n) / 100_000n;

      expect(calculateEarnings(convertWhToKwh(energyWh), ratePerKwh)).toBe(
        `${cents / 100n}.${String(cents % 100n).padStart(2, "0")}`,
      );
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
