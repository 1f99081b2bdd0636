import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from kotsu.rosters.parser import parse_roster
from tests.support.rosters import (
    build_workbook,
    encode_workbook,
    get_rejection_code,
    parse_ids_and_names,
    parse_row_errors,
)

HEADER = ["ID", "Name", "Class"]


def test_numeric_id_is_read_as_the_spreadsheet_shows_it():
    workbook = build_workbook(Roster=[HEADER, [1, "Hana"], [20.0, "Ren"]])
    workbook["Roster"]["A2"].number_format = "000"

    assert parse_ids_and_names(encode_workbook(workbook)) == [("001", "Hana"), ("20", "Ren")]


@pytest.mark.parametrize(
    ("number_format", "expected_id"),
    [
        ('"S"000', "S007"),
        (r"\S000", "S007"),
        ('"2027"-00"a"', "2027-07a"),
        ("000_ ", "007"),
        (r"000_);[Red]\(000\)", "007"),
        ("#,##0.00", "7"),
    ],
)
def test_numeric_id_keeps_the_text_of_its_number_format(number_format, expected_id):
    workbook = build_workbook(Roster=[HEADER, [7, "Hana"]])
    workbook["Roster"]["A2"].number_format = number_format

    assert parse_ids_and_names(encode_workbook(workbook)) == [(expected_id, "Hana")]


def test_numbered_notes_beside_a_roster_are_not_read_as_learners():
    workbook = build_workbook(Notes=[[1, "Fill in every name"]], Roster=[HEADER, ["s1", "Hana"]])

    assert parse_ids_and_names(encode_workbook(workbook)) == [("s1", "Hana")]


def test_class_converted_to_a_date_is_a_row_error():
    workbook = build_workbook(Roster=[HEADER, ["s1", "Hana", date(2026, 5, 1)]])

    assert parse_row_errors(encode_workbook(workbook)) == [["convertedValue"]]


def test_every_sheet_with_a_header_is_read():
    workbook = build_workbook(
        Notes=[["Read me"]], A=[HEADER, ["s1", "Hana"]], B=[HEADER, ["s2", "Ren"]]
    )

    roster = parse_roster(encode_workbook(workbook))

    assert [(row.sheet_name, row.login_id) for row in roster.rows] == [("A", "s1"), ("B", "s2")]
    assert roster.ignored_sheet_names == ["Notes"]


def test_hidden_sheet_is_not_read():
    workbook = build_workbook(Current=[HEADER, ["s1", "Hana"]], Old=[HEADER, ["s2", "Ren"]])
    workbook["Old"].sheet_state = "hidden"

    assert parse_ids_and_names(encode_workbook(workbook)) == [("s1", "Hana")]


def test_unpacked_size_is_limited():
    buffer = io.BytesIO(encode_workbook(build_workbook(Roster=[HEADER, ["s1", "Hana"]])))
    with ZipFile(buffer, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/padding.xml", bytes(10_000_001))

    assert get_rejection_code(buffer.getvalue()) == "roster_too_large"
