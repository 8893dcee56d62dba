"""Table rows of analysis types, and of the PDFs of products and analyses."""

from collections.abc import Iterator

from pydantic.alias_generators import to_snake
from sqlmodel import SQLModel

from dev.server.sample_catalogue.files import store_pdf
from dev.server.sample_catalogue.product_documents import build_product_documents
from dev.server.sample_catalogue.reader import SampleCatalogue
from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.catalogue.enums import DocumentOwnerType
from terrafolia.catalogue.models import AnalysisType, Document
from terrafolia.core.languages import LanguageMap


def build_analysis_rows(catalogue: SampleCatalogue) -> Iterator[SQLModel]:
    for analysis in catalogue.analyses:
        yield AnalysisType(**analysis.model_dump(exclude={"documents"}), id=analysis.kind.value)


def build_document_rows(storage: DiskStorage, catalogue: SampleCatalogue) -> Iterator[SQLModel]:
    product_owners = [
        (
            DocumentOwnerType.PRODUCT,
            product.id,
            product.name,
            build_product_documents(product, catalogue),
        )
        for product in catalogue.products
    ]
    analysis_owners = [
        (
            DocumentOwnerType.ANALYSIS,
            analysis.kind.value,
            f"{analysis.kind.capitalize()} analysis",
            analysis.documents,
        )
        for analysis in catalogue.analyses
    ]
    for owner_type, owner_id, subject, documents in product_owners + analysis_owners:
        for kind, sections in documents.items():
            title = catalogue.documents.titles[kind]
            stored_file = store_pdf(storage, title["en"], subject, sections)
            yield Document(
                id=f"{owner_id}-{to_snake(kind).replace('_', '-')}",
                title=LanguageMap(**title),
                kind=kind,
                file_url=stored_file.url,
                size_kb=stored_file.size_kb,
                owner_type=owner_type,
                owner_id=owner_id,
            )
