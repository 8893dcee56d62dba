from datetime import datetime

from terrafolia.core.languages import LanguageMap
from terrafolia.core.schemas import ResponseModel
from terrafolia.library.models import LibraryItemType


class LibraryItemResponse(ResponseModel):
    id: str
    type: LibraryItemType
    title: LanguageMap
    url: str
    thumb_url: str | None
    published_at: datetime
