import path from "node:path";

import type { Page } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../dev/runner/paths";

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const TRANSITION_MS = 400;

/** Writes screenshots/<width>-<theme>/<name>.png for both themes, on a small phone too if `isDense`. */
export async function captureState(
  page: Page,
  name: string,
  { isDense = false } = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { viewport, insets } of isDense ? [SMALL_PHONE, REGULAR_PHONE] : [REGULAR_PHONE]) {
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.setViewportSize(viewport);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_MS);
      const directory = path.join(
        ROOT_DIRECTORY,
        "screenshots",
        `${viewport.width}-${colorScheme}`,
      );
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    }
  }
}
