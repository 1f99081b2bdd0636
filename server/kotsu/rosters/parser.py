"""Turns a file or pasted text into roster rows, with the errors that need no database."""

import re

from pydantic import TypeAdapter, ValidationError

from kotsu.accounts.schemas import MAX_BATCH_SIZE, DisplayName, GroupName, LoginId
from kotsu.errors import ApiError, ErrorCode
from kotsu.identifiers import normalize_identifier
from kotsu.rosters.layout import Layout, TableRow, find_layout
from kotsu.rosters.schemas import MAX_ROSTER_SIZE_BYTES, Roster, RosterRow, RowError
from kotsu.rosters.tables import Table, read_file, read_text
from kotsu.rosters.vocabulary import ROLE_BY_TERM, Column, normalize_term

LOGIN_ID_ADAPTER: TypeAdapter[str] = TypeAdapter(LoginId)
DISPLAY_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(DisplayName)
GROUP_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(GroupName)

# What a spreadsheet makes of a failed formula, a long numeric ID, or a class such as "5-1".
CONVERTED_VALUE_PATTERN = re.compile(
    r"#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!)"
    r"|\d([.,]\d+)?E\+\d+"
    r"|\d{4}-\d\d-\d\d \d\d:\d\d:\d\d|\d+月\d+日"
    r"|\d+-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)"
)
# A class such as "1", "B" or "2組", which exists in every school year.
CLASS_WITHOUT_YEAR_PATTERN = re.compile(r"\w組?")


def is_valid(adapter: TypeAdapter[str], value: str) -> bool:
    try:
        adapter.validate_python(value)
    except ValidationError:
        return False
    return True


def read_display_name(layout: Layout, row: TableRow) -> str:
    """Without a full name, join the family and given names in the order of their columns."""
    if name := layout.get_cell(row, Column.NAME):
        return name
    columns = {Column.FAMILY_NAME, Column.GIVEN_NAME} & layout.index_by_column.keys()
    sorted_columns = sorted(columns, key=lambda column: layout.index_by_column[column])
    return " ".join(layout.get_cell(row, column) for column in sorted_columns).strip()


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
        RowError.INVALID_NAME: name and not is_valid(DISPLAY_NAME_ADAPTER, name),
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


def mark_duplicates(rows: list[RosterRow]) -> None:
    seen_login_ids = set()
    for row in rows:
        login_id = normalize_identifier(row.login_id)
        if login_id and login_id in seen_login_ids:
            row.errors.append(RowError.DUPLICATE_LOGIN_ID)
        seen_login_ids.add(login_id)


def read_tables(source: bytes | str) -> list[Table]:
    size_bytes = len(source.encode() if isinstance(source, str) else source)
    if size_bytes > MAX_ROSTER_SIZE_BYTES:
        detail = f"The roster's {size_bytes} bytes exceed the limit of {MAX_ROSTER_SIZE_BYTES}"
        raise ApiError(ErrorCode.ROSTER_TOO_LARGE, detail)
    tables = [read_text(source)] if isinstance(source, str) else read_file(source)
    return [table for table in tables if table.rows]


def parse_roster(source: bytes | str) -> Roster:
    """Parse file content or pasted text. Raise `ApiError` if no row can be read from it."""
    tables = read_tables(source)
    layouts = [find_layout(table.rows) for table in tables]
    if tables and not any(layouts):
        raise ApiError(ErrorCode.ROSTER_HEADER_MISSING, "No row has headings for login ID and name")

    roster = Roster()
    for table, layout in zip(tables, layouts, strict=True):
        if layout is None:
            roster.ignored_sheet_names.append(str(table.sheet_name))
            continue
        roster.ignored_headings += [
            heading
            for heading in layout.list_ignored_headings()
            if heading not in roster.ignored_headings
        ]
        roster.rows += [
            parse_row(table, layout, row)
            for row in table.rows
            if row.number > layout.header.number and row.cells != layout.header.cells
        ]

    if not roster.rows:
        raise ApiError(ErrorCode.ROSTER_EMPTY, "The roster has no data rows")
    if len(roster.rows) > MAX_BATCH_SIZE:
        detail = f"The roster's {len(roster.rows)} rows exceed the limit of {MAX_BATCH_SIZE}"
        raise ApiError(ErrorCode.ROSTER_TOO_MANY_ROWS, detail)
    mark_duplicates(roster.rows)
    return roster
