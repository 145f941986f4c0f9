import { expect, type Locator, type Page } from "@playwright/test";

import type { DevOptions } from "../../dev";
import type { TestServer } from "../../dev/testing/startTestServer";
import type { TestDriver, TestDriverOptions } from "../../dev/testing/TestDatabase";
import type { Conditions } from "../../dev/world/conditions";
import type { CustomerRequestCreate } from "../../dev/world/CustomerApi";

/** One running app. Code passed to `page.evaluate` can use the global `world` of the dev entry point. */
export class DriverApp {
  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {}

  /** By default the panel is hidden and automatic mode is off. */
  async openApp({ hasPanel = false, conditions }: Partial<DevOptions> = {}): Promise<void> {
    const { apiUrl, receiverUrl } = this.server;
    await this.page.addInitScript(
      (options) => {
        globalThis.devOptions = options;
      },
      { apiUrl, receiverUrl, hasPanel, conditions: { isAutomatic: false, ...conditions } },
    );
    await this.page.goto(process.env.WEB_APP_URL!);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Matches visible text only, because inactive screens stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async openTab(name: "Home" | "History" | "Earnings" | "Profile"): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  async setConditions(changes: Partial<Conditions>): Promise<void> {
    await this.page.evaluate((values) => world.setConditions(values), changes);
  }

  async submitSignIn({ email, password }: { email: string; password: string }): Promise<void> {
    await this.page.getByRole("textbox", { name: "Work email" }).fill(email);
    await this.page.getByLabel("Password", { exact: true }).fill(password);
    await this.getButton("Sign in").click();
  }

  /** Opens the app on Shift Home as a driver with no history, paired with a unit by default. */
  async signInNewDriver(options?: TestDriverOptions): Promise<TestDriver> {
    const driver = await this.server.database.createDriver(options);
    await this.openApp();
    await this.submitSignIn(driver);
    await expect(this.getShiftSwitch()).toBeVisible();
    return driver;
  }

  getShiftSwitch(): Locator {
    return this.page.getByRole("switch", { name: /shift/i });
  }

  async startShift(): Promise<void> {
    await this.getShiftSwitch().click();
    await expect(this.getShiftSwitch()).toBeChecked();
  }

  /** Requests a charge near the van, and resolves with the job's id once the offer shows. */
  async receiveOffer(values?: Partial<CustomerRequestCreate>): Promise<string> {
    const jobId = await this.page.evaluate((request) => world.requestCharge(request), values);
    await expect(this.getButton("Accept")).toBeVisible();
    return jobId;
  }

  /** Goes from Shift Home, on shift, to Navigation. */
  async acceptJob(values?: Partial<CustomerRequestCreate>): Promise<string> {
    const jobId = await this.receiveOffer(values);
    await this.getButton("Accept").click();
    await expect(this.getButton("Arrived")).toBeVisible();
    return jobId;
  }

  /** Goes from Navigation to Session Control. */
  async arriveAtCar(): Promise<void> {
    await this.page.evaluate(() => world.moveVanToCar());
    await this.page.waitForFunction(
      () => world.services.stores.job.getState().job?.status === "arriving",
    );
    await this.getButton("Arrived").click();
    await expect(this.getButton("Arrived")).toBeHidden();
  }

  async startCharge(): Promise<void> {
    await this.page.evaluate(() => world.plugCable());
    await this.getButton("Start").click();
    await expect(this.getButton("Start")).toBeHidden();
  }
}
