import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";

const RENEW_ADVICE = "Go where you have a signal to renew it, then try again.";

const MESSAGES = new Map([
  ["token_expired", `This job's authorisation has expired. ${RENEW_ADVICE}`],
  ["no_token", `This job's authorisation is missing. ${RENEW_ADVICE}`],
  ["token_invalid", "Your unit didn't accept this job's authorisation. Call dispatch."],
  ["wrong_job", "Your unit was given the authorisation for another job. Call dispatch."],
  ["wrong_unit", "This job was accepted with another unit. Call dispatch."],
  ["session_ended", "Your unit has already charged this job. Call dispatch."],
  ["unit_busy", "Your unit is still running another charge. Wait a minute, then try again."],
  ["unit_fault", "Your unit reported a fault. Check it, then try again."],
  ["battery_low", "Your unit's battery is too low. Recharge it or cancel the job."],
  ["no_cable", "The cable came loose. Plug it in firmly and try again."],
  ["unsupported_version", "Your unit and this app need an update to work together. Call dispatch."],
  ["storage_failed", "Your phone couldn't save the charge. Free up some storage and try again."],
]);

export function StartErrorNotice({ code }: { code: string }): ReactElement {
  if (code === "no_response") {
    return (
      <Notice title="Your unit didn't answer" message="Move closer to the van and try again." />
    );
  }
  const message = MESSAGES.get(code) ?? `Your unit refused with the code "${code}". Call dispatch.`;
  return <Notice tone="danger" title="Charging didn't start" message={message} />;
}
