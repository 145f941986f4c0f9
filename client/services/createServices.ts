import { QueryClient } from "@tanstack/query-core";

import { AuthApi } from "@/api/authApi";
import { DriverApi } from "@/api/driverApi";
import { HttpTransport } from "@/api/httpClient";
import { RealtimeClient } from "@/api/realtimeClient";
import type { Device } from "@/device";
import type { Unsubscribe } from "@/lib/emitter";
import { createStores, type Stores } from "@/stores";

import { AuthService } from "./auth/authService";
import { subscribeToForcedSignOuts } from "./auth/signOutAlert";
import { TokenManager } from "./auth/tokenManager";
import { ChargingService } from "./charging/chargingService";
import { Deadlines } from "./deadlines";
import { GuidanceService } from "./guidance";
import { HistoryService } from "./history/historyService";
import { subscribeToCancellations } from "./jobs/cancellationAlert";
import { JobReconciler } from "./jobs/jobReconciler";
import { JobService } from "./jobs/jobService";
import { MapTileService } from "./mapTiles";
import { OfferService } from "./offers";
import { JobRecords } from "./outbox/jobRecords";
import { OutboxService } from "./outbox/outboxService";
import { PermissionService } from "./permissions";
import { Persistence } from "./persistence";
import { subscribeToPush } from "./push";
import { subscribeToServerSync } from "./serverSync";
import { SettingsService } from "./settings";
import { ShiftService } from "./shift";
import { TrackingService } from "./tracking";
import { UnitService } from "./unit/unitService";

export interface ServicesConfig {
  /** The server's base URL, such as "https://dispatch.example.com". */
  apiUrl: string;
}

export interface Services {
  api: DriverApi;
  auth: AuthService;
  charging: ChargingService;
  deadlines: Deadlines;
  device: Device;
  guidance: GuidanceService;
  history: HistoryService;
  jobs: JobService;
  mapTiles: MapTileService;
  offers: OfferService;
  outbox: OutboxService;
  permissions: PermissionService;
  persistence: Persistence;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  settings: SettingsService;
  shift: ShiftService;
  stores: Stores;
  unit: UnitService;
  /** Resolves once the stored state is restored, without waiting for the network. Later calls share the first. */
  start(): Promise<void>;
  /** Drops every subscription, timer, request and socket and writes nothing, as a killed process would. */
  stop(): void;
}

/** Builds one independent app instance. Nothing runs until `start`. */
export function createServices(device: Device, { apiUrl }: ServicesConfig): Services {
  const { clock, network } = device;
  const stores = createStores();
  const deadlines = new Deadlines(clock);
  const persistence = new Persistence(device);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: "always", retry: false } },
  });

  const transport = new HttpTransport(apiUrl, (config) => network.httpAdapter(config), deadlines);
  const authApi = new AuthApi(transport.createAnonymousClient());
  const tokens = new TokenManager(authApi, persistence, deadlines);
  const api = new DriverApi(transport.createAuthenticatedClient(tokens));
  const realtime = new RealtimeClient({
    apiUrl,
    network,
    tokens,
    scheduler: deadlines,
    setStatus: (status) => stores.connection.setState({ status }),
  });

  const base = { api, clock, deadlines, device, persistence, realtime, stores };
  const settings = new SettingsService(persistence, deadlines, stores.settings);
  const permissions = new PermissionService(device, stores.permissions);
  const records = new JobRecords(base);
  const outbox = new OutboxService({ ...base, records });
  const auth = new AuthService({
    ...base,
    authApi,
    outbox,
    queryClient,
    records,
    tokens,
    transport,
  });
  const jobs = new JobService({ ...base, outbox, records });
  const reconciler = new JobReconciler({ ...base, outbox, records });
  const offers = new OfferService({ ...base, reconciler });
  const shift = new ShiftService({ ...base, auth, permissions });
  const tracking = new TrackingService({ ...base, jobs });
  const guidance = new GuidanceService(base);
  const mapTiles = new MapTileService({ ...base, queryClient });
  const history = new HistoryService({ ...base, outbox, queryClient });
  const unit = new UnitService({ ...base, auth, permissions });
  const charging = new ChargingService({ ...base, jobs, outbox, reconciler, unit });

  const subscriptions: Unsubscribe[] = [];
  let startup: Promise<void> | null = null;

  /** Each of these events also checks the deadlines, because timers may be paused. */
  function subscribeToNativeEvents(): Unsubscribe[] {
    const checkDeadlines = (): void => deadlines.checkDeadlines();
    return [
      realtime.onMessage(checkDeadlines),
      realtime.onClose(checkDeadlines),
      network.onConnectivityChange(checkDeadlines),
      device.push.onMessage(checkDeadlines),
      device.system.onForegroundChange((isInForeground) => {
        checkDeadlines();
        if (isInForeground) void permissions.refreshPermissions();
      }),
      device.location.onFix(async (fix) => {
        await startup;
        checkDeadlines();
        await tracking.handleFix(fix);
        await outbox.waitUntilIdle();
      }),
    ];
  }

  async function startServices(): Promise<void> {
    subscriptions.push(
      ...subscribeToNativeEvents(),
      ...auth.subscribeToEvents(),
      ...shift.subscribeToEvents(),
      ...reconciler.subscribeToEvents(),
      ...offers.subscribeToEvents(),
      ...tracking.subscribeToEvents(),
      ...mapTiles.subscribeToEvents(),
      ...history.subscribeToEvents(),
      ...subscribeToPush({ ...base, offers, reconciler }),
      ...subscribeToServerSync({ ...base, auth, offers, outbox, reconciler, records }),
      subscribeToCancellations(stores.job, device),
      subscribeToForcedSignOuts(stores.auth, device),
    );
    guidance.start();
    unit.start();
    charging.start();
    await Promise.all([settings.restoreSettings(), permissions.refreshPermissions()]);
    await auth.restoreSignIn();
  }

  function stopServices(): void {
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    persistence.stop();
    deadlines.stop();
    transport.stop();
    realtime.disconnect();
    guidance.stop();
    charging.stop();
    unit.stop();
    queryClient.clear();
  }

  return {
    api,
    auth,
    charging,
    deadlines,
    device,
    guidance,
    history,
    jobs,
    mapTiles,
    offers,
    outbox,
    permissions,
    persistence,
    queryClient,
    realtime,
    settings,
    shift,
    stores,
    unit,
    start: () => (startup ??= startServices()),
    stop: stopServices,
  };
}
