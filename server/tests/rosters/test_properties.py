from hypothesis import given, settings
from hypothesis import strategies as st

from kotsu.errors import ApiError
from kotsu.rosters.parser import parse_roster
from tests.support.rosters import build_workbook, encode_csv, encode_workbook, parse_ids_and_names

login_ids = st.text("abs0123456789", min_size=1, max_size=12)
names = st.text("Hané髙﨑はな ,;|\"'、", min_size=1, max_size=20).map(str.strip).filter(bool)
rosters = st.dictionaries(login_ids, names, min_size=1, max_size=8)
headers = st.sampled_from([("Login ID", "Name"), ("USERNAME", "full_name"), ("ログインID", "氏名")])
title_rows = st.lists(st.sampled_from([[], ["5年1組 名簿"], ["Spring, 2027"]]), max_size=3)


@st.composite
def draw_table(draw, names_by_login_id):
    column_step = draw(st.sampled_from([1, -1]))
    blank_rows = draw(st.sampled_from([[], [[]], [["", ""]]]))
    table = draw(title_rows)
    for row in [draw(headers), *names_by_login_id.items()]:
        table += [list(row[::column_step]), *blank_rows]
    return table


@settings(max_examples=200)
@given(rosters, st.sampled_from(",;\t|"), st.sampled_from(["\n", "\r\n", "\r"]), st.data())
def test_any_text_layout_gives_the_same_rows(names_by_login_id, delimiter, line_end, data):
    table = data.draw(draw_table(names_by_login_id))

    text = encode_csv(table, delimiter=delimiter, lineterminator=line_end)

    assert parse_ids_and_names(text) == list(names_by_login_id.items())


@given(rosters, st.data())
def test_any_workbook_layout_gives_the_same_rows(names_by_login_id, data):
    workbook = build_workbook(Roster=data.draw(draw_table(names_by_login_id)))

    assert parse_ids_and_names(encode_workbook(workbook)) == list(names_by_login_id.items())


@settings(max_examples=200)
@given(st.sampled_from([b"", b"ID,Name\n", b"PK\x03\x04"]), st.binary())
def test_any_bytes_give_rows_or_a_roster_error(prefix, content):
    try:
        assert parse_roster(prefix + content).rows
    except ApiError as error:
        assert error.code.startswith("roster_")
