import pytest

from tests.support.api import create_record, get_json
from tests.support.evaluations import create_evaluation, mark_achieved


@pytest.fixture
def get_page(club, instructor):
    return lambda **query: get_json(instructor, f"/groups/{club.group_id}/review-queue", **query)


async def create_record_on(learner, day):
    return await create_record(learner, practicedAt=f"2026-03-{day:02}T10:00:00Z")


def list_days(page):
    return [int(item["record"]["localDate"][-2:]) for item in page["items"]]


async def test_queue_has_unevaluated_records_newest_first(learner, peer, instructor, get_page):
    await create_record_on(learner, 1)
    await create_evaluation(instructor, await create_record_on(learner, 2))
    await create_record_on(peer, 3)

    assert list_days(await get_page()) == [3, 1]


async def test_queue_omits_another_group_of_the_instructor(club, instructor, get_page):
    other_group_id = await club.add_group("Class B")
    await club.join_group(instructor, other_group_id)
    await create_record(await club.add_account("mei", group_ids=[other_group_id]))

    assert list_days(await get_page()) == []


async def test_from_date_is_inclusive(learner, get_page):
    for day in [1, 2, 3]:
        await create_record_on(learner, day)

    assert list_days(await get_page(fromDate="2026-03-02")) == [3, 2]


async def test_latest_only_has_one_record_per_learner(learner, peer, get_page):
    for account, day in [(learner, 1), (peer, 2), (peer, 3), (learner, 4)]:
        await create_record_on(account, day)

    assert list_days(await get_page(isLatestOnly=True)) == [4, 3]


async def test_latest_only_omits_a_learner_after_an_evaluation(learner, instructor, get_page):
    await create_record_on(learner, 1)
    await create_evaluation(instructor, await create_record_on(learner, 2))

    assert list_days(await get_page(isLatestOnly=True)) == []


async def test_total_count_covers_all_pages(learner, get_page):
    for day in [1, 2, 3]:
        await create_record_on(learner, day)

    assert (await get_page(limit=1))["totalCount"] == 3


async def test_evaluating_a_page_skips_nothing_on_the_next(learner, instructor, get_page):
    for day in [1, 2, 3]:
        await create_record_on(learner, day)
    page = await get_page(limit=1)

    await create_evaluation(instructor, page["items"][0]["record"])

    assert list_days(await get_page(cursor=page["nextCursor"])) == [2, 1]


async def test_item_states_whether_its_skill_is_achieved(learner, peer, instructor, get_page):
    await create_record_on(learner, 2)
    await create_record_on(peer, 1)
    await mark_achieved(instructor, [learner])

    assert [item["isSkillAchieved"] for item in (await get_page())["items"]] == [True, False]
