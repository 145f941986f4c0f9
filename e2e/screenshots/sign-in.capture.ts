import accounts from "../../dev/accounts.json";
import { captureState } from "../support/captureState";
import { expect, test } from "../support/fixtures";

const SIGN_IN_URL = "**/auth/sign-in";

test("Sign-in and password reset", async ({ app, page }) => {
  await app.openApp();
  await expect(app.getButton("Sign in")).toBeVisible();
  await captureState(page, "sign-in-empty", { isDense: true });

  await app.getButton("Sign in").click();
  await expect(app.getText("Enter your password.")).toBeVisible();
  await captureState(page, "sign-in-field-errors", { isDense: true });

  await app.submitSignIn({ ...accounts.drivers.active, password: "wrong-password" });
  await expect(app.getText("Wrong email or password")).toBeVisible();
  await captureState(page, "sign-in-wrong-credentials");

  await app.submitSignIn(accounts.drivers.unregistered);
  await expect(app.getText("not registered as a service provider")).toBeVisible();
  await captureState(page, "sign-in-not-registered", { isDense: true });

  await page.route(SIGN_IN_URL, (route) =>
    route.fulfill({
      status: 429,
      json: { code: "too_many_attempts", detail: "Too many attempts." },
    }),
  );
  await app.submitSignIn(accounts.drivers.active);
  await expect(app.getText("Too many attempts")).toBeVisible();
  await captureState(page, "sign-in-too-many-attempts");

  await page.route(SIGN_IN_URL, () => undefined);
  await app.getButton("Sign in").click();
  await captureState(page, "sign-in-submitting");
  await expect(app.getButton("Try again")).toBeVisible();
  await captureState(page, "sign-in-unreachable");

  await app.getButton("Forgot password?").click();
  await captureState(page, "sign-in-reset", { isDense: true });
  await app.getButton("Send reset link").click();
  await expect(app.getText("Check your email")).toBeVisible();
  await captureState(page, "sign-in-reset-sent");
});

test("expired sign-in, splash screen and error boundary", async ({ app, page, server }) => {
  const driver = await app.signInNewDriver();
  // Rendering the unit's battery throws for a value that is no number.
  await page.evaluate(() => world.services.stores.unit.setState({ soc: Symbol() as never }));
  await expect(app.getText("Something went wrong")).toBeVisible();
  await captureState(page, "app-error");
  await page.reload();
  await expect(app.getShiftSwitch()).toBeVisible();

  await server.database.runQuery(
    "UPDATE accounts_signin SET revoked_at = now() WHERE user_id = $1",
    driver.id,
  );
  await expect(app.getText("Your sign-in has expired. Sign in")).toBeVisible();
  await captureState(page, "sign-in-expired");

  await page.evaluate(() => world.services.stores.auth.setState({ status: "restoring" }));
  await expect(page.getByLabel("Starting Kilovan")).toBeVisible();
  await captureState(page, "app-splash");
});
