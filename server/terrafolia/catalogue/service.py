"""Loads catalogue resources, each in a fixed number of queries and in a deterministic order."""

from sqlalchemy import case, true
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.catalogue.enums import AnalysisKind, DocumentOwnerType, Season
from terrafolia.catalogue.models import (
    AnalysisType,
    Crop,
    CropNutrient,
    Disorder,
    DisorderImage,
    Document,
    Nutrient,
    Product,
    ProductCrop,
    ProductNutrient,
    Recommendation,
    RecommendationRow,
    SimilarDisorder,
)
from terrafolia.catalogue.queries import fetch_grouped_ids, fetch_grouped_rows
from terrafolia.catalogue.schemas import (
    AnalysisTypeResponse,
    CropResponse,
    DisorderResponse,
    DocumentResponse,
    NutrientResponse,
    ProductResponse,
    RecommendationResponse,
)
from terrafolia.core.rows import fetch_rows

NUTRIENT_ORDER = (col(Nutrient.position), col(Nutrient.code))


async def load_nutrients(session: AsyncSession) -> list[NutrientResponse]:
    rows = await fetch_rows(session, select(Nutrient).order_by(*NUTRIENT_ORDER))
    return [NutrientResponse(**row) for row in rows]


async def load_crops(session: AsyncSession) -> list[CropResponse]:
    nutrients = await fetch_grouped_rows(
        session, select(CropNutrient).join(Nutrient).order_by(*NUTRIENT_ORDER), "crop_id"
    )
    rows = await fetch_rows(session, select(Crop).order_by(Crop.id))
    return [CropResponse(**row, nutrients=nutrients[row["id"]]) for row in rows]


async def load_document_ids(
    session: AsyncSession, owner_type: DocumentOwnerType
) -> dict[str, list[str]]:
    statement = select(Document.owner_id, Document.id).where(Document.owner_type == owner_type)
    return await fetch_grouped_ids(session, statement)


async def load_products(session: AsyncSession) -> list[ProductResponse]:
    compositions = await fetch_grouped_rows(
        session, select(ProductNutrient).join(Nutrient).order_by(*NUTRIENT_ORDER), "product_id"
    )
    crop_ids = await fetch_grouped_ids(session, select(ProductCrop.product_id, ProductCrop.crop_id))
    document_ids = await load_document_ids(session, DocumentOwnerType.PRODUCT)
    return [
        ProductResponse(
            **row,
            composition=compositions[row["id"]],
            crop_ids=crop_ids[row["id"]],
            document_ids=document_ids[row["id"]],
        )
        for row in await fetch_rows(session, select(Product).order_by(Product.name, Product.id))
    ]


async def load_disorders(session: AsyncSession, crop_id: str | None) -> list[DisorderResponse]:
    condition = col(Disorder.crop_id) == crop_id if crop_id else true()
    disorder_ids = select(Disorder.id).where(condition)
    images = await fetch_grouped_rows(
        session,
        select(DisorderImage)
        .where(col(DisorderImage.disorder_id).in_(disorder_ids))
        .order_by(col(DisorderImage.position), col(DisorderImage.id)),
        "disorder_id",
    )
    similar_ids = await fetch_grouped_ids(
        session,
        select(SimilarDisorder.disorder_id, SimilarDisorder.similar_disorder_id).where(
            col(SimilarDisorder.disorder_id).in_(disorder_ids)
        ),
    )
    statement = (
        select(Disorder)
        .join(Nutrient)
        .where(condition)
        .order_by(Disorder.crop_id, Disorder.kind, *NUTRIENT_ORDER, Disorder.id)
    )
    return [
        DisorderResponse(
            **row, images=images[row["id"]], similar_disorder_ids=similar_ids[row["id"]]
        )
        for row in await fetch_rows(session, statement)
    ]


async def load_recommendations(
    session: AsyncSession, region_id: str | None, crop_id: str | None
) -> list[RecommendationResponse]:
    """Rows come in calendar order from `first_season`, then by `order`."""
    conditions = (
        col(Recommendation.region_id) == region_id if region_id else true(),
        col(Recommendation.crop_id) == crop_id if crop_id else true(),
    )
    season_indexes = {season.value: index for index, season in enumerate(Season)}
    season_offset = case(season_indexes, value=RecommendationRow.season) - case(
        season_indexes, value=Recommendation.first_season
    )
    rows = await fetch_grouped_rows(
        session,
        select(RecommendationRow)
        .join(Recommendation)
        .where(*conditions)
        .order_by(
            (season_offset + len(Season)) % len(Season),
            col(RecommendationRow.order),
            col(RecommendationRow.id),
        ),
        "recommendation_id",
    )
    statement = select(Recommendation).where(*conditions).order_by(Recommendation.id)
    return [
        RecommendationResponse(**recommendation, rows=rows[recommendation["id"]])
        for recommendation in await fetch_rows(session, statement)
    ]


async def load_documents(session: AsyncSession) -> list[DocumentResponse]:
    rows = await fetch_rows(session, select(Document).order_by(Document.id))
    return [DocumentResponse(**row) for row in rows]


async def load_analysis_types(session: AsyncSession) -> list[AnalysisTypeResponse]:
    document_ids = await load_document_ids(session, DocumentOwnerType.ANALYSIS)
    rows = await fetch_rows(session, select(AnalysisType).order_by(AnalysisType.id))
    analysis_types = [
        AnalysisTypeResponse(**row, document_ids=document_ids[row["id"]]) for row in rows
    ]
    return sorted(analysis_types, key=lambda item: list(AnalysisKind).index(item.kind))
