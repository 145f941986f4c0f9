import { type ReactElement, useState } from "react";

import type { CancelReason } from "@/api/types";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { cancelReasonLabels } from "@/lib/labels";

import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { CallDispatchButton } from "./CallDispatchButton";
import { ErrorNotice } from "./ErrorNotice";
import type { IconName } from "./Icon";
import { RadioList } from "./RadioList";

const REASONS = [
  { value: "vehicle_not_found", icon: "search" },
  { value: "access_denied", icon: "slash" },
  { value: "charge_port_locked", icon: "lock" },
  { value: "unsafe_location", icon: "alert-triangle" },
  { value: "unit_fault", icon: "zap-off" },
  { value: "driver_unavailable", icon: "clock" },
] as const satisfies { value: CancelReason; icon: IconName }[];

const REASON_OPTIONS = REASONS.map((reason) => ({
  ...reason,
  label: cancelReasonLabels[reason.value],
}));

type DriverCancelReason = (typeof REASONS)[number]["value"];

interface CancelJobSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Asks for a reason, then cancels the active job. */
export function CancelJobSheet({ isVisible, onClose }: CancelJobSheetProps): ReactElement | null {
  // Unmounting discards the selection, so a reopened sheet never has a reason chosen.
  return isVisible ? <ReasonSheet onClose={onClose} /> : null;
}

function ReasonSheet({ onClose }: Pick<CancelJobSheetProps, "onClose">): ReactElement {
  const { jobs } = useServices();
  const [reason, setReason] = useState<DriverCancelReason | null>(null);
  const cancellation = useAsyncAction(async () => {
    if (reason === null) return;
    await jobs.cancelJob(reason);
    onClose();
  });

  return (
    <BottomSheet
      isVisible
      title="Cancel this job?"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={cancellation.errorMessage} />
          <Button
            label={reason === null ? "Choose a reason" : "Confirm cancellation"}
            tone="danger"
            isDisabled={reason === null}
            isPending={cancellation.isPending}
            onPress={cancellation.runAction}
          />
        </>
      }
    >
      <AppText color="textMuted">Tell dispatch what happened.</AppText>
      <RadioList
        label="Reason for cancelling"
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
      />
      <CallDispatchButton icon="phone" />
    </BottomSheet>
  );
}
