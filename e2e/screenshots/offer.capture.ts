import { captureState } from "../support/captureState";
import { expect, test } from "../support/fixtures";
import { LONG_REQUEST } from "./longRequest";

const ACCEPT_URL = "**/offers/*/accept";

test("open offers", async ({ app, page }) => {
  async function withdrawOffer(): Promise<void> {
    await page.evaluate(() => world.cancelRequest());
    await expect(app.getButton("Accept")).toBeHidden();
  }

  await app.signInNewDriver();
  await app.startShift();
  await app.receiveOffer();
  await page.waitForFunction(() => world.services.stores.guidance.getState().offerPreview);
  await page.waitForFunction(() => world.services.queryClient.isFetching() === 0);
  await captureState(page, "offer-kwh-target");
  await expect(page.getByRole("progressbar", { name: /^(10|\d) seconds left/ })).toBeVisible();
  await captureState(page, "offer-last-seconds");
  await withdrawOffer();

  await app.receiveOffer({ targetKwh: null, targetSoc: 80 });
  await expect(app.getText("Approximate payout")).toBeVisible();
  await captureState(page, "offer-percent-target", { isDense: true });
  await withdrawOffer();

  const socReport = page.waitForResponse(
    (response) => response.request().postData()?.includes('"unitSoc":22') === true,
  );
  await page.evaluate(() => world.getPairedUnit().setSoc(22));
  await socReport;
  await app.receiveOffer({ ...LONG_REQUEST, targetKwh: "45", targetSoc: null });
  await expect(app.getText(/can deliver only/)).toBeVisible();
  await captureState(page, "offer-unit-low", { isDense: true });
});

test("answered offers", async ({ app, page }) => {
  await app.signInNewDriver();
  await app.startShift();
  await app.receiveOffer();

  let failRequest = (): Promise<void> => Promise.reject(new Error("No accept request is pending"));
  await page.route(ACCEPT_URL, (route) => {
    failRequest = () => route.abort();
  });
  await app.getButton("Accept").click();
  await expect(app.getButton("Decline")).toBeDisabled();
  await captureState(page, "offer-accepting");

  await failRequest();
  await expect(app.getButton("Try again")).toBeVisible();
  await captureState(page, "offer-failed", { isDense: true });

  await page.evaluate(() => world.cancelRequest());
  await page.route(ACCEPT_URL, (route) =>
    route.fulfill({
      status: 409,
      json: { code: "job_taken", detail: "Job taken by another driver" },
    }),
  );
  await app.receiveOffer();
  await app.getButton("Accept").click();
  await expect(app.getText("Job taken by another driver")).toBeVisible();
  await captureState(page, "offer-taken", { isDense: true });
});
