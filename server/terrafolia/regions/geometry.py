"""Distances on the Earth's surface."""

import math

import shapely
from shapely.geometry.base import BaseGeometry

EARTH_RADIUS_KM = 6371.0
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)


def measure_distance_km(lat: float, lon: float, other_lat: float, other_lon: float) -> float:
    """Return the great-circle (haversine) distance."""
    haversine = (
        math.sin(math.radians(other_lat - lat) / 2) ** 2
        + math.cos(math.radians(lat))
        * math.cos(math.radians(other_lat))
        * math.sin(math.radians(other_lon - lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


def measure_edge_distance_km(lat: float, lon: float, geometry: BaseGeometry) -> float:
    """Return the distance to `geometry` on a plane tangent at the position; for short ranges."""
    scale = (KM_PER_DEGREE * math.cos(math.radians(lat)), KM_PER_DEGREE)
    projected = shapely.transform(geometry, lambda points: (points - (lon, lat)) * scale)
    return projected.distance(shapely.Point(0, 0))


def build_search_box(lat: float, lon: float, radius_km: float) -> shapely.Polygon:
    """Return a box in degrees that contains every point within `radius_km`."""
    lat_span = radius_km / KM_PER_DEGREE
    lon_span = lat_span / math.cos(math.radians(lat))
    return shapely.box(lon - lon_span, lat - lat_span, lon + lon_span, lat + lat_span)
