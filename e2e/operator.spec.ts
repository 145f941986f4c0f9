import { randomUUID } from "node:crypto";
import path from "node:path";

import { expect } from "@playwright/test";

import accounts from "../dev/accounts.json";
import { ROOT_DIRECTORY } from "../dev/runner/paths";
import { getPublicKey } from "../dev/simulator/signatures";
import { AdminSite } from "./support/AdminSite";
import { DriverApp } from "./support/DriverApp";
import { SUPERUSER, productionTest as test } from "./support/productionFixtures";

const DRIVER = { email: "maya@operator.example", password: randomUUID() };
const TIME_ZONE = "America/New_York";
const UNIT_SERIAL = "KV-0142";
const PASSWORD_LINK_PATTERN = /https:\S+\/account\/set-password#[\w.-]+/;

/** Returns YYYY-MM-DD, which is the Swedish date format. */
function getLocalDate(timeZone: string): string {
  return new Date().toLocaleDateString("sv-SE", { timeZone });
}

test("an operator goes from an empty database to a paid job through the admin", async ({
  context,
  page,
  server,
}, testInfo) => {
  test.slow();
  const admin = new AdminSite(await context.newPage(), server.apiUrl);
  const app = new DriverApp(page, server);
  const uncaughtErrors: Error[] = [];
  const adminOrigins = new Set<string>();
  context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
  admin.page.on("request", (request) => adminOrigins.add(new URL(request.url()).origin));

  await test.step("import road data and sign in", async () => {
    const townPath = testInfo.outputPath("town.osm.pbf");
    await server.stack.runModule("dev.town", townPath);
    await server.stack.runModule("manage", "import_roads", townPath);
    await admin.openSite();
    await admin.signIn(SUPERUSER);
  });

  await test.step("define a zone", async () => {
    await admin.clickLink("Add a zone");
    await admin.fillFields({ Name: "Alderford", "Time zone": TIME_ZONE });
    await admin.page
      .getByLabel("Upload a GeoJSON file")
      .setInputFiles(path.join(ROOT_DIRECTORY, "e2e/support/zone.geojson"));
    await expect(admin.getRegion("Preview")).toContainText("around 38.9000° N, 77.0300° W");
    await admin.submitForm("Add zone");
  });

  await test.step("register a unit", async () => {
    await admin.openSection("Units");
    await admin.clickLink("Register unit");
    await admin.fillFields({
      "Serial number": UNIT_SERIAL,
      "Capacity (kWh)": "100",
      "Public key": getPublicKey(accounts.unitSigningKeys[UNIT_SERIAL]),
    });
    await admin.submitForm("Register unit");
  });

  await test.step("register a driver", async () => {
    await admin.openSection("Drivers");
    await admin.clickLink("Register driver");
    await admin.fillFields({
      Name: "Maya Chen",
      "Work email": DRIVER.email,
      Zone: "Alderford",
      "Rate per kWh": "0.45",
    });
    await admin.submitForm("Register driver");
  });

  await test.step("create a request", async () => {
    await admin.openSection("Overview");
    await admin.clickLink("Create request");
    await admin.fillFields({
      "Customer reference": "customer-1",
      Location: "38.9051, -77.0352",
      Make: "Hyundai",
      Model: "Ioniq 5",
      Colour: "Blue",
      "Plate ending": "7K2",
      "Target (kWh)": "18.37",
    });
    await admin.submitForm("Create request");
    await admin.openSection("Overview");
    await expect(admin.getRegion("Waiting requests")).toContainText("Hyundai Ioniq 5");
  });

  await test.step("the driver follows the invitation", async () => {
    const findLink = () => PASSWORD_LINK_PATTERN.exec(server.logLines.join("\n"))?.[0];
    await expect.poll(findLink, { timeout: 90_000 }).toBeDefined();
    await page.goto(findLink()!);
    await page.getByLabel("New password").fill(DRIVER.password);
    await page.getByLabel("Confirm password").fill(DRIVER.password);
    await app.getButton("Save password").click();
    await expect(page.getByRole("heading", { name: "Password saved" })).toBeVisible();
  });

  await test.step("the driver accepts, and the start page shows it without a reload", async () => {
    await app.openApp({ conditions: { speed: "fastest" } });
    await app.submitSignIn(DRIVER);
    await app.getButton(/^Pair/).click();
    await app.getButton(new RegExp(UNIT_SERIAL)).click();
    await app.getShiftSwitch().click();
    await app.getButton("Accept").click();
    await expect(admin.getRegion("Active jobs")).toContainText("Maya Chen");
  });

  await test.step("the driver completes the job", async () => {
    await app.arriveAtCar();
    await app.startCharge();
    await app.getButton("Complete").click();
    await expect(admin.getRegion("Active jobs")).toContainText("No driver is on a job");
    await admin.openSection("Jobs");
    await admin.clickLink(/^Hyundai Ioniq 5/);
    await expect(admin.getRegion("Events")).toContainText("Completed");
    await expect(admin.getRegion("Meter record")).toContainText("Verified");
  });

  await test.step("the statement shows the job", async () => {
    const jobId = /job\/([\w-]+)/.exec(admin.page.url())![1];
    await admin.openSection("Pay statements");
    await admin.clickLink("Request statement");
    await admin.fillFields({ "Last day": getLocalDate(TIME_ZONE) });
    await admin.submitForm("Request statement");

    const [, ...rows] = (await admin.downloadFile(/^Per job/)).trim().split("\r\n");

    expect(rows).toHaveLength(1);
    expect(rows[0]).toContain(`"Maya Chen","${DRIVER.email}"`);
    expect(rows[0]).toContain(jobId);
    expect(rows[0]).toContain('"completed","this","USD",18.370,0.4500,8.27');
    expect(rows[0]).toContain(`"${TIME_ZONE}"`);
  });

  expect(uncaughtErrors).toEqual([]);
  expect([...adminOrigins]).toEqual([server.apiUrl]);
});
