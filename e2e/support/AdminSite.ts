import { text } from "node:stream/consumers";

import { expect, type Locator, type Page } from "@playwright/test";

export interface Credentials {
  email: string;
  password: string;
}

export const DESKTOP_VIEWPORT = { width: 1366, height: 850 };

/** The dispatcher's admin in one browser tab. */
export class AdminSite {
  constructor(
    readonly page: Page,
    private readonly serverUrl: string,
  ) {}

  async openSite(): Promise<void> {
    await this.page.setViewportSize(DESKTOP_VIEWPORT);
    await this.page.goto(this.serverUrl);
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    await this.fillFields({ Email: email, Password: password });
    await this.clickButton("Sign in");
  }

  async openSection(name: string): Promise<void> {
    await this.page.getByRole("navigation", { name: "Main" }).getByRole("link", { name }).click();
    await expect(this.page.getByRole("heading", { name, level: 1 })).toBeVisible();
  }

  getRegion(name: string): Locator {
    return this.page.getByRole("region", { name, exact: true });
  }

  async clickLink(name: string | RegExp): Promise<void> {
    await this.page.getByRole("main").getByRole("link", { name, exact: true }).first().click();
  }

  async clickButton(name: string): Promise<void> {
    await this.page.getByRole("button", { name, exact: true }).click();
  }

  /** Fills inputs and chooses options by their labels. */
  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    await this.page.waitForLoadState();
    for (const [label, value] of Object.entries(valuesByLabel)) {
      const field = this.page.getByLabel(label, { exact: true });
      const isSelect = await field.evaluate((element) => element.tagName === "SELECT");
      await (isSelect ? field.selectOption(value) : field.fill(value));
    }
  }

  /** Sends the form, and waits for the message that confirms it. */
  async submitForm(buttonName: string): Promise<void> {
    await this.clickButton(buttonName);
    await expect(this.page.getByRole("status")).toHaveClass(/success/);
  }

  async downloadFile(linkName: RegExp): Promise<string> {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.clickLink(linkName),
    ]);
    return text(await download.createReadStream());
  }
}
