from uuid import uuid4

import pytest

from kotsu.dates import get_utc_now
from tests.support.api import build_entry, create_record, delete_record
from tests.support.comments import create_comment, share_record
from tests.support.media import create_upload, create_video_record, patch_chunk


@pytest.fixture
async def peer_record(peer):
    return await share_record(peer, entries=[build_entry(text="A note of the peer.")])


@pytest.fixture
async def media_id(club, admin, instructor, learner, peer, peer_record):
    """Give `learner` a row in every table that holds user data. Return the id of their video."""
    video_record, video_id = await create_video_record(learner, visibility="group")
    await create_record(learner, entries=[build_entry(text="<b>Kick</b> high.")])
    await delete_record(learner, await create_record(learner))
    await patch_chunk(learner, await create_upload(learner, bytes(100)), bytes(50))
    await create_comment(peer, video_record, text="From the peer.")
    await create_comment(learner, peer_record, text="From the learner.")

    old_group_id = await club.add_group("Last year")
    await club.join_group(learner, old_group_id)
    condition = {"fatigue": 1, "pain": 2, "motivation": 3}
    quiz_attempt = {"id": str(uuid4()), "answerIndexes": [0] * 10}
    preference = {"kind": "cheer", "isBannerEnabled": False}
    evaluation = {"recordId": video_record["id"], "rating": 3, "advice": "From the instructor."}
    video_moment = {"mediaId": video_id, "videoTimeSec": 1}
    requests = [
        (instructor, "PUT", f"/evaluations/{uuid4()}", evaluation | video_moment),
        (learner, "POST", "/quizzes/bar-pullover/attempts", quiz_attempt),
        (learner, "PUT", "/preparatory-checks/bar-hang", None),
        (learner, "PUT", "/notifications/preferences", preference),
        (admin, "PUT", f"/groups/{old_group_id}/archive", None),
        (learner, "PUT", f"/goals/{uuid4()}", {"skillId": "bar-pullover", "text": "Ten times"}),
        (learner, "PUT", f"/conditions/{get_utc_now().date()}", condition),
    ]
    for account, method, path, body in requests:
        (await account.client.request(method, path, json=body)).raise_for_status()
    return video_id
