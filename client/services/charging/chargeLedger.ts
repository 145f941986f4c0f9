import { z } from "zod";

import { runInBackground } from "@/lib/background";
import { Emitter } from "@/lib/emitter";
import type { Persistence, StoredDocument } from "@/services/persistence";
import { FAULT_CODES } from "@/unit/messages";

import { TelemetryLog } from "./telemetryLog";

const entrySchema = z.object({
  jobId: z.string(),
  unitId: z.string(),
  sessionId: z.string(),
  /**
   * `starting`: Start may have reached the unit. `unconfirmed`: the same, after the reconnect deadline.
   * `adopted`: the server knows a session that this phone has not seen on the unit.
   * `ended`: an end, signed or not, went to the outbox. `stored`: the server has the signed end.
   */
  stage: z.enum(["starting", "unconfirmed", "adopted", "running", "ended", "stored"]),
  start: z
    .object({ startedAt: z.number(), meterStartWh: z.int(), startSoc: z.int().nullable() })
    .nullable(),
  isStopRequested: z.boolean(),
  reconnectDeadline: z.number().nullable(),
  summarizedMinuteCount: z.int(),
  fault: z.enum(FAULT_CODES).nullable(),
});

export type LedgerEntry = Readonly<z.infer<typeof entrySchema>>;

const LEDGER_FORMAT = { name: "charges", version: 1, schema: z.array(entrySchema) };

export function hasEnded(entry: LedgerEntry): boolean {
  return entry.stage === "ended" || entry.stage === "stored";
}

/** One driver's sessions, each from before its Start command until the unit has deleted its record. */
export class ChargeLedger {
  entries: readonly LedgerEntry[] = [];

  private readonly document: StoredDocument<readonly LedgerEntry[]>;
  private readonly logs = new Map<string, TelemetryLog>();
  private readonly changes = new Emitter();
  private isLoaded = false;

  readonly onChange = this.changes.subscribe;

  constructor(
    private readonly persistence: Persistence,
    private readonly driverId: string,
  ) {
    this.document = persistence.openRecord<readonly LedgerEntry[]>(LEDGER_FORMAT, driverId);
  }

  async loadEntries(): Promise<void> {
    if (this.isLoaded) return;
    const entries = (await this.document.readValue()) ?? [];
    this.logs.clear();
    await Promise.all(
      entries.filter((entry) => !hasEnded(entry)).map((entry) => this.getLog(entry).loadSamples()),
    );
    this.entries = entries;
    this.isLoaded = true;
    this.changes.emit();
  }

  findEntry(jobId: string | undefined): LedgerEntry | undefined {
    return this.entries.find((entry) => entry.jobId === jobId);
  }

  getLog({ jobId }: LedgerEntry): TelemetryLog {
    const log = this.logs.get(jobId) ?? new TelemetryLog(this.persistence, this.driverId, jobId);
    this.logs.set(jobId, log);
    return log;
  }

  /** Resolves once the entry is stored. Rejects, with nothing added, if the storage fails. */
  async addEntry(
    fields: Pick<LedgerEntry, "jobId" | "unitId" | "sessionId" | "stage" | "start">,
  ): Promise<LedgerEntry> {
    const entry = {
      ...fields,
      isStopRequested: false,
      reconnectDeadline: null,
      summarizedMinuteCount: 0,
      fault: null,
    };
    this.entries = [...this.entries, entry];
    this.changes.emit();
    try {
      await this.saveEntries();
      return entry;
    } catch (error) {
      this.dropEntry(entry);
      throw error;
    }
  }

  /** Changes `entry` in place. A lost write only repeats idempotent steps, so nothing waits for it. */
  updateEntry(entry: LedgerEntry, changes: Partial<LedgerEntry>): void {
    Object.assign(entry, changes);
    runInBackground("Storing the charge ledger", this.saveEntries());
    this.changes.emit();
  }

  async removeEntry(entry: LedgerEntry): Promise<void> {
    await this.getLog(entry).removeStoredSamples();
    this.dropEntry(entry);
    await this.saveEntries();
  }

  saveEntries(): Promise<void> {
    return this.document.writeValue(this.entries);
  }

  private dropEntry(entry: LedgerEntry): void {
    this.entries = this.entries.filter((other) => other !== entry);
    this.logs.delete(entry.jobId);
    this.changes.emit();
  }
}
