import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";

import { Button, type ButtonProps } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";
import { IconButton } from "./IconButton";

interface CallDispatchButtonProps extends Pick<ButtonProps, "variant" | "size" | "icon" | "style"> {
  isIconOnly?: boolean;
}

/** Renders nothing if the driver's zone has no dispatch phone number. */
export function CallDispatchButton({
  isIconOnly = false,
  ...buttonProps
}: CallDispatchButtonProps): ReactElement | null {
  const { system } = useServices().device;
  const phoneNumber = useAppStore("auth", (state) => state.driver?.zone.dispatchPhone ?? "");
  const call = useAsyncAction(() => system.callPhoneNumber(phoneNumber));
  if (phoneNumber === "") return null;

  return (
    <>
      {isIconOnly ? (
        <IconButton label="Call dispatch" icon="phone" onPress={call.runAction} />
      ) : (
        <Button label="Call dispatch" variant="text" onPress={call.runAction} {...buttonProps} />
      )}
      <ConfirmDialog
        isVisible={call.error !== null}
        icon="phone-off"
        tone="warning"
        title="Can't start the call"
        message={`Dial dispatch on ${phoneNumber}.`}
        confirmLabel="OK"
        cancelLabel={null}
        onConfirm={call.clearError}
        onCancel={call.clearError}
      />
    </>
  );
}
