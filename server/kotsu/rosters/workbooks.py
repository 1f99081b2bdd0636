"""Reads the visible sheets of an XLSX workbook into tables."""

import io
from collections.abc import Iterator
from contextlib import closing
from xml.etree.ElementTree import Element, fromstring
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange
from openpyxl.worksheet.worksheet import Worksheet

from kotsu.errors import ApiError, ErrorCode
from kotsu.rosters.layout import MAX_COLUMN_COUNT, TableRow
from kotsu.rosters.number_formats import format_cell
from kotsu.rosters.tables import Table, build_table

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNPACKED_SIZE_BYTES = 10_000_000
MAX_SHEET_COUNT = 50
# The last row of the XLSX format.
MAX_SHEET_ROW_NUMBER = 1_048_576


def find_filled_row_numbers(sheet_element: Element) -> set[int]:
    """Formatting can extend a sheet to a million blank rows, which are slow to iterate."""
    row_numbers, row_number = set(), 0
    for row in sheet_element.iterfind("{*}sheetData/{*}row"):
        row_number = int(float(row.get("r", row_number + 1)))
        if row.find("{*}c/{*}v") is not None or row.find("{*}c/{*}is") is not None:
            row_numbers.add(row_number)
    return row_numbers


def iterate_raw_rows(sheet: Worksheet, filled_row_numbers: set[int]) -> Iterator[list[str]]:
    last_row_number = min(max(filled_row_numbers, default=1), MAX_SHEET_ROW_NUMBER)
    # Without `max_row`, openpyxl stops at the size that the file declares.
    rows = sheet.iter_rows(max_row=last_row_number, max_col=MAX_COLUMN_COUNT)
    for row_number, cells in enumerate(rows, start=1):
        if row_number in filled_row_numbers:
            yield [
                "" if cell.value is None else format_cell(cell.value, cell.number_format)
                for cell in cells
            ]
        else:
            yield []


def parse_merged_ranges(sheet_element: Element) -> list[CellRange]:
    """openpyxl's read-only mode omits them, and its other mode allocates every cell of a range."""
    elements = sheet_element.iterfind("{*}mergeCells/{*}mergeCell")
    return [CellRange(element.attrib["ref"]) for element in elements]


def fill_merged_cells(rows: list[TableRow], merged_ranges: list[CellRange]) -> None:
    """Copy the text of each merged range down its first column."""
    last_row_by_origin = {
        (cell_range.min_row, cell_range.min_col - 1): cell_range.max_row
        for cell_range in merged_ranges
    }
    for column_index in range(MAX_COLUMN_COUNT):
        merged_text, last_row_number = "", 0
        for row in rows:
            if row.number <= last_row_number:
                row.cells[column_index] = merged_text
            else:
                merged_text = row.cells[column_index]
                last_row_number = last_row_by_origin.get((row.number, column_index), 0)


def read_sheets(data: bytes) -> list[Table]:
    with ZipFile(io.BytesIO(data)) as archive:
        unpacked_size = sum(member.file_size for member in archive.infolist())
    if unpacked_size > MAX_UNPACKED_SIZE_BYTES:
        detail = f"The unpacked size of {unpacked_size} bytes exceeds {MAX_UNPACKED_SIZE_BYTES}"
        raise ApiError(ErrorCode.ROSTER_TOO_LARGE, detail)

    reader = ExcelReader(io.BytesIO(data), read_only=True, data_only=True)
    reader.read()
    with closing(reader.wb) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if len(sheets) > MAX_SHEET_COUNT:
            detail = f"The sheet count of {len(sheets)} exceeds {MAX_SHEET_COUNT}"
            raise ApiError(ErrorCode.ROSTER_TOO_LARGE, detail)
        paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
        tables = []
        for sheet in sheets:
            sheet_element = fromstring(reader.archive.read(paths_by_title[sheet.title]))
            raw_rows = iterate_raw_rows(sheet, find_filled_row_numbers(sheet_element))
            table = build_table(sheet.title, raw_rows)
            fill_merged_cells(table.rows, parse_merged_ranges(sheet_element))
            tables.append(table)
        return tables


def read_workbook(data: bytes) -> list[Table]:
    try:
        return read_sheets(data)
    except ApiError:
        raise
    except Exception as error:
        # openpyxl has no common base class for the errors of a damaged workbook.
        detail = f"The file is not a valid XLSX workbook: {type(error).__name__}"
        raise ApiError(ErrorCode.ROSTER_UNREADABLE, detail) from error
