import { logFailure, runInBackground } from "@/lib/background";
import { SerialQueue } from "@/lib/serialQueue";
import type { OutboxEntry } from "@/stores/outboxStore";
import { CommandRejectedError, LinkError } from "@/unit/errors";
import type { UnitEvent } from "@/unit/messages";
import type { UnitClient } from "@/unit/UnitClient";

import { ChargeLedger, hasEnded, type LedgerEntry } from "./chargeLedger";
import type { ChargingDependencies } from "./dependencies";
import { ReconnectWindow } from "./reconnectWindow";
import { RecordCollector } from "./recordCollector";
import { adoptJobSession, adoptUnitSession } from "./sessionAdoption";
import { SessionRecorder } from "./sessionRecorder";
import { getStartBlocker } from "./startBlocker";
import { getMinuteIndex } from "./telemetry";

/** The delay after the last reading, or after a failed operation, until the unit is asked again. */
const RECONCILE_DELAY_MS = 5_000;

/** Keeps one driver's ledger in step with the unit. Operations run one at a time and never reject. */
export class ChargeSupervisor {
  readonly ledger: ChargeLedger;

  private readonly queue = new SerialQueue();
  private readonly collector: RecordCollector;
  private readonly recorder: SessionRecorder;
  private readonly reconnectWindow: ReconnectWindow;
  private isStopped = false;

  constructor(
    private readonly dependencies: ChargingDependencies,
    driverId: string,
  ) {
    this.ledger = new ChargeLedger(dependencies.persistence, driverId);
    this.collector = new RecordCollector(dependencies, this.ledger);
    this.recorder = new SessionRecorder(dependencies, this.ledger, driverId);
    this.reconnectWindow = new ReconnectWindow(dependencies, this.ledger, (entry, deadline) => {
      void this.runOperation(() => this.expireEntry(entry, deadline));
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  startCharge(): Promise<void> {
    return this.runOperation(() => this.sendStart());
  }

  stopCharge(): Promise<void> {
    const { stores, unit } = this.dependencies;
    const { job } = stores.job.getState();
    const entry = this.ledger.findEntry(job?.id);
    const unitId = entry?.unitId ?? job?.session?.unitId;
    const client = unitId ? unit.link.getClient(unitId) : null;
    // Sent outside the queue, so that power is cut even while the storage is slow or failing.
    if (job && client) runInBackground("Sending Stop", client.stopSession(job.id));
    if (entry) this.ledger.updateEntry(entry, { isStopRequested: true });
    return this.reconcileEntries();
  }

  /** Compares every entry with the unit's state, or opens its reconnect window if there is no link. */
  reconcileEntries(): Promise<void> {
    return this.runOperation(async () => {
      await this.adoptSession();
      // Newest first: a running session must reach the unit before its link-loss stop.
      for (const entry of [...this.ledger.entries].reverse()) {
        await this.runWithClient(entry.unitId, (client) => this.reconcileEntry(entry, client));
      }
    });
  }

  handleConnection(): void {
    void this.reconcileEntries();
    void this.runOperation(() => this.removeEntriesOfOtherUnits());
    void this.collector.collectRecords();
  }

  handleLinkLoss(): void {
    const now = this.dependencies.device.clock.getTime();
    for (const entry of this.ledger.entries) this.reconnectWindow.openWindow(entry, now);
  }

  handleUnitEvent(event: UnitEvent): void {
    if (event.type === "status") return;
    const sessionId = event.type === "reading" ? event.sessionId : event.session.sessionId;
    const entry = this.ledger.entries.find((candidate) => candidate.sessionId === sessionId);
    if (!entry) return;
    if (event.type === "ended") {
      void this.runOperation(async () => {
        if (!hasEnded(entry)) await this.recorder.recordSession(entry, event.session);
      });
    } else if (entry.stage === "running" && entry.start) {
      this.ledger.getLog(entry).addReading(event.reading, entry.start.meterStartWh);
      this.scheduleReconciliation("charge.watchdog");
      if (getMinuteIndex(event.reading) > entry.summarizedMinuteCount)
        void this.runOperation(() => this.recorder.recordSummaries(entry));
    }
  }

  handleDelivery(delivery: OutboxEntry): void {
    if (delivery.kind !== "sessionEnd") return;
    void this.runOperation(async () => {
      const entry = this.ledger.findEntry(delivery.jobId);
      if (!entry) return;
      if (delivery.body.meterSignature)
        this.ledger.updateEntry(entry, { stage: "stored", reconnectDeadline: null });
      await this.ledger.getLog(entry).removeStoredSamples();
    });
    void this.reconcileEntries();
  }

  private async sendStart(): Promise<void> {
    const { device, stores } = this.dependencies;
    const { job, unitToken } = stores.job.getState();
    const unit = stores.unit.getState();
    if (job?.status !== "on_site" || this.ledger.findEntry(job.id)) return;
    if (!unit.pairing || getStartBlocker(unit)) return;
    this.setStartError(unitToken ? null : "no_token");
    if (!unitToken) return;
    const entry = await this.ledger
      .addEntry({
        jobId: job.id,
        unitId: unit.pairing.unitId,
        sessionId: device.createUuid(),
        stage: "starting",
        start: null,
      })
      .catch((error: unknown) => {
        this.setStartError("storage_failed");
        throw error;
      });
    await this.runWithClient(entry.unitId, async (client) => {
      const session = await client
        .startSession(job.id, entry.sessionId, unitToken)
        .catch((error: unknown) => {
          if (!(error instanceof CommandRejectedError)) throw error;
          this.setStartError(error.code);
          return null;
        });
      // After a rejection the unit can still hold a record of this job, started from another phone.
      await (session
        ? this.recorder.recordSession(entry, session)
        : this.reconcileEntry(entry, client));
      this.scheduleReconciliation("charge.watchdog");
    });
  }

  private async reconcileEntry(entry: LedgerEntry, client: UnitClient): Promise<void> {
    if (entry.stage === "stored") {
      // An entry that is still stored as running would get a second, unsigned end after a restart.
      await this.ledger.saveEntries();
      await client.acknowledgeRecord(entry.jobId);
      return this.ledger.removeEntry(entry);
    }
    const session = await (entry.isStopRequested
      ? client.stopSession(entry.jobId)
      : client.getSession(entry.jobId));
    if (!session) {
      // Start never arrived or, if the entry has started, the unit has lost its memory.
      this.reportMissingResponse(entry);
      await this.recorder.recordUnsignedEnd(entry, "fault");
      return this.ledger.removeEntry(entry);
    }
    await this.recorder.recordSession(entry, session);
    if (session.end) return;
    this.scheduleReconciliation("charge.watchdog");
    const { job } = this.dependencies.stores.job.getState();
    if (entry.isStopRequested || (job?.id === entry.jobId && job.status === "charging")) return;
    // No screen has a Stop button for this session.
    this.ledger.updateEntry(entry, { isStopRequested: true });
    await this.reconcileEntry(entry, client);
  }

  private async adoptSession(): Promise<void> {
    const { job } = this.dependencies.stores.job.getState();
    const unitId = this.dependencies.stores.unit.getState().pairing?.unitId;
    if (job?.status === "on_site" && unitId) {
      await this.runWithClient(unitId, (client) =>
        adoptUnitSession(this.ledger, client, job.id, unitId),
      );
    } else if (job) {
      await adoptJobSession(this.ledger, job);
    }
  }

  /** The phone that is paired with such a unit collects its records. */
  private async removeEntriesOfOtherUnits(): Promise<void> {
    const { pairing } = this.dependencies.stores.unit.getState();
    for (const entry of this.ledger.entries) {
      const isClosed = hasEnded(entry) || entry.stage === "unconfirmed";
      if (isClosed && pairing && entry.unitId !== pairing.unitId)
        await this.ledger.removeEntry(entry);
    }
  }

  private async expireEntry(entry: LedgerEntry, deadline: number): Promise<void> {
    if (entry.reconnectDeadline !== deadline || !this.ledger.entries.includes(entry)) return;
    // The link may fail in one direction only, and then the unit has not stopped by itself.
    this.ledger.updateEntry(entry, { isStopRequested: true });
    if (entry.start) {
      await this.recorder.recordUnsignedEnd(entry, "link_lost");
    } else {
      this.reportMissingResponse(entry);
      this.ledger.updateEntry(entry, { stage: "unconfirmed", reconnectDeadline: null });
    }
    // Not after a failed write: the deadline has passed and would expire again with no delay.
    void this.reconcileEntries();
  }

  private async runWithClient(
    unitId: string,
    sendCommands: (client: UnitClient) => Promise<void>,
  ): Promise<void> {
    const { link } = this.dependencies.unit;
    const client = link.getClient(unitId);
    if (this.isStopped) return;
    if (!client) {
      const entries = this.ledger.entries.filter((entry) => entry.unitId === unitId);
      return entries.forEach((entry) => this.reconnectWindow.openWindow(entry));
    }
    try {
      await sendCommands(client);
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
      if (!client.isClosed) link.reconnect();
    }
  }

  private reportMissingResponse(entry: LedgerEntry): void {
    const { charge, job } = this.dependencies.stores;
    if (!entry.start && job.getState().job?.id === entry.jobId)
      this.setStartError(charge.getState().startErrorCode ?? "no_response");
  }

  private setStartError(startErrorCode: string | null): void {
    this.dependencies.stores.charge.setState({ startErrorCode });
  }

  /** Each reading postpones the watchdog, so a retry has a key of its own. */
  private scheduleReconciliation(key: "charge.watchdog" | "charge.retry"): void {
    if (this.isStopped) return;
    const { deadlines } = this.dependencies;
    deadlines.setDelay(key, RECONCILE_DELAY_MS, () => void this.reconcileEntries());
  }

  private async runOperation(operation: () => Promise<void>): Promise<void> {
    try {
      await this.queue.enqueueOperation(async () => {
        if (this.isStopped) return;
        await this.ledger.loadEntries();
        await operation();
      });
    } catch (error) {
      logFailure("A charge operation", error);
      this.scheduleReconciliation("charge.retry");
    }
  }
}
