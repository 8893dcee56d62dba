"""Table rows of regions, crops, products and recommendations."""

from collections.abc import Iterator

from sqlmodel import SQLModel

from dev.server.sample_catalogue.catalogue_content import (
    CropContent,
    ProductContent,
    RecommendationContent,
)
from dev.server.sample_catalogue.files import store_image
from dev.server.sample_catalogue.reader import SampleCatalogue
from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.catalogue import models
from terrafolia.regions.models import Region


def build_region_rows(catalogue: SampleCatalogue) -> Iterator[SQLModel]:
    for region in catalogue.regions:
        yield Region(**region.model_dump(), polygon=catalogue.polygons[region.id])


def build_crop_rows(storage: DiskStorage, crop: CropContent) -> Iterator[SQLModel]:
    image = store_image(storage, f"crops/{crop.id}.webp")
    yield models.Crop(**crop.model_dump(exclude={"nutrients"}), image_url=image.url)
    for nutrient in crop.nutrients:
        yield models.CropNutrient(**nutrient.model_dump(), crop_id=crop.id)


def build_product_rows(product: ProductContent) -> Iterator[SQLModel]:
    yield models.Product(**product.model_dump(exclude={"composition", "crop_ids"}))
    for code, percent in product.composition.items():
        yield models.ProductNutrient(product_id=product.id, nutrient=code, percent=percent)
    for crop_id in product.crop_ids:
        yield models.ProductCrop(product_id=product.id, crop_id=crop_id)


def build_recommendation_rows(
    region_id: str, recommendation: RecommendationContent
) -> Iterator[SQLModel]:
    recommendation_id = f"{region_id}-{recommendation.crop_id}-{recommendation.irrigation_mode}"
    yield models.Recommendation(
        **recommendation.model_dump(exclude={"rows"}), id=recommendation_id, region_id=region_id
    )
    for order, row in enumerate(recommendation.rows, start=1):
        yield models.RecommendationRow(
            **row.model_dump(), recommendation_id=recommendation_id, order=order
        )
