import type { Unsubscribe } from "@/lib/emitter";

import type { PermissionStatus } from "./permission";

export type NotificationTopic = "offer" | "job" | "charge";

export interface LocalNotification {
  /** A notification replaces the previous one of the same topic. */
  topic: NotificationTopic;
  title: string;
  body: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(topic: NotificationTopic): Promise<void>;
  /** Also reports the notification that launched the app. */
  onOpen(listener: (topic: NotificationTopic) => void): Unsubscribe;
}
