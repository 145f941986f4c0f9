import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationTopic, Notifier } from "../notifications";
import type { PermissionStatus } from "../permission";

interface Channel {
  /** Shown in Android's notification settings. */
  name: string;
  /** A file that app.config.ts copies into the native project. */
  sound: string;
}

/** A topic is also the id of its channel. Android fixes a channel's sound and importance at creation. */
export const CHANNELS: Record<NotificationTopic, Channel> = {
  offer: { name: "New requests", sound: "offer.wav" },
  job: { name: "Job and account changes", sound: "cancelled.wav" },
  charge: { name: "Charging", sound: "charge_ended.wav" },
};

const TOPICS = Object.keys(CHANNELS) as NotificationTopic[];
const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

/** Idempotent. */
async function createChannel(topic: NotificationTopic): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(topic, {
    ...CHANNELS[topic],
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  });
}

/** On Android 13 `granted` stays true while notifications are switched off, so `status` decides. */
function convertPermission({
  canAskAgain,
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "requestable" : "denied";
}

export function createNativeNotifier(): Notifier {
  // Without a handler, a notification is discarded if the app returns to the foreground first.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 prompts only once a channel exists.
      await Promise.all(TOPICS.map(createChannel));
      return convertPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    async showNotification({ topic, title, body }) {
      await createChannel(topic);
      await Notifications.scheduleNotificationAsync({
        identifier: topic,
        // A time-sensitive notification passes iOS's Focus modes where the driver allows it.
        content: { title, body, sound: CHANNELS[topic].sound, interruptionLevel: "timeSensitive" },
        trigger: { channelId: topic },
      });
    },

    dismissNotification: (topic) => Notifications.dismissNotificationAsync(topic),

    onOpen(listener) {
      function reportResponse({ notification }: Notifications.NotificationResponse): void {
        // The library keeps the last response, and a later subscriber must not get it again.
        Notifications.clearLastNotificationResponse();
        const topic = TOPICS.find((candidate) => candidate === notification.request.identifier);
        if (topic) listener(topic);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
