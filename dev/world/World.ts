import { createStore, type StoreApi } from "zustand/vanilla";

import type { Zone } from "@/api/types";
import type { Device } from "@/device";
import type { Coordinate } from "@/lib/geo";
import { createServices, type Services } from "@/services/createServices";

import accounts from "../accounts.json";
import { SimulatedBleTransport, SimulatedUnit } from "../simulator";
import { FakeNotifier } from "../standIns/FakeNotifier";
import { FakePushGateway } from "../standIns/FakePushGateway";
import { FakeSystem } from "../standIns/FakeSystem";
import { SimulatedLocation } from "../standIns/SimulatedLocation";
import { SwitchableNetwork } from "../standIns/SwitchableNetwork";
import { type Conditions, DEFAULT_CONDITIONS, SPEEDS } from "./conditions";
import { CustomerApi, type CustomerRequestCreate } from "./CustomerApi";
import { SimulatedCustomer } from "./SimulatedCustomer";
import { SimulatedVan } from "./SimulatedVan";

/** The adapters that work in a browser and on a phone alike. */
export type RealAdapters = Omit<Device, "bluetooth" | "location" | "notifier" | "push" | "system">;

const GPS_ACCURACIES_M = { good: 5, weak: 180 };

/** The app's real services with a simulated van, charging units, customer and phone settings. */
export class World {
  readonly services: Services;
  readonly conditions: StoreApi<Conditions> = createStore(() => DEFAULT_CONDITIONS);
  readonly units: SimulatedUnit[];
  readonly van = new SimulatedVan();
  readonly bluetooth: SimulatedBleTransport;
  readonly location: SimulatedLocation;
  readonly network: SwitchableNetwork;
  readonly notifier = new FakeNotifier();
  readonly push = new FakePushGateway();
  readonly system = new FakeSystem();
  readonly customerApi: CustomerApi;
  lastRequestId: string | null = null;
  private readonly customer: SimulatedCustomer;

  constructor(adapters: RealAdapters, apiUrl: string) {
    const { clock } = adapters;
    this.units = Object.keys(accounts.unitSigningKeys).map(
      (unitId) => new SimulatedUnit(unitId, clock),
    );
    this.bluetooth = new SimulatedBleTransport(clock, this.units);
    this.location = new SimulatedLocation(clock);
    this.network = new SwitchableNetwork(adapters.network);
    const { bluetooth, location, network, notifier, push, system } = this;
    this.services = createServices(
      { ...adapters, bluetooth, location, network, notifier, push, system },
      { apiUrl },
    );
    this.customerApi = new CustomerApi(apiUrl, accounts.customerApiKey);
    this.customer = new SimulatedCustomer(this.customerApi, this.services);
  }

  setConditions(changes: Partial<Conditions>): void {
    this.conditions.setState(changes);
    const { speed, isAirplaneMode, isBluetoothOn, isUnitInRange } = changes;
    if (speed) this.units.forEach((unit) => unit.setSpeedFactor(SPEEDS[speed].charge));
    if (isAirplaneMode !== undefined) this.network.setAirplaneMode(isAirplaneMode);
    if (isBluetoothOn !== undefined) this.bluetooth.setRadioOn(isBluetoothOn);
    if (isUnitInRange !== undefined) this.bluetooth.setInRange(isUnitInRange);
    this.applyPermissions(changes);
  }

  getPairedUnit(): SimulatedUnit {
    const unitId = this.services.stores.auth.getState().driver?.unit?.id;
    const unit = this.units.find((candidate) => candidate.unitId === unitId);
    if (!unit) throw new Error("Pair a unit first.");
    return unit;
  }

  /** Connects the active job's vehicle to the paired unit. */
  plugCable(): void {
    const { job } = this.services.stores.job.getState();
    this.getPairedUnit().plugCable({
      capacityKwh: job?.vehicleCapacityKwh ? Number(job.vehicleCapacityKwh) : undefined,
      soc: job?.vehicleSoc ?? undefined,
    });
  }

  /** Resolves with the id of the new request. */
  async requestCharge(values?: Partial<CustomerRequestCreate>): Promise<string> {
    const near = this.van.position ?? this.getZoneCenter();
    this.lastRequestId = (await this.customer.requestCharge(near, this.getZone(), values)).id;
    return this.lastRequestId;
  }

  async cancelRequest(): Promise<void> {
    const { job, offer } = this.services.stores;
    const requestId = this.lastRequestId ?? job.getState().job?.id ?? offer.getState().offer?.jobId;
    if (!requestId) throw new Error("Create a request first.");
    await this.customerApi.cancelRequest(requestId);
  }

  async moveVan(destination: Coordinate): Promise<void> {
    this.van.parkAt(destination);
    await this.emitFix();
  }

  async moveVanToCar(): Promise<void> {
    const { job } = this.services.stores.job.getState();
    if (!job) throw new Error("Accept a job first.");
    await this.moveVan(job);
  }

  async emitFix(): Promise<void> {
    const { gps } = this.conditions.getState();
    if (gps === "none" || !this.van.position) return;
    await this.location.emitFix({ ...this.van.position, accuracyM: GPS_ACCURACIES_M[gps] });
  }

  getZoneCenter(): Coordinate {
    // The last vertex of a ring repeats the first.
    const vertices = this.getZone().polygon.coordinates[0].slice(1);
    const getMean = (axis: number): number =>
      vertices.reduce((sum, vertex) => sum + vertex[axis], 0) / vertices.length;
    return { lng: getMean(0), lat: getMean(1) };
  }

  private getZone(): Zone {
    const { driver } = this.services.stores.auth.getState();
    if (!driver) throw new Error("Sign in first.");
    return driver.zone;
  }

  private applyPermissions({
    locationPermission,
    isBluetoothAllowed,
    areNotificationsAllowed,
  }: Partial<Conditions>): void {
    if (locationPermission) this.location.permission = locationPermission;
    if (isBluetoothAllowed !== undefined)
      this.bluetooth.setPermission(isBluetoothAllowed ? "granted" : "denied");
    if (areNotificationsAllowed !== undefined)
      this.notifier.permission = areNotificationsAllowed ? "granted" : "denied";
    // On a phone the app detects a changed permission when the driver returns from Settings.
    if ((locationPermission ?? isBluetoothAllowed ?? areNotificationsAllowed) !== undefined)
      this.system.setForeground(true);
  }
}
