from fastapi import APIRouter, Request, Response

from terrafolia.core.dependencies import SessionDependency
from terrafolia.core.pagination import CursorQuery, LimitQuery
from terrafolia.core.responses import build_conditional_response
from terrafolia.news import service
from terrafolia.news.schemas import NewsItemIdPath, NewsItemResponse, NewsPageResponse

router = APIRouter(prefix="/news", tags=["news"])


@router.get("", response_model=NewsPageResponse)
async def list_news(
    request: Request,
    session: SessionDependency,
    cursor: CursorQuery = None,
    limit: LimitQuery = service.DEFAULT_PAGE_SIZE,
) -> Response:
    page = await service.fetch_news_page(session, cursor, limit)
    return build_conditional_response(request, page)


@router.get("/{newsItemId}", response_model=NewsItemResponse)
async def get_news_item(
    request: Request, session: SessionDependency, news_item_id: NewsItemIdPath
) -> Response:
    item = await service.fetch_news_item(session, news_item_id)
    return build_conditional_response(request, item)
