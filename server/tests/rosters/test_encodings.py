import pytest

from tests.support.rosters import encode_csv, parse_ids_and_names

JAPANESE_NAMES = ["佐藤 陽翔", "齋藤結衣", "渡邊　さくら", "花", "ﾀﾅｶ ﾊﾅ"]
WESTERN_NAMES = ["José", "Zoë", "Müller", "Sébastien", "Émile", "François", "O’Brien"]


def round_trip_names(names, encoding):
    rows = [("ID", "Name"), *((f"{number:03}", name) for number, name in enumerate(names))]
    return [name for _, name in parse_ids_and_names(encode_csv(rows).encode(encoding))]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp932", "utf-16"])
@pytest.mark.parametrize("header", ["ログインID,氏名\r\n", "ID,Name\r\n", ""])
def test_japanese_name_and_leading_zeros_survive_every_encoding(encoding, header):
    data = f"{header}001,髙橋 山﨑\r\n".encode(encoding)

    assert parse_ids_and_names(data) == [("001", "髙橋 山﨑")]


@pytest.mark.parametrize("names", [JAPANESE_NAMES, *([name] for name in JAPANESE_NAMES)])
def test_short_cp932_list_is_read(names):
    assert round_trip_names(names, "cp932") == names


@pytest.mark.parametrize(
    "names", [WESTERN_NAMES, ["Zoë Müller", "José García"], *([name] for name in WESTERN_NAMES)]
)
def test_short_cp1252_list_is_read(names):
    assert round_trip_names(names, "cp1252") == names


@pytest.mark.parametrize("ascii_name_count", [34, 499])
@pytest.mark.parametrize(
    ("name", "encoding"), [("Sébastien", "cp1252"), ("O’Brien", "cp1252"), ("田中 花", "cp932")]
)
def test_single_non_ascii_name_in_a_long_list_is_read(name, encoding, ascii_name_count):
    names = ["Emma Clarke"] * ascii_name_count + [name]

    assert round_trip_names(names, encoding) == names


@pytest.mark.parametrize("names", [["Zoë Müller", "Björn Söö"], ["Núñez", "Jérôme"]])
def test_accented_utf_8_is_not_read_as_cp932(names):
    assert round_trip_names(names, "utf-8") == names
