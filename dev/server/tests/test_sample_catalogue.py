import re
import zlib
from collections import Counter
from datetime import UTC, datetime, timedelta
from io import BytesIO
from types import SimpleNamespace

import av
import pytest
from PIL import Image

from dev.server.sample_catalogue import load_sample_catalogue
from dev.server.sample_catalogue.pdf import render_pdf
from dev.server.sample_catalogue.publication_content import Section
from terrafolia.catalogue.enums import DocumentKind
from terrafolia.library.models import LibraryItemType

RESOURCES = [
    "regions",
    "nutrients",
    "crops",
    "products",
    "recommendations",
    "disorders",
    "documents",
    "analysis-types",
    "library-items",
]
CLOSED_MONTHS_IN_SPAIN = {
    **{crop_id: {11, 12, 1} for crop_id in ["olive", "almond", "orange"]},
    **{crop_id: {11, 12, 1, 2} for crop_id in ["grapevine", "apple"]},
    "wheat": {6, 7, 8, 9},
    "rice": {9, 10, 11, 12, 1, 2, 3},
}


@pytest.fixture(scope="module")
def response_cache():
    return {}


@pytest.fixture
async def catalogue(runtime, client, response_cache):
    """The API's responses after one load, shared by the module because a load takes seconds."""
    if not response_cache:
        async with runtime.open_transaction() as session:
            await load_sample_catalogue(session, runtime.adapters.storage)
        responses = {
            name.replace("-", "_"): (await client.get(f"/{name}")).json() for name in RESOURCES
        }
        responses["news"] = (await client.get("/news")).json()["items"]
        files = {
            url: await client.get(client.base_url.join(url))
            for url in collect_values(responses, is_file_url)
        }
        response_cache.update(responses, files=files)
    return SimpleNamespace(**response_cache)


def is_file_url(value):
    return isinstance(value, str) and value.startswith("/files/")


def collect_values(value, predicate):
    if predicate(value):
        yield value
    elif isinstance(value, dict | list):
        for child in value.values() if isinstance(value, dict) else value:
            yield from collect_values(child, predicate)


def find_by_id(items, item_id):
    return next(item for item in items if item["id"] == item_id)


def get_composition(catalogue, product_id):
    product = find_by_id(catalogue.products, product_id)
    return {entry["nutrient"]: entry["percent"] for entry in product["composition"]}


def list_file_contents(catalogue, extension):
    contents = [file.content for url, file in catalogue.files.items() if url.endswith(extension)]
    assert contents
    return contents


def count_pages(pdf_content):
    return len(re.findall(rb"/Type /Page\b", pdf_content))


def list_months(row):
    month_count = (row["endMonth"] - row["startMonth"]) % 12 + 1
    return [(row["startMonth"] + offset - 1) % 12 + 1 for offset in range(month_count)]


def calculate_supply_kg_per_ha(catalogue, row, nutrient):
    quantity = row["rate"] * row["applicationCount"]
    if row["unit"] == "L/ha":
        quantity *= find_by_id(catalogue.products, row["productId"])["densityKgPerL"]
    if row["unit"] == "g/hL":
        quantity *= row["sprayVolumeLPerHa"] / 100_000
    return quantity * get_composition(catalogue, row["productId"]).get(nutrient, 0) / 100


@pytest.mark.parametrize(
    ("resource", "expected_count"),
    [
        ("regions", 39),
        ("crops", 10),
        ("products", 27),
        ("disorders", 70),
        ("analysis_types", 3),
        ("library_items", 10),
        ("news", 12),
    ],
)
def test_serves_every_record(catalogue, resource, expected_count):
    assert len(getattr(catalogue, resource)) == expected_count


def test_every_text_has_four_languages(catalogue):
    texts = list(
        collect_values(vars(catalogue), lambda value: isinstance(value, dict) and "en" in value)
    )

    assert len(texts) > 500
    assert [text for text in texts if not all(map(text.get, ["en", "es", "pt", "fr"]))] == []


def test_products_cover_every_application_method(catalogue):
    methods = {product["applicationMethod"] for product in catalogue.products}

    assert methods == {"soil", "foliar", "fertigation", "seed"}


def test_each_product_has_four_documents_and_each_analysis_five(catalogue):
    assert {len(product["documentIds"]) for product in catalogue.products} == {4}
    assert {len(analysis["documentIds"]) for analysis in catalogue.analysis_types} == {5}
    assert {document["kind"] for document in catalogue.documents} == set(DocumentKind)


def test_library_covers_every_type(catalogue):
    assert {item["type"] for item in catalogue.library_items} == set(LibraryItemType)


def test_two_news_items_are_from_the_last_24_hours(catalogue):
    ages = [
        datetime.now(UTC) - datetime.fromisoformat(item["publishedAt"]) for item in catalogue.news
    ]

    assert sum(age < timedelta(hours=24) for age in ages) == 2


def test_each_disorder_has_an_advanced_then_an_early_illustration(catalogue):
    for disorder in catalogue.disorders:
        captions = [image["caption"]["en"] for image in disorder["images"]]
        assert captions == ["Illustration: advanced stage", "Illustration: early stage"]


def test_toxicities_give_advice_and_no_product(catalogue):
    toxicities = [disorder for disorder in catalogue.disorders if disorder["kind"] == "toxicity"]

    assert toxicities
    for toxicity in toxicities:
        assert toxicity["correctiveProductId"] is None, toxicity["id"]
        assert toxicity["managementAdvice"], toxicity["id"]


def test_corrective_products_contain_the_deficient_nutrient(catalogue):
    codes = {nutrient["element"]: nutrient["code"] for nutrient in catalogue.nutrients}

    for disorder in catalogue.disorders:
        if disorder["kind"] == "deficiency":
            composition = get_composition(catalogue, disorder["correctiveProductId"])
            assert codes[disorder["nutrient"]] in composition, disorder["id"]


def test_recommended_products_suit_the_crop(catalogue):
    for recommendation in catalogue.recommendations:
        for row in recommendation["rows"]:
            product = find_by_id(catalogue.products, row["productId"])
            assert recommendation["cropId"] in product["cropIds"], recommendation["id"]


def test_only_five_regions_have_recommendations(catalogue):
    region_ids = {recommendation["regionId"] for recommendation in catalogue.recommendations}

    assert region_ids == {"pt-alentejo", "pt-norte", "es-an", "es-cl", "fr-occ"}


@pytest.mark.parametrize(
    ("region_id", "absent_crop_ids"),
    [
        ("pt-alentejo", {"apple"}),
        ("pt-norte", {"rice", "tomato", "orange"}),
        ("es-an", {"apple"}),
        ("es-cl", {"orange", "rice", "tomato"}),
        ("fr-occ", {"orange"}),
    ],
)
def test_omits_crops_that_a_region_does_not_grow(catalogue, region_id, absent_crop_ids):
    crop_ids = {
        item["cropId"] for item in catalogue.recommendations if item["regionId"] == region_id
    }

    assert {crop["id"] for crop in catalogue.crops} - crop_ids == absent_crop_ids


def test_no_two_recommendations_have_the_same_rates(catalogue):
    rate_counts = Counter(
        tuple((row["productId"], row["rate"]) for row in recommendation["rows"])
        for recommendation in catalogue.recommendations
    )

    assert set(rate_counts.values()) == {1}


def test_no_nitrogen_falls_in_a_spanish_closed_period(catalogue):
    nitrogen_months = {
        (recommendation["cropId"], month)
        for recommendation in catalogue.recommendations
        if recommendation["regionId"].startswith("es-")
        for row in recommendation["rows"]
        if "N" in get_composition(catalogue, row["productId"])
        for month in list_months(row)
    }

    assert ("olive", 2) in nitrogen_months
    for crop_id, month in nitrogen_months:
        assert month not in CLOSED_MONTHS_IN_SPAIN.get(crop_id, set()), crop_id


@pytest.mark.parametrize(
    ("recommendation_id", "expected_npk_kg_per_ha"),
    [
        ("pt-alentejo-olive-rainfed", [43, 38, 57]),
        ("pt-alentejo-olive-irrigated", [139, 37, 161]),
        ("pt-alentejo-grapevine-any", [31, 18, 50]),
        ("pt-alentejo-maize-irrigated", [252, 90, 90]),
        ("pt-alentejo-tomato-irrigated", [201, 98, 277]),
        ("pt-alentejo-orange-irrigated", [164, 51, 127]),
        ("pt-alentejo-almond-irrigated", [135, 37, 167]),
        ("pt-alentejo-rice-irrigated", [131, 55, 66]),
        ("pt-norte-apple-irrigated", [68, 30, 91]),
        ("es-cl-wheat-rainfed", [101, 38, 38]),
        ("es-cl-potato-irrigated", [176, 90, 250]),
    ],
)
def test_rates_supply_the_reference_totals(catalogue, recommendation_id, expected_npk_kg_per_ha):
    rows = find_by_id(catalogue.recommendations, recommendation_id)["rows"]

    totals = [
        sum(calculate_supply_kg_per_ha(catalogue, row, nutrient) for row in rows)
        for nutrient in ["N", "P2O5", "K2O"]
    ]

    assert totals == pytest.approx(expected_npk_kg_per_ha, abs=0.5)


def test_every_file_downloads(catalogue):
    assert {response.status_code for response in catalogue.files.values()} == {200}


def test_every_image_decodes(catalogue):
    for content in list_file_contents(catalogue, ".webp"):
        assert Image.open(BytesIO(content)).convert("RGB").getbbox()


def test_every_video_decodes_as_h264(catalogue):
    for content in list_file_contents(catalogue, ".mp4"):
        with av.open(BytesIO(content)) as container:
            assert container.streams.video[0].codec_context.name == "h264"
            assert sum(1 for _ in container.decode(video=0)) == 150


def test_every_pdf_is_complete(catalogue):
    for content in list_file_contents(catalogue, ".pdf"):
        assert content.startswith(b"%PDF-")
        assert content.rstrip().endswith(b"%%EOF")


def test_every_pdf_page_has_the_demonstration_notice(catalogue):
    for content in list_file_contents(catalogue, ".pdf"):
        streams = re.findall(rb"\nstream\n(.*?)\nendstream", content, re.DOTALL)
        notice_count = sum(b"Model-labelled" in zlib.decompress(stream) for stream in streams)
        assert notice_count == count_pages(content) > 0


def test_safety_sheets_have_several_pages(catalogue):
    urls = [document["fileUrl"] for document in catalogue.documents if document["kind"] == "safety"]

    assert min(count_pages(catalogue.files[url].content) for url in urls) >= 2


def test_the_same_sections_render_the_same_pdf():
    sections = [Section(heading="Sender", fields=["Name"])]

    assert render_pdf("Form", "Soil", sections) == render_pdf("Form", "Soil", sections)
