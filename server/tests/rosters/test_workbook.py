import io
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from kotsu.rosters import workbooks
from kotsu.rosters.parser import parse_roster
from kotsu.rosters.tables import Table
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


def parse_group_names(workbook):
    return [row.group_name for row in parse_roster(encode_workbook(workbook)).rows]


def test_merged_group_cell_applies_to_each_of_its_rows():
    workbook = build_workbook(Roster=[HEADER, ["s1", "Hana", "Oak"], ["s2", "Ren"], ["s3", "Aoi"]])
    workbook["Roster"].merge_cells("C2:C3")

    assert parse_group_names(workbook) == ["Oak", "Oak", None]


def test_merged_year_cell_spans_several_merged_classes():
    header = [*HEADER, "Year"]
    rows = [["s1", "Hana", 1, 5], ["s2", "Ren"], ["s3", "Aoi", 2], ["s4", "Kai"]]
    workbook = build_workbook(Notes=[["Read me"]], Roster=[header, *rows])
    for cell_range in ("C2:C3", "C4:C5", "D2:D5"):
        workbook["Roster"].merge_cells(cell_range)

    assert parse_group_names(workbook) == ["5-1", "5-1", "5-2", "5-2"]


def test_merged_cell_over_unused_rows_adds_no_row():
    workbook = build_workbook(Roster=[HEADER, ["s1", "Hana", "Oak"]])
    workbook["Roster"].merge_cells("C2:C40")

    assert parse_group_names(workbook) == ["Oak"]


def test_heading_merged_over_two_columns_is_not_a_duplicate():
    workbook = build_workbook(Roster=[["ID", "Name"], ["s1", "Hana"]])
    workbook["Roster"].merge_cells("B1:C1")

    assert parse_ids_and_names(encode_workbook(workbook)) == [("s1", "Hana")]


def test_header_of_two_merged_rows_is_read():
    header_rows = [["ID", "Name"], [None, "First name", "Last name"]]
    workbook = build_workbook(Roster=[*header_rows, ["s1", "Hana", "Ito"]])
    workbook["Roster"].merge_cells("A1:A2")
    workbook["Roster"].merge_cells("B1:C1")

    assert parse_ids_and_names(encode_workbook(workbook)) == [("s1", "Hana Ito")]


def test_note_beside_a_merged_id_heading_is_not_a_learner():
    workbook = build_workbook(Roster=[["ID", "Name"], [None, "As on the register"], ["s1", "Hana"]])
    workbook["Roster"].merge_cells("A1:A2")

    assert parse_ids_and_names(encode_workbook(workbook)) == [("s1", "Hana")]


def test_note_beside_merged_id_and_name_headings_hides_no_column():
    workbook = build_workbook(Roster=[HEADER, [None, None, "Optional"], ["s1", "Hana", "Oak"]])
    workbook["Roster"].merge_cells("A1:A2")
    workbook["Roster"].merge_cells("B1:B2")

    assert parse_group_names(workbook) == ["Oak"]


def test_unknown_second_header_row_is_reported_as_ignored():
    workbook = build_workbook(
        Roster=[["ID", "Name"], [None, "First", "Last"], ["s1", "Hana", "Ito"]]
    )
    workbook["Roster"].merge_cells("A1:A2")

    assert parse_roster(encode_workbook(workbook)).ignored_headings == ["First", "Last"]


def test_merged_title_above_the_header_is_skipped():
    workbook = build_workbook(Roster=[["Class list"], [], HEADER, ["s1", "Hana", "Oak"]])
    workbook["Roster"].merge_cells("A1:C2")

    assert parse_ids_and_names(encode_workbook(workbook)) == [("s1", "Hana")]


def test_formatted_rows_after_the_last_value_are_not_iterated(monkeypatch):
    workbook = build_workbook(Roster=[HEADER, ["s1", "Hana"]])
    workbook["Roster"]["A1048576"].number_format = "000"
    row_counts = []

    def count_rows(sheet_name, raw_rows):
        row_counts.append(sum(1 for _ in raw_rows))
        return Table(sheet_name, [])

    monkeypatch.setattr(workbooks, "build_table", count_rows)

    workbooks.read_workbook(encode_workbook(workbook))

    assert row_counts == [2]


def test_row_after_thousands_of_blank_rows_is_read():
    workbook = build_workbook(Roster=[HEADER, ["s1", "Hana"]])
    workbook["Roster"]["A6000"], workbook["Roster"]["B6000"] = "s2", "Ren"

    assert parse_ids_and_names(encode_workbook(workbook)) == [("s1", "Hana"), ("s2", "Ren")]


@pytest.mark.parametrize("row_count", [501, 6000])
def test_workbook_with_too_many_rows_is_refused(row_count):
    rows = [[f"s{number}", "Hana"] for number in range(row_count)]
    workbook = build_workbook(Roster=[HEADER, *rows])

    assert get_rejection_code(encode_workbook(workbook)) == "roster_too_many_rows"
