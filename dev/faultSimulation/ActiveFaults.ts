import type { Fault, FaultName } from "./plan";
import type { Trace } from "./Trace";

/** The faults that currently apply to single requests, storage calls or unit commands. */
export class ActiveFaults {
  private readonly faults = new Map<FaultName, { fault: Fault; skipCount: number }>();

  constructor(private readonly trace: Trace) {}

  /** Returns a function that removes the fault. */
  addFault(fault: Fault): () => void {
    this.faults.set(fault.name, { fault, skipCount: fault.skipCount });
    return () => this.removeFault(fault.name);
  }

  removeFault(name: FaultName): void {
    this.faults.delete(name);
  }

  /** Counts one operation, and returns the fault `name` if it affects that operation. */
  matchOperation(name: FaultName, description: string): Fault | null {
    const active = this.faults.get(name);
    if (!active) return null;
    if (active.skipCount > 0) {
      active.skipCount -= 1;
      return null;
    }
    active.skipCount = active.fault.period - 1;
    this.trace.countFault(name, description);
    return active.fault;
  }
}
