import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { StatusPill } from "@/components/StatusPill";
import { useAppStore } from "@/hooks/useAppStore";
import { useUnitLinkStatus } from "@/hooks/useUnitLinkStatus";

export function SessionHeader({ hasStarted }: { hasStarted: boolean }): ReactElement {
  const navigation = useNavigation();
  const { pillLabel, tone } = useUnitLinkStatus();
  const phase = useAppStore("charge", (state) => state.phase);
  const isReconnecting = useAppStore("charge", (state) => state.reconnectDeadline !== null);
  const startedTitle = phase === "stopping" ? "Stopping" : "Charging";

  return (
    <ScreenHeader
      title={hasStarted ? startedTitle : "Charge"}
      onBack={hasStarted || phase === "starting" ? undefined : () => navigation.goBack()}
      trailing={
        isReconnecting ? (
          <StatusPill label="Reconnecting" tone="warning" />
        ) : (
          <StatusPill label={pillLabel} tone={tone} />
        )
      }
    />
  );
}
