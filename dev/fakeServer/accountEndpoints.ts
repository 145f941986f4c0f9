import type { Driver, TokenPair } from "@/api/types";

import accounts from "../accounts.json";
import type { AccountKey, FakeStore, SignInRow } from "./FakeStore";
import { defineEndpoint, type Endpoint, HttpError } from "./http";

const ACCOUNT_KEYS = Object.keys(accounts.drivers) as AccountKey[];

function issueTokenPair(store: FakeStore, signIn: SignInRow): TokenPair {
  const tokenPair = {
    accessToken: `access-${store.createUuid()}`,
    refreshToken: `refresh-${store.createUuid()}`,
  };
  signIn.accessTokens.push(tokenPair.accessToken);
  signIn.refreshTokens.push(tokenPair.refreshToken);
  return tokenPair;
}

function findSignIn(store: FakeStore, refreshToken: string): SignInRow | undefined {
  return [...store.signIns].find((row) => row.refreshTokens.includes(refreshToken));
}

function assertNoActiveJob(store: FakeStore, driver: Driver): void {
  if (store.findActiveJobRow(driver))
    throw new HttpError(409, "job_in_progress", "Finish or cancel the job first.");
}

export const accountEndpoints: Endpoint[] = [
  defineEndpoint("post", "/auth/sign-in", ({ store, body }) => {
    const accountKey = ACCOUNT_KEYS.find(
      (key) => accounts.drivers[key].email === body.email.toLowerCase(),
    );
    if (!accountKey || accounts.drivers[accountKey].password !== body.password) {
      throw new HttpError(401, "invalid_credentials", "The email or password is wrong.");
    }
    const signIn: SignInRow = { accountKey, accessTokens: [], refreshTokens: [] };
    store.signIns.add(signIn);
    return issueTokenPair(store, signIn);
  }),

  defineEndpoint("post", "/auth/refresh", ({ store, body }) => {
    const signIn = findSignIn(store, body.refreshToken);
    if (!signIn)
      throw new HttpError(
        401,
        "invalid_refresh_token",
        "The refresh token is invalid, expired or revoked.",
      );
    signIn.refreshTokens = [body.refreshToken];
    return issueTokenPair(store, signIn);
  }),

  defineEndpoint("post", "/auth/sign-out", ({ store, body }) => {
    const signIn = findSignIn(store, body.refreshToken);
    if (!signIn) return;
    const driver = store.drivers[signIn.accountKey];
    if (driver) {
      if (driver.status === "active" && !body.hasUnsentWrites) assertNoActiveJob(store, driver);
      if (store.findActiveJobRow(driver)) driver.unit = null;
      store.endShift(driver);
      store.pushTokens.set(driver.id, null);
    }
    store.signIns.delete(signIn);
    store.accessChanges.emit();
  }),

  defineEndpoint("post", "/auth/password-reset", () => undefined),

  defineEndpoint("get", "/me", ({ getDriver }) => getDriver()),

  defineEndpoint("put", "/driver/unit", ({ store, body, getDriver }) => {
    const driver = getDriver();
    if (driver.unit?.id === body.unitId) return driver;
    if (!(body.unitId in accounts.unitSigningKeys)) {
      throw new HttpError(
        400,
        "unit_not_registered",
        "This unit is not registered. Ask your dispatcher to add it.",
      );
    }
    if (driver.unit) assertNoActiveJob(store, driver);
    const holder = Object.values(store.drivers).find((other) => other.unit?.id === body.unitId);
    if (holder && (holder.onShift || store.findActiveJobRow(holder))) {
      throw new HttpError(409, "unit_in_use", "Another driver is using this unit.");
    }
    if (holder) holder.unit = null;
    driver.unit = { id: body.unitId, capacityKwh: "100.000", lastSoc: null };
    return driver;
  }),

  defineEndpoint("delete", "/driver/unit", ({ store, getDriver }) => {
    const driver = getDriver();
    assertNoActiveJob(store, driver);
    driver.unit = null;
    store.endShift(driver);
    return driver;
  }),

  defineEndpoint("put", "/driver/shift", ({ store, body, getDriver }) => {
    const driver = getDriver();
    if (body.onShift && !driver.unit)
      throw new HttpError(409, "unit_required", "Pair a charging unit before going on shift.");
    if (body.onShift) driver.onShift = true;
    else store.endShift(driver);
    return driver;
  }),

  defineEndpoint("put", "/driver/location", ({ body, getDriver }) => {
    const { unit } = getDriver();
    if (unit) unit.lastSoc = body.unitSoc ?? unit.lastSoc;
  }),

  defineEndpoint("put", "/driver/push-token", ({ store, body, getDriver }) => {
    store.pushTokens.set(getDriver().id, body.pushToken);
  }),
];
