"""Public catalogue reads. Each supports If-None-Match and gzip."""

from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from terrafolia.catalogue import service
from terrafolia.catalogue.schemas import (
    AnalysisTypeResponse,
    CropResponse,
    DisorderResponse,
    DocumentResponse,
    NutrientResponse,
    ProductResponse,
    RecommendationResponse,
)
from terrafolia.core.dependencies import RuntimeDependency
from terrafolia.core.schemas import Slug

CropIdQuery = Annotated[Slug | None, Query(alias="cropId")]
RegionIdQuery = Annotated[Slug | None, Query(alias="regionId")]

router = APIRouter(tags=["catalogue"])


@router.get("/nutrients", response_model=list[NutrientResponse])
async def list_nutrients(request: Request, runtime: RuntimeDependency) -> Response:
    return await runtime.catalogue_cache.build_response(
        request, "nutrients", service.load_nutrients
    )


@router.get("/crops", response_model=list[CropResponse])
async def list_crops(request: Request, runtime: RuntimeDependency) -> Response:
    return await runtime.catalogue_cache.build_response(request, "crops", service.load_crops)


@router.get("/products", response_model=list[ProductResponse])
async def list_products(request: Request, runtime: RuntimeDependency) -> Response:
    return await runtime.catalogue_cache.build_response(request, "products", service.load_products)


@router.get("/documents", response_model=list[DocumentResponse])
async def list_documents(request: Request, runtime: RuntimeDependency) -> Response:
    return await runtime.catalogue_cache.build_response(
        request, "documents", service.load_documents
    )


@router.get("/analysis-types", response_model=list[AnalysisTypeResponse])
async def list_analysis_types(request: Request, runtime: RuntimeDependency) -> Response:
    return await runtime.catalogue_cache.build_response(
        request, "analysis_types", service.load_analysis_types
    )


@router.get("/disorders", response_model=list[DisorderResponse])
async def list_disorders(
    request: Request, runtime: RuntimeDependency, crop_id: CropIdQuery = None
) -> Response:
    load = partial(service.load_disorders, crop_id=crop_id)
    return await runtime.catalogue_cache.build_response(request, ("disorders", crop_id), load)


@router.get("/recommendations", response_model=list[RecommendationResponse])
async def list_recommendations(
    request: Request,
    runtime: RuntimeDependency,
    region_id: RegionIdQuery = None,
    crop_id: CropIdQuery = None,
) -> Response:
    key = ("recommendations", region_id, crop_id)
    load = partial(service.load_recommendations, region_id=region_id, crop_id=crop_id)
    return await runtime.catalogue_cache.build_response(request, key, load)
