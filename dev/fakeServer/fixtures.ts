import type { Driver, Job, Zone } from "@/api/types";
import type { Coordinate } from "@/lib/geo";

export const VAN_POSITION: Coordinate = { lat: 38.9, lng: -77.03 };
/** 3 km north of the van. */
export const VEHICLE_POSITION: Coordinate = { lat: 38.927, lng: -77.03 };

const ZONE: Zone = {
  id: "0b9f6c1e-0000-4000-8000-000000000001",
  name: "Downtown",
  polygon: {
    type: "Polygon",
    coordinates: [
      [
        [-77.1, 38.85],
        [-76.96, 38.85],
        [-76.96, 38.96],
        [-77.1, 38.96],
        [-77.1, 38.85],
      ],
    ],
  },
  currency: "USD",
  timeZone: "America/New_York",
  dispatchPhone: "+12025550100",
};

export function createDriver(
  values: Pick<Driver, "id" | "displayName" | "email"> & Partial<Driver>,
): Driver {
  return {
    status: "active",
    ratePerKwh: "0.4500",
    vanPlate: "KV 2041",
    onShift: false,
    zone: ZONE,
    unit: null,
    ...values,
  };
}

/** Returns an accepted request for 20 kWh at 0.45 USD per kWh. */
export function createJob(values: Pick<Job, "id"> & Partial<Job>): Job {
  return {
    status: "accepted",
    vehicleMake: "Hyundai",
    vehicleModel: "Ioniq 5",
    vehicleColor: "Silver",
    plateSuffix: "7KD",
    vehicleCapacityKwh: null,
    vehicleSoc: null,
    ...VEHICLE_POSITION,
    parkingNote: "Level P2, bay 41",
    targetKwh: "20.000",
    targetSoc: null,
    ratePerKwh: "0.4500",
    currency: ZONE.currency,
    offeredAt: null,
    acceptedAt: null,
    arrivedAt: null,
    completedAt: null,
    endedAt: null,
    cancelReason: null,
    energyKwh: "0.000",
    earnings: "0.00",
    isFlagged: false,
    session: null,
    ...values,
  };
}
