"""Executes docs/content-editing.md in psql, as the editor role, and reads the API."""

import re
from pathlib import Path

import pytest

from tests.support.editor_console import run_psql
from tests.support.factories import build_user

GUIDE = (Path(__file__).parents[3] / "docs/content-editing.md").read_text(encoding="utf-8")
RESOURCES = (
    "regions",
    "nutrients",
    "crops",
    "products",
    "disorders",
    "recommendations",
    "documents",
    "analysis-types",
    "library-items",
)


@pytest.fixture
async def follow_guide(client, insert_rows, database_url, tmp_path, editor):
    """Run every SQL block above `next_heading`, and return what the API then serves."""
    await insert_rows(
        build_user(email="rui@example.com", name="Rui"),
        build_user(email="marta@example.com", name="Marta"),
    )
    for file_name, content in re.findall(r"```csv (\S+)\n(.*?)```", GUIDE, re.DOTALL):
        (tmp_path / file_name).write_text(content, encoding="utf-8-sig", newline="\r\n")

    async def follow(next_heading):
        text = GUIDE[: GUIDE.index(f"\n## {next_heading}\n")]
        result = run_psql(
            database_url, "".join(re.findall(r"```sql\n(.*?)```", text, re.DOTALL)), tmp_path
        )
        assert (result.returncode, result.stderr) == (0, "")
        assert not re.search(r"^(UPDATE|DELETE|INSERT 0|COPY) 0$", result.stdout, re.MULTILINE)
        content = {resource: (await client.get(f"/{resource}")).json() for resource in RESOURCES}
        content["news"] = (await client.get("/news")).json()["items"]
        contact = await client.get("/representative", params={"regionId": "pt-alentejo"})
        return content | {"representative": contact.json().get("representative")}

    yield follow
    # The shared fixtures keep the nutrient table between tests.
    editor.execute("DELETE FROM nutrient WHERE code = 'SiO2'")


async def test_created_records_are_served(follow_guide):
    content = await follow_guide("Load a spreadsheet")

    assert content["regions"][0]["id"] == "pt-alentejo"
    assert content["representative"]["jobTitle"] == "Agronomist"
    assert content["nutrients"][-1]["name"]["pt"] == "Silício"
    assert content["crops"][0]["nutrients"][0]["extractionKgPerT"] == 15
    assert [product["documentIds"] for product in content["products"]] == [[], ["terra-15-safety"]]
    assert content["analysis-types"][0]["documentIds"] == ["soil-sample-form"]
    assert content["recommendations"][0]["rows"][0]["rate"] == 200
    assert content["disorders"][0]["images"][0]["credit"] == "Ana Moreira"
    assert content["disorders"][0]["similarDisorderIds"] == ["olive-salinity"]
    assert content["library-items"][0]["type"] == "video"
    assert content["news"][0]["productIds"] == ["folia-boron"]


async def test_spreadsheet_rows_are_served(follow_guide):
    content = await follow_guide("Change")

    _winter, spring, autumn = content["recommendations"][0]["rows"]
    assert (spring["rate"], spring["applicationCount"], spring["isConditional"]) == (1.5, 2, True)
    assert autumn["timing"] == {"en": "After harvest; on moist soil", "pt": "Após a colheita"}
    assert content["products"][0]["composition"] == [
        {"nutrient": "N", "percent": 4.5},
        {"nutrient": "B", "percent": 10.9},
    ]


async def test_changed_records_are_served(follow_guide):
    content = await follow_guide("Delete")

    assert content["regions"][0]["name"]["en"] == "Alentejo region"
    assert content["representative"]["name"] == "Marta"
    assert content["nutrients"][-1]["name"]["en"] == "Silica"
    assert content["crops"][0]["yieldName"] == {"en": "olives", "pt": "azeitonas"}
    assert content["products"][1]["packSize"] == 40
    assert content["analysis-types"][0]["description"]["fr"] == "Texture et pH."
    assert content["documents"][1]["sizeKb"] == 220
    assert content["recommendations"][0]["rows"][0]["rate"] == 250
    assert content["disorders"][0]["symptoms"] == ["yellowing", "deformation", "necrosis"]
    assert content["library-items"][0]["type"] == "technical"
    assert content["news"][0]["title"]["es"] == "Boro antes de la floración"


async def test_deleting_leaves_only_the_standard_nutrients(follow_guide):
    content = await follow_guide("Refused edits")

    assert [resource for resource, items in content.items() if items] == ["nutrients"]
    assert content["nutrients"][-1]["code"] == "salinity"
