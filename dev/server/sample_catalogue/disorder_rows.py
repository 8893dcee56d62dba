"""Table rows of disorders and their illustrations."""

from collections.abc import Iterator

from sqlmodel import SQLModel

from dev.server.sample_catalogue.catalogue_content import DisorderContent
from dev.server.sample_catalogue.files import store_image
from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.catalogue.models import Disorder, DisorderImage, SimilarDisorder
from terrafolia.core.languages import LanguageMap

IMAGE_CREDIT = "Terrafolia"
CAPTIONS_BY_STAGE: dict[str, LanguageMap] = {
    "advanced": {
        "en": "Illustration: advanced stage",
        "es": "Ilustración: fase avanzada",
        "pt": "Ilustração: fase avançada",
        "fr": "Illustration : stade avancé",
    },
    "early": {
        "en": "Illustration: early stage",
        "es": "Ilustración: fase inicial",
        "pt": "Ilustração: fase inicial",
        "fr": "Illustration : stade précoce",
    },
}


def build_disorder_rows(
    storage: DiskStorage, crop_id: str, disorder: DisorderContent
) -> Iterator[SQLModel]:
    yield Disorder(**disorder.model_dump(exclude={"similar_disorder_ids"}), crop_id=crop_id)
    for similar_id in disorder.similar_disorder_ids:
        yield SimilarDisorder(disorder_id=disorder.id, similar_disorder_id=similar_id)
    for position, (stage, caption) in enumerate(CAPTIONS_BY_STAGE.items(), start=1):
        image = store_image(storage, f"disorders/{disorder.id}-{stage}.webp")
        yield DisorderImage(
            disorder_id=disorder.id,
            position=position,
            url=image.url,
            thumb_url=image.thumb_url,
            caption=caption,
            credit=IMAGE_CREDIT,
        )
