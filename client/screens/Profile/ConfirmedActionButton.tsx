import { type ReactElement, type ReactNode, useState } from "react";

import { Button, type ButtonProps } from "@/components/Button";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import type { IconName } from "@/components/Icon";
import { useAsyncAction } from "@/hooks/useAsyncAction";

interface ConfirmedActionButtonProps {
  button: Omit<ButtonProps, "onPress">;
  dialog: { icon: IconName; title: string; message: string };
  action: () => Promise<unknown>;
  /** Shown in the dialog. */
  children?: ReactNode;
}

/** A destructive action. Its dialog stays open, with the error, until `action` succeeds or the driver cancels. */
export function ConfirmedActionButton({
  button,
  dialog,
  action,
  children,
}: ConfirmedActionButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation = useAsyncAction(async () => {
    await action();
    setIsConfirming(false);
  });

  function openDialog(): void {
    confirmation.clearError();
    setIsConfirming(true);
  }

  return (
    <>
      <Button {...button} onPress={openDialog} />
      <ConfirmDialog
        {...dialog}
        isVisible={isConfirming}
        tone="danger"
        confirmLabel={button.label}
        isPending={confirmation.isPending}
        errorMessage={confirmation.errorMessage}
        onConfirm={confirmation.runAction}
        onCancel={() => setIsConfirming(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
