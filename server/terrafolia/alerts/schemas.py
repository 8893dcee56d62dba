from terrafolia.core.schemas import ResponseModel
from terrafolia.news.schemas import NewsItemResponse


class AlertResponse(ResponseModel):
    news_item: NewsItemResponse
    is_read: bool


class AlertPageResponse(ResponseModel):
    items: list[AlertResponse]
    next_cursor: str | None
    unread_count: int
