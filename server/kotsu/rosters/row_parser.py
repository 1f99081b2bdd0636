"""Reads the fields of one roster row, and validates them."""

import re

from pydantic import TypeAdapter, ValidationError

from kotsu.accounts.schemas import DisplayName, GroupName, LoginId
from kotsu.rosters.layout import Layout, TableRow
from kotsu.rosters.schemas import RosterRow, RowError
from kotsu.rosters.tables import Table
from kotsu.rosters.vocabulary import ROLE_BY_TERM, Column, normalize_term

LOGIN_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(LoginId)
DISPLAY_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(DisplayName)
GROUP_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(GroupName)

# What a spreadsheet makes of a failed formula, a long numeric ID, a class such as "5-1", or a
# character that the encoding of its CSV file lacks.
MONTH_PATTERN = "(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)"
CONVERTED_VALUE_PATTERN = re.compile(
    r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!)"
    r"|\d([.,]\d+)?E\+\d+"
    r"|\d{4}-\d\d-\d\d \d\d:\d\d:\d\d|\d{4}/\d\d?/\d\d?|\d\d?/\d\d?/\d{4}|\d+月\d+日"
    rf"|\d+-{MONTH_PATTERN}|{MONTH_PATTERN}-\d\d"
    r"|[^?\ufffd]*[?\ufffd].*"
)
# A class such as "1", "B", "2組" or "さくら組", which exists in every school year.
CLASS_WITHOUT_YEAR_PATTERN = re.compile(r"\w|\d\d?組?|[^\d年]+組")


def is_valid(adapter: TypeAdapter[str], value: str) -> bool:
    try:
        adapter.validate_python(value)
    except ValidationError:
        return False
    return True


def is_valid_name(name: str) -> bool:
    """Require a letter, so that a row such as `Total, 35` creates no account."""
    return is_valid(DISPLAY_NAME_ADAPTER, name) and any(map(str.isalpha, name))


def read_display_name(layout: Layout, row: TableRow) -> str:
    """Join the parts of the name in the order of their columns.

    Beside only a family or only a given name, the name column can hold the other part.
    """
    name = layout.get_cell(row, Column.NAME)
    columns = {Column.FAMILY_NAME, Column.GIVEN_NAME} & layout.index_by_column.keys()
    words = {word for column in columns for word in layout.get_cell(row, column).split()}
    if name and (len(columns) != 1 or words <= set(name.split())):
        return name
    parts = [
        layout.get_cell(row, column)
        for column in sorted(layout.index_by_column, key=layout.index_by_column.__getitem__)
        if column in (*columns, Column.NAME)
    ]
    return " ".join(filter(None, parts))


def read_group_name(layout: Layout, row: TableRow) -> str:
    """Name class 1 of year 5 "5-1", so that it is not merged with class 1 of year 6."""
    group_name = layout.get_cell(row, Column.GROUP)
    school_year = layout.get_cell(row, Column.SCHOOL_YEAR)
    if school_year and CLASS_WITHOUT_YEAR_PATTERN.fullmatch(group_name):
        return f"{school_year}-{group_name}"
    return group_name


def parse_row(table: Table, layout: Layout, row: TableRow) -> RosterRow:
    login_id = layout.get_cell(row, Column.LOGIN_ID)
    name = read_display_name(layout, row)
    role_text = layout.get_cell(row, Column.ROLE)
    role = ROLE_BY_TERM.get(normalize_term(role_text))
    group_name = read_group_name(layout, row)
    # In delimited text, an unquoted delimiter inside a name shifts the cells after it.
    has_extra_cells = table.sheet_name is None and any(row.cells[len(layout.header.cells) :])
    condition_by_error = {
        RowError.MISSING_LOGIN_ID: not login_id,
        RowError.INVALID_LOGIN_ID: login_id and not is_valid(LOGIN_ID_ADAPTER, login_id),
        RowError.MISSING_NAME: not name,
        RowError.INVALID_NAME: name and not is_valid_name(name),
        RowError.UNKNOWN_ROLE: role_text and role is None,
        RowError.INVALID_GROUP_NAME: group_name and not is_valid(GROUP_NAME_ADAPTER, group_name),
        RowError.EXTRA_CELLS: has_extra_cells,
        RowError.CONVERTED_VALUE: any(
            CONVERTED_VALUE_PATTERN.fullmatch(value) for value in (login_id, name, group_name)
        ),
    }
    return RosterRow(
        sheet_name=table.sheet_name,
        row_number=row.number,
        login_id=login_id,
        display_name=name,
        role=role,
        group_name=group_name or None,
        errors=[error for error, condition in condition_by_error.items() if condition],
    )
