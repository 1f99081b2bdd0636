import pytest

from kotsu.rosters.parser import parse_roster
from tests.support.rosters import (
    get_rejection_code,
    parse_ids_and_names,
    parse_row_errors,
)


@pytest.mark.parametrize(
    "text",
    [
        "LOGIN_ID;NAME\ns1;Hana Suzuki",
        "Name\tLogin ID\rHana Suzuki\ts1\r",
        "sep=;\nLogin ID;Name\ns1;Hana Suzuki\n;\n",
        "Class 5A, spring term\n\nLogin ID (required),Name*\n\n s1 ,\u00a0Hana Suzuki\u200b\n",
        'No., ID, Username, Full name\n1, 2041, s1, "Hana Suzuki" \n',
        "ログインＩＤ，氏　名\ns1，Hana Suzuki",
        "ID,First name,Last name\ns1,Hana,Suzuki",
        "ID,Name,Surname\ns1,Hana,Suzuki",
        "ID,Name,Surname\ns1,Hana Suzuki,Suzuki",
        "ID,Name (kana),Name\ns1,すずき はな,Hana Suzuki",
        "ID,Name\ns1,Hana Suzuki\nID,Name",
        "ID,Name\ns1,Hana Suzuki\nid,NAME,",
        "ID,Name\n\u202as1\u202c,Hana Suzuki",
        "s1\tHana Suzuki",
        "```\nID,Name\n---,---\ns1,Hana\u00a0Suzuki\n```",
        'ID,Name\ns1,"Hana\nSuzuki"',
    ],
)
def test_usual_layouts_give_the_same_row(text):
    assert parse_ids_and_names(text) == [("s1", "Hana Suzuki")]
    assert parse_row_errors(text) == [[]]


@pytest.mark.parametrize(
    ("role_text", "expected_role"),
    [("", None), ("Pupil", "learner"), ("COACH", "instructor"), ("先生", "instructor")],
)
def test_role_is_read_from_its_usual_names(role_text, expected_role):
    assert parse_roster(f"ID,Name,Role\ns1,Hana,{role_text}").rows[0].role == expected_role


def test_classes_with_one_number_in_different_years_stay_apart():
    roster = parse_roster("学年,組,ID,氏名\n5,1,s1,花\n6,1,s2,蓮\n6,6B,s3,葵")

    assert [row.group_name for row in roster.rows] == ["5-1", "6-1", "6B"]


@pytest.mark.parametrize(
    ("class_name", "expected_name"),
    [("10", "5-10"), ("10組", "5-10組"), ("さくら組", "5-さくら組"), ("5年1組", "5年1組")],
)
def test_class_name_gains_the_year_unless_it_has_one(class_name, expected_name):
    [row] = parse_roster(f"学年,組,ID,氏名\n5,{class_name},s1,花").rows

    assert row.group_name == expected_name


@pytest.mark.parametrize(
    "text",
    ["ID,名字,名前\ns1,鈴木,花", "ID,姓,名,姓（かな）,名（かな）\ns1,鈴木,花,すずき,はな"],
)
def test_japanese_name_parts_are_joined(text):
    assert parse_ids_and_names(text) == [("s1", "鈴木 花")]


def test_later_header_applies_to_the_rows_below_it():
    assert parse_ids_and_names("ID,Name\ns1,Hana\nName,ID\nRen,s2") == [
        ("s1", "Hana"),
        ("s2", "Ren"),
    ]


@pytest.mark.parametrize("heading", ["House", "Year"])
def test_unused_headings_are_reported(heading):
    assert parse_roster(f"ID,Name,{heading}\ns1,Hana,5").ignored_headings == [heading]


def test_row_number_counts_title_and_blank_rows():
    assert parse_roster("Class 5A\n\nID,Name\n\ns1,Hana").rows[0].row_number == 5


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        (",Hana", "missingLoginId"),
        ("s 1,Hana", "invalidLoginId"),
        ("s1", "missingName"),
        (f"s1,{'a' * 81}", "invalidName"),
        ("Total,35", "invalidName"),
        ("s1,Hana,captain", "unknownRole"),
        (f"s1,Hana,,{'a' * 61}", "invalidGroupName"),
        ("s1,Hana,,5A,5B", "extraCells"),
        ("2.02604E+11,Hana", "convertedValue"),
        ("s1,#N/A", "convertedValue"),
        ("s1,Hana,,5月1日", "convertedValue"),
        ("s1,Hana,,2027/5/1", "convertedValue"),
        ("s1,Hana,,05/01/2027", "convertedValue"),
        ("s1,Hana,,May-01", "convertedValue"),
        ("s1,??田 花", "convertedValue"),
        ("s1,Zo\ufffd", "convertedValue"),
    ],
)
def test_invalid_row_names_its_error(line, expected_error):
    assert parse_row_errors(f"ID,Name,Role,Group\n{line}") == [[expected_error]]


@pytest.mark.parametrize(
    ("source", "expected_code"),
    [
        (b"", "roster_empty"),
        ("ID,Name\n\n", "roster_empty"),
        ("Code,Child\ns1,Hana", "roster_header_missing"),
        ("s1,Hana,5A", "roster_header_missing"),
        ("ID,Name,Name\ns1,Hana,Ren", "roster_duplicate_column"),
        ('ID,Name,Note\ns1,Hana,"unclosed\ns2,Ren,', "roster_invalid_quotes"),
        (b"PK\x03\x04 truncated", "roster_unreadable"),
        (bytes.fromhex("d0cf11e0a1b11ae1") + bytes(range(256)), "roster_unreadable"),
    ],
)
def test_unusable_roster_names_the_cause(source, expected_code):
    assert get_rejection_code(source) == expected_code


def build_roster_text(row_count):
    return "ID,Name\n" + "".join(f"s{index},Hana\n" for index in range(row_count))


def test_500_rows_are_read():
    assert len(parse_roster(build_roster_text(500)).rows) == 500


def test_501_rows_are_refused():
    assert get_rejection_code(build_roster_text(501)) == "roster_too_many_rows"
