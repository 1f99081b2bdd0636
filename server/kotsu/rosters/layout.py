"""Finds the header of a table, and the column of each field."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import islice

from kotsu.errors import ApiError, ErrorCode
from kotsu.identifiers import normalize_identifier
from kotsu.rosters.vocabulary import HEADINGS_BY_COLUMN, Column, has_note, normalize_term

MAX_HEADER_SEARCH_ROW_COUNT = 30
MAX_COLUMN_COUNT = 100
NUMBERED_ID_PATTERN = re.compile(r"(?=.*[0-9])[a-z0-9._@-]+")


@dataclass(frozen=True)
class TableRow:
    """A non-blank row. `number` is the one that a spreadsheet shows beside it."""

    number: int
    cells: list[str]


@dataclass(frozen=True)
class Layout:
    header: TableRow
    index_by_column: dict[Column, int]

    def get_cell(self, row: TableRow, column: Column) -> str:
        index = self.index_by_column.get(column)
        return row.cells[index] if index is not None and index < len(row.cells) else ""

    def list_ignored_headings(self) -> list[str]:
        return [
            heading
            for index, heading in enumerate(self.header.cells)
            if heading and index not in self.index_by_column.values()
        ]


HEADERLESS_LAYOUT = Layout(TableRow(0, ["", ""]), {Column.LOGIN_ID: 0, Column.NAME: 1})


def find_heading_index(row: TableRow, term: str) -> int:
    """Of `Name` and `Name (kana)`, the heading without a note applies."""
    indexes = [index for index, cell in enumerate(row.cells) if normalize_term(cell) == term]
    plain_indexes = [index for index in indexes if not has_note(row.cells[index])]
    index, *other_indexes = plain_indexes or indexes
    if other_indexes:
        detail = f"Row {row.number} has the heading {row.cells[index]!r} more than once"
        raise ApiError(ErrorCode.ROSTER_DUPLICATE_COLUMN, detail)
    return index


def parse_header(row: TableRow) -> Layout | None:
    """Return None unless `row` has headings for both the login ID and the name."""
    terms = {normalize_term(cell) for cell in row.cells if cell}
    term_by_column = {}
    for column, headings in HEADINGS_BY_COLUMN.items():
        if term := next((heading for heading in headings if heading in terms), None):
            term_by_column[column] = term
    has_name = Column.NAME in term_by_column or Column.GIVEN_NAME in term_by_column
    if Column.LOGIN_ID not in term_by_column or not has_name:
        return None
    if Column.GROUP not in term_by_column:
        # The year only qualifies a group, so on its own it is reported as ignored.
        term_by_column.pop(Column.SCHOOL_YEAR, None)
    return Layout(
        row, {column: find_heading_index(row, term) for column, term in term_by_column.items()}
    )


def is_header_note(layout: Layout, row: TableRow) -> bool:
    """True for a row beside a merged login ID heading, unless it can replace the header."""
    heading = layout.get_cell(layout.header, Column.LOGIN_ID)
    repeats_heading = heading and layout.get_cell(row, Column.LOGIN_ID) == heading
    if not repeats_heading or row.number <= layout.header.number:
        return False
    next_layout = parse_header(row)
    if next_layout is None:
        return True
    has_fewer_columns = len(next_layout.index_by_column) < len(layout.index_by_column)
    return has_fewer_columns and row.number == layout.header.number + 1


def is_id_and_name(row: TableRow) -> bool:
    """True for a row such as `001, Hana`, which is neither a title nor an unknown header."""
    has_two_cells = len(row.cells) > 1 and bool(row.cells[1]) and not any(row.cells[2:])
    return has_two_cells and bool(NUMBERED_ID_PATTERN.fullmatch(normalize_identifier(row.cells[0])))


def find_layout(rows: Iterable[TableRow]) -> Layout | None:
    """Skip title rows. Without a header, only the two columns ID and name are unambiguous."""
    first_rows = list(islice(rows, MAX_HEADER_SEARCH_ROW_COUNT))
    for row in first_rows:
        if layout := parse_header(row):
            return layout
    return HEADERLESS_LAYOUT if first_rows and is_id_and_name(first_rows[0]) else None
