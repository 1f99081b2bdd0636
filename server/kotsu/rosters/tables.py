"""Builds tables of trimmed text cells, and reads one from delimited text."""

import csv
import io
import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

from kotsu.accounts.schemas import MAX_BATCH_SIZE
from kotsu.errors import ApiError, ErrorCode
from kotsu.rosters.layout import MAX_COLUMN_COUNT, TableRow, find_layout

DELIMITERS = "\t,;|，、"
# Spaces of every width, and the invisible characters that come with pasted text.
PADDING_CHARACTERS = " \t\r\n\u00a0\u3000\u200b\u200e\u200f\u202a\u202c\u202d\ufeff\x1a"
# A line break or tab inside a cell, or a no-break space copied from a web page.
IRREGULAR_SPACE_PATTERN = re.compile(r"[\t\r\n\u00a0]+")
# Leaves room for title rows and repeated headers.
MAX_TABLE_ROW_COUNT = 2 * MAX_BATCH_SIZE


@dataclass(frozen=True)
class Table:
    """`sheet_name` is None for delimited text."""

    sheet_name: str | None
    rows: list[TableRow]


def clean_cell(cell: str) -> str:
    return IRREGULAR_SPACE_PATTERN.sub(" ", cell.strip(PADDING_CHARACTERS))


def iterate_rows(raw_rows: Iterable[list[str]]) -> Iterator[TableRow]:
    """Skip the rows without a letter or digit, which are blank or a rule such as `-----`."""
    for number, raw_cells in enumerate(raw_rows, start=1):
        if any(raw_cells):
            cells = [clean_cell(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
            if any(character.isalnum() for character in "".join(cells)):
                yield TableRow(number, cells)


def build_table(sheet_name: str | None, raw_rows: Iterable[list[str]]) -> Table:
    rows = list(islice(iterate_rows(raw_rows), MAX_TABLE_ROW_COUNT + 1))
    if len(rows) > MAX_TABLE_ROW_COUNT:
        detail = f"A table has more than {MAX_TABLE_ROW_COUNT} non-blank rows"
        raise ApiError(ErrorCode.ROSTER_TOO_MANY_ROWS, detail)
    return Table(sheet_name, rows)


def split_text(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    lines = (line.rstrip(" \n") + "\n" for line in io.StringIO(text, newline=None))
    return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)


def find_delimiter(text: str) -> str:
    """Return the delimiter that yields a header, so that punctuation in names cannot mislead."""
    for delimiter in DELIMITERS:
        rows = iterate_rows(split_text(text, delimiter, strict=False))
        if delimiter in text and find_layout(rows):
            return delimiter
    return ","


def read_text(text: str) -> Table:
    try:
        # Strict, because an unclosed quote would otherwise absorb the rows after it.
        return build_table(None, split_text(text, find_delimiter(text), strict=True))
    except csv.Error as error:
        raise ApiError(ErrorCode.ROSTER_INVALID_QUOTES, f"Invalid CSV: {error}") from error
