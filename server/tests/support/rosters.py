import csv
import io

import openpyxl
import pytest

from kotsu.errors import ApiError
from kotsu.rosters.parser import parse_roster


def encode_csv(rows, **dialect):
    buffer = io.StringIO()
    csv.writer(buffer, **dialect).writerows(rows)
    return buffer.getvalue()


def build_workbook(**rows_by_sheet_name):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    return workbook


def encode_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def parse_ids_and_names(source):
    return [(row.login_id, row.display_name) for row in parse_roster(source).rows]


def parse_row_errors(source):
    return [row.errors for row in parse_roster(source).rows]


def get_rejection_code(source):
    with pytest.raises(ApiError) as rejection:
        parse_roster(source)
    return rejection.value.code
