import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import type { Zone } from "@/api/types";
import { CallDispatchButton } from "@/components/CallDispatchButton";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice, type NoticeProps } from "@/components/Notice";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useFormatter } from "@/hooks/useFormatter";
import { useHasElapsed } from "@/hooks/useHasElapsed";
import { useServices } from "@/hooks/useServices";
import type { OfferBlocker } from "@/lib/availability";
import { findZoneEntry } from "@/lib/zone";
import { RESERVE_SOC } from "@/unit/messages";

import { useAvailability } from "./useAvailability";

/** The first fix of a shift normally arrives within this time, so no notice is needed before it. */
const NO_FIX_NOTICE_DELAY_MS = 5000;
/** Blockers that the driver may be unable to clear on the phone. */
const DISPATCH_BLOCKERS: OfferBlocker[] = ["suspended", "chargeRejected", "unitLow"];

/** One notice, with its fix, for each reason that offers cannot arrive. */
export function BlockerNotices({ zone }: { zone: Zone }): ReactElement {
  const navigation = useNavigation();
  const { device, outbox, permissions, realtime, stores, unit } = useServices();
  const { formatPercent } = useFormatter();
  const { blockers } = useAvailability();
  const hasRequestedShift = useAppStore(
    "shift",
    (state) => state.isOnShift || state.blocker !== null,
  );
  const canPromptForLocation = useAppStore(
    "permissions",
    (state) => state.location === "requestable",
  );
  const isUnitConnected = useAppStore("unit", (state) => state.linkState === "connected");
  const fix = useAsyncAction((applyFix: () => unknown) => applyFix());

  function createAction(label: string, applyFix: () => unknown): NoticeProps["action"] {
    return { label, onPress: () => fix.runAction(applyFix) };
  }

  function fixLocation(): Promise<unknown> {
    return permissions.fixPermission("location");
  }

  async function retryCharges(): Promise<void> {
    for (const { id, kind } of stores.outbox.getState().entries) {
      if (kind === "sessionEnd") await outbox.retryEntry(id);
    }
  }

  async function openDirections(): Promise<void> {
    const position = stores.location.getState().fix;
    if (position) await device.system.openMapApp(findZoneEntry(zone, position));
  }

  /** A new driver has neither a unit nor the permission, which is no problem until the shift is switched on. */
  function isRelevant(blocker: OfferBlocker): boolean {
    const isSetupStep =
      blocker === "noUnit" || (blocker === "locationDenied" && canPromptForLocation);
    return hasRequestedShift || !isSetupStep;
  }

  const notices: Record<OfferBlocker, NoticeProps> = {
    suspended: {
      tone: "danger",
      icon: "user-x",
      title: "Your account is suspended",
      message: "You'll be signed out once your work has synced.",
    },
    signInExpired: {
      icon: "clock",
      title: "Your sign-in has expired",
      message: "Finish this job, then sign in again to sync it.",
    },
    offline: {
      icon: "cloud-off",
      title: "No connection",
      message: "Your work is saved on your phone and syncs when you're back online.",
      action: createAction("Reconnect", () => realtime.reconnect()),
    },
    chargeRejected: {
      tone: "danger",
      icon: "upload-cloud",
      title: "Your last charge didn't sync",
      message: "Its meter reading is safe. If a retry doesn't help, ask dispatch to close the job.",
      action: createAction("Retry sync", retryCharges),
    },
    noUnit: {
      icon: "bluetooth",
      title: "Pair your charging unit",
      message: "You need a paired unit to go on shift.",
      action: createAction("Pair unit", () => navigation.navigate("PairUnit")),
    },
    locationDenied: {
      icon: "map-pin",
      title: "Location access is needed",
      message: "Kilovan uses it on shift to send you nearby requests and guide you to the car.",
      action: createAction(canPromptForLocation ? "Allow location" : "Open settings", fixLocation),
    },
    locationApproximate: {
      icon: "crosshair",
      title: "Precise location is needed",
      message: "An approximate location can't guide you to the car.",
      action: createAction("Turn on precise location", fixLocation),
    },
    locationDisabled: {
      icon: "map-pin",
      title: "Location is off on your phone",
      message: "Turn it on to get requests near you.",
      action: createAction("Turn on location", fixLocation),
    },
    unitLow: {
      icon: "battery",
      title: "Recharge your unit",
      message: `Requests resume once it's above ${formatPercent(RESERVE_SOC)}.`,
      action: isUnitConnected
        ? undefined
        : createAction("Check battery again", () => unit.connectUnit()),
    },
    noFix: {
      icon: "crosshair",
      title: "No GPS signal",
      message: "Requests need your position. Drive to a spot with open sky.",
      action: createAction("Check location settings", () => device.system.openSettings("location")),
    },
    outsideZone: {
      icon: "map",
      title: "You're outside your zone",
      message: `Requests resume when you're back in ${zone.name}.`,
      action: createAction("Directions to zone", openDirections),
    },
  };

  return (
    <>
      {blockers
        .filter(isRelevant)
        .map((blocker) =>
          blocker === "noFix" ? (
            <DelayedNotice key={blocker} {...notices[blocker]} />
          ) : (
            <Notice key={blocker} {...notices[blocker]} />
          ),
        )}
      {blockers.some((blocker) => DISPATCH_BLOCKERS.includes(blocker)) && (
        <CallDispatchButton variant="tinted" icon="phone" />
      )}
      <ErrorNotice message={fix.errorMessage} />
    </>
  );
}

function DelayedNotice(noticeProps: NoticeProps): ReactElement | null {
  return useHasElapsed(NO_FIX_NOTICE_DELAY_MS) ? <Notice {...noticeProps} /> : null;
}
