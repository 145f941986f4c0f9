import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";

/** Neither warning stops offers, which arrive over the realtime connection. */
export function NotificationsNotice(): ReactElement | null {
  const { permissions } = useServices();
  const permission = useAppStore("permissions", (state) => state.notifications);
  const hasPushToken = useAppStore("permissions", (state) => state.hasPushToken);
  const isOnShift = useAppStore("shift", (state) => state.isOnShift);
  const fix = useAsyncAction(() => permissions.fixPermission("notifications"));

  // The first shift start shows the system prompt, so there is nothing to warn of before it.
  if (permission === "requestable" && !isOnShift) return null;
  if (permission !== "granted") {
    return (
      <Notice
        icon="bell-off"
        title="Notifications are off"
        message={
          fix.errorMessage ??
          "Requests still arrive, but you only see them while Kilovan is on screen."
        }
        action={{ label: "Turn on notifications", onPress: fix.runAction }}
      />
    );
  }
  if (hasPushToken) return null;
  return (
    <Notice
      tone="info"
      icon="bell"
      message="Push notifications are unavailable. Requests still arrive while Kilovan is running."
    />
  );
}
