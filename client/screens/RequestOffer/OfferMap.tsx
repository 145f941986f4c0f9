import { type ReactElement, useMemo } from "react";

import type { Offer } from "@/api/types";
import { MapView } from "@/components/map/MapViewContext";
import type { MapInsets } from "@/device/map";
import { useAppStore } from "@/hooks/useAppStore";
import { getReliableHeading } from "@/lib/heading";

/** Shows the route to the offered job, and the straight line until that has loaded. */
export function OfferMap({
  offer: { jobId, lat, lng },
  insets,
}: {
  offer: Offer;
  insets: MapInsets;
}): ReactElement {
  const fix = useAppStore("location", (state) => state.fix);
  const route = useAppStore("guidance", ({ offerPreview }) =>
    offerPreview?.jobId === jobId ? offerPreview.route : null,
  );
  const destination = useMemo(() => ({ lat, lng }), [lat, lng]);
  const driver = useMemo(
    () => fix && { lat: fix.lat, lng: fix.lng, heading: getReliableHeading(fix) ?? 0 },
    [fix],
  );

  return (
    <MapView
      driver={driver}
      destination={destination}
      route={route}
      travelledM={0}
      hasStraightLine={route === null}
      cameraMode="overview"
      insets={insets}
    />
  );
}
