import { z } from "zod";

import { UNKNOWN_SOC } from "@/unit/messages";

const TAPER_START_SOC = 60;
const POWER_FRACTION_AT_100_SOC = 0.15;

/** Every field has a default, so the schema also completes a partial setup. */
export const vehicleStateSchema = z.object({
  capacityKwh: z.number().positive().default(77),
  /** The SoC before any charging. */
  soc: z.number().min(0).max(100).default(23),
  maxPowerKw: z.number().positive().default(44),
  /** The SoC at which the vehicle reports that it is full. */
  fullAtSoc: z.number().min(0).max(100).default(100),
  isSocReported: z.boolean().default(true),
  receivedWh: z.int().nonnegative().default(0),
});

export type VehicleSetup = z.input<typeof vehicleStateSchema>;

/** A car's battery, with a charge curve that tapers linearly above 60%. */
export class SimulatedVehicle {
  readonly state: z.output<typeof vehicleStateSchema>;

  constructor(setup: VehicleSetup = {}) {
    this.state = vehicleStateSchema.parse(setup);
  }

  getReportedSoc(): number {
    return this.state.isSocReported ? Math.floor(this.getSoc()) : UNKNOWN_SOC;
  }

  getAcceptedPowerW(): number {
    const taperProgress = Math.max(0, this.getSoc() - TAPER_START_SOC) / (100 - TAPER_START_SOC);
    return this.state.maxPowerKw * 1000 * (1 - taperProgress * (1 - POWER_FRACTION_AT_100_SOC));
  }

  getWhUntilSoc(targetSoc: number): number {
    return Math.max(
      0,
      Math.ceil((targetSoc - this.state.soc) * this.getWhPerPercent()) - this.state.receivedWh,
    );
  }

  getWhUntilFull(): number {
    return this.getWhUntilSoc(this.state.fullAtSoc);
  }

  addEnergy(energyWh: number): void {
    this.state.receivedWh += energyWh;
  }

  private getSoc(): number {
    return this.state.soc + this.state.receivedWh / this.getWhPerPercent();
  }

  private getWhPerPercent(): number {
    return this.state.capacityKwh * 10;
  }
}
