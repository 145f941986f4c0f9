import { TZDate } from "@date-fns/tz";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { formatISO } from "date-fns/formatISO";
import { useEffect } from "react";

import type { Metrics } from "@/api/types";

import { useCurrentTime } from "./useCurrentTime";
import { useFormatter } from "./useFormatter";
import { useServices } from "./useServices";

export function useTodayTotals(): UseQueryResult<Metrics> {
  const { api, outbox, queryClient } = useServices();
  const { timeZone } = useFormatter().locale;
  const date = formatISO(new TZDate(useCurrentTime(60_000), timeZone), { representation: "date" });

  useEffect(
    () => outbox.onDelivered(() => void queryClient.invalidateQueries({ queryKey: ["metrics"] })),
    [outbox, queryClient],
  );

  return useQuery({
    queryKey: ["metrics", "day", date, timeZone],
    queryFn: () => api.getMetrics({ period: "day", date, timeZone }),
  });
}
