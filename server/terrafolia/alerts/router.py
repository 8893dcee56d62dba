from http import HTTPStatus

from fastapi import APIRouter

from terrafolia.accounts.dependencies import CurrentUser
from terrafolia.alerts import service
from terrafolia.alerts.schemas import AlertPageResponse
from terrafolia.core.dependencies import SessionDependency
from terrafolia.core.pagination import CursorQuery, LimitQuery
from terrafolia.news.schemas import NewsItemIdPath
from terrafolia.news.service import DEFAULT_PAGE_SIZE

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
async def list_alerts(
    user: CurrentUser,
    session: SessionDependency,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> AlertPageResponse:
    return await service.fetch_alert_page(session, user.id, cursor, limit)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_alerts_read(user: CurrentUser, session: SessionDependency) -> None:
    await service.mark_alerts_read(session, user.id)


@router.post("/{newsItemId}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_alert_read(
    user: CurrentUser, session: SessionDependency, news_item_id: NewsItemIdPath
) -> None:
    """Succeeds without effect when the item did not alert this user."""
    await service.mark_alerts_read(session, user.id, news_item_id)
