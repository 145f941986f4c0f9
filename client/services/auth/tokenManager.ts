import { z } from "zod";

import type { AuthApi } from "@/api/authApi";
import { ApiError } from "@/api/errors";
import type { TokenSource } from "@/api/httpClient";
import type { TokenPair } from "@/api/types";
import { AbortedError } from "@/lib/background";
import { Emitter } from "@/lib/emitter";
import type { Scheduler } from "@/lib/scheduler";

import type { DocumentFormat, Persistence, StoredDocument } from "../persistence";
import { RetryingTask } from "../retryingTask";
import { OutboxOwners } from "./outboxOwners";

const storedTokensSchema = z.discriminatedUnion("state", [
  z.object({
    state: z.literal("signedIn"),
    driverId: z.string(),
    accessToken: z.string(),
    refreshToken: z.string(),
  }),
  // Kept only to tell the server about a sign-out that happened offline.
  z.object({ state: z.literal("signedOut"), driverId: z.string(), refreshToken: z.string() }),
]);

type StoredTokens = z.infer<typeof storedTokensSchema>;

const TOKENS_FORMAT: DocumentFormat<StoredTokens> = {
  name: "tokens",
  version: 1,
  schema: storedTokensSchema,
};

function isTokenRejection(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.isPermanent);
}

/** Holds the tokens in memory and copies them to the keychain, which can be locked at any time. */
export class TokenManager implements TokenSource {
  private readonly document: StoredDocument<StoredTokens>;
  private readonly outboxOwners: OutboxOwners;
  private readonly saveTask: RetryingTask;
  private readonly revokeTask: RetryingTask;
  private readonly expirations = new Emitter();
  /** Undefined until the keychain has been read. */
  private tokens: StoredTokens | null | undefined;
  private driverId: string | null = null;
  private currentRefresh: Promise<string> | null = null;

  /** Fires when the signed-in driver has no usable refresh token. */
  readonly onExpired = this.expirations.subscribe;

  constructor(
    private readonly authApi: AuthApi,
    persistence: Persistence,
    scheduler: Scheduler,
  ) {
    this.document = persistence.openSecret(TOKENS_FORMAT);
    this.outboxOwners = new OutboxOwners(persistence);
    this.saveTask = new RetryingTask("tokens.save", scheduler, () =>
      this.tokens ? this.document.writeValue(this.tokens) : this.document.removeValue(),
    );
    this.revokeTask = new RetryingTask("tokens.revoke", scheduler, () => this.sendSignOut());
  }

  /** Uses the stored tokens of `driverId`. They are read on first use. */
  resumeSignIn(driverId: string): void {
    this.driverId = driverId;
  }

  beginSignIn(driverId: string, tokenPair: TokenPair): Promise<void> {
    this.driverId = driverId;
    return this.saveTokens({ state: "signedIn", driverId, ...tokenPair });
  }

  /** Disables the tokens at once and revokes them on the server, retrying while it is unreachable. */
  endSignIn(): Promise<void> {
    this.driverId = null;
    return this.revokeTask.runTask();
  }

  async getAccessToken(): Promise<string> {
    return (await this.getSignedInTokens()).accessToken;
  }

  async refreshAccessToken(rejectedToken: string): Promise<string> {
    const tokens = await this.getSignedInTokens();
    if (tokens.accessToken !== rejectedToken) return tokens.accessToken;
    this.currentRefresh ??= this.sendRefresh(tokens.driverId, tokens.refreshToken).finally(() => {
      this.currentRefresh = null;
    });
    return this.currentRefresh;
  }

  expireSignIn(): void {
    this.expirations.emit();
  }

  private async sendRefresh(driverId: string, refreshToken: string): Promise<string> {
    try {
      const tokenPair = await this.authApi.refreshTokens(refreshToken);
      await this.saveTokens({ state: "signedIn", driverId, ...tokenPair });
    } catch (error) {
      if (!isTokenRejection(error)) throw error;
      await this.saveTokens(null);
    }
    return this.getAccessToken();
  }

  private async sendSignOut(): Promise<void> {
    await this.loadTokens();
    if (this.driverId !== null || !this.tokens) return;
    const { driverId, refreshToken } = this.tokens;
    const signedOutTokens: StoredTokens = { state: "signedOut", driverId, refreshToken };
    await this.saveTokens(signedOutTokens);
    const hasUnsentWrites = await this.outboxOwners.hasUnsentWrites(driverId);
    try {
      await this.authApi.signOut(refreshToken, { hasUnsentWrites });
    } catch (error) {
      if (!isTokenRejection(error)) throw error;
    }
    if (this.tokens === signedOutTokens) await this.saveTokens(null);
  }

  private async getSignedInTokens(): Promise<Extract<StoredTokens, { state: "signedIn" }>> {
    const { driverId } = this;
    await this.loadTokens();
    if (driverId === null || driverId !== this.driverId)
      throw new AbortedError("No driver is signed in");
    if (this.tokens?.state === "signedIn" && this.tokens.driverId === driverId) return this.tokens;
    this.expireSignIn();
    throw new ApiError({
      status: 401,
      code: "invalid_refresh_token",
      detail: "The sign-in has expired",
    });
  }

  private async loadTokens(): Promise<void> {
    if (this.tokens !== undefined) return;
    try {
      const storedTokens = await this.document.readValue();
      if (this.tokens === undefined) this.tokens = storedTokens;
    } catch (error) {
      if (error instanceof AbortedError) throw error;
      throw new ApiError({
        status: null,
        code: "keychain_locked",
        detail: `Reading the tokens failed: ${String(error)}`,
      });
    }
  }

  private saveTokens(tokens: StoredTokens | null): Promise<void> {
    this.tokens = tokens;
    return this.saveTask.runTask();
  }
}
