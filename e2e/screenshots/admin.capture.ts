import { randomUUID } from "node:crypto";
import path from "node:path";

import type { Page } from "@playwright/test";

import accounts from "../../dev/accounts.json";
import { ROOT_DIRECTORY } from "../../dev/runner/paths";
import { AdminSite, DESKTOP_VIEWPORT } from "../support/AdminSite";
import { test as base, expect } from "../support/fixtures";
import { productionTest, SUPERUSER } from "../support/productionFixtures";
import { createBusyFleet } from "./busyFleet";

const PHONE_VIEWPORT = { width: 390, height: 844 };

const test = base.extend<{ admin: AdminSite }>({
  async admin({ page, server }, provideFixture) {
    await createBusyFleet(server);
    const admin = new AdminSite(page, server.apiUrl);
    await admin.openSite();
    await admin.signIn(accounts.dispatcher);
    await provideFixture(admin);
  },
});

test.use({ deviceScaleFactor: 1 });

/** Writes screenshots/admin-<width>-<theme>/<name>.png once `expectedText` is on the page. */
async function capturePage(page: Page, name: string, expectedText: string): Promise<void> {
  await expect(page.getByRole("main")).toContainText(expectedText, { useInnerText: true });
  await page.waitForLoadState();
  await page.mouse.move(0, 0);
  for (const viewport of [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      const directory = path.join(
        ROOT_DIRECTORY,
        "screenshots",
        `admin-${viewport.width}-${colorScheme}`,
      );
      await page.screenshot({ path: path.join(directory, `${name}.png`), fullPage: true });
    }
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `The width of ${name}`).toBe(viewport.width);
  }
}

test("Admin: start page and jobs", async ({ admin, page }) => {
  await capturePage(page, "overview", "Sam Rivera");
  await page.context().setOffline(true);
  await capturePage(page, "overview-offline", "out of date");
  await page.context().setOffline(false);

  await admin.getRegion("Waiting requests").getByRole("link").first().click();
  await capturePage(page, "job-waiting", "An offer goes out");
  await admin.clickLink("Cancel request");
  await admin.clickButton("Cancel request");
  await capturePage(page, "job-cancel", "Give a reason.");

  await admin.openSection("Overview");
  await admin.getRegion("Active jobs").getByRole("link").first().click();
  await capturePage(page, "job-active", "Last contact");
  await admin.clickLink("Close job");
  await capturePage(page, "job-close", "phone is lost");
  await admin.clickLink("Go back");
  await admin.clickLink("Re-dispatch");
  await admin.fillFields({ Reason: "Sam has a flat tyre." });
  await admin.submitForm("Re-dispatch");
  await capturePage(page, "job-redispatched", "Attempt 2");

  await admin.openSection("Overview");
  await admin.getRegion("Flagged jobs").getByRole("link").first().click();
  await capturePage(page, "job-flagged", "Pay is held");
  await admin.clickLink("Correct pay");
  await admin.fillFields({ "Energy (kWh)": "18.37", Reason: "Read from the unit’s own log." });
  await capturePage(page, "job-correct", "recalculated");
  await admin.submitForm("Correct pay");
  await capturePage(page, "job-corrected", "18.37 kWh");
  await admin.clickLink("Flag for review");
  await capturePage(page, "job-flag", "pay may be wrong");

  await admin.openSection("Jobs");
  await capturePage(page, "jobs", "Next");
  await page.getByRole("searchbox").fill("ZZZ");
  await admin.clickButton("Search");
  await capturePage(page, "jobs-no-match", "Nothing matches");
  await admin.clickLink("Create request");
  await admin.fillFields({ Location: "38.9051, -77.0352", Make: "Kia", Model: "EV6" });
  await capturePage(page, "job-create", "38.9051° N");
  await admin.clickButton("Create request");
  await capturePage(page, "job-create-errors", "This field is required.");
});

test("Admin: drivers, units and zones", async ({ admin, page }) => {
  await admin.openSection("Drivers");
  await capturePage(page, "drivers", "Kim Okafor");
  await admin.clickLink(/^Alex Lindqvist/);
  await capturePage(page, "driver", "Latest jobs");
  await admin.clickLink("Suspend");
  await capturePage(page, "driver-suspend", "The shift ends");
  await admin.openSection("Drivers");
  await admin.clickLink("Register driver");
  await capturePage(page, "driver-register", "invitation");

  await admin.openSection("Units");
  await capturePage(page, "units", "KV-0142");
  await admin.clickLink("KV-0142");
  await capturePage(page, "unit", "Paired with");
  await admin.clickLink("Unpair");
  await admin.clickButton("Unpair");
  await capturePage(page, "unit-unpair-refused", "during a job");

  await admin.openSection("Zones");
  await capturePage(page, "zones", "Alderford");
  await admin.clickLink("Alderford");
  await capturePage(page, "zone", "km²");
  const ring = [
    [0, 0],
    [1, 1],
    [1, 0],
    [0, 1],
    [0, 0],
  ];
  await admin.fillFields({
    "Or paste GeoJSON": JSON.stringify({ type: "Polygon", coordinates: [ring] }),
  });
  await admin.clickButton("Save changes");
  await capturePage(page, "zone-invalid", "No preview");
});

test("Admin: statements, notifications and API keys", async ({ admin, page, server }) => {
  await server.stack.stopProcess("celery");
  await admin.openSection("Pay statements");
  await admin.clickLink("Request statement");
  await capturePage(page, "statement-request", "First day");
  await admin.submitForm("Request statement");
  await capturePage(page, "statement-pending", "Preparing the statement");
  await server.stack.startProcess("celery");
  await capturePage(page, "statement", "Download CSV");
  await admin.openSection("Pay statements");
  await capturePage(page, "statements", "Ready");

  await admin.openSection("Notifications");
  await capturePage(page, "notifications", "Delivered");
  await admin.clickLink("Failed");
  await admin.clickLink(/^Your driver is arriving/);
  await capturePage(page, "notification", "HTTP 422");

  await admin.openSection("API keys");
  await capturePage(page, "api-keys", "Simulated customer app");
  await admin.clickLink("Issue API key");
  await admin.fillFields({ Name: "Customer app, staging" });
  await capturePage(page, "api-key-issue", "Who uses the key");
  await admin.clickButton("Issue API key");
  await capturePage(page, "api-key-secret", "Copy the key now");
  await admin.clickLink("Done");
  await capturePage(page, "api-key", "Starts with");

  await page.getByRole("link", { name: "Change password" }).click();
  await capturePage(page, "password", "Current password");
  await page.goto(`${server.apiUrl}/admin/console/dispatcher/`);
  await capturePage(page, "no-access", "No access");
});

productionTest("Admin: a new installation", async ({ page, server }) => {
  const admin = new AdminSite(page, server.apiUrl);
  await admin.openSite();
  await capturePage(page, "sign-in", "Kilovan Dispatch");
  await admin.signIn({ ...SUPERUSER, password: randomUUID() });
  await capturePage(page, "sign-in-refused", "incorrect");
  await admin.signIn(SUPERUSER);
  await capturePage(page, "overview-empty", "Set up your fleet");
  await admin.clickLink("Add a zone");
  await capturePage(page, "zone-add", "Upload or paste");
  await admin.openSection("Jobs");
  await capturePage(page, "jobs-empty", "Nothing here yet");

  await admin.openSection("Dispatchers");
  await admin.clickLink("Add dispatcher");
  await admin.fillFields({ "Email address": "dana@operator.example" });
  await capturePage(page, "dispatcher-add", "invitation");
  await admin.submitForm("Add dispatcher");
  await capturePage(page, "dispatcher", "Not set yet");
  await admin.openSection("Dispatchers");
  await capturePage(page, "dispatchers", "Superuser");
});
