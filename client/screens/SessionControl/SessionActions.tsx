import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { CallDispatchButton } from "@/components/CallDispatchButton";
import { CancelJobSheet } from "@/components/CancelJobSheet";
import { ErrorNotice } from "@/components/ErrorNotice";
import { StopChargeButton } from "@/components/StopChargeButton";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { useUnitLinkStatus } from "@/hooks/useUnitLinkStatus";
import { getStartBlocker, type StartBlocker } from "@/services/charging/startBlocker";

const BLOCKER_HINTS: Record<StartBlocker, string> = {
  not_connected: "Connect to your unit first",
  unit_fault: "Your unit has a fault",
  battery_low: "Your unit's battery is too low",
  no_cable: "Plug the cable into the car first",
};

/** Puts the Connect button beside `children` while the link is down. */
function ConnectRow({ children }: { children: ReactNode }): ReactElement {
  const { unit } = useServices();
  const { action } = useUnitLinkStatus();
  const connection = useAsyncAction(() => unit.connectUnit());
  return (
    <>
      <ErrorNotice message={action && connection.errorMessage} />
      <View style={styles.row}>
        {action && <Button {...action} onPress={connection.runAction} style={styles.grow} />}
        {children}
      </View>
    </>
  );
}

export function StartActions(): ReactElement {
  const { charging } = useServices();
  const blocker = useAppStore("unit", getStartBlocker);
  const isStarting = useAppStore("charge", (state) => state.phase === "starting");
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <>
      <ConnectRow>
        <Button
          label={isStarting ? "Starting" : "Start"}
          icon={blocker === "not_connected" ? undefined : "zap"}
          isDisabled={blocker !== null}
          isPending={isStarting}
          accessibilityHint={blocker ? BLOCKER_HINTS[blocker] : undefined}
          onPress={() => void charging.startCharge()}
          style={styles.grow}
        />
      </ConnectRow>
      <View style={styles.row}>
        <CallDispatchButton style={styles.grow} />
        <Button
          label="Cancel job"
          variant="text"
          tone="danger"
          isDisabled={isStarting}
          onPress={() => setIsCancelling(true)}
          style={styles.grow}
        />
      </View>
      <CancelJobSheet isVisible={isCancelling} onClose={() => setIsCancelling(false)} />
    </>
  );
}

export function StopActions(): ReactElement {
  return (
    <ConnectRow>
      <StopChargeButton style={styles.grow} />
    </ConnectRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  grow: { flexGrow: 1 },
});
