import type { Clock } from "@/device/clock";
import { runInBackground } from "@/lib/background";
import { watchStore } from "@/stores/watchStore";

import { VAN_POSITION } from "../fakeServer";
import { FakeClock } from "../standIns/FakeClock";
import { TestApp } from "../testing/createTestApp";
import { ActiveFaults } from "./ActiveFaults";
import { AppProcess } from "./AppProcess";
import { createRequestInterceptor } from "./requestFaults";
import { ServerConnection } from "./ServerConnection";
import { type FaultCounts, Trace } from "./Trace";

const TICK_MS = 1000;
const FIX_INTERVAL_MS = 30_000;

/** A phone and a charging unit on a simulated clock of their own. */
export class Van {
  readonly app: TestApp;
  /** The clock of everything outside the app. Its timers never pause. */
  readonly clock: Clock;
  readonly connection: ServerConnection;
  readonly faults: ActiveFaults;
  readonly trace: Trace;
  process: AppProcess;
  private nextFixAt = 0;

  constructor(
    private readonly apiUrl: string,
    faultCounts: FaultCounts,
  ) {
    const clock = new FakeClock(Date.now());
    this.clock = clock.createExternalClock();
    this.trace = new Trace(clock, faultCounts);
    this.faults = new ActiveFaults(this.trace);
    this.connection = new ServerConnection(this.clock, this.trace);
    this.app = new TestApp({ clock, network: this.connection, apiUrl });
    this.app.faults.interceptRequests("*", createRequestInterceptor(this.faults, this.clock));
    // Routes cost the most server time and have no effect on pay.
    this.app.faults.rejectRequests("GET /route", 422, "no_route");
    this.process = this.launchApp();
  }

  /** Simulated time stands still while the server works, so a slow machine causes no timeout. */
  async advanceTick(hasGpsSignal: boolean): Promise<void> {
    const { location } = this.app.device;
    if (hasGpsSignal && location.intervalMs !== null && this.clock.getTime() >= this.nextFixAt) {
      this.nextFixAt = this.clock.getTime() + FIX_INTERVAL_MS;
      runInBackground("Emitting a fix", location.emitFix(VAN_POSITION));
    }
    await this.connection.waitUntilIdle();
    await this.app.clock.advanceTime(TICK_MS);
    await this.connection.waitUntilIdle();
  }

  private launchApp(): AppProcess {
    const { apiUrl, app, clock, faults, trace } = this;
    const process = new AppProcess({
      apiUrl,
      clock,
      device: app.device,
      faults,
      trace,
      onKill: ({ durationMs }) => {
        app.device.bluetooth.dropConnections();
        clock.setTimer(durationMs, () => (this.process = this.launchApp()));
      },
    });
    const { auth, charge, job, unit } = process.services.stores;
    const traceState = (state: string): void => trace.addLine(`app: ${state}`);
    watchStore(auth, (state) => state.status, traceState);
    watchStore(charge, (state) => `charge ${state.phase}`, traceState);
    watchStore(unit, (state) => `link ${state.linkState}`, traceState);
    watchStore(
      job,
      (state) =>
        state.job ? `job ${state.job.id} ${state.job.status} ${state.job.energyKwh} kWh` : "no job",
      traceState,
    );
    traceState("launched");
    app.services = process.services;
    runInBackground("Starting the app", app.startApp());
    return process;
  }
}
