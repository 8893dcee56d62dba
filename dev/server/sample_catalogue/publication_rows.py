"""Table rows of library and news items, dated relative to the time of loading."""

from collections.abc import Iterator
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlmodel import SQLModel

from dev.server.sample_catalogue.files import store_image, store_pdf
from dev.server.sample_catalogue.infographic import render_infographic
from dev.server.sample_catalogue.publication_content import LibraryItemContent, NewsItemContent
from dev.server.sample_catalogue.video import write_video
from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.core.columns import get_current_time
from terrafolia.files.images import encode_webp
from terrafolia.files.service import MAX_IMAGE_EDGE_PX, StoredFile, store_content, store_video
from terrafolia.library.models import LibraryItem, LibraryItemType
from terrafolia.news.models import NewsItem, NewsItemCrop, NewsItemProduct


def build_library_rows(storage: DiskStorage, item: LibraryItemContent) -> Iterator[SQLModel]:
    yield LibraryItem(
        **item.model_dump(include={"id", "type", "title"}),
        url=store_library_file(storage, item).url,
        thumb_url=store_image(storage, item.image).thumb_url,
        published_at=get_current_time() - timedelta(days=item.age_days),
    )


def store_library_file(storage: DiskStorage, item: LibraryItemContent) -> StoredFile:
    if item.panels:
        image = render_infographic(item.title["en"], item.panels)
        return store_content(storage, BytesIO(encode_webp(image, MAX_IMAGE_EDGE_PX)), "webp")
    if item.slides:
        with TemporaryDirectory() as directory:
            path = Path(directory) / f"{item.id}.mp4"
            write_video(path, item.slides)
            return store_video(storage, path)
    subject = "Field trial" if item.type is LibraryItemType.TRIAL else "Technical note"
    return store_pdf(storage, item.title["en"], subject, item.sections)


def build_news_rows(storage: DiskStorage, item: NewsItemContent) -> Iterator[SQLModel]:
    yield NewsItem(
        **item.model_dump(exclude={"age_days", "image", "crop_ids", "product_ids"}),
        image_url=store_image(storage, item.image).url,
        published_at=get_current_time() - timedelta(days=item.age_days),
    )
    for crop_id in item.crop_ids:
        yield NewsItemCrop(news_item_id=item.id, crop_id=crop_id)
    for product_id in item.product_ids:
        yield NewsItemProduct(news_item_id=item.id, product_id=product_id)
