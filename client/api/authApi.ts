import type { AxiosInstance } from "axios";

import { parseResponse } from "./parseResponse";
import type { Driver, TokenPair } from "./types";
import { driverSchema, tokenPairSchema } from "./validators";

/** The calls that work without a stored sign-in. Each rejects with ApiError. */
export class AuthApi {
  constructor(private readonly http: AxiosInstance) {}

  async signIn(email: string, password: string, timeoutMs: number): Promise<TokenPair> {
    return parseResponse(
      tokenPairSchema,
      await this.http.post("/auth/sign-in", { email, password }, { timeout: timeoutMs }),
    );
  }

  async getDriver(accessToken: string, timeoutMs: number): Promise<Driver> {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return parseResponse(driverSchema, await this.http.get("/me", { headers, timeout: timeoutMs }));
  }

  async refreshTokens(refreshToken: string): Promise<TokenPair> {
    return parseResponse(tokenPairSchema, await this.http.post("/auth/refresh", { refreshToken }));
  }

  async signOut(refreshToken: string, { hasUnsentWrites = false } = {}): Promise<void> {
    await this.http.post("/auth/sign-out", { refreshToken, hasUnsentWrites });
  }

  async requestPasswordReset(email: string): Promise<void> {
    await this.http.post("/auth/password-reset", { email });
  }
}
