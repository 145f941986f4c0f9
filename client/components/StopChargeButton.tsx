import { type ReactElement, useState } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";

import { Button, type ButtonProps } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

export function StopChargeButton({ style }: Pick<ButtonProps, "style">): ReactElement {
  const { charging } = useServices();
  const isStopping = useAppStore("charge", (state) => state.phase === "stopping");
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmStop(): void {
    setIsConfirming(false);
    void charging.stopCharge();
  }

  return (
    <>
      <Button
        label={isStopping ? "Stopping" : "Stop"}
        variant="outline"
        tone="danger"
        icon="square"
        isPending={isStopping}
        onPress={() => setIsConfirming(true)}
        style={style}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="zap-off"
        tone="danger"
        title="Stop charging?"
        message="You're paid for the energy delivered so far. This charge can't be restarted."
        confirmLabel="Stop charging"
        cancelLabel="Keep charging"
        onConfirm={confirmStop}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
