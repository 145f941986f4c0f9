import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { ProgressRing } from "@/components/ProgressRing";
import { useAppStore } from "@/hooks/useAppStore";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useUnitLinkStatus } from "@/hooks/useUnitLinkStatus";
import { LINK_LOSS_TIMEOUT_MS } from "@/unit/messages";

function Countdown({ deadline }: { deadline: number }): ReactElement {
  const remainingMs = Math.min(LINK_LOSS_TIMEOUT_MS, Math.max(0, deadline - useCurrentTime()));
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  return (
    <ProgressRing
      progress={remainingMs / LINK_LOSS_TIMEOUT_MS}
      size={48}
      strokeWidth={4}
      tone="warning"
      label={`${remainingSeconds} s left to reconnect`}
    >
      <AppText variant="subheading" maxFontSizeMultiplier={1.2}>
        {remainingSeconds}
      </AppText>
    </ProgressRing>
  );
}

/** Shows while the unit may be delivering power and the phone cannot reach it. */
export function LinkBanner({ hasStarted }: { hasStarted: boolean }): ReactElement | null {
  const link = useUnitLinkStatus();
  const deadline = useAppStore("charge", (state) => state.reconnectDeadline);
  const isConnected = useAppStore("unit", (state) => state.linkState === "connected");
  const isBluetoothOn = useAppStore("unit", (state) => state.bluetoothState === "on");

  if (deadline === null) {
    return hasStarted && !isConnected ? (
      <Notice icon="bluetooth" title={link.title} message={`${link.advice}.`} />
    ) : null;
  }
  const advice = isBluetoothOn ? "Move closer to the van" : link.title;
  const outcome = hasStarted
    ? "Charging stops by itself when the timer ends"
    : "The charge may already have started";
  return (
    <Notice
      icon="bluetooth"
      title="Reconnecting to your unit"
      message={`${advice}. ${outcome}.`}
      trailing={<Countdown deadline={deadline} />}
    />
  );
}
