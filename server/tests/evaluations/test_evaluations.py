import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import delete

from kotsu.users.models import User
from tests.support.api import (
    build_entry,
    create_record,
    delete_record,
    get_error,
    get_json,
    list_items,
    put_record,
)
from tests.support.comments import share_record
from tests.support.evaluations import create_evaluation, put_evaluation
from tests.support.media import create_video_record


@pytest.fixture
async def record(learner):
    return await create_record(learner)


async def list_advice(account, **query):
    return [item["advice"] for item in await list_items(account, "/evaluations", **query)]


async def test_learner_sees_an_evaluation_with_its_author(learner, instructor, record):
    await create_evaluation(instructor, record, rating=4, advice=" Chin in. ")

    [item] = await list_items(learner, "/evaluations", recordId=record["id"])

    assert (item["instructorName"], item["rating"], item["advice"]) == ("Mori", 4, "Chin in.")


async def test_received_evaluations_are_listed_newest_first(learner, instructor, record):
    await create_evaluation(instructor, await create_record(learner), advice="First")
    await create_evaluation(instructor, record, advice="Second")

    assert await list_advice(learner) == ["Second", "First"]


async def test_peer_cannot_list_the_evaluations_of_a_shared_record(learner, peer):
    record = await share_record(learner)

    response = await peer.client.get("/evaluations", params={"recordId": record["id"]})

    assert get_error(response) == (404, "not_found")


async def test_only_the_peer_is_not_told_that_a_record_is_evaluated(learner, peer, instructor):
    record = await share_record(learner)
    await create_evaluation(instructor, record)

    copies = [
        await get_json(account, f"/records/{record['id']}")
        for account in (learner, instructor, peer)
    ]

    assert [copy["isEvaluated"] for copy in copies] == [True, True, False]


async def test_learner_is_notified_with_the_advice(learner, instructor, record):
    await create_evaluation(instructor, record)

    [item] = await list_items(learner, "/notifications")

    assert (item["kind"], item["recordId"], item["text"]) == (
        "evaluation",
        record["id"],
        "Chin in.",
    )


async def test_concurrent_resends_create_one_notification(learner, instructor, record):
    evaluation_id = str(uuid4())

    await asyncio.gather(
        *(create_evaluation(instructor, record, id=evaluation_id) for _ in range(3))
    )

    assert (await get_json(learner, "/notifications"))["unreadCount"] == 1


async def test_author_corrects_an_evaluation(learner, instructor, record):
    evaluation = await create_evaluation(instructor, record)

    await create_evaluation(instructor, record, id=evaluation["id"], advice="Elbows bent.")

    assert await list_advice(learner) == ["Elbows bent."]


async def test_second_instructor_cannot_correct_an_evaluation(club, instructor, record):
    evaluation = await create_evaluation(instructor, record)
    second_instructor = await club.add_account("sato", role="instructor")

    response = await put_evaluation(second_instructor, record, id=evaluation["id"])

    assert get_error(response) == (403, "forbidden")


async def test_id_of_an_evaluation_of_another_record_is_rejected(learner, instructor, record):
    evaluation = await create_evaluation(instructor, await create_record(learner))

    response = await put_evaluation(instructor, record, id=evaluation["id"])

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    "overrides",
    [{"rating": 0}, {"rating": 6}, {"advice": " "}, {"advice": "a" * 1001}, {"videoTimeSec": 1}],
)
async def test_invalid_evaluation_is_rejected(instructor, record, overrides):
    response = await put_evaluation(instructor, record, **overrides)

    assert get_error(response) == (422, "validation_failed")


async def test_skill_is_marked_achieved_in_the_same_request(learner, instructor, record):
    await create_evaluation(instructor, record, shouldMarkAchieved=True)

    [progress] = await list_items(learner, "/progress")

    assert progress["state"] == "achieved"


async def test_deleting_the_record_removes_its_evaluations(learner, instructor, record):
    await create_evaluation(instructor, record)

    await delete_record(learner, record)

    assert await list_advice(learner) == []


async def test_advice_outlives_the_account_of_its_author(club, learner, instructor, record):
    await create_evaluation(instructor, record)
    await club.execute_statement(delete(User).filter_by(id=instructor.id))

    [item] = await list_items(learner, "/evaluations")

    assert (item["instructorName"], item["advice"]) == (None, "Chin in.")


async def test_advice_points_at_a_video_moment(learner, instructor):
    record, media_id = await create_video_record(learner)

    evaluation = await create_evaluation(instructor, record, mediaId=media_id, videoTimeSec=1.25)

    assert (evaluation["mediaId"], evaluation["videoTimeSec"]) == (media_id, 1.25)


async def test_moment_past_the_end_of_the_video_is_rejected(learner, instructor):
    record, media_id = await create_video_record(learner)

    response = await put_evaluation(instructor, record, mediaId=media_id, videoTimeSec=10)

    assert get_error(response) == (422, "validation_failed")


async def test_moment_in_a_video_of_another_record_is_rejected(peer, instructor, record):
    _, media_id = await create_video_record(peer)

    response = await put_evaluation(instructor, record, mediaId=media_id, videoTimeSec=1)

    assert get_error(response) == (422, "validation_failed")


async def test_removing_the_video_keeps_the_advice(learner, instructor):
    record, media_id = await create_video_record(learner)
    await create_evaluation(instructor, record, mediaId=media_id, videoTimeSec=1)
    removed_ids = [record["entries"][0]["id"]]

    await put_record(learner, record, entries=[build_entry()], removedEntryIds=removed_ids)

    [item] = await list_items(learner, "/evaluations")
    assert (item["advice"], item["mediaId"]) == ("Chin in.", None)
