import type { Clock } from "@/device/clock";

import type { FaultName } from "./plan";

/** Access tokens expire on the server's own clock, so no plan has that fault. */
export type CountedFault = FaultName | "expired_access_token";

export type FaultCounts = Partial<Record<CountedFault, number>>;

/** The events of one shift, in simulated seconds since its start. */
export class Trace {
  readonly lines: string[] = [];
  private readonly startTime: number;

  constructor(
    private readonly clock: Clock,
    private readonly faultCounts: FaultCounts,
  ) {
    this.startTime = clock.getTime();
  }

  addLine(text: string): void {
    const seconds = (this.clock.getTime() - this.startTime) / 1000;
    this.lines.push(`${seconds.toFixed(1).padStart(7)} ${text}`);
  }

  countFault(name: CountedFault, detail = ""): void {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
    this.addLine(`FAULT ${name} ${detail}`);
  }
}
