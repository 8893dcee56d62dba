from fastapi import APIRouter, Request, Response

from terrafolia.core.dependencies import SessionDependency
from terrafolia.core.responses import build_conditional_response
from terrafolia.library.schemas import LibraryItemResponse
from terrafolia.library.service import fetch_library_items

router = APIRouter(tags=["library"])


@router.get("/library-items", response_model=list[LibraryItemResponse])
async def list_library_items(request: Request, session: SessionDependency) -> Response:
    return build_conditional_response(request, await fetch_library_items(session))
