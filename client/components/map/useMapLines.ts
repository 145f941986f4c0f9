import { useMemo, useState } from "react";

import type { MapViewProps } from "@/device/map";
import { type Coordinate, getDistanceM } from "@/lib/geo";
import { getPointAtDistance, sliceLine } from "@/lib/polyline";

const SECTION_LENGTH_M = 250;
const OVERVIEW_STEP_M = 50;
const MIN_DASHED_LENGTH_M = 12;
const NO_COORDINATES: Coordinate[] = [];

export interface MapLines {
  /** The route from the driver to the end of the current section. Only this part changes with a fix. */
  nearRoute: Coordinate[];
  /** The rest of the route. */
  farRoute: Coordinate[];
  /** The driver's straight line, or else the gap between the end of the route and the vehicle. */
  dashedLine: Coordinate[];
  /** What the overview fits. It follows the driver in steps of OVERVIEW_STEP_M, not with every fix. */
  overview: Coordinate[];
}

/** Splits the route so that a location fix rebuilds at most SECTION_LENGTH_M of it. */
export function useMapLines({
  route,
  travelledM,
  driver,
  destination,
  hasStraightLine,
}: MapViewProps): MapLines {
  // The marker glides towards the latest fix, so the line starts at the previous one to leave no gap.
  const [trail, setTrail] = useState({ route, fromM: travelledM, toM: travelledM });
  if (trail.route !== route || trail.toM !== travelledM) {
    const isContinuous =
      trail.route === route &&
      travelledM > trail.toM &&
      travelledM - trail.toM < SECTION_LENGTH_M / 2;
    setTrail({ route, fromM: isContinuous ? trail.toM : travelledM, toM: travelledM });
  }
  const [overviewOrigin, setOverviewOrigin] = useState<Coordinate | null>(driver);
  const isOriginOutdated =
    driver === null || overviewOrigin === null
      ? driver !== overviewOrigin
      : getDistanceM(overviewOrigin, driver) > OVERVIEW_STEP_M;
  if (isOriginOutdated) setOverviewOrigin(driver);

  const sectionEndM = (Math.floor(travelledM / SECTION_LENGTH_M) + 1) * SECTION_LENGTH_M;
  const nearRoute = useMemo(
    () => (route === null ? NO_COORDINATES : sliceLine(route, trail.fromM, sectionEndM)),
    [route, trail.fromM, sectionEndM],
  );
  const farRoute = useMemo(
    () =>
      route === null || sectionEndM >= route.lengthM
        ? NO_COORDINATES
        : sliceLine(route, sectionEndM, route.lengthM),
    [route, sectionEndM],
  );
  const overview = useMemo(
    () => [
      overviewOrigin ?? destination,
      ...(route === null ? [] : sliceLine(route, sectionEndM - SECTION_LENGTH_M, route.lengthM)),
      destination,
    ],
    [overviewOrigin, route, sectionEndM, destination],
  );

  const rejoinPoint = useMemo(
    () => route && getPointAtDistance(route, travelledM),
    [route, travelledM],
  );
  const dashStart = hasStraightLine ? driver : (route?.coordinates.at(-1) ?? null);
  const dashEnd = hasStraightLine ? (rejoinPoint ?? destination) : destination;
  const dashedLine = useMemo(() => {
    const isVisible = dashStart !== null && getDistanceM(dashStart, dashEnd) > MIN_DASHED_LENGTH_M;
    // Drawing it from its fixed end keeps the dashes still while the driver moves.
    return isVisible ? [dashEnd, dashStart] : NO_COORDINATES;
  }, [dashStart, dashEnd]);

  return { nearRoute, farRoute, dashedLine, overview };
}
