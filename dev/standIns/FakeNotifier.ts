import type { LocalNotification, NotificationTopic, Notifier } from "@/device/notifications";
import { Emitter } from "@/lib/emitter";

import { FakePermission } from "./FakePermission";

export class FakeNotifier extends FakePermission implements Notifier {
  /** Every notification shown so far, oldest first. */
  readonly shownNotifications: LocalNotification[] = [];
  readonly visibleTopics = new Set<NotificationTopic>();
  private readonly openEvents = new Emitter<NotificationTopic>();
  readonly onOpen = this.openEvents.subscribe;

  async showNotification(notification: LocalNotification): Promise<void> {
    if (this.permission !== "granted") return;
    this.shownNotifications.push(notification);
    this.visibleTopics.add(notification.topic);
  }

  async dismissNotification(topic: NotificationTopic): Promise<void> {
    this.visibleTopics.delete(topic);
  }

  /** Simulates the driver's tap on a notification. */
  openNotification(topic: NotificationTopic): void {
    this.visibleTopics.delete(topic);
    this.openEvents.emit(topic);
  }
}
