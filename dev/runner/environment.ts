import path from "node:path";

import accounts from "../accounts.json";
import { DATA_DIRECTORY, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./paths";

export type Environment = Record<string, string | undefined>;

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgresql:///kilovan";

/** Returns the server's development settings. The caller's environment and `overrides` win. */
export function createServerEnvironment(overrides: Environment = {}): Environment {
  return {
    DATABASE_URL,
    DATA_DIRECTORY,
    SECRET_KEY: accounts.secretKey,
    UNIT_TOKEN_SIGNING_KEY: accounts.unitTokenSigningKey,
    PUSH_WEBHOOK_SECRET: accounts.pushWebhookSecret,
    PUSH_WEBHOOK_URL: "http://127.0.0.1:8001/push",
    DEBUG: "true",
    REQUIRE_HTTPS: "false",
    ALLOWED_HOSTS: "localhost,127.0.0.1",
    PUBLIC_URL: "http://localhost:8000",
    CELERY_BROKER_URL: "filesystem://",
    EMAIL_URL: "consolemail://",
    ...process.env,
    DJANGO_SETTINGS_MODULE: "config.settings",
    PYTHONPATH: [SERVER_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: "1",
    ...overrides,
  };
}

/** Keeps the Expo CLI from contacting Expo's servers, so that it starts with no network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  ...process.env,
};
