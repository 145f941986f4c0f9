import type { QueryClient } from "@tanstack/query-core";
import { z } from "zod";

import type { DriverApi } from "@/api/driverApi";
import type { MapFeatures } from "@/api/types";
import { logFailure, runInBackground } from "@/lib/background";
import type { Unsubscribe } from "@/lib/emitter";
import { getTileBoundingBox, getTileKey, listRouteTiles, type TileId } from "@/lib/map/tiles";
import type { MeasuredLine } from "@/lib/polyline";
import type { Scheduler } from "@/lib/scheduler";
import type { Stores } from "@/stores";
import { watchStore } from "@/stores/watchStore";

import type { DocumentFormat, Persistence, StoredDocument } from "./persistence";
import { RetryingTask } from "./retryingTask";

export const TILE_CACHE_DURATION_MS = 10 * 60_000;
/** Characters of JSON. Android gives the app 6 MB of storage, which the outbox shares. */
const MAX_STORED_LENGTH = 750_000;

type FeaturesByTileKey = Record<string, MapFeatures>;

const areasSchema = z.array(z.object({ rings: z.array(z.string()) }));

const ROUTE_TILES_FORMAT: DocumentFormat<FeaturesByTileKey> = {
  name: "routeTiles",
  version: 1,
  schema: z.record(
    z.string(),
    z.object({
      streets: z.array(
        z.object({ name: z.string(), kind: z.enum(["major", "minor"]), polyline: z.string() }),
      ),
      water: areasSchema,
      parks: areasSchema,
    }),
  ),
};

interface Dependencies {
  api: Pick<DriverApi, "getMapFeatures">;
  deadlines: Scheduler;
  persistence: Pick<Persistence, "openCache">;
  queryClient: QueryClient;
  stores: Pick<Stores, "guidance">;
}

/** Supplies the street map's features, and stores those along the guided route for offline use. */
export class MapTileService {
  private readonly document: StoredDocument<FeaturesByTileKey>;
  private readonly downloadTask: RetryingTask;
  /** The content of `document`, which is read on first use. */
  private storedTiles: Promise<FeaturesByTileKey | null> | null = null;
  private downloadedRoute: MeasuredLine | null = null;

  constructor(private readonly dependencies: Dependencies) {
    this.document = dependencies.persistence.openCache(ROUTE_TILES_FORMAT);
    this.downloadTask = new RetryingTask("mapTiles.download", dependencies.deadlines, () =>
      this.downloadRouteTiles(),
    );
  }

  subscribeToEvents(): Unsubscribe[] {
    return [
      watchStore(
        this.dependencies.stores.guidance,
        (state) => state.route,
        (route) => {
          if (route === null) this.removeRouteTiles();
        },
      ),
    ];
  }

  async getFeatures(tile: TileId): Promise<MapFeatures> {
    const { api, queryClient } = this.dependencies;
    const storedTiles = await (this.storedTiles ??= this.readStoredTiles());
    return (
      storedTiles?.[getTileKey(tile)] ??
      queryClient.fetchQuery({
        queryKey: ["mapFeatures", getTileKey(tile)],
        queryFn: () => api.getMapFeatures(getTileBoundingBox(tile)),
        staleTime: Infinity,
        gcTime: TILE_CACHE_DURATION_MS,
      })
    );
  }

  /** Only a map that draws the tiles calls it. Never rejects: a failure is retried in the background. */
  storeRouteTiles(): Promise<void> {
    return this.downloadTask.runTask();
  }

  private async readStoredTiles(): Promise<FeaturesByTileKey | null> {
    try {
      return await this.document.readValue();
    } catch (error) {
      logFailure("Reading the stored map tiles", error);
      return null;
    }
  }

  private async downloadRouteTiles(): Promise<void> {
    const { guidance } = this.dependencies.stores;
    const { route } = guidance.getState();
    if (route === null || route === this.downloadedRoute) return;

    const tiles: FeaturesByTileKey = {};
    let length = 0;
    for (const tile of listRouteTiles(route)) {
      const features = await this.getFeatures(tile);
      if (guidance.getState().route !== route) return;
      length += JSON.stringify(features).length;
      if (length > MAX_STORED_LENGTH) break;
      tiles[getTileKey(tile)] = features;
    }
    this.storedTiles = Promise.resolve(tiles);
    await this.document.writeValue(tiles);
    this.downloadedRoute = route;
  }

  private removeRouteTiles(): void {
    this.storedTiles = null;
    runInBackground("Removing the stored map tiles", this.document.removeValue());
  }
}
