import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import accounts from "../accounts.json";
import { createServerEnvironment, DATABASE_URL, type Environment } from "../runner/environment";
import { DATA_DIRECTORY } from "../runner/paths";
import { probePort } from "../runner/prerequisites";
import { ServerStack } from "../runner/ServerStack";
import { CustomerApi } from "../world/CustomerApi";
import { TestDatabase } from "./TestDatabase";

export interface TestServerOptions {
  /** Server settings that replace the development ones. */
  environment?: Environment;
  /** If false, the database is migrated and empty. */
  isSeeded?: boolean;
}

/** The real server processes on a database and ports of their own. */
export interface TestServer {
  apiUrl: string;
  receiverUrl: string;
  stack: ServerStack;
  database: TestDatabase;
  customerApi: CustomerApi;
  /** The output of every process, mail included. */
  logLines: string[];
  stopServer(): Promise<void>;
}

export async function startTestServer({
  environment,
  isSeeded = true,
}: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/kilovan_test_${randomUUID().slice(0, 8)}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "kilovan-"));
  const [apiPort, receiverPort] = await Promise.all([probePort(0), probePort(0)]);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const logLines: string[] = [];
  const stack = new ServerStack({
    host: "127.0.0.1",
    apiPort,
    receiverPort,
    environment: createServerEnvironment({
      DATABASE_URL: databaseUrl.href,
      DATA_DIRECTORY: dataDirectory,
      ROAD_DATA_DIRECTORY: path.join(
        DATA_DIRECTORY,
        `test-roads-${path.basename(process.env.ROAD_DATA_FILE ?? "town")}`,
      ),
      CELERY_BROKER_URL: "filesystem://",
      EMAIL_URL: "consolemail://",
      PUBLIC_URL: apiUrl,
      DEBUG: "false",
      ...environment,
    }),
    logLine: (name, line) => logLines.push(`${name}: ${line}`),
    onUnexpectedExit(name) {
      throw new Error(`The ${name} process exited:\n${logLines.slice(-40).join("\n")}`);
    },
  });
  const database = new TestDatabase(databaseUrl.href);

  async function stopServer(): Promise<void> {
    await Promise.all([stack.stopStack(), database.closeConnections()]);
    await stack.runModule("dev.runner.database", "drop");
    await rm(dataDirectory, { recursive: true, force: true });
  }

  await stack.runModule("dev.runner.database", "create");
  try {
    await (isSeeded ? stack.runModule("dev.seed") : stack.runModule("manage", "migrate"));
    await stack.startStack();
  } catch (error) {
    await stopServer();
    throw error;
  }
  return {
    apiUrl,
    receiverUrl: `http://127.0.0.1:${receiverPort}`,
    stack,
    database,
    customerApi: new CustomerApi(apiUrl, accounts.customerApiKey),
    logLines,
    stopServer,
  };
}
