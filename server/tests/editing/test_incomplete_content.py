import pytest

pytestmark = pytest.mark.usefixtures("catalogue")


def list_record_ids(editor, problem):
    query = "SELECT record_id FROM incomplete_content WHERE problem = %s"
    return [record_id for (record_id,) in editor.execute(query, [problem])]


@pytest.mark.parametrize(
    ("problem", "record_id", "fix"),
    [
        ("liquid_without_density", "folia-boron", "UPDATE product SET density_kg_per_l = 1.3"),
        (
            "product_without_safety_sheet",
            "folia-boron",
            "INSERT INTO document SELECT 'copy', title, kind, file_url, size_kb, owner_type,"
            " 'folia-boron' FROM document",
        ),
        ("no_default_inbox", None, "UPDATE representative SET is_default_inbox = true"),
    ],
)
def test_problem_disappears_when_fixed(editor, problem, record_id, fix):
    assert list_record_ids(editor, problem) == [record_id]

    editor.execute(fix)

    assert list_record_ids(editor, problem) == []


@pytest.mark.parametrize(
    ("problem", "record_id", "edit"),
    [
        ("deficiency_without_images", "olive-potassium", "DELETE FROM disorder_image"),
        (
            "deficiency_without_corrective_product",
            "olive-potassium",
            "UPDATE disorder SET corrective_product_id = NULL",
        ),
        ("region_without_representative", "pt-alentejo", "UPDATE region SET rep_id = NULL"),
        ("recommendation_without_rows", "olive-alentejo", "DELETE FROM recommendation_row"),
        (
            "product_without_composition",
            "folia-boron",
            "DELETE FROM product_nutrient WHERE nutrient = 'B'",
        ),
    ],
)
def test_problem_appears_after_an_edit(editor, problem, record_id, edit):
    assert list_record_ids(editor, problem) == []

    editor.execute(edit)

    assert list_record_ids(editor, problem) == [record_id]


def test_missing_translation_names_the_column_and_the_empty_languages(editor):
    editor.execute("""UPDATE crop SET name = '{"en": "Olive", "pt": "Oliveira", "fr": ""}'""")

    rows = editor.execute(
        "SELECT problem, detail FROM incomplete_content WHERE record_id = 'olive'"
    )

    assert rows.fetchall() == [("missing_translation", "name: es, fr")]
