import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { text } from "node:stream/consumers";

import { test as base, expect } from "@playwright/test";

import { createServerEnvironment, DATABASE_URL, type Environment } from "../dev/runner/environment";
import { ROOT_DIRECTORY } from "../dev/runner/paths";
import { probePort } from "../dev/runner/prerequisites";
import { runPython } from "../dev/runner/processes";
import { TestDatabase } from "../dev/testing/TestDatabase";

const FOREIGN_DATABASE_MESSAGE = /^The database \w+ holds data .* Set DATABASE_URL .*$/;

function runModule(args: string[], overrides?: Environment): Promise<void> {
  const environment = createServerEnvironment(overrides);
  return runPython({ name: "setup", args, environment, logLine: () => undefined });
}

async function runQuery(databaseUrl: string, statement: string): Promise<unknown[]> {
  const database = new TestDatabase(databaseUrl);
  return database.runQuery(statement).finally(() => database.closeConnections());
}

/** Runs `npm run dev` on free ports, expects exit code 1, and returns its standard error output. */
async function getStartError(overrides: Environment, ...args: string[]): Promise<string> {
  const ports = await Promise.all([probePort(0), probePort(0), probePort(0)]);
  const [API_PORT, RECEIVER_PORT, APP_PORT] = ports.map(String);
  const child = spawn("npm", ["run", "--silent", "dev", "--", ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, API_PORT, RECEIVER_PORT, APP_PORT, ...overrides },
    stdio: ["ignore", "ignore", "pipe"],
    timeout: 120_000,
  });
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, "close")]);
  expect(exitCode).toBe(1);
  return errorOutput.trim();
}

const test = base.extend<{ databaseUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async databaseUrl({}, provideFixture) {
    const url = new URL(DATABASE_URL);
    url.pathname = `/kilovan_test_${randomUUID().slice(0, 8)}`;
    await runModule(["dev.runner.database", "create"], { DATABASE_URL: url.href });
    await provideFixture(url.href);
    await runModule(["dev.runner.database", "drop"], { DATABASE_URL: url.href });
  },
});

test("an unknown flag prints the usage", async () => {
  expect(await getStartError({}, "--verbose")).toBe(
    "Unknown option '--verbose'. Usage: npm run dev [-- --phone]",
  );
});

test("a port in use names the variable that selects another", async () => {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;

  const error = await getStartError({ APP_PORT: String(port) }).finally(() => listener.close());

  expect(error).toMatch(new RegExp(`^Port ${port} is in use. .* APP_PORT.$`));
});

test("an unreachable PostgreSQL server names DATABASE_URL", async () => {
  const databaseUrl = `postgresql://127.0.0.1:${await probePort(0)}/kilovan`;

  expect(await getStartError({ DATABASE_URL: databaseUrl })).toMatch(
    /^Cannot connect to PostgreSQL .* set DATABASE_URL=.*$/,
  );
});

test("a missing Python package names the install command", async () => {
  await expect(runModule(["dev.seed"], { DJANGO_SETTINGS_MODULE: "absent" })).rejects.toThrow(
    /^The server's packages are missing \(no module absent\). Run: poetry -C server install$/,
  );
});

test("a ROAD_DATA_FILE that does not exist is refused", async ({ databaseUrl }) => {
  expect(await getStartError({ DATABASE_URL: databaseUrl, ROAD_DATA_FILE: "absent.osm.pbf" })).toBe(
    "ROAD_DATA_FILE=absent.osm.pbf is not a file. Name an .osm.pbf extract.",
  );
});

test("another application's database is refused and not migrated", async ({ databaseUrl }) => {
  await runQuery(databaseUrl, "CREATE TABLE auth_user AS SELECT 'owner' AS username");

  expect(await getStartError({ DATABASE_URL: databaseUrl })).toMatch(FOREIGN_DATABASE_MESSAGE);
  expect(
    await runQuery(databaseUrl, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"),
  ).toEqual([{ tablename: "auth_user" }]);
});

test("an operator's database is refused and gets no test login", async ({ databaseUrl }) => {
  await runModule(["manage", "migrate"], { DATABASE_URL: databaseUrl });
  await runQuery(
    databaseUrl,
    "INSERT INTO accounts_user (email, password, is_superuser) VALUES ('owner@operator.example', '!', true)",
  );

  expect(await getStartError({ DATABASE_URL: databaseUrl })).toMatch(FOREIGN_DATABASE_MESSAGE);
  expect(await runQuery(databaseUrl, "SELECT email FROM accounts_user")).toEqual([
    { email: "owner@operator.example" },
  ]);
});
