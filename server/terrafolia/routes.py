"""Every HTTP route of the API."""

from fastapi import APIRouter

from terrafolia.accounts.router import router as accounts_router
from terrafolia.catalogue.router import router as catalogue_router
from terrafolia.core.errors import ErrorResponse
from terrafolia.health.router import router as health_router
from terrafolia.regions.router import router as regions_router

api_router = APIRouter(
    prefix="/api/v1",
    responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(health_router)
api_router.include_router(accounts_router)
api_router.include_router(regions_router)
api_router.include_router(catalogue_router)
