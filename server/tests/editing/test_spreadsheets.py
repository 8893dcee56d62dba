import unicodedata

import psycopg
import pytest

from tests.support.editor_console import run_psql

HEADER = "recommendation_id;season;fert_type;product_id;rate;unit;note_en"
LINE = "olive-alentejo;winter;foliar;folia-boron;2,5;L/ha;Évora"
SHEET = f"{HEADER}\n{LINE}\n"


@pytest.fixture
def copy_sheet(catalogue, database_url, tmp_path):
    def copy(content, encoding="UTF8"):
        (tmp_path / "rows.csv").write_bytes(content)
        command = (
            f"\\copy recommendation_row_import ({HEADER.replace(';', ',')}) FROM 'rows.csv'"
            f" WITH (FORMAT csv, DELIMITER ';', ENCODING '{encoding}')"
        )
        return run_psql(database_url, command, tmp_path).stderr

    return copy


def list_imported_rows(editor):
    query = "SELECT rate, unit, note ->> 'en' FROM recommendation_row WHERE season = 'winter'"
    return editor.execute(query).fetchall()


@pytest.mark.parametrize(
    "sheet",
    [
        pytest.param("\ufeff" + SHEET.replace("\n", "\r\n"), id="bom-and-crlf"),
        pytest.param(f"\ufeff{LINE}", id="bom-without-header"),
        pytest.param(SHEET.replace(";", " ;\u00a0"), id="padded-cells"),
        pytest.param(SHEET.replace("2,5", '"2.50"'), id="quoted-decimal-point"),
        pytest.param(f"{HEADER.upper()}\n{LINE.title()}\n", id="capitals"),
        pytest.param(f"{HEADER}\n;;;;;;\n{LINE}\n;;;;;;\n", id="rows-of-empty-cells"),
        pytest.param(unicodedata.normalize("NFD", SHEET), id="decomposed-accents"),
    ],
)
def test_sheet_variant_loads_the_same_row(copy_sheet, editor, sheet):
    assert copy_sheet(sheet.encode()) == ""
    assert list_imported_rows(editor) == [(2.5, "L/ha", "Évora")]


def test_windows_encoding_loads_when_declared(copy_sheet, editor):
    assert copy_sheet(SHEET.encode("cp1252"), encoding="WIN1252") == ""
    assert list_imported_rows(editor) == [(2.5, "L/ha", "Évora")]


def test_bad_line_is_named_and_nothing_is_loaded(copy_sheet, editor):
    error = copy_sheet(f"{SHEET}{LINE.replace('2,5', '1.250')}\n".encode())

    assert "number_is_ambiguous" in error
    assert "COPY recommendation_row_import, line 3" in error
    assert list_imported_rows(editor) == []


def test_header_in_another_order_is_refused(copy_sheet):
    error = copy_sheet(SHEET.replace("rate;unit", "unit;rate").encode())

    assert "header_must_match_the_copied_columns" in error


def test_loading_a_sheet_twice_does_not_double_its_rows(copy_sheet, editor):
    copy_sheet(SHEET.encode())

    assert "recommendation_row_is_already_loaded" in copy_sheet(SHEET.encode())
    assert len(list_imported_rows(editor)) == 1


@pytest.mark.parametrize(
    ("function", "cell", "expected"),
    [
        ("parse_number", " 2,5 ", 2.5),
        ("parse_number", "0,125", 0.125),
        ("parse_number", "1\u202f250,5", 1250.5),
        ("parse_number", "", None),
        ("parse_integer", "12,0", 12),
        ("parse_boolean", "VERDADEIRO", True),
        ("parse_boolean", "NÃO", False),
        ("parse_boolean", " ", None),
    ],
)
def test_cell_is_converted(editor, function, cell, expected):
    assert editor.execute(f"SELECT {function}(%s)", [cell]).fetchone() == (expected,)


@pytest.mark.parametrize(
    ("function", "cell", "constraint_name"),
    [
        ("parse_number", "1,250", "number_is_ambiguous"),
        ("parse_number", "2 5", "cell_must_be_a_number"),
        ("parse_number", "2,5 kg", "cell_must_be_a_number"),
        ("parse_number", "NaN", "cell_must_be_a_number"),
        ("parse_integer", "2,5", "cell_must_be_a_whole_number"),
        ("parse_boolean", "maybe", "cell_must_be_yes_or_no"),
    ],
)
def test_unclear_cell_is_refused(editor, function, cell, constraint_name):
    with pytest.raises(psycopg.IntegrityError, match=constraint_name):
        editor.execute(f"SELECT {function}(%s)", [cell])
