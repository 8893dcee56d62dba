"""Rows with valid defaults. A test passes only the fields that it is about."""

from uuid import uuid4

from terrafolia.accounts.models import UserAccount
from terrafolia.regions.models import Region


def build_square_polygon(west, south, size=1):
    east, north = west + size, south + size
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    return {"type": "Polygon", "coordinates": [ring]}


def build_region(**fields):
    defaults = {
        "id": "pt-alentejo",
        "name": {"en": "Alentejo"},
        "polygon": build_square_polygon(-8.5, 37.5),
    }
    return Region(**defaults | fields)


def build_user(**fields):
    defaults = {"email": f"{uuid4().hex}@example.com", "name": "Ana Moreira", "password_hash": ""}
    return UserAccount(**defaults | fields)
