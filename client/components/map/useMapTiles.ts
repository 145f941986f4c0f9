import { useQueries, type UseQueryResult } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useServices } from "@/hooks/useServices";
import type { Scene } from "@/lib/map/scene";
import {
  getTileBoundingBox,
  getTileKey,
  listSceneTiles,
  type MapTile,
  prepareTile,
} from "@/lib/map/tiles";

const CACHE_DURATION_MS = 10 * 60_000;
const RETRY_INTERVAL_MS = 15_000;

function combineResults(results: UseQueryResult<MapTile>[]): {
  tiles: MapTile[];
  isLoading: boolean;
} {
  return {
    tiles: results.flatMap(({ data }) => data ?? []),
    isLoading: results.some((result) => result.isLoading && result.errorUpdateCount === 0),
  };
}

/**
 * Returns the tiles of `scene` that could be loaded. The previous tiles stay until every request has
 * settled, so the scene is drawn once for the whole batch and never flashes empty.
 */
export function useMapTiles(scene: Scene): readonly MapTile[] {
  const { api } = useServices();
  const queries = useMemo(
    () =>
      listSceneTiles(scene).map((tile) => ({
        queryKey: ["mapTile", getTileKey(tile)],
        queryFn: async () => prepareTile(tile, await api.getMapFeatures(getTileBoundingBox(tile))),
        staleTime: Infinity,
        gcTime: CACHE_DURATION_MS,
        retry: false,
        refetchInterval: ({ state }: { state: { data: unknown } }) =>
          state.data === undefined ? RETRY_INTERVAL_MS : false,
      })),
    [api, scene],
  );
  const { tiles, isLoading } = useQueries({ queries, combine: combineResults });

  const [settledTiles, setSettledTiles] = useState(tiles);
  if (!isLoading && tiles !== settledTiles) setSettledTiles(tiles);
  return settledTiles;
}
