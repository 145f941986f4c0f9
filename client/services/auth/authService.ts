import { type QueryClient, replaceEqualDeep } from "@tanstack/query-core";

import type { AuthApi } from "@/api/authApi";
import type { DriverApi } from "@/api/driverApi";
import { ApiError, hasErrorCode } from "@/api/errors";
import { type HttpTransport, REQUEST_TIMEOUT_MS } from "@/api/httpClient";
import type { Driver, TokenPair } from "@/api/types";
import { driverSchema } from "@/api/validators";
import type { Clock } from "@/device/clock";
import { logFailure, runInBackground } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import { isJobInProgress } from "@/lib/jobStatus";
import type { Scheduler } from "@/lib/scheduler";
import type { Stores } from "@/stores";
import type { SignOutReason } from "@/stores/authStore";
import { watchStore } from "@/stores/watchStore";

import type { JobRecords } from "../outbox/jobRecords";
import type { OutboxService } from "../outbox/outboxService";
import type { DocumentFormat, Persistence, StoredDocument } from "../persistence";
import { RetryingTask } from "../retryingTask";
import { OutboxOwners } from "./outboxOwners";
import type { TokenManager } from "./tokenManager";

/** A driver is signed in exactly while this document exists, so a locked keychain signs no one out. */
const DRIVER_FORMAT: DocumentFormat<Driver> = { name: "driver", version: 1, schema: driverSchema };

interface Dependencies {
  api: DriverApi;
  authApi: AuthApi;
  clock: Clock;
  deadlines: Scheduler;
  outbox: OutboxService;
  persistence: Persistence;
  queryClient: QueryClient;
  records: JobRecords;
  stores: Pick<Stores, "auth" | "charge" | "connection" | "job" | "outbox">;
  tokens: TokenManager;
  transport: HttpTransport;
}

export class AuthService {
  private readonly driverDocument: StoredDocument<Driver>;
  private readonly outboxOwners: OutboxOwners;
  private readonly restoreTask: RetryingTask;
  private readonly refreshTask: RetryingTask;
  private readonly forcedSignOutTask: RetryingTask;
  private currentSignIn: Promise<void> | null = null;
  private driverRevision = 0;

  constructor(private readonly dependencies: Dependencies) {
    const { deadlines, persistence } = dependencies;
    this.driverDocument = persistence.openCache(DRIVER_FORMAT);
    this.outboxOwners = new OutboxOwners(persistence);
    this.restoreTask = new RetryingTask("auth.restore", deadlines, () => this.readStoredSignIn());
    this.refreshTask = new RetryingTask("auth.refreshDriver", deadlines, () => this.fetchDriver());
    this.forcedSignOutTask = new RetryingTask("auth.forcedSignOut", deadlines, () =>
      this.finishForcedSignOut(),
    );
  }

  subscribeToEvents(): Unsubscribe[] {
    const { api, outbox, stores, tokens } = this.dependencies;
    const checkForcedSignOut = (): void => void this.forcedSignOutTask.runTask();
    return [
      tokens.onExpired(() => this.forceSignOut("expired")),
      api.onNotRegistered(() => this.forceSignOut("not_registered")),
      watchStore(stores.job, (state) => state.job?.id, checkForcedSignOut),
      watchStore(stores.charge, (state) => state.phase, checkForcedSignOut),
      watchStore(stores.outbox, () => outbox.hasPendingEntries(), checkForcedSignOut),
    ];
  }

  /** Needs neither the network nor the keychain. */
  restoreSignIn(): Promise<void> {
    return this.restoreTask.runTask();
  }

  /** Rejects with ApiError, whose status is null if the server takes more than 10 s in total. */
  signIn(email: string, password: string): Promise<void> {
    this.currentSignIn ??= this.sendSignIn(email.trim(), password).finally(() => {
      this.currentSignIn = null;
    });
    return this.currentSignIn;
  }

  /** Works offline. Rejects with the code `job_in_progress` during a job. */
  async signOut(): Promise<void> {
    const { outbox, stores } = this.dependencies;
    if (isJobInProgress(stores.job.getState().job)) {
      throw new ApiError({
        status: 409,
        code: "job_in_progress",
        detail: "Finish your job before you sign out.",
      });
    }
    if (stores.connection.getState().status === "online") await outbox.flushOutbox();
    await this.closeAccount(null);
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.dependencies.authApi.requestPasswordReset(email.trim());
  }

  /** Never rejects: a failed request is retried in the background. */
  refreshDriver(): Promise<void> {
    return this.refreshTask.runTask();
  }

  /** Applies the Driver from a response. */
  setDriver(driver: Driver): void {
    const { auth } = this.dependencies.stores;
    const currentDriver = auth.getState().driver;
    if (currentDriver?.id !== driver.id) return;
    this.driverRevision += 1;
    auth.setState({ driver: replaceEqualDeep(currentDriver, driver) });
    runInBackground("Caching the driver", this.driverDocument.writeValue(driver));
  }

  private async readStoredSignIn(): Promise<void> {
    const { persistence, stores, tokens } = this.dependencies;
    const driver = await this.driverDocument.readValue();
    if (driver) {
      tokens.resumeSignIn(driver.id);
      return this.openAccount(driver);
    }
    // Finishes a sign-out that was interrupted or happened offline.
    await persistence.clearCache();
    void tokens.endSignIn();
    stores.auth.setState({ status: "signedOut" });
  }

  private async sendSignIn(email: string, password: string): Promise<void> {
    const { authApi, clock, persistence, stores, tokens, transport } = this.dependencies;
    const { status } = stores.auth.getState();
    if (status !== "signedOut")
      throw new Error(`signIn requires the status "signedOut", but it is "${status}"`);
    stores.auth.setState({ signOutReason: null });
    const dueAt = clock.getTime() + REQUEST_TIMEOUT_MS;
    const getRemainingMs = (): number => {
      const remainingMs = dueAt - clock.getTime();
      if (remainingMs > 0) return remainingMs;
      throw new ApiError({
        status: null,
        code: "timeout",
        detail: `Sign-in took more than ${REQUEST_TIMEOUT_MS} ms`,
      });
    };

    // An offline sign-out goes first: it frees the unit, and sent later it would end the new shift.
    transport.abortRequests();
    await tokens.endSignIn();
    const tokenPair = await authApi.signIn(email, password, getRemainingMs());
    const driver = await authApi
      .getDriver(tokenPair.accessToken, getRemainingMs())
      .catch(async (error: unknown) => {
        if (hasErrorCode(error, "not_registered")) await this.refuseSignIn(email, tokenPair);
        throw error;
      });
    await persistence.clearCache();
    await tokens.beginSignIn(driver.id, tokenPair);
    await this.driverDocument.writeValue(driver);
    await this.openAccount(driver);
  }

  /** A suspended driver may still upload records, and a sign-in attempt is their only chance to. */
  private async refuseSignIn(email: string, tokenPair: TokenPair): Promise<void> {
    const { authApi, outbox, records, stores, tokens } = this.dependencies;
    const driverId = await this.outboxOwners.findDriverId(email);
    if (driverId === null) {
      runInBackground("Revoking a refused sign-in", authApi.signOut(tokenPair.refreshToken));
    } else {
      await tokens.beginSignIn(driverId, tokenPair);
      await records.loadRecords(driverId);
      await outbox.flushOutbox();
      records.unloadRecords();
      void tokens.endSignIn();
    }
    stores.auth.setState({ signOutReason: "not_registered" });
  }

  private async fetchDriver(): Promise<void> {
    const { api, stores } = this.dependencies;
    const revision = this.driverRevision;
    const driver = await api.getDriver();
    // A response that arrived meanwhile may be newer than this one.
    if (revision !== this.driverRevision) return void this.refreshDriver();
    this.setDriver(driver);
    stores.auth.setState({ pendingSignOutReason: null });
  }

  private forceSignOut(reason: SignOutReason): void {
    const { auth } = this.dependencies.stores;
    if (auth.getState().status !== "signedIn") return;
    auth.setState({ pendingSignOutReason: reason });
    void this.forcedSignOutTask.runTask();
  }

  private async finishForcedSignOut(): Promise<void> {
    const { outbox, stores } = this.dependencies;
    const reason = stores.auth.getState().pendingSignOutReason;
    // Stop must stay on screen from the Start command on, and the summary until the driver closes it.
    const isChargeOnScreen =
      stores.charge.getState().phase !== "idle" || Boolean(stores.job.getState().job?.session);
    if (reason === null || isChargeOnScreen) return;
    if (reason === "not_registered" && outbox.hasPendingEntries()) return;
    await this.closeAccount(reason);
  }

  private async openAccount(driver: Driver): Promise<void> {
    await this.dependencies.records.loadRecords(driver.id);
    this.dependencies.stores.auth.setState({ status: "signedIn", driver });
  }

  private async closeAccount(signOutReason: SignOutReason | null): Promise<void> {
    const { persistence, queryClient, records, stores, tokens, transport } = this.dependencies;
    const { driver } = stores.auth.getState();
    if (!driver) return;
    // A rejected write counts too, because it can leave the job active on the server.
    const hasUnsentWrites = records.listRecords().some(({ entries }) => entries.length > 0);
    await this.outboxOwners.updateOwner(driver, hasUnsentWrites);
    await this.driverDocument.removeValue();
    transport.abortRequests();
    const revocation = tokens.endSignIn();
    stores.auth.setState({
      status: "signedOut",
      driver: null,
      signOutReason,
      pendingSignOutReason: null,
    });
    records.unloadRecords();
    queryClient.clear();
    // The next start or sign-in clears the cache again, so this failure leaks nothing.
    await persistence
      .clearCache()
      .catch((error: unknown) => logFailure("Clearing the cache", error));
    await revocation;
  }
}
