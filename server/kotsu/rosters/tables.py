"""Reads delimited text and XLSX workbooks into rows of trimmed text cells."""

import csv
import io
import re
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import dataclass
from itertools import islice
from zipfile import ZipFile

import openpyxl

from kotsu.accounts.schemas import MAX_BATCH_SIZE
from kotsu.errors import ApiError, ErrorCode
from kotsu.rosters.decoding import decode_text
from kotsu.rosters.layout import MAX_COLUMN_COUNT, TableRow, find_layout
from kotsu.rosters.number_formats import format_cell

DELIMITERS = "\t,;|，、"
# Spaces of every width, and the invisible characters that come with pasted text.
PADDING_CHARACTERS = " \t\r\n\u00a0\u3000\u200b\u200e\u200f\u202a\u202c\u202d\ufeff\x1a"
# A line break or tab inside a cell, or a no-break space copied from a web page.
IRREGULAR_SPACE_PATTERN = re.compile(r"[\t\r\n\u00a0]+")
ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNPACKED_SIZE_BYTES = 10_000_000
MAX_SHEET_COUNT = 50
# Formatting can extend a sheet to a million blank rows.
MAX_SHEET_ROW_NUMBER = 5000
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


def read_workbook(data: bytes) -> list[Table]:
    with ZipFile(io.BytesIO(data)) as archive:
        unpacked_size = sum(member.file_size for member in archive.infolist())
    if unpacked_size > MAX_UNPACKED_SIZE_BYTES:
        detail = f"The unpacked size of {unpacked_size} bytes exceeds {MAX_UNPACKED_SIZE_BYTES}"
        raise ApiError(ErrorCode.ROSTER_TOO_LARGE, detail)

    workbook = openpyxl.load_workbook(io.BytesIO(data), read_only=True, data_only=True)
    with closing(workbook):
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if len(sheets) > MAX_SHEET_COUNT:
            detail = f"The sheet count of {len(sheets)} exceeds {MAX_SHEET_COUNT}"
            raise ApiError(ErrorCode.ROSTER_TOO_LARGE, detail)
        tables = []
        for sheet in sheets:
            raw_rows = (
                [
                    "" if cell.value is None else format_cell(cell.value, cell.number_format)
                    for cell in row
                ]
                for row in sheet.iter_rows(max_row=MAX_SHEET_ROW_NUMBER, max_col=MAX_COLUMN_COUNT)
            )
            tables.append(build_table(sheet.title, raw_rows))
        return tables


def read_file(data: bytes) -> list[Table]:
    if data.startswith(ZIP_SIGNATURE):
        try:
            return read_workbook(data)
        except ApiError:
            raise
        except Exception as error:
            # openpyxl has no common base class for the errors of a damaged workbook.
            detail = f"The file is not a valid XLSX workbook: {type(error).__name__}"
            raise ApiError(ErrorCode.ROSTER_UNREADABLE, detail) from error
    return [read_text(decode_text(data))]
