import { test as base, expect } from "@playwright/test";

import { startTestServer, type TestServer } from "../../dev/testing/startTestServer";
import { DriverApp } from "./DriverApp";

export const test = base.extend<
  { app: DriverApp; server: TestServer },
  { workerServer: TestServer }
>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer({
        environment: { CORS_ALLOWED_ORIGINS: process.env.WEB_APP_URL },
      });
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: "worker", timeout: 300_000 },
  ],

  async server({ workerServer }, provideFixture) {
    await workerServer.database.resetFleet();
    await provideFixture(workerServer);
  },

  async app({ page, server }, provideFixture) {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provideFixture(new DriverApp(page, server));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
