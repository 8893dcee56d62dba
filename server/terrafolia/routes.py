"""Every HTTP route of the API."""

from fastapi import APIRouter

from terrafolia.accounts.router import router as accounts_router
from terrafolia.alerts.router import router as alerts_router
from terrafolia.catalogue.router import router as catalogue_router
from terrafolia.conversations.router import router as conversations_router
from terrafolia.core.errors import ErrorResponse
from terrafolia.health.router import router as health_router
from terrafolia.library.router import router as library_router
from terrafolia.media.router import router as media_router
from terrafolia.news.router import router as news_router
from terrafolia.regions.router import router as regions_router
from terrafolia.representatives.router import router as representatives_router
from terrafolia.visits.router import router as visits_router
from terrafolia.weather.router import router as weather_router

api_router = APIRouter(
    prefix="/api/v1",
    responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(health_router)
api_router.include_router(accounts_router)
api_router.include_router(regions_router)
api_router.include_router(catalogue_router)
api_router.include_router(library_router)
api_router.include_router(alerts_router)
api_router.include_router(news_router)
api_router.include_router(representatives_router)
api_router.include_router(conversations_router)
api_router.include_router(visits_router)
api_router.include_router(media_router)
api_router.include_router(weather_router)
