import { Decimal } from "decimal.js";

import type { Job } from "@/api/types";
import type { Formatter } from "@/lib/format";

export interface Totals {
  /** Completed jobs only. A failed or cancelled job counts in `energyKwh` and `earnings`. */
  jobCount: number;
  energyKwh: string;
  earnings: string;
  currency: string;
}

function sumDecimals(values: string[]): Decimal {
  return values.reduce((sum, value) => sum.plus(value), new Decimal(0));
}

/** Sums the jobs' rounded earnings, as the server does. `earnings` leaves out jobs in another currency. */
export function calculateTotals(jobs: readonly Job[], currency: string): Totals {
  const paidJobs = jobs.filter((job) => job.currency === currency);
  return {
    jobCount: jobs.filter((job) => job.status === "completed").length,
    energyKwh: sumDecimals(jobs.map((job) => job.energyKwh)).toFixed(3),
    earnings: sumDecimals(paidJobs.map((job) => job.earnings)).toFixed(2),
    currency,
  };
}

/** Returns one amount for each currency, `firstCurrency` first. A driver who changed zones can have several. */
export function formatEarnings(
  jobs: readonly Job[],
  firstCurrency: string,
  { formatMoney }: Formatter,
): string[] {
  const currencies = new Set([firstCurrency, ...jobs.map((job) => job.currency)]);
  return [...currencies].map((currency) =>
    formatMoney(calculateTotals(jobs, currency).earnings, currency),
  );
}
