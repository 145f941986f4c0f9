import { hasErrorCode } from "@/api/errors";
import type { Zone } from "@/api/types";
import { convertToRadians, type Coordinate, EARTH_RADIUS_M } from "@/lib/geo";
import { decodePolyline } from "@/lib/polyline";
import { isInsideZone } from "@/lib/zone";
import type { Services } from "@/services/createServices";

import vehicles from "../vehicles.json";
import type { CustomerApi, CustomerRequest, CustomerRequestCreate } from "./CustomerApi";

const PARKING_DISTANCE_DEGREES = 900 / convertToRadians(EARTH_RADIUS_M);
const MAX_DRIVE_M = 2200;
const MAX_ATTEMPT_COUNT = 12;
// Successive multiples of the golden angle spread evenly around the van.
const BEARING_STEP_DEGREES = 137.5;

/** Requests charges through the real customer API, for cars parked a short drive away. */
export class SimulatedCustomer {
  private requestCount = 0;
  private bearing = 180;

  constructor(
    private readonly api: CustomerApi,
    private readonly services: Services,
  ) {}

  async requestCharge(
    near: Coordinate,
    zone: Zone,
    values: Partial<CustomerRequestCreate> = {},
  ): Promise<CustomerRequest> {
    const vehicle = vehicles[this.requestCount % vehicles.length];
    this.requestCount += 1;
    return this.api.createRequest({
      id: this.services.device.createUuid(),
      customerRef: `customer-${vehicle.plateSuffix}`,
      ...vehicle,
      ...(await this.findParkingLocation(near, zone)),
      ...values,
    });
  }

  private async findParkingLocation(from: Coordinate, zone: Zone): Promise<Coordinate> {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      this.bearing += BEARING_STEP_DEGREES;
      const angle = convertToRadians(this.bearing);
      const to = {
        lat: from.lat + PARKING_DISTANCE_DEGREES * Math.cos(angle),
        lng:
          from.lng +
          (PARKING_DISTANCE_DEGREES * Math.sin(angle)) / Math.cos(convertToRadians(from.lat)),
      };
      try {
        const route = await this.services.api.getRoute({ from, to });
        const routeEnd = decodePolyline(route.polyline).at(-1);
        if (routeEnd && route.distanceM <= MAX_DRIVE_M && isInsideZone(zone, routeEnd))
          return routeEnd;
      } catch (error) {
        if (!hasErrorCode(error, "no_road_nearby") && !hasErrorCode(error, "no_route")) throw error;
      }
    }
    throw new Error(`No street of zone "${zone.name}" is within ${MAX_DRIVE_M} m of the van`);
  }
}
