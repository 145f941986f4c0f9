import { LINK_LOSS_TIMEOUT_MS } from "@/unit/messages";

import { alertLinkLoss } from "./chargeAlerts";
import type { ChargeLedger, LedgerEntry } from "./chargeLedger";
import type { ChargingDependencies } from "./dependencies";
import { SAVE_INTERVAL_MS } from "./telemetryLog";

const LATE_DEADLINE_MS = 2_000;

/** An adopted session may be running well under another phone, so only Stop can make it fail. */
function canTimeOut({ stage, isStopRequested }: LedgerEntry): boolean {
  return stage === "starting" || stage === "running" || (stage === "adopted" && isStopRequested);
}

/** The 60 s that a session may go without a link, kept as a stored deadline. */
export class ReconnectWindow {
  constructor(
    private readonly dependencies: ChargingDependencies,
    private readonly ledger: ChargeLedger,
    private readonly onExpiry: (entry: LedgerEntry, deadline: number) => void,
  ) {}

  /** Never extends a window that is already open. A response of the unit closes it. */
  openWindow(entry: LedgerEntry, linkLostAt = this.estimateLinkLossTime(entry)): void {
    if (!canTimeOut(entry)) return;
    const { deadlines, device } = this.dependencies;
    const isNew = entry.reconnectDeadline === null;
    // The upper bound covers a phone clock that was set back.
    const deadline = Math.min(
      entry.reconnectDeadline ?? linkLostAt + LINK_LOSS_TIMEOUT_MS,
      device.clock.getTime() + LINK_LOSS_TIMEOUT_MS,
    );
    this.ledger.getLog(entry).saveSamples();
    if (deadline !== entry.reconnectDeadline)
      this.ledger.updateEntry(entry, { reconnectDeadline: deadline });
    deadlines.setDeadline(
      `charge.reconnect.${entry.jobId}`,
      deadline,
      () => void this.handleDeadline(entry, deadline),
    );
    if (isNew) void this.alertUnlessReconnected(entry);
  }

  /** A killed app stores no deadline, so its last stored sample dates the link loss. */
  private estimateLinkLossTime(entry: LedgerEntry): number {
    const sample = this.ledger.getLog(entry).latestSample;
    return entry.start && sample
      ? entry.start.startedAt + sample.elapsedMs + SAVE_INTERVAL_MS
      : this.dependencies.device.clock.getTime();
  }

  private async alertUnlessReconnected(entry: LedgerEntry): Promise<void> {
    const { device, unit } = this.dependencies;
    await unit.link.connect();
    if (entry.reconnectDeadline !== null && unit.link.needsConnection()) alertLinkLoss(device);
  }

  /** The unit is asked first, because it may have ended the session normally. */
  private async handleDeadline(entry: LedgerEntry, deadline: number): Promise<void> {
    const { device, unit } = this.dependencies;
    if (entry.reconnectDeadline !== deadline) return;
    const wasSuspended = device.clock.getTime() - deadline > LATE_DEADLINE_MS;
    await unit.link.connect();
    // After a suspension the attempt above can be one that timed out long ago.
    if (wasSuspended) await unit.link.connect();
    this.onExpiry(entry, deadline);
  }
}
