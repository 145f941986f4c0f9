import type { ReactElement } from "react";

import type { Job } from "@/api/types";
import { Button } from "@/components/Button";
import { CallDispatchButton } from "@/components/CallDispatchButton";
import { ErrorNotice } from "@/components/ErrorNotice";
import { SheetMessage } from "@/components/map/SheetMessage";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { cancelReasonLabels, getVehicleName } from "@/lib/labels";

/** The content of the sheet after the customer or dispatch has cancelled the job. */
export function CancelledSheet({ job }: { job: Job }): ReactElement {
  const { jobs } = useServices();
  const dismissal = useAsyncAction(() => jobs.dismissJob());
  const reason =
    job.cancelReason === "customer_cancelled" ? "customer_cancelled" : "dispatcher_cancelled";

  return (
    <>
      <SheetMessage
        icon="x-circle"
        tone="danger"
        title={cancelReasonLabels[reason]}
        message={`You no longer need to drive to the ${getVehicleName(job)}.`}
      />
      <ErrorNotice message={dismissal.errorMessage} />
      <Button label="Back to Home" isPending={dismissal.isPending} onPress={dismissal.runAction} />
      <CallDispatchButton />
    </>
  );
}
