import type { LocationFix } from "@/device/location";
import { type Coordinate, getBearing } from "@/lib/geo";
import { getPointAtDistance, type MeasuredLine } from "@/lib/polyline";

export type VanPosition = Coordinate & Pick<LocationFix, "heading" | "speedMps">;

/** The heading is measured over this length of the line behind the van. */
const HEADING_BASELINE_M = 3;

export class SimulatedVan {
  position: VanPosition | null = null;
  private line: MeasuredLine | null = null;
  private drivenM = 0;

  parkAt({ lat, lng }: Coordinate): void {
    this.position = { lat, lng, heading: null, speedMps: 0 };
    // The van stays here until it is given another line.
    this.drivenM = Infinity;
  }

  /** Advances along `line`, from its start if it is not the line of the previous call. */
  driveAlong(line: MeasuredLine, distanceM: number, speedMps: number): void {
    if (line !== this.line) {
      this.line = line;
      this.drivenM = 0;
    }
    if (this.drivenM >= line.lengthM) {
      this.stopMoving();
      return;
    }
    this.drivenM = Math.min(line.lengthM, this.drivenM + distanceM);
    const point = getPointAtDistance(line, this.drivenM);
    const heading = getBearing(getPointAtDistance(line, this.drivenM - HEADING_BASELINE_M), point);
    this.position = { ...point, heading, speedMps };
  }

  stopMoving(): void {
    this.position &&= { ...this.position, speedMps: 0 };
  }
}
