import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNativeNotifier } from "./nativeNotifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const OFFER = { topic: "offer", title: "New charge request", body: "20 kWh" };

let notifier;

/** The library keeps each response until it is cleared, and emits it to the current listeners. */
function tapNotification(identifier) {
  const response = { notification: { request: { identifier } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  for (const [listener] of Notifications.addNotificationResponseReceivedListener.mock.calls)
    listener(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  notifier = createNativeNotifier();
});

test.each([
  ["an allowed app", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ["iOS before its prompt", { status: "undetermined", canAskAgain: true }, "requestable"],
  ["Android 13 before its prompt", { status: "denied", canAskAgain: true }, "requestable"],
  ["a refusal", { status: "denied", canAskAgain: false }, "denied"],
  ["a switched-off app", { status: "denied", granted: true, canAskAgain: true }, "denied"],
])("the permission of %s, %j, is %s", async (_case, response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifier.getPermission()).toBe(expectedStatus);
});

test("Android's channels exist before the prompt", async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { status: "granted" };
  });
  await notifier.requestPermission();
  expect(channelIds).toEqual(Platform.select({ ios: [], android: ["offer", "job", "charge"] }));
});

test("a notification is immediate, audible and identified by its topic", async () => {
  await notifier.showNotification(OFFER);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "offer",
    content: {
      title: OFFER.title,
      body: OFFER.body,
      sound: "offer.wav",
      interruptionLevel: "timeSensitive",
    },
    trigger: { channelId: "offer" },
  });
});

test("Android 12, which never prompts, gets the channel with the notification", async () => {
  await notifier.showNotification(OFFER);
  const channel = expect.objectContaining({
    sound: "offer.wav",
    importance: Notifications.AndroidImportance.HIGH,
  });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [["offer", channel]] }),
  );
});

test("a notification is dismissed by its topic", async () => {
  await notifier.dismissNotification("charge");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("charge");
});

test("the foreground handler keeps the sound, without which Android shows no banner", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test("a tap reaches every current subscriber and no later one", () => {
  const listeners = [jest.fn(), jest.fn(), jest.fn()];
  notifier.onOpen(listeners[0]);
  notifier.onOpen(listeners[1]);
  tapNotification("job");
  notifier.onOpen(listeners[2]);
  expect(listeners.map((listener) => listener.mock.calls)).toEqual([[["job"]], [["job"]], []]);
});

test("the notification that launched the app is reported once", () => {
  const listener = jest.fn();
  tapNotification("offer");
  notifier.onOpen(listener);
  notifier.onOpen(listener);
  expect(listener.mock.calls).toEqual([["offer"]]);
});

test("a notification with an unknown identifier is ignored", () => {
  const listener = jest.fn();
  notifier.onOpen(listener);
  tapNotification("other");
  expect(listener).not.toHaveBeenCalled();
});
