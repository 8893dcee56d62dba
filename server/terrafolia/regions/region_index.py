"""Finds the region of a position from the editors' polygons."""

import logging
from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum

import shapely
from shapely.errors import ShapelyError
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from terrafolia.core.languages import LanguageMap
from terrafolia.regions.geometry import (
    build_search_box,
    measure_distance_km,
    measure_edge_distance_km,
)
from terrafolia.regions.models import Region

logger = logging.getLogger(__name__)

# Polygons are generalised, so coastal and border towns often lie just outside them.
EDGE_TOLERANCE_KM = 5
WORLD_BOUNDS = shapely.box(-180, -90, 180, 90)


class MatchType(StrEnum):
    INSIDE = "inside"
    NEAREST = "nearest"
    NONE = "none"


@dataclass(frozen=True)
class RegionMatch:
    region_id: str | None
    match_type: MatchType
    distance_km: float


@dataclass(frozen=True)
class IndexedRegion:
    id: str
    name: LanguageMap
    geometry: BaseGeometry
    centroid: shapely.Point
    interior_point: shapely.Point


def build_indexed_region(region: Region) -> IndexedRegion | None:
    """Return None, and log the reason, when `region.polygon` is not a usable geometry."""
    try:
        geometry = shapely.force_2d(shape(region.polygon))
    except (ShapelyError, ValueError, TypeError, LookupError, OverflowError) as error:
        logger.warning("Skipped region %s: polygon is malformed: %s", region.id, error)
        return None
    if not geometry.is_valid:
        logger.warning("Skipped region %s: %s", region.id, shapely.is_valid_reason(geometry))
        return None
    if not WORLD_BOUNDS.covers(geometry):
        logger.warning("Skipped region %s: polygon is empty or not in degrees", region.id)
        return None
    shapely.prepare(geometry)
    return IndexedRegion(
        region.id, region.name, geometry, geometry.centroid, geometry.representative_point()
    )


class RegionIndex:
    def __init__(self, regions: Iterable[Region]) -> None:
        indexed_regions = filter(None, map(build_indexed_region, regions))
        # Ascending area: where polygons overlap, the most specific region matches first.
        self.regions = sorted(indexed_regions, key=lambda region: (region.geometry.area, region.id))
        self.regions_by_id = {region.id: region for region in self.regions}
        self.tree = shapely.STRtree([region.geometry for region in self.regions])

    def match_position(self, lat: float, lon: float) -> RegionMatch:
        """Try the containing polygon, then an edge within tolerance, then the nearest centroid."""
        if not self.regions:
            return RegionMatch(None, MatchType.NONE, 0)

        search_box = build_search_box(lat, lon, EDGE_TOLERANCE_KM)
        candidates = [self.regions[index] for index in sorted(self.tree.query(search_box))]
        for region in candidates:
            if shapely.intersects_xy(region.geometry, lon, lat):
                return RegionMatch(region.id, MatchType.INSIDE, 0)

        if candidates:
            distance_km, region_id = min(
                (measure_edge_distance_km(lat, lon, region.geometry), region.id)
                for region in candidates
            )
            if distance_km <= EDGE_TOLERANCE_KM:
                return RegionMatch(region_id, MatchType.INSIDE, round(distance_km, 1))

        distance_km, region_id = min(
            (measure_distance_km(lat, lon, region.centroid.y, region.centroid.x), region.id)
            for region in self.regions
        )
        return RegionMatch(region_id, MatchType.NEAREST, round(distance_km, 1))
