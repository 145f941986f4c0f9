import { createContext, createElement, type ReactElement, useContext } from "react";

import type { MapViewComponent, MapViewProps } from "@/device/map";

export const MapViewContext = createContext<MapViewComponent | null>(null);

/** Renders the map implementation that the entry point passed to `App`. */
export function MapView(props: MapViewProps): ReactElement {
  const implementation = useContext(MapViewContext);
  if (implementation === null) throw new Error("MapView requires a MapViewContext provider");
  return createElement(implementation, props);
}
