"""Turns a file or pasted text into roster rows, with the errors that need no database."""

from kotsu.accounts.schemas import MAX_BATCH_SIZE
from kotsu.errors import ApiError, ErrorCode
from kotsu.identifiers import normalize_identifier
from kotsu.rosters.decoding import decode_text
from kotsu.rosters.layout import (
    HEADERLESS_LAYOUT,
    Layout,
    find_layout,
    is_header_note,
    parse_header,
)
from kotsu.rosters.row_parser import parse_row
from kotsu.rosters.schemas import MAX_ROSTER_SIZE_BYTES, Roster, RosterRow, RowError
from kotsu.rosters.tables import Table, read_text
from kotsu.rosters.workbooks import ZIP_SIGNATURE, read_workbook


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
    if isinstance(source, str):
        tables = [read_text(source)]
    elif source.startswith(ZIP_SIGNATURE):
        tables = read_workbook(source)
    else:
        tables = [read_text(decode_text(source))]
    return [table for table in tables if table.rows]


def find_layouts(tables: list[Table]) -> list[Layout | None]:
    """Beside a sheet with a header, a sheet without one holds other data, such as notes."""
    layouts = [find_layout(table.rows) for table in tables]
    if tables and not any(layouts):
        raise ApiError(ErrorCode.ROSTER_HEADER_MISSING, "No row has headings for login ID and name")
    header_layouts = [None if layout is HEADERLESS_LAYOUT else layout for layout in layouts]
    return header_layouts if any(header_layouts) else layouts


def add_ignored_headings(roster: Roster, headings: list[str]) -> None:
    roster.ignored_headings = list(dict.fromkeys([*roster.ignored_headings, *headings]))


def append_table(roster: Roster, table: Table, first_layout: Layout) -> None:
    """Each header applies to the rows below it, so several lists can follow one another."""
    layout = first_layout
    for row in table.rows:
        if is_header_note(layout, row):
            notes = [cell for cell in row.cells if cell and cell not in layout.header.cells]
            add_ignored_headings(roster, notes)
        elif next_layout := parse_header(row):
            layout = next_layout
            add_ignored_headings(roster, layout.list_ignored_headings())
        elif row.number > first_layout.header.number:
            roster.rows.append(parse_row(table, layout, row))


def parse_roster(source: bytes | str) -> Roster:
    """Parse file content or pasted text. Raise `ApiError` if no row can be read from it."""
    tables = read_tables(source)
    roster = Roster()
    for table, layout in zip(tables, find_layouts(tables), strict=True):
        if layout is None:
            roster.ignored_sheet_names.append(str(table.sheet_name))
        else:
            append_table(roster, table, layout)

    if not roster.rows:
        raise ApiError(ErrorCode.ROSTER_EMPTY, "The roster has no data rows")
    if len(roster.rows) > MAX_BATCH_SIZE:
        detail = f"The roster's {len(roster.rows)} rows exceed the limit of {MAX_BATCH_SIZE}"
        raise ApiError(ErrorCode.ROSTER_TOO_MANY_ROWS, detail)
    mark_duplicates(roster.rows)
    return roster
