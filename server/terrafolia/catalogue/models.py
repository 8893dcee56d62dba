"""The catalogue's tables."""

from sqlalchemy import BigInteger, Column
from sqlmodel import Field, SQLModel

from terrafolia.catalogue.crop_models import Crop, CropNutrient, Nutrient
from terrafolia.catalogue.disorder_models import Disorder, DisorderImage, SimilarDisorder
from terrafolia.catalogue.document_models import AnalysisType, Document
from terrafolia.catalogue.product_models import Product, ProductCrop, ProductNutrient
from terrafolia.catalogue.recommendation_models import Recommendation, RecommendationRow

__all__ = [
    "AnalysisType",
    "CatalogueRevision",
    "Crop",
    "CropNutrient",
    "Disorder",
    "DisorderImage",
    "Document",
    "Nutrient",
    "Product",
    "ProductCrop",
    "ProductNutrient",
    "Recommendation",
    "RecommendationRow",
    "SimilarDisorder",
]


class CatalogueRevision(SQLModel, table=True):
    """One row: the id of the last transaction that edited the catalogue, set by triggers."""

    __tablename__ = "catalogue_revision"

    revision: int = Field(sa_column=Column(BigInteger, primary_key=True, autoincrement=False))
