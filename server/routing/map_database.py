"""The map's features in an SQLite file with an R*Tree, so that no process holds them in memory."""

import sqlite3
from collections.abc import Iterable
from contextlib import closing
from enum import StrEnum
from pathlib import Path
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from routing.road_data import BoundingBox

SCHEMA = """
CREATE TABLE features (id INTEGER PRIMARY KEY, kind TEXT, name TEXT, wkb BLOB);
CREATE VIRTUAL TABLE feature_index USING rtree(
    id, west, east, south, north, min_span_m, max_span_m
);
"""

SELECT_FEATURES = """
SELECT kind, name, wkb
FROM (
    SELECT id, max_span_m FROM feature_index
    WHERE east >= :west AND west <= :east AND north >= :south AND south <= :north
        AND max_span_m >= :span_m
    ORDER BY max_span_m DESC, id
    LIMIT :limit
) JOIN features USING (id)
ORDER BY max_span_m DESC, id
"""


class FeatureKind(StrEnum):
    MAJOR_STREET = "major"
    MINOR_STREET = "minor"
    WATER = "water"
    PARK = "park"


class Feature(NamedTuple):
    """`max_span_m` is the longer side of the largest bounding box that still shows the feature."""

    kind: FeatureKind
    name: str
    geometry: BaseGeometry
    max_span_m: float


def write_features(database_path: Path, features: Iterable[Feature]) -> None:
    with closing(sqlite3.connect(database_path)) as connection, connection:
        connection.executescript(SCHEMA)
        for feature_id, feature in enumerate(features):
            west, south, east, north = feature.geometry.bounds
            connection.execute(
                "INSERT INTO features VALUES (?, ?, ?, ?)",
                (feature_id, feature.kind, feature.name, feature.geometry.wkb),
            )
            connection.execute(
                "INSERT INTO feature_index VALUES (?, ?, ?, ?, ?, 0, ?)",
                (feature_id, west, east, south, north, feature.max_span_m),
            )


def select_features(
    database_path: Path, bbox: BoundingBox, span_m: float, limit: int
) -> list[tuple[str, str, bytes]]:
    """Return (kind, name, WKB) of the features in `bbox` at `span_m`, most prominent first."""
    uri = f"{database_path.absolute().as_uri()}?mode=ro&immutable=1"
    with closing(sqlite3.connect(uri, uri=True)) as connection:
        parameters = {**bbox._asdict(), "span_m": span_m, "limit": limit}
        return connection.execute(SELECT_FEATURES, parameters).fetchall()
