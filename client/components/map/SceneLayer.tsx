import { memo, type ReactElement, useMemo } from "react";
import { G, Path, Text } from "react-native-svg";

import { fonts } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";
import type { Coordinate } from "@/lib/geo";
import { FOLLOW_ZOOM } from "@/lib/map/camera";
import { LABEL_FONT_SIZE, placeLabels } from "@/lib/map/labels";
import { getZoomScale, type Point, projectCoordinate } from "@/lib/map/projection";
import type { Scene } from "@/lib/map/scene";
import type { MapTile, TileLayer } from "@/lib/map/tiles";
import type { MeasuredLine } from "@/lib/polyline";

import { RouteLine } from "./RouteLine";
import { getPathTransform, SceneCanvas } from "./SceneCanvas";
import { useMapTiles } from "./useMapTiles";

// Screen points at FOLLOW_ZOOM.
const ALLEY_WIDTH = 4;
const MINOR_STREET_WIDTH = 11;
const MAJOR_STREET_WIDTH = 19;

interface TileLayerProps {
  tiles: readonly MapTile[];
  scene: Scene;
}

/** Returns a stroke width in world units. Streets shrink more slowly than the map, so they stay visible. */
function getStreetWidth(followWidth: number, zoom: number): number {
  return (
    Math.max(followWidth / 12, followWidth * 2 ** (0.85 * (zoom - FOLLOW_ZOOM))) /
    getZoomScale(zoom)
  );
}

const Features = memo(function Features({
  tiles,
  scene: { bounds, zoom },
}: TileLayerProps): ReactElement {
  const { map } = useTheme();
  const renderPaths = (layer: TileLayer) =>
    tiles
      .filter(({ paths }) => paths[layer] !== "")
      .map(({ key, origin, paths }) => (
        <Path key={key} d={paths[layer]} transform={getPathTransform(origin, bounds, zoom)} />
      ));
  // A hairline in the fill colour closes the anti-aliasing seam where an area crosses a tile edge.
  const seamWidth = 1 / getZoomScale(zoom);

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G fill={map.park} stroke={map.park} strokeWidth={seamWidth}>
        {renderPaths("parks")}
      </G>
      <G fill={map.water} stroke={map.water} strokeWidth={seamWidth}>
        {renderPaths("water")}
      </G>
      <G fill="none" stroke={map.minorRoad} strokeWidth={getStreetWidth(ALLEY_WIDTH, zoom)}>
        {renderPaths("alleys")}
      </G>
      <G fill="none" stroke={map.minorRoad} strokeWidth={getStreetWidth(MINOR_STREET_WIDTH, zoom)}>
        {renderPaths("minorStreets")}
      </G>
      <G fill="none" stroke={map.majorRoad} strokeWidth={getStreetWidth(MAJOR_STREET_WIDTH, zoom)}>
        {renderPaths("majorStreets")}
      </G>
    </G>
  );
});

const Labels = memo(function Labels({
  tiles,
  scene,
  route,
}: TileLayerProps & { route: MeasuredLine | null }): ReactElement {
  const { map } = useTheme();
  const routePoints = useMemo(() => route?.coordinates.map(projectCoordinate) ?? [], [route]);
  const labels = placeLabels(
    tiles.flatMap(({ streetRuns }) => streetRuns),
    scene,
    routePoints,
  );
  const scale = getZoomScale(scene.zoom);
  const { left, top } = scene.bounds;

  return (
    <G fontFamily={fonts.semiBold} fontSize={LABEL_FONT_SIZE} textAnchor="middle">
      {labels.map(({ text, x, y, angle }) => (
        <G
          key={`${x},${y}`}
          transform={`translate(${(x - left) * scale} ${(y - top) * scale}) rotate(${angle}) translate(0 ${LABEL_FONT_SIZE / 3})`}
        >
          <Text fill={map.land} stroke={map.land} strokeWidth={3} strokeLinejoin="round">
            {text}
          </Text>
          <Text fill={map.label}>{text}</Text>
        </G>
      ))}
    </G>
  );
});

interface SceneLayerProps {
  scene: Scene;
  worldOrigin: Point;
  route: MeasuredLine | null;
  farRoute: readonly Coordinate[];
}

/** Everything that stays still between fixes, on one canvas. */
export const SceneLayer = memo(function SceneLayer({
  scene,
  worldOrigin,
  route,
  farRoute,
}: SceneLayerProps): ReactElement {
  const tiles = useMapTiles(scene);
  const farPoints = useMemo(() => farRoute.map(projectCoordinate), [farRoute]);
  const { bounds, zoom } = scene;

  return (
    <SceneCanvas bounds={bounds} zoom={zoom} worldOrigin={worldOrigin}>
      <Features tiles={tiles} scene={scene} />
      <Labels tiles={tiles} scene={scene} route={route} />
      <RouteLine points={farPoints} bounds={bounds} zoom={zoom} />
    </SceneCanvas>
  );
});
