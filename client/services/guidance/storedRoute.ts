import { z } from "zod";

import type { Route } from "@/api/types";
import type { DocumentFormat } from "@/services/persistence";

const routeSchema: z.ZodType<Route> = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  polyline: z.string(),
  drivingSide: z.enum(["left", "right"]),
  maneuvers: z.array(
    z.object({
      type: z
        .enum([
          "depart",
          "straight",
          "slight_left",
          "left",
          "sharp_left",
          "slight_right",
          "right",
          "sharp_right",
          "u_turn_left",
          "u_turn_right",
          "keep_left",
          "keep_right",
          "merge",
          "roundabout",
          "roundabout_exit",
          "ferry",
          "arrive",
        ])
        // A type that a newer server adds keeps its instruction and gets the neutral arrow.
        .catch("straight"),
      instruction: z.string(),
      spokenInstruction: z.string(),
      streetName: z.string(),
      distanceM: z.number(),
      durationS: z.number(),
      beginIndex: z.int().nonnegative(),
      endIndex: z.int().nonnegative(),
      roundaboutExit: z.number().nullable(),
    }),
  ),
});

export function parseRoute(response: unknown): Route {
  return routeSchema.parse(response);
}

export interface StoredRoute {
  jobId: string;
  route: Route;
  /** Saved at each manoeuvre. After a restart it tells apart the passes of a route that doubles back. */
  travelledM: number;
}

export const STORED_ROUTE_FORMAT: DocumentFormat<StoredRoute> = {
  name: "route",
  version: 1,
  schema: z.object({ jobId: z.string(), route: routeSchema, travelledM: z.number() }),
};
