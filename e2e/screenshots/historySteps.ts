import accounts from "../../dev/accounts.json";
import type { DriverApp } from "../support/DriverApp";
import { expect } from "../support/fixtures";

export const JOB_LIST_URL = /\/jobs(\?|$)/;

export async function signInWithHistory(app: DriverApp): Promise<void> {
  await app.openApp();
  await app.submitSignIn(accounts.drivers.withHistory);
  await expect(app.getShiftSwitch()).toBeVisible();
}

export async function scrollScreen({ page }: DriverApp, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}
