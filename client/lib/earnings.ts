import { Decimal } from "decimal.js";

/** Returns `energyKwh` × `ratePerKwh`, rounded half-up to 2 decimal places. */
export function calculateEarnings(energyKwh: string, ratePerKwh: string): string {
  return new Decimal(energyKwh).times(ratePerKwh).toFixed(2, Decimal.ROUND_HALF_UP);
}

/** Returns kWh with 3 decimal places, which is exact for an integer `energyWh`. */
export function convertWhToKwh(energyWh: number): string {
  return new Decimal(energyWh).dividedBy(1000).toFixed(3);
}
