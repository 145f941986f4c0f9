import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";

import { ConfirmedActionButton } from "./ConfirmedActionButton";

export function ForgetUnitButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { unit } = useServices();
  const isOnShift = useAppStore("shift", (state) => state.isOnShift);
  const message = isOnShift
    ? "This ends your shift. You need a paired unit to start the next one."
    : "You need a paired unit to go on shift. You can pair this one again at any time.";

  return (
    <ConfirmedActionButton
      button={{ label: "Forget unit", variant: "outline", size: "small", isDisabled }}
      dialog={{ icon: "bluetooth", title: "Forget this unit?", message }}
      action={() => unit.forgetUnit()}
    />
  );
}
