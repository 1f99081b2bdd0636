"""Writes tables as an .xlsx file."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font, NamedStyle, PatternFill
from openpyxl.styles.fonts import DEFAULT_FONT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

CellValue = str | float | date | None

NON_XML_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
NUMBER_FORMAT_BY_STYLE_NAME = {"Text": "@", "Date": "yyyy-mm-dd", "Number": "General"}


@dataclass(frozen=True)
class Column:
    title: str
    width: int = 14


@dataclass(frozen=True)
class Sheet:
    title: str
    columns: list[Column]
    rows: Sequence[Sequence[CellValue]]


def add_named_styles(workbook: Workbook) -> None:
    alignment = Alignment(vertical="top", wrap_text=True)
    for name, number_format in NUMBER_FORMAT_BY_STYLE_NAME.items():
        workbook.add_named_style(
            NamedStyle(name, DEFAULT_FONT, alignment=alignment, number_format=number_format)
        )
    header_font = Font(name=DEFAULT_FONT.name, size=DEFAULT_FONT.size, bold=True)
    header_fill = PatternFill("solid", fgColor="F4F2ED")
    workbook.add_named_style(NamedStyle("Header", header_font, header_fill, alignment=alignment))


def build_cell(worksheet: Worksheet, value: CellValue) -> Cell:
    cell = WriteOnlyCell(worksheet)
    if isinstance(value, str):
        cell.value = NON_XML_CHARACTER_PATTERN.sub(" ", value)
        # openpyxl infers a formula from a leading "=", and an error from text such as "#N/A".
        cell.data_type = "s"
        cell.style = "Text"
    else:
        cell.value = value
        cell.style = "Date" if isinstance(value, date) else "Number"
    return cell


def add_sheet(workbook: Workbook, sheet: Sheet) -> None:
    worksheet = workbook.create_sheet(sheet.title)
    worksheet.freeze_panes = "C2"
    worksheet.auto_filter.ref = f"A1:{get_column_letter(len(sheet.columns))}{len(sheet.rows) + 1}"
    for number, column in enumerate(sheet.columns, start=1):
        worksheet.column_dimensions[get_column_letter(number)].width = column.width

    header_cells = [build_cell(worksheet, column.title) for column in sheet.columns]
    for cell in header_cells:
        cell.style = "Header"
    worksheet.append(header_cells)
    for row in sheet.rows:
        worksheet.append([build_cell(worksheet, value) for value in row])


def encode_workbook(sheets: list[Sheet]) -> bytes:
    workbook = Workbook(write_only=True)
    add_named_styles(workbook)
    for sheet in sheets:
        add_sheet(workbook, sheet)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
