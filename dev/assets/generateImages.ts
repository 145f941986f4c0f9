import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { findChromium } from "../../e2e/support/findChromium";

const TILE = '<use href="#tile" />';
const BACKGROUND = '<rect width="100" height="100" fill="url(#gradient)" />';

function drawVan(color: string, scale: number): string {
  return `<use href="#van" fill="${color}" transform="translate(50 50) scale(${scale}) translate(-50 -51)" />`;
}

/** Android masks an adaptive icon. Only a central circle of 61% of its width is always visible. */
const ADAPTIVE_SCALE = 0.72;

/** Each `markup` is drawn in a 100 × 100 view box and refers to the elements of logo.svg. */
const IMAGES = [
  { name: "icon", size: 1024, markup: BACKGROUND + drawVan("#050510", 1.08) },
  { name: "adaptive-icon-background", size: 1024, markup: BACKGROUND },
  { name: "adaptive-icon-foreground", size: 1024, markup: drawVan("#050510", ADAPTIVE_SCALE) },
  { name: "adaptive-icon-monochrome", size: 1024, markup: drawVan("#FFFFFF", ADAPTIVE_SCALE) },
  { name: "notification-icon", size: 96, markup: drawVan("#FFFFFF", 1.45) },
  { name: "splash-icon", size: 512, markup: TILE },
];

async function generateImages(): Promise<void> {
  const logo = readFileSync("assets/images/logo.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, size, markup } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin: 0"><svg viewBox="0 0 100 100">${markup}</svg>${logo}</body>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
