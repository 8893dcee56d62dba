"""Searches the bundled list of towns by name and by position."""

import csv
import heapq
import re
import unicodedata
from bisect import bisect_left
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import IntEnum
from functools import cache
from operator import itemgetter
from pathlib import Path

from terrafolia.regions.geometry import KM_PER_DEGREE, measure_distance_km

PLACES_PATH = Path(__file__).parent / "data" / "places.csv"
NEARBY_RADIUS_KM = 20
ABBREVIATIONS = {"st": "saint", "ste": "sainte"}
LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
# Sorts after every character of a search key.
KEY_UPPER_BOUND = "\U0010ffff"


@dataclass(frozen=True, slots=True)
class Place:
    name: str
    lat: float
    lon: float
    population: int


class KeyKind(IntEnum):
    NAME = 0
    NAME_SUFFIX = 1
    ALTERNATE_NAME = 2


# Lower ranks come first, by (kind of key, key equals query). Population orders equal ranks.
MATCH_RANKS = {
    (KeyKind.NAME, True): 0,
    (KeyKind.ALTERNATE_NAME, True): 1,
    (KeyKind.NAME, False): 2,
    (KeyKind.NAME_SUFFIX, True): 2,
    (KeyKind.NAME_SUFFIX, False): 2,
    (KeyKind.ALTERNATE_NAME, False): 3,
}


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents or punctuation; "St" becomes "saint"."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(LIGATURES))
    unaccented = re.sub("[\u0300-\u036f]", "", decomposed)
    return [ABBREVIATIONS.get(word, word) for word in re.findall(r"[^\W_]+", unaccented)]


def build_search_keys(name: str, alternate_names: Iterable[str]) -> dict[str, KeyKind]:
    """Keys have no separators, so "L'Escala", "l escala" and "lescala" are equal."""
    words = split_words(name)
    return {
        **{"".join(split_words(other)): KeyKind.ALTERNATE_NAME for other in alternate_names},
        **{"".join(words[index:]): KeyKind.NAME_SUFFIX for index in range(1, len(words))},
        "".join(words): KeyKind.NAME,
    }


class PlaceIndex:
    def __init__(self, entries: Iterable[tuple[Place, list[str]]]) -> None:
        """`entries` pairs each place with its alternate names."""
        self.places: list[Place] = []
        self.keys: list[tuple[str, KeyKind, int]] = []
        for index, (place, alternate_names) in enumerate(entries):
            self.places.append(place)
            keys = build_search_keys(place.name, alternate_names)
            self.keys += [(key, kind, index) for key, kind in keys.items()]
        self.keys.sort(key=itemgetter(0))
        self.places_by_lat = sorted(self.places, key=lambda place: place.lat)

    def search_by_name(self, query: str, limit: int) -> list[Place]:
        prefix = "".join(split_words(query))
        if not prefix:
            return []
        start = bisect_left(self.keys, prefix, key=itemgetter(0))
        end = bisect_left(self.keys, prefix + KEY_UPPER_BOUND, key=itemgetter(0))
        ranks: dict[int, int] = {}
        for key, kind, index in self.keys[start:end]:
            rank = MATCH_RANKS[kind, key == prefix]
            ranks[index] = min(rank, ranks.get(index, rank))
        best_indexes = heapq.nsmallest(
            limit, ranks, key=lambda index: (ranks[index], -self.places[index].population)
        )
        return [self.places[index] for index in best_indexes]

    def find_nearest(self, lat: float, lon: float) -> Place | None:
        """Return the nearest place within NEARBY_RADIUS_KM."""

        def measure_to(place: Place) -> float:
            return measure_distance_km(lat, lon, place.lat, place.lon)

        lat_span = NEARBY_RADIUS_KM / KM_PER_DEGREE
        start = bisect_left(self.places_by_lat, lat - lat_span, key=lambda place: place.lat)
        end = bisect_left(self.places_by_lat, lat + lat_span, key=lambda place: place.lat)
        nearest = min(self.places_by_lat[start:end], key=measure_to, default=None)
        return nearest if nearest and measure_to(nearest) <= NEARBY_RADIUS_KM else None


def read_places(path: Path) -> Iterator[tuple[Place, list[str]]]:
    with path.open(encoding="utf-8", newline="") as file:
        for row in csv.DictReader(file):
            place = Place(row["name"], float(row["lat"]), float(row["lon"]), int(row["population"]))
            yield place, list(filter(None, row["alternate_names"].split("|")))


@cache
def load_place_index() -> PlaceIndex:
    """The first call reads the file; the application makes it at startup."""
    return PlaceIndex(read_places(PLACES_PATH))
