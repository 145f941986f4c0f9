import type { Job, SessionEnd, SessionStart } from "@/api/types";
import type { Network } from "@/device/network";
import { createServices, type Services } from "@/services/createServices";
import type { Stores } from "@/stores";

import accounts from "../accounts.json";
import { type AccountKey, FakeServer, VAN_POSITION } from "../fakeServer";
import { SimulatedUnit } from "../simulator";
import { FakeClock, flushPromises } from "../standIns/FakeClock";
import { createTestDevice, type TestDevice } from "./createTestDevice";
import { NetworkFaults } from "./NetworkFaults";

const METER_START_WH = 50_000;

export interface TestAppOptions {
  /** Decides the credentials and the unit. Default: "active". */
  account?: AccountKey;
  /** Replaces the account's credentials, for a driver who was created on the real server. */
  credentials?: { email: string; password: string };
  /** Two apps that share a fake server also share its clock. */
  clock?: FakeClock;
  server?: FakeServer;
  /** Replaces the fake server. Steps that emit an offer then do not work. */
  network?: Network;
  apiUrl?: string;
}

/** The app's real services on stand-ins, a simulated unit and the fake server. */
export class TestApp {
  readonly clock: FakeClock;
  readonly server: FakeServer;
  readonly faults: NetworkFaults;
  readonly unit: SimulatedUnit;
  readonly device: TestDevice;
  /** Replaced by `restartApp`. */
  services: Services;
  private account: AccountKey;
  private readonly apiUrl: string;
  private readonly credentials: TestAppOptions["credentials"];

  constructor({
    account = "active",
    credentials,
    clock = new FakeClock(),
    server,
    network,
    apiUrl = "https://dispatch.kilovan.example",
  }: TestAppOptions = {}) {
    this.account = account;
    this.apiUrl = apiUrl;
    this.credentials = credentials;
    this.clock = clock;
    this.server = server ?? new FakeServer(clock.createExternalClock());
    this.faults = new NetworkFaults(network ?? this.server);
    this.unit = new SimulatedUnit(
      accounts.drivers[account].unitId ?? accounts.drivers.active.unitId,
      clock.createExternalClock(),
    );
    this.device = createTestDevice(clock, this.faults, this.unit);
    this.services = createServices(this.device, { apiUrl });
  }

  getState<Name extends keyof Stores>(name: Name): ReturnType<Stores[Name]["getState"]> {
    return this.services.stores[name].getState() as ReturnType<Stores[Name]["getState"]>;
  }

  /** Throws if no job is on screen. */
  getActiveJob(): Job {
    const { job } = this.getState("job");
    if (!job) throw new Error("The job store has no job");
    return job;
  }

  async startApp(): Promise<void> {
    await this.services.start();
    await flushPromises();
  }

  /** Kills the app and starts it again on the same phone. */
  async restartApp(): Promise<void> {
    this.services.stop();
    this.device.bluetooth.dropConnections();
    await flushPromises();
    this.services = createServices(this.device, { apiUrl: this.apiUrl });
    await this.startApp();
  }

  async setAirplaneMode(isOn: boolean): Promise<void> {
    this.device.network.setAirplaneMode(isOn);
    await flushPromises();
  }

  async signIn(account: AccountKey = this.account): Promise<void> {
    this.account = account;
    const { email, password } = this.credentials ?? accounts.drivers[account];
    await this.services.auth.signIn(email, password);
    await flushPromises();
  }

  // Each step below first runs the earlier steps that are still missing.

  async pairUnit(): Promise<void> {
    if (!this.getState("auth").driver) await this.signIn();
    const isPaired = await this.services.unit.pairUnit(
      this.device.bluetooth.getDeviceId(this.unit.unitId),
    );
    if (!isPaired)
      throw new Error(`Pairing failed with "${this.getState("unit").pairingAttempt?.errorCode}"`);
    await flushPromises();
  }

  /** Also delivers a first fix at `position`. */
  async startShift(position = VAN_POSITION): Promise<void> {
    if (!this.getState("auth").driver?.unit) await this.pairUnit();
    await this.services.shift.startShift();
    const { isOnShift, blocker, error } = this.getState("shift");
    if (!isOnShift) throw new Error(`Starting the shift failed with "${blocker ?? error}"`);
    await flushPromises();
    await this.device.location.emitFix(position);
  }

  async acceptJob(job: Partial<Job> = {}): Promise<Job> {
    if (!this.getState("shift").isOnShift) await this.startShift();
    this.server.emitOffer({ account: this.account, job });
    await flushPromises();
    await this.services.offers.acceptOffer();
    await flushPromises();
    return this.getActiveJob();
  }

  async arriveAtJob(job: Partial<Job> = {}): Promise<Job> {
    if (!this.getState("job").job) await this.acceptJob(job);
    await this.services.jobs.markArrived();
    await flushPromises();
    return this.getActiveJob();
  }

  /** Starts the simulated unit. Energy flows as the clock advances. */
  async startCharge(job: Partial<Job> = {}): Promise<Job> {
    await this.arriveAtJob(job);
    if (!this.unit.getStatus().isCableConnected) this.unit.plugCable();
    await this.services.unit.connectUnit();
    await flushPromises();
    await this.services.charging.startCharge();
    await flushPromises();
    if (!this.getActiveJob().session)
      throw new Error(`Start failed with "${this.getState("charge").startErrorCode}"`);
    return this.getActiveJob();
  }

  /**
   * Records a session start at 50,000 Wh, and returns the session id. It takes the unit out of range,
   * because the app ends a session that a connected unit does not know.
   */
  async recordSessionStart(): Promise<string> {
    const start = this.createSessionStart((await this.arriveAtJob()).id);
    this.device.bluetooth.setInRange(false);
    await flushPromises();
    await this.services.jobs.recordSessionStart(start);
    return start.id;
  }

  createSessionStart(jobId: string): SessionStart {
    return {
      id: this.device.createUuid(),
      jobId,
      unitId: this.unit.unitId,
      startedAt: this.getPhoneInstant(),
      meterStartWh: METER_START_WH,
      startSoc: 20,
    };
  }

  /** Records a whole session of exactly `energyWh` without the unit. The job's summary stays open. */
  async recordCharge(energyWh: number, end: Partial<SessionEnd> = {}): Promise<Job> {
    const sessionId = await this.recordSessionStart();
    await this.services.jobs.recordSessionEnd(this.getActiveJob().id, sessionId, {
      ...this.createSessionEnd(energyWh),
      ...end,
    });
    this.device.bluetooth.setInRange(true);
    await flushPromises();
    return this.getActiveJob();
  }

  /** Returns an end for `recordSessionStart`. Only the fake server accepts its signature. */
  createSessionEnd(energyWh: number): SessionEnd {
    return {
      endedAt: this.getPhoneInstant(),
      endReason: "manual",
      meterStopWh: METER_START_WH + energyWh,
      peakKw: "44.000",
      endSoc: 50,
      meterSignature: "c2lnbmF0dXJl",
    };
  }

  async completeJob(): Promise<void> {
    await this.services.jobs.completeJob();
    this.unit.unplugCable();
    await flushPromises();
  }

  private getPhoneInstant(): string {
    return new Date(this.device.clock.getTime()).toISOString();
  }
}

/** Returns a started, signed-out app. To change a stand-in before the start, use `new TestApp()` and `startApp`. */
export async function createTestApp(options?: TestAppOptions): Promise<TestApp> {
  const app = new TestApp(options);
  await app.startApp();
  return app;
}
