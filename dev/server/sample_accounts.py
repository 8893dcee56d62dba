"""Test logins. Load them after the sample catalogue, which their regions and favourites need."""

from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.favourites import replace_favourite_crops, replace_favourite_products
from terrafolia.accounts.models import Profession, UserAccount
from terrafolia.accounts.passwords import hash_password
from terrafolia.core.languages import Language

SAMPLE_PASSWORD = "terrafolia1"

SAMPLE_USERS: list[dict[str, Any]] = [
    {
        "email": "ana@example.com",
        "name": "Ana Moreira",
        "language": Language.EN,
        "region_id": "pt-alentejo",
        "place_name": "Beja",
        "lat": 38.0151,
        "lon": -7.8632,
    },
    {
        "email": "tomas@example.com",
        "name": "Tomás Herrera",
        "profession": Profession.TECHNICIAN,
        "language": Language.ES,
        "region_id": "es-an",
        "place_name": "Úbeda",
        "lat": 38.0133,
        "lon": -3.3705,
    },
    {
        "email": "claire@example.com",
        "name": "Claire Fabre",
        "language": Language.FR,
        "region_id": "fr-occ",
        "place_name": "Narbonne",
        "lat": 43.184,
        "lon": 3.0014,
    },
]


async def load_sample_accounts(session: AsyncSession) -> None:
    password_hash = await hash_password(SAMPLE_PASSWORD)
    ana, tomas, claire = (
        UserAccount(**fields, password_hash=password_hash, is_location_manual=True)
        for fields in SAMPLE_USERS
    )
    session.add_all([ana, tomas, claire])
    await replace_favourite_crops(session, ana.id, ["olive", "grapevine", "wheat"])
    await replace_favourite_products(session, ana.id, ["nitro-26", "folia-boron"])
    await replace_favourite_crops(session, claire.id, ["grapevine"])
    await session.flush()
