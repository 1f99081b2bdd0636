from datetime import timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from kotsu.dates import get_utc_now
from tests.support.api import build_entry, create_record, get_error
from tests.support.evaluations import create_evaluation, mark_achieved
from tests.support.learning import create_attempt
from tests.support.media import create_video_record

MARCH = {"fromDate": "2025-03-01", "toDate": "2025-03-31"}


@pytest.fixture
def request_report(club, instructor):
    today = get_utc_now().date()
    default_query = {"fromDate": today, "toDate": today + timedelta(days=1)}
    path = f"/groups/{club.group_id}/report"
    return lambda **query: instructor.client.get(path, params=default_query | query)


def load_sheet(response, title):
    return load_workbook(BytesIO(response.raise_for_status().content))[title]


def list_rows(response, title):
    header, *rows = load_sheet(response, title).values
    return [dict(zip(header, row, strict=True)) for row in rows]


async def test_summary_has_the_totals_of_each_learner(learner, peer, instructor, request_report):
    await create_record(peer, selfRating=1)
    await create_record(learner, selfRating=2)
    record = await create_record(learner, selfRating=5)
    await create_evaluation(instructor, record, rating=4, shouldMarkAchieved=True)
    await create_attempt(learner, score=8)

    assert list_rows(await request_report(), "Summary")[0] == {
        "Login ID": "hana",
        "Name": "Hana",
        "Records": 2,
        "Days with a record": 1,
        "Average self-rating": 3.5,
        "Records evaluated": 1,
        "Average coach rating": 4,
        "Skills achieved": 1,
        "Goals done": 0,
        "Quizzes taken": 1,
        "Average quiz score (%)": 80,
        "Points earned": 25,
    }


async def test_skill_grid_has_each_started_skill(learner, peer, instructor, request_report):
    await create_record(learner)
    await mark_achieved(instructor, [peer], "mat-roll")

    assert list(load_sheet(await request_report(), "Skills").values) == [
        ("Login ID", "Name", "Mat: Forward roll", "Bar: Pullover"),
        ("hana", "Hana", None, "Practising"),
        ("ren", "Ren", "Achieved", None),
    ]


async def test_skill_grid_omits_a_later_achievement(learner, instructor, request_report):
    await create_record(learner, practicedAt="2025-03-10T10:00:00Z")
    await mark_achieved(instructor, [learner])

    [row] = list_rows(await request_report(**MARCH), "Skills")

    assert row["Bar: Pullover"] == "Practising"


async def test_reflection_is_listed_with_its_advice(learner, instructor, request_report):
    record = await create_record(learner, entries=[build_entry("after", "腰がついた 🤸")])
    await create_evaluation(instructor, record)

    [row] = list_rows(await request_report(), "Reflections")

    assert (row["After"], row["Advice"]) == ("腰がついた 🤸", "Mori: Chin in.")


async def test_clip_is_listed_with_its_duration(learner, request_report):
    await create_video_record(learner)

    assert list_rows(await request_report(), "Reflections")[0]["Attempt"] == "[video, 2 s]"


async def test_date_range_is_inclusive(learner, request_report):
    for day in ["02-28", "03-01", "03-31", "04-01"]:
        await create_record(learner, practicedAt=f"2025-{day}T10:00:00Z")

    rows = list_rows(await request_report(**MARCH), "Reflections")

    assert [f"{row['Date']:%m-%d}" for row in rows] == ["03-01", "03-31"]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "#N/A"])
async def test_learner_text_is_never_a_formula(learner, request_report, text):
    await create_record(learner, entries=[build_entry("before", text)])

    cell = load_sheet(await request_report(), "Reflections")["E2"]

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


async def test_characters_that_xml_forbids_become_spaces(learner, request_report):
    await create_record(learner, entries=[build_entry("before", "a\x0bb\uffffc")])

    assert list_rows(await request_report(), "Reflections")[0]["Before"] == "a b c"


async def test_login_id_keeps_its_leading_zeros(club, request_report):
    await club.add_account("001")

    assert list_rows(await request_report(), "Summary")[0]["Login ID"] == "001"


@pytest.mark.parametrize(
    ("from_date", "to_date"),
    [("2025-03-02", "2025-03-01"), ("2025-01-01", "2026-01-02"), ("0001-01-01", "0001-01-02")],
)
async def test_invalid_range_is_rejected(request_report, from_date, to_date):
    response = await request_report(fromDate=from_date, toDate=to_date)

    assert get_error(response) == (422, "validation_failed")
