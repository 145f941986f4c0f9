import { z } from "zod";

import { runInBackground } from "@/lib/background";
import type { Persistence, StoredDocument } from "@/services/persistence";
import type { TelemetrySample } from "@/stores/chargeStore";
import type { UnitReading } from "@/unit/messages";

import { extendPowerCurve, getMinuteIndex } from "./telemetry";

export const SAVE_INTERVAL_MS = 5_000;

const chunkSchema = z.array(z.tuple([z.int(), z.int(), z.int(), z.int().nullable()]));

/** Rows of [elapsedMs, energyWh, powerW, soc]. */
type Chunk = z.infer<typeof chunkSchema>;

/** The samples of one session, stored as one small document per minute. */
export class TelemetryLog {
  latestSample: TelemetrySample | null = null;
  powerCurve: TelemetrySample[] = [];
  peakW = 0;

  private readonly samplesByMinute = new Map<number, TelemetrySample[]>();
  private savedElapsedMs = 0;

  constructor(
    private readonly persistence: Persistence,
    private readonly driverId: string,
    private readonly jobId: string,
  ) {}

  async loadSamples(): Promise<void> {
    const chunks = await Promise.all((await this.listChunks()).map((chunk) => chunk.readValue()));
    const rows = chunks.flatMap((chunk) => chunk ?? []).sort(([first], [second]) => first - second);
    for (const [elapsedMs, energyWh, powerW, soc] of rows)
      this.addSample({ elapsedMs, energyWh, powerW, soc });
  }

  /** Ignores a reading that is older than the latest one or below `meterStartWh`. */
  addReading({ elapsedMs, meterWh, powerW, peakW, soc }: UnitReading, meterStartWh: number): void {
    const sample = { elapsedMs, energyWh: meterWh - meterStartWh, powerW, soc };
    const previous = this.latestSample;
    if (sample.energyWh < 0 || (previous && elapsedMs <= previous.elapsedMs)) return;
    if (previous && getMinuteIndex(previous) !== getMinuteIndex(sample)) this.saveSamples();
    this.addSample(sample);
    this.peakW = Math.max(this.peakW, peakW);
    if (elapsedMs - this.savedElapsedMs >= SAVE_INTERVAL_MS) this.saveSamples();
  }

  /** Returns the samples of each minute from `startIndex` up to but excluding `endIndex`. */
  getMinutes(startIndex: number, endIndex: number): TelemetrySample[][] {
    return [...this.samplesByMinute]
      .filter(([index]) => index >= startIndex && index < endIndex)
      .map(([, samples]) => samples);
  }

  saveSamples(): void {
    if (!this.latestSample || this.latestSample.elapsedMs === this.savedElapsedMs) return;
    this.savedElapsedMs = this.latestSample.elapsedMs;
    const minuteIndex = getMinuteIndex(this.latestSample);
    const samples = this.samplesByMinute.get(minuteIndex) ?? [];
    const chunk: Chunk = samples.map(({ elapsedMs, energyWh, powerW, soc }) => [
      elapsedMs,
      energyWh,
      powerW,
      soc,
    ]);
    runInBackground(
      "Storing telemetry",
      this.openChunk(`${this.getPrefix()}${minuteIndex}`).writeValue(chunk),
    );
  }

  async removeStoredSamples(): Promise<void> {
    await Promise.all((await this.listChunks()).map((chunk) => chunk.removeValue()));
  }

  private addSample(sample: TelemetrySample): void {
    const minuteIndex = getMinuteIndex(sample);
    this.samplesByMinute.set(minuteIndex, [
      ...(this.samplesByMinute.get(minuteIndex) ?? []),
      sample,
    ]);
    this.latestSample = sample;
    this.powerCurve = extendPowerCurve(this.powerCurve, sample);
    this.peakW = Math.max(this.peakW, sample.powerW);
  }

  private async listChunks(): Promise<StoredDocument<Chunk>[]> {
    const names = await this.persistence.listRecordNames(this.driverId);
    return names
      .filter((name) => name.startsWith(this.getPrefix()))
      .map((name) => this.openChunk(name));
  }

  private openChunk(name: string): StoredDocument<Chunk> {
    return this.persistence.openRecord({ name, version: 1, schema: chunkSchema }, this.driverId);
  }

  private getPrefix(): string {
    return `telemetry/${this.jobId}/`;
  }
}
