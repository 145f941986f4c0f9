import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import type { Scene } from "@/lib/map/scene";
import {
  getTileKey,
  listRouteTiles,
  listSceneTiles,
  type MapTile,
  prepareTile,
  type TileId,
} from "@/lib/map/tiles";
import { TILE_CACHE_DURATION_MS } from "@/services/mapTiles";

const RETRY_INTERVAL_MS = 15_000;

interface TileBatch {
  /** The tiles that have loaded. */
  tiles: MapTile[];
  isLoading: boolean;
}

function combineResults(results: UseQueryResult<MapTile>[]): TileBatch {
  return {
    tiles: results.flatMap(({ data }) => data ?? []),
    isLoading: results.some((result) => result.isLoading && result.errorUpdateCount === 0),
  };
}

function useTileBatch(tileIds: readonly TileId[]): TileBatch {
  const { mapTiles } = useServices();
  return useQueries({
    queries: tileIds.map((tile) => ({
      queryKey: ["mapTile", getTileKey(tile)],
      queryFn: async () => prepareTile(tile, await mapTiles.getFeatures(tile)),
      staleTime: Infinity,
      gcTime: TILE_CACHE_DURATION_MS,
      refetchInterval: ({ state }: { state: { data: unknown } }) =>
        state.data === undefined ? RETRY_INTERVAL_MS : false,
    })),
    combine: combineResults,
  });
}

/**
 * Returns the tiles of `scene` that could be loaded, or else those along the guided route. The
 * previous tiles stay until every request has settled, so the scene is drawn once for the whole
 * batch and never flashes empty.
 */
export function useMapTiles(scene: Scene): readonly MapTile[] {
  const { mapTiles } = useServices();
  const route = useAppStore("guidance", (state) => state.route);
  useEffect(() => {
    if (route !== null) void mapTiles.storeRouteTiles();
  }, [mapTiles, route]);

  const sceneBatch = useTileBatch(listSceneTiles(scene));
  const hasSceneFailed = !sceneBatch.isLoading && sceneBatch.tiles.length === 0;
  const routeTileIds = useMemo(() => (route === null ? [] : listRouteTiles(route)), [route]);
  const routeBatch = useTileBatch(hasSceneFailed ? routeTileIds : []);
  const { tiles, isLoading } = hasSceneFailed ? routeBatch : sceneBatch;

  const [settledTiles, setSettledTiles] = useState(tiles);
  if (!isLoading && tiles !== settledTiles) setSettledTiles(tiles);
  return settledTiles;
}
