import { createContext, createElement, type ReactElement } from "react";

import type { MapViewComponent, MapViewProps } from "@/device/map";
import { useRequiredContext } from "@/hooks/useRequiredContext";

export const MapViewContext = createContext<MapViewComponent | null>(null);

/** Renders the map implementation that the entry point passed to `App`. */
export function MapView(props: MapViewProps): ReactElement {
  return createElement(useRequiredContext(MapViewContext, "MapViewContext"), props);
}
