"""Rows for every endpoint, in a quantity that the test chooses."""

from datetime import timedelta
from uuid import uuid4

from terrafolia.accounts.favourite_models import FavouriteCrop, FavouriteProduct
from terrafolia.accounts.models import Role
from terrafolia.alerts.models import Alert
from terrafolia.catalogue import models
from terrafolia.conversations.models import Conversation, Message
from terrafolia.core.columns import get_current_time
from terrafolia.media.models import Media
from terrafolia.news.models import NewsItemCrop, NewsItemProduct
from terrafolia.visits.models import VisitRequest
from tests.support import catalogue_factories as catalogue
from tests.support.factories import build_region, build_user
from tests.support.news_factories import build_library_item, build_news_item

ENGLISH_TEXT = {"en": "Text"}


def build_catalogue_rows(slug):
    """One row of each catalogue table, all with the id `slug`."""
    return [
        build_region(id=slug),
        catalogue.build_crop(id=slug),
        models.CropNutrient(crop_id=slug, nutrient="N", role=ENGLISH_TEXT),
        catalogue.build_product(id=slug),
        models.ProductNutrient(product_id=slug, nutrient="K2O", percent=15),
        models.ProductCrop(product_id=slug, crop_id=slug),
        catalogue.build_document(id=slug, owner_id=slug),
        catalogue.build_analysis_type(id=slug),
        catalogue.build_disorder(id=slug, crop_id=slug, corrective_product_id=slug),
        models.DisorderImage(disorder_id=slug, url="https://example.com/leaf.jpg"),
        catalogue.build_recommendation(id=slug, crop_id=slug, region_id=slug),
        catalogue.build_recommendation_row(recommendation_id=slug, product_id=slug),
        build_library_item(id=slug),
        build_news_item(id=slug, is_recommendation_alert=True),
        NewsItemCrop(news_item_id=slug, crop_id=slug),
        NewsItemProduct(news_item_id=slug, product_id=slug),
    ]


def build_message_rows(conversation):
    """The next message of `conversation`, with one photo."""
    conversation.last_sequence += 1
    message = Message(
        id=uuid4(),
        conversation_id=conversation.id,
        sequence=conversation.last_sequence,
        sender_id=conversation.user_id,
        text="Yellow leaves",
    )
    photo = Media(
        owner_id=message.sender_id, message_id=message.id, type="photo", content_type="image/jpeg"
    )
    return [conversation, message, photo]


def build_contact_rows(grower, representative, region_id):
    """A visit request and a conversation with one message."""
    parties = {"user_id": grower.id, "rep_id": representative.id, "region_id": region_id}
    preferred_date = get_current_time().date() + timedelta(days=3)
    return [
        VisitRequest(**parties, preferred_date=preferred_date),
        *build_message_rows(Conversation(**parties)),
    ]


class Dataset:
    """Each batch adds a row to every list that `grower` or `representative` can read."""

    def __init__(self, insert_rows, grower, representative):
        self.insert_rows = insert_rows
        self.users = {"grower": grower, "representative": representative}
        self.batch_count = 0

    async def insert_first_batch(self):
        rows = build_contact_rows(*self.users.values(), "pt-alentejo")
        visit, self.conversation, _message, photo = rows
        await self.insert_rows(*rows)
        await self.insert_batch()
        self.parameters = {
            "conversationId": str(self.conversation.id),
            "visitId": str(visit.id),
            "mediaId": str(photo.id),
            "newsItemId": "row-0",
            "cropId": "row-0",
            "regionId": "pt-alentejo",
            "cell": "380_-79",
            "query": "Beja",
        }

    async def insert_batch(self):
        slug = f"row-{self.batch_count}"
        self.batch_count += 1
        grower, representative = self.users.values()
        other_grower, other_representative = build_user(), build_user(role=Role.REP)
        await self.insert_rows(
            *build_catalogue_rows(slug),
            FavouriteCrop(user_id=grower.id, crop_id=slug),
            FavouriteProduct(user_id=grower.id, product_id=slug),
            Alert(user_id=grower.id, news_item_id=slug),
            other_grower,
            other_representative,
            *build_contact_rows(other_grower, representative, "pt-alentejo"),
            *build_contact_rows(grower, other_representative, slug),
            *build_message_rows(self.conversation),
        )
