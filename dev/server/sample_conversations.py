"""Representatives, their growers, conversations and visits. Load them after the test logins."""

import asyncio
import shutil
from datetime import timedelta
from functools import partial
from pathlib import Path
from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.sample_accounts import SAMPLE_PASSWORD
from dev.server.sample_threads import SAMPLE_THREADS, SAMPLE_VISITS, SampleMessage
from terrafolia.accounts.favourites import replace_favourite_crops
from terrafolia.accounts.models import Profession, Role, UserAccount
from terrafolia.accounts.passwords import hash_password
from terrafolia.conversations.models import Message
from terrafolia.conversations.routing import lock_region_conversation
from terrafolia.core.columns import get_current_time
from terrafolia.core.languages import Language
from terrafolia.core.runtime import Runtime
from terrafolia.media.service import store_upload
from terrafolia.regions.models import Region
from terrafolia.representatives.service import resolve_assignment
from terrafolia.visits.models import VisitRequest, VisitStatus

IMAGE_DIRECTORY = Path(__file__).parents[1] / "catalogue" / "images" / "disorders"

PLACES = {
    "pt-alentejo": {"place_name": "Évora", "lat": 38.5667, "lon": -7.9},
    "pt-norte": {"place_name": "Vila Real", "lat": 41.3006, "lon": -7.7441},
    "es-an": {"place_name": "Jaén", "lat": 37.7692, "lon": -3.7903},
    "es-cl": {"place_name": "Valladolid", "lat": 41.6552, "lon": -4.7237},
    "fr-occ": {"place_name": "Béziers", "lat": 43.3412, "lon": 3.214},
}

# Email, name, job title, language and region. The one without a region is the default inbox.
REPRESENTATIVES = [
    ("rui@example.com", "Rui Carvalho", "Technical adviser", Language.EN, "pt-alentejo"),
    ("marta@example.com", "Marta Teixeira", "Técnica comercial", Language.PT, "pt-norte"),
    ("lucia@example.com", "Lucía Romero", "Asesora técnica", Language.ES, "es-an"),
    ("javier@example.com", "Javier Alonso", "Asesor técnico", Language.ES, "es-cl"),
    ("julien@example.com", "Julien Roux", "Conseiller technique", Language.FR, "fr-occ"),
    ("advice@example.com", "Sofia Almeida", "Advisory team", Language.EN, None),
]

# Email, name, language, region and crops.
GROWERS = [
    ("joao@example.com", "João Figueira", Language.PT, "pt-alentejo", ["olive", "almond"]),
    ("ines@example.com", "Inês Palma", Language.PT, "pt-alentejo", ["maize", "tomato"]),
    ("manuel@example.com", "Manuel Guerreiro", Language.PT, "pt-alentejo", ["wheat"]),
    ("marie@example.com", "Marie Lambert", Language.FR, None, ["apple"]),
]


async def add_accounts(session: AsyncSession) -> None:
    password_hash = await hash_password(SAMPLE_PASSWORD)

    async def add_account(region_id: str | None, **fields: object) -> UUID:
        location = PLACES[region_id] | {"is_location_manual": True} if region_id else {}
        account = UserAccount.model_validate(
            fields | location | {"region_id": region_id, "password_hash": password_hash}
        )
        session.add(account)
        await session.flush()
        return account.id

    for email, name, job_title, language, region_id in REPRESENTATIVES:
        account_id = await add_account(
            region_id,
            email=email,
            name=name,
            language=language,
            job_title=job_title,
            role=Role.REP,
            profession=Profession.TECHNICIAN,
            is_default_inbox=region_id is None,
        )
        if region_id:
            (await session.get_one(Region, region_id)).rep_id = account_id
    for email, name, language, region_id, crop_ids in GROWERS:
        account_id = await add_account(region_id, email=email, name=name, language=language)
        await replace_favourite_crops(session, account_id, crop_ids)


async def copy_image(image_name: str, target_path: Path) -> None:
    await asyncio.to_thread(shutil.copy, IMAGE_DIRECTORY / f"{image_name}.webp", target_path)


async def add_thread(
    runtime: Runtime, session: AsyncSession, grower: UserAccount, samples: list[SampleMessage]
) -> None:
    conversation = await lock_region_conversation(session, grower, grower.region_id)
    for sequence, sample in enumerate(samples, start=1):
        if sample.is_from_representative:
            sender_id = conversation.rep_id or grower.id
            conversation.unread_user, conversation.unread_rep = conversation.unread_user + 1, 0
        else:
            sender_id = grower.id
            conversation.unread_user, conversation.unread_rep = 0, conversation.unread_rep + 1
        message = Message(
            id=uuid4(),
            conversation_id=conversation.id,
            sequence=sequence,
            sender_id=sender_id,
            text=sample.text,
            created_at=get_current_time() - timedelta(hours=sample.age_hours),
        )
        conversation.last_sequence, conversation.last_message_at = sequence, message.created_at
        session.add(message)
        await session.flush()
        for position, image_name in enumerate(sample.image_names):
            media = await store_upload(runtime, sender_id, partial(copy_image, image_name))
            media.message_id, media.position = message.id, position
            session.add(media)


async def add_visits(session: AsyncSession, accounts: dict[str, UserAccount]) -> None:
    for email, days_ahead, status, note in SAMPLE_VISITS:
        assignment = await resolve_assignment(session, accounts[email], region_id=None)
        visit_date = get_current_time().date() + timedelta(days=days_ahead)
        session.add(
            VisitRequest(
                user_id=accounts[email].id,
                rep_id=assignment.rep_id,
                region_id=assignment.region_id,
                preferred_date=visit_date,
                scheduled_date=None if status is VisitStatus.OPEN else visit_date,
                status=status,
                note=note,
            )
        )


async def load_sample_conversations(runtime: Runtime) -> None:
    """Uploads are stored in their own transactions, so the accounts must be committed first."""
    async with runtime.open_transaction() as session:
        await add_accounts(session)
    async with runtime.open_transaction() as session:
        accounts = {account.email: account for account in await session.exec(select(UserAccount))}
        for email, samples in SAMPLE_THREADS.items():
            await add_thread(runtime, session, accounts[email], samples)
        await add_visits(session, accounts)
