import { defineConfig } from "@playwright/test";

import { findChromium } from "./support/findChromium";

export default defineConfig({
  globalSetup: "./support/serveWebApp.ts",
  outputDir: "../test-results",
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    {
      name: "app-screenshots",
      testMatch: "*.capture.ts",
      testIgnore: "admin.capture.ts",
      use: { deviceScaleFactor: 2 },
    },
    // A project gets servers of its own. These captures change the seeded driver's history.
    { name: "admin-screenshots", testMatch: "admin.capture.ts", use: { deviceScaleFactor: 2 } },
  ],
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    colorScheme: "dark",
    locale: "en-US",
    timezoneId: "America/New_York",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-quic"] },
  },
});
