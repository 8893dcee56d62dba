"""Every HTTP route of the API."""

from fastapi import APIRouter

from terrafolia.core.errors import ErrorResponse
from terrafolia.health.router import router as health_router

api_router = APIRouter(
    prefix="/api/v1",
    responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(health_router)
