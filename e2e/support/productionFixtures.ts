import { randomUUID } from "node:crypto";

import { test as base } from "@playwright/test";

import type { TestServer } from "../../dev/testing/startTestServer";
import { startProductionServer } from "./startProductionServer";

export const SUPERUSER = { email: "owner@operator.example", password: randomUUID() };

/** Each test gets a new installation whose only account is SUPERUSER. */
export const productionTest = base.extend<{ server: TestServer }>({
  ignoreHTTPSErrors: true,
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startProductionServer(SUPERUSER);
      await provideFixture(server);
      await server.stopServer();
    },
    { timeout: 300_000 },
  ],
});
