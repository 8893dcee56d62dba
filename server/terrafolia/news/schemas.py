from datetime import datetime
from typing import Annotated

from fastapi import Path

from terrafolia.core.languages import LanguageMap
from terrafolia.core.schemas import ResponseModel, Slug

NewsItemIdPath = Annotated[Slug, Path(alias="newsItemId")]


class NewsItemResponse(ResponseModel):
    id: str
    title: LanguageMap
    body: LanguageMap
    image_url: str | None
    published_at: datetime
    crop_ids: list[str]
    product_ids: list[str]
    is_recommendation_alert: bool
    is_marketing: bool


class NewsPageResponse(ResponseModel):
    items: list[NewsItemResponse]
    next_cursor: str | None
