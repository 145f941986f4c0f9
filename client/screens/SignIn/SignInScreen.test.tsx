import { fireEvent, screen, within } from "@testing-library/react-native";
import { Keyboard, TextInput } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import accounts from "../../../dev/accounts.json";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { pressBackButton, pressButton, renderApp, runStep } from "../../../dev/testing/renderApp";

const SIGN_IN = "POST /auth/sign-in";
const PASSWORD_RESET = "POST /auth/password-reset";
const NOT_REGISTERED = "This account is not registered as a service provider";

let app;

beforeEach(async () => {
  app = await createTestApp();
  await renderApp(app);
  TextInput.prototype.focus.mockClear();
});

function fillForm({ email, password } = accounts.drivers.active) {
  fireEvent.changeText(screen.getByLabelText("Work email"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
}

async function submitForm(credentials) {
  fillForm(credentials);
  await pressButton("Sign in");
}

function getFocusedFieldLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"];
}

test("an active driver reaches Shift Home", async () => {
  await submitForm();
  expect(screen.getByText("You're off shift")).toBeVisible();
});

test.each(["unregistered", "suspended"])(
  "acceptance check 1: the %s account sees the not-registered message on Sign-in",
  async (account) => {
    await submitForm(accounts.drivers[account]);
    expect(screen.getByRole("alert")).toHaveTextContent(NOT_REGISTERED);
    expect(screen.getByRole("button", { name: "Sign in" })).toBeEnabled();
  },
);

test("a wrong password has its own message and keeps the typed email", async () => {
  await submitForm({ ...accounts.drivers.active, password: "wrong" });
  expect(screen.getByRole("alert")).toHaveTextContent(/Wrong email or password/);
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue(accounts.drivers.active.email);
});

test("invalid fields show their errors and send no request", async () => {
  await submitForm({ email: "sam", password: "" });
  expect(screen.getByText("Enter an email like name@company.com.")).toBeVisible();
  expect(screen.getByText("Enter your password.")).toBeVisible();
  expect(app.faults.getRequests(SIGN_IN)).toEqual([]);
});

test("too many attempts have their own message", async () => {
  app.faults.rejectRequests(SIGN_IN, 429, "too_many_attempts");
  await submitForm();
  expect(screen.getByRole("alert")).toHaveTextContent(/Too many attempts/);
});

test("a server that takes over 10 s gets a retry, which signs in", async () => {
  const restore = app.faults.delayResponses(SIGN_IN);
  await submitForm();
  await runStep(() => app.clock.advanceTime(10_000));
  expect(screen.getByRole("alert")).toHaveTextContent(/Can't reach Kilovan/);

  restore();
  await pressButton("Try again");
  expect(screen.getByText("You're off shift")).toBeVisible();
});

test("a double tap submits once", async () => {
  app.faults.delayResponses(SIGN_IN);
  const signIn = jest.spyOn(app.services.auth, "signIn");
  fillForm();
  const button = screen.getByRole("button", { name: "Sign in" });
  await runStep(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(signIn).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();
});

test("an expired sign-in returns to Sign-in and says so", async () => {
  await submitForm();
  await runStep(async () => {
    app.server.revokeSignIns();
    await app.clock.advanceTime(5000);
  });
  expect(screen.getByText(/Your sign-in has expired/)).toBeVisible();
});

test("the form is empty after a sign-out", async () => {
  await submitForm();
  await runStep(() => app.services.auth.signOut());
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue("");
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("");
});

test("a suspension returns to Sign-in with the not-registered message", async () => {
  await submitForm();
  await runStep(() => app.server.updateDriver({ status: "suspended" }));
  expect(screen.getByText(NOT_REGISTERED)).toBeVisible();
});

test("the password is masked until it is revealed", async () => {
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  await pressButton("Show password");
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("the fields are marked for password managers", () => {
  expect(screen.getByLabelText("Work email")).toHaveProp("autoComplete", "username");
  expect(screen.getByLabelText("Password")).toHaveProp("autoComplete", "current-password");
});

describe("keyboard", () => {
  test("the return key moves from the email to the password", () => {
    fireEvent(screen.getByLabelText("Work email"), "submitEditing");
    expect(getFocusedFieldLabel()).toBe("Password");
  });

  test("the return key in the password submits and closes the keyboard", async () => {
    const dismiss = jest.spyOn(Keyboard, "dismiss");
    fillForm();
    await runStep(() => fireEvent(screen.getByLabelText("Password"), "submitEditing"));
    expect(app.faults.getRequests(SIGN_IN)).toHaveLength(1);
    expect(dismiss).toHaveBeenCalled();
  });

  test("the first invalid field takes the focus", async () => {
    await pressButton("Sign in");
    expect(getFocusedFieldLabel()).toBe("Work email");
  });

  test("the button is inside the view that follows the keyboard", () => {
    const stickyView = screen
      .UNSAFE_getAllByType(KeyboardStickyView)
      .find((view) => view.props.offset);
    expect(within(stickyView).getByRole("button", { name: "Sign in" })).toBeVisible();
  });
});

describe("password reset", () => {
  beforeEach(async () => {
    fillForm();
    await pressButton("Forgot password?");
  });

  test("sends the email typed on Sign-in and confirms", async () => {
    await pressButton("Send reset link");
    expect(app.faults.getRequests(PASSWORD_RESET)).toMatchObject([
      { body: { email: accounts.drivers.active.email } },
    ]);
    expect(screen.getByText("Check your email")).toBeVisible();
  });

  test("shows a failure in place of the confirmation", async () => {
    app.faults.loseRequests(PASSWORD_RESET);
    await pressButton("Send reset link");
    expect(screen.getByRole("alert")).toHaveTextContent(/Can't reach Kilovan/);
    expect(screen.queryByText("Check your email")).toBeNull();
  });

  test("the back button returns to the filled Sign-in form", async () => {
    await pressBackButton();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue(accounts.drivers.active.password);
  });
});
