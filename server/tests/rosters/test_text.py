import pytest

from kotsu.rosters.parser import parse_roster
from tests.support.rosters import (
    encode_csv,
    get_rejection_code,
    parse_ids_and_names,
    parse_row_errors,
)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp932", "utf-16"])
@pytest.mark.parametrize("header", ["ログインID,氏名\r\n", "ID,Name\r\n", ""])
def test_japanese_name_and_leading_zeros_survive_every_encoding(encoding, header):
    names = ["髙橋 山﨑", "佐藤 陽翔", "鈴木 花", "田中 蓮", "渡邊 さくら", "伊藤 結衣"]
    class_list = [(f"00{number}", name) for number, name in enumerate(names, start=1)]

    data = (header + encode_csv(class_list)).encode(encoding)

    assert parse_ids_and_names(data) == class_list


def test_accented_utf_8_is_not_read_as_cp932():
    data = "ID,Name\n1,Zoë Müller\n2,Björn Söö".encode()

    assert parse_ids_and_names(data)[0] == ("1", "Zoë Müller")


def test_western_windows_encoding_is_read():
    data = "Login ID,Name\r\ns1,Zoë Müller\r\ns2,José García\r\n".encode("cp1252")

    assert parse_ids_and_names(data) == [("s1", "Zoë Müller"), ("s2", "José García")]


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
        "ID,Name\ns1,Hana Suzuki\nID,Name",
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


def test_unused_headings_are_reported():
    assert parse_roster("ID,Name,House\ns1,Hana,Red").ignored_headings == ["House"]


def test_row_number_counts_title_and_blank_rows():
    assert parse_roster("Class 5A\n\nID,Name\n\ns1,Hana").rows[0].row_number == 5


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        (",Hana", "missingLoginId"),
        ("s 1,Hana", "invalidLoginId"),
        ("s1", "missingName"),
        (f"s1,{'a' * 81}", "invalidName"),
        ("s1,Hana,captain", "unknownRole"),
        (f"s1,Hana,,{'a' * 61}", "invalidGroupName"),
        ("s1,Hana,,5A,5B", "extraCells"),
        ("2.02604E+11,Hana", "convertedValue"),
        ("s1,#N/A", "convertedValue"),
        ("s1,Hana,,5月1日", "convertedValue"),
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


def test_row_limit_is_500():
    text = "ID,Name\n" + "".join(f"s{index},Hana\n" for index in range(500))

    assert len(parse_roster(text).rows) == 500
    assert get_rejection_code(text + "s500,Ren") == "roster_too_many_rows"
