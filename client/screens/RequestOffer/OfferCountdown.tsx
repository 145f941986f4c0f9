import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ProgressRing } from "@/components/ProgressRing";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { getCountLabel } from "@/lib/labels";

const OFFER_LIFETIME_S = 30;
const WARNING_THRESHOLD_S = 10;
const UPDATE_INTERVAL_MS = 250;

/** `expiresAt` is on the phone's clock, so a wrong clock does not shorten the countdown. */
export function OfferCountdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const remainingS = Math.max(
    0,
    Math.ceil((expiresAt - useCurrentTime(UPDATE_INTERVAL_MS)) / 1000),
  );
  const isExpiring = remainingS <= WARNING_THRESHOLD_S;

  return (
    <ProgressRing
      progress={remainingS / OFFER_LIFETIME_S}
      size={78}
      strokeWidth={6}
      tone={isExpiring ? "warning" : "primary"}
      label={`${getCountLabel(remainingS, "second")} left to accept`}
    >
      <AppText variant="title" color={isExpiring ? "warning" : "textPrimary"}>
        {remainingS}
      </AppText>
    </ProgressRing>
  );
}
