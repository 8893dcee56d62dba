import psycopg
import pytest

from tests.support.factories import build_user

pytestmark = pytest.mark.usefixtures("catalogue")

METRE_GRID_POLYGON = '{"type": "Polygon", "coordinates": [[[0, 0], [9000, 0], [0, 9000], [0, 0]]]}'

# Constraint name: statements that must violate it.
MISTAKES = {
    "recommendation_row_rate_must_be_0.001_to_100000": [
        f"UPDATE recommendation_row SET rate = '{rate}'"
        for rate in (0, -1, 5e-324, "NaN", "Infinity")
    ],
    "recommendation_row_unit_is_unknown": ["UPDATE recommendation_row SET unit = 'lb/ac'"],
    "recommendation_row_season_is_unknown": ["UPDATE recommendation_row SET season = 'fall'"],
    "recommendation_row_months_must_be_1_to_12": [
        "UPDATE recommendation_row SET start_month = 13, end_month = 1"
    ],
    "recommendation_row_months_must_be_set_together": [
        "UPDATE recommendation_row SET start_month = 3"
    ],
    "recommendation_row_application_count_must_be_1_to_365": [
        "UPDATE recommendation_row SET application_count = 0"
    ],
    "recommendation_updated_at_is_out_of_range": [
        "UPDATE recommendation SET updated_at = 'infinity'"
    ],
    "recommendation_exists_for_this_region_crop_and_irrigation_mode": [
        "INSERT INTO recommendation VALUES ('second', 'olive', 'pt-alentejo')"
    ],
    "irrigation_mode_any_cannot_be_beside_rainfed_or_irrigated": [
        "INSERT INTO recommendation VALUES ('second', 'olive', 'pt-alentejo', 'rainfed')",
        "UPDATE recommendation SET irrigation_mode = 'irrigated';"
        "INSERT INTO recommendation VALUES ('second', 'olive', 'pt-alentejo', 'any')",
        "INSERT INTO recommendation VALUES ('second', 'maize', 'pt-alentejo', 'rainfed');"
        "UPDATE recommendation SET crop_id = 'olive'",
    ],
    "rate_unit_cannot_be_litres_for_a_solid": [
        "UPDATE recommendation_row SET unit = 'L/ha'",
        "UPDATE recommendation_row SET product_id = 'terra-15'",
        "UPDATE product SET physical_form = 'solid'",
        "INSERT INTO recommendation_row (recommendation_id, season, fert_type, product_id, rate,"
        " unit) VALUES ('olive-alentejo', 'spring', 'base', 'terra-15', 5, 'L/ha')",
    ],
    "product_used_by_a_recommendation_must_exist": ["DELETE FROM product"],
    "product_nutrient_percent_must_be_0.0001_to_100": [
        "UPDATE product_nutrient SET percent = 100.1"
    ],
    "product_nutrient_must_be_a_known_nutrient_code": [
        "UPDATE product_nutrient SET nutrient = 'P'"
    ],
    "product_nutrient_cannot_be_salinity": ["UPDATE product_nutrient SET nutrient = 'salinity'"],
    "product_density_kg_per_l_must_be_0.1_to_3": [
        f"UPDATE product SET density_kg_per_l = {density}" for density in (1320, 5e-324)
    ],
    "product_pack_size_must_be_0.001_to_100000": [
        "UPDATE product SET pack_size = 5e-324, pack_unit = 'kg'"
    ],
    "recommendation_row_spray_volume_l_per_ha_must_be_1_to_10000": [
        "UPDATE recommendation_row SET spray_volume_l_per_ha = 5e-324"
    ],
    "product_pack_size_and_pack_unit_must_be_set_together": ["UPDATE product SET pack_size = 25"],
    "product_pack_unit_cannot_be_litres_for_a_solid": [
        "UPDATE product SET pack_size = 25, pack_unit = 'L'"
    ],
    "product_advantages_needs_english": ["""UPDATE product SET advantages = '{"pt": ["a"]}'"""],
    "product_advantages_must_map_to_lists_of_text": [
        f"UPDATE product SET advantages = '{advantages}'"
        for advantages in ('{"en": "a"}', '{"en": [1]}', '{"en": [["a"]]}', '["en"]', '"en"')
    ],
    "crop_id_must_be_lower_case_slug": ["UPDATE crop SET id = 'Olive tree' WHERE id = 'olive'"],
    "crop_name_needs_english": [
        f"UPDATE crop SET name = '{name}'" for name in ('{"pt": "Oliveira"}', '{"en": " "}')
    ],
    "crop_name_has_unknown_language": ["""UPDATE crop SET name = name || '{"de": "Olive"}'"""],
    "crop_name_must_map_to_text": [
        f"UPDATE crop SET name = '{name}'"
        for name in ('{"en": 5}', '{"en": "a", "pt": null}', '"Olive"', "null")
    ],
    "crop_tint_colour_must_be_six_digit_hex": ["UPDATE crop SET tint_colour = 'green'"],
    "crop_image_url_must_be_http_or_stored_file": [
        f"UPDATE crop SET image_url = '{url}'"
        for url in ("olive.png", "javascript:alert(1)", "/files/../private/a.jpg")
    ],
    "document_file_url_must_be_http_or_stored_file": [
        "UPDATE document SET file_url = 'C:/sheet.pdf'"
    ],
    "document_owner_product_must_exist": ["UPDATE document SET owner_id = 'soil'"],
    "document_owner_analysis_type_must_exist": ["UPDATE document SET owner_type = 'analysis'"],
    "disorder_nutrient_must_be_a_known_element": ["UPDATE disorder SET nutrient = 'K2O'"],
    "disorder_needs_at_least_one_organ": ["UPDATE disorder SET organs = '{}'"],
    "disorder_organs_has_unknown_value": [
        "UPDATE disorder SET organs = '{stem}'",
        "UPDATE disorder SET organs = '{NULL}'",
    ],
    "disorder_symptoms_has_unknown_value": ["UPDATE disorder SET symptoms = '{spots,wilting}'"],
    "disorder_symptoms_has_duplicates": ["UPDATE disorder SET symptoms = '{spots,spots}'"],
    "disorder_symptoms_must_be_a_flat_list": ["UPDATE disorder SET symptoms = '{{spots}}'"],
    "toxicity_product_cannot_contain_the_nutrient_in_excess": [
        "UPDATE disorder SET corrective_product_id = 'folia-boron'",
        "UPDATE disorder SET kind = 'toxicity'",
        "UPDATE disorder SET nutrient = 'K'",
        "INSERT INTO product_nutrient VALUES ('terra-15', 'B', 0.1)",
    ],
    "disorder_cannot_be_similar_to_itself": [
        "INSERT INTO similar_disorder VALUES ('olive-boron', 'olive-boron')"
    ],
    "similar_disorders_must_be_of_the_same_crop": [
        "UPDATE disorder SET crop_id = 'maize' WHERE id = 'olive-boron'"
    ],
    "region_polygon_must_be_geojson_polygon_or_multipolygon": [
        """UPDATE region SET polygon = '{"type": "Point", "coordinates": [0, 0]}'"""
    ],
    "region_polygon_must_use_degrees_of_longitude_and_latitude": [
        f"UPDATE region SET polygon = '{METRE_GRID_POLYGON}'"
    ],
    "region_polygon_nesting_or_number_is_too_large": [
        """UPDATE region SET polygon = polygon || '{"bbox": [1e5000]}'""",
        f"""UPDATE region SET polygon = polygon || '{{"bbox": {"[" * 2000}{"]" * 2000}}}'""",
    ],
    "region_rep_id_must_be_a_representative": [
        "UPDATE region SET rep_id = get_representative_id('nobody@example.com')",
        "DELETE FROM representative",
    ],
    "representative_must_register_in_the_app_first": [
        "INSERT INTO representative (email) VALUES ('nobody@example.com')"
    ],
    "user_account_photo_url_must_be_http_or_stored_file": [
        "UPDATE representative SET photo_url = 'rui.jpg'"
    ],
    "default_inbox_must_be_a_representative": [
        "UPDATE region SET rep_id = NULL; UPDATE representative SET is_default_inbox = true;"
        "DELETE FROM representative"
    ],
}


@pytest.mark.parametrize(
    ("constraint_name", "statement"),
    [
        pytest.param(name, statement, id=f"{name}-{index}")
        for name, statements in MISTAKES.items()
        for index, statement in enumerate(statements)
    ],
)
def test_mistake_is_refused_by_name(editor, constraint_name, statement):
    with pytest.raises(psycopg.IntegrityError, match=f'"{constraint_name}"'):
        editor.execute(statement)


async def test_region_cannot_be_assigned_to_a_grower(editor, insert_rows):
    grower = await insert_rows(build_user())

    with pytest.raises(psycopg.IntegrityError, match="region_rep_id_must_be_a_representative"):
        editor.execute("UPDATE region SET rep_id = %s", [grower.id])


def test_no_constraint_name_is_truncated(editor):
    names = editor.execute("SELECT conname FROM pg_constraint WHERE length(conname) = 63")

    assert names.fetchall() == []
