import type { Clock } from "@/device/clock";
import { runInBackground } from "@/lib/background";

import { createNetworkError, type Interceptor } from "../testing/NetworkFaults";
import type { ActiveFaults } from "./ActiveFaults";
import type { Fault, FaultName } from "./plan";

/** Above the app's timeout of 10 s, so that some delayed responses come too late. */
const MAX_RESPONSE_DELAY_MS = 14_000;

/** Applies the active request faults. Several can affect one request. */
export function createRequestInterceptor(faults: ActiveFaults, clock: Clock): Interceptor {
  return async (forward, { endpoint }) => {
    const matchFault = (name: FaultName): Fault | null => faults.matchOperation(name, endpoint);
    const isWrite = endpoint.startsWith("POST");

    if (matchFault("lost_request")) throw createNetworkError();
    const serverError = matchFault("server_error");
    if (serverError && !serverError.isApplied)
      return { status: 500, data: { code: "server_error", detail: "Injected server_error" } };

    // The server takes a replayed refresh token for a stolen one and revokes the sign-in.
    const lateDuplicate = isWrite && !endpoint.includes("/auth/") && matchFault("late_duplicate");
    if (lateDuplicate)
      clock.setTimer(lateDuplicate.durationMs, () =>
        runInBackground("A late duplicate", forward()),
      );
    const copyCount = isWrite && matchFault("concurrent_duplicate") ? 3 : 1;
    const [reply] = await Promise.all(Array.from({ length: copyCount }, forward));

    if (serverError) return { status: 502, data: "Bad Gateway" };
    if (matchFault("lost_response")) throw createNetworkError();
    const delay = matchFault("delayed_response");
    if (delay) {
      const delayMs = delay.durationMs % MAX_RESPONSE_DELAY_MS;
      await new Promise<void>((resolve) => clock.setTimer(delayMs, resolve));
    }
    return reply;
  };
}
