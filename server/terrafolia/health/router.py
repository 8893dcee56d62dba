from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlmodel import select

from terrafolia.core.dependencies import RuntimeDependency, SessionDependency
from terrafolia.core.errors import ApiError
from terrafolia.core.schemas import ResponseModel

router = APIRouter(prefix="/health", tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("")
async def get_health() -> HealthResponse:
    return HealthResponse()


@router.get("/ready")
async def get_readiness(runtime: RuntimeDependency, session: SessionDependency) -> HealthResponse:
    await session.exec(select(1))
    try:
        await runtime.job_queue.redis.ping()
    except RedisError as error:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", "Redis is unavailable"
        ) from error
    return HealthResponse()
