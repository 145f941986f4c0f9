import { test as base, expect, type Page } from "@playwright/test";

import { startTestServer, type TestServer } from "../../dev/testing/startTestServer";
import { DriverApp } from "./DriverApp";

async function provideApp(
  page: Page,
  server: TestServer,
  provideFixture: (app: DriverApp) => Promise<void>,
): Promise<void> {
  const uncaughtErrors: Error[] = [];
  page.on("pageerror", (error) => uncaughtErrors.push(error));
  await provideFixture(new DriverApp(page, server));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<
  { app: DriverApp; secondApp: DriverApp; server: TestServer },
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

  app: ({ page, server }, provideFixture) => provideApp(page, server, provideFixture),

  /** Another phone: a browser context with its own storage. */
  async secondApp({ browser, server }, provideFixture) {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), server, provideFixture).finally(() =>
      context.close(),
    );
  },
});

export { expect };
