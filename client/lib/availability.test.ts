import { getAvailability } from "./availability";

const ELIGIBLE = {
  isOnShift: true,
  pendingSignOutReason: null,
  hasJob: false,
  hasRejectedCharge: false,
  connectionStatus: "online",
  hasUnit: true,
  isUnitLow: false,
  locationPermission: "granted",
  hasRecentFix: true,
  isInsideZone: true,
};

test("an eligible driver waits for offers", () => {
  expect(getAvailability(ELIGIBLE)).toEqual({ status: "waiting", blockers: [] });
});

test.each([
  [{ isOnShift: false }, "offShift"],
  [{ hasJob: true }, "onJob"],
  [{ pendingSignOutReason: "not_registered" }, "suspended"],
  [{ pendingSignOutReason: "expired" }, "signInExpired"],
  [{ connectionStatus: "connecting" }, "connecting"],
  [{ connectionStatus: "offline" }, "offline"],
  [{ connectionStatus: "offline", isOnShift: false }, "offline"],
  [{ hasRejectedCharge: true }, "chargeRejected"],
  [{ hasUnit: false }, "noUnit"],
  [{ isUnitLow: true }, "unitLow"],
  [{ locationPermission: "requestable" }, "locationDenied"],
  [{ locationPermission: "denied" }, "locationDenied"],
  [{ locationPermission: "approximate" }, "locationApproximate"],
  [{ locationPermission: "disabled" }, "locationDisabled"],
  [{ hasRecentFix: false }, "noFix"],
  [{ isInsideZone: false }, "outsideZone"],
])("%j gives the status %s", (changes, expected) => {
  expect(getAvailability({ ...ELIGIBLE, ...changes }).status).toBe(expected);
});

test("independent blockers are all listed, most important first", () => {
  const conditions = {
    ...ELIGIBLE,
    isInsideZone: false,
    isUnitLow: true,
    connectionStatus: "offline",
  };
  expect(getAvailability(conditions).blockers).toEqual(["offline", "unitLow", "outsideZone"]);
});

test("a missing fix is not listed when the location permission explains it", () => {
  const conditions = { ...ELIGIBLE, locationPermission: "denied", hasRecentFix: false };
  expect(getAvailability(conditions).blockers).toEqual(["locationDenied"]);
});

test.each([{ isOnShift: false }, { hasJob: true }])(
  "the position is no blocker with %j",
  (changes) => {
    const conditions = { ...ELIGIBLE, hasRecentFix: false, isInsideZone: false, ...changes };
    expect(getAvailability(conditions).blockers).toEqual([]);
  },
);
