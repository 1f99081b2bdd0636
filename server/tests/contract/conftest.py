import pytest

from kotsu.dates import get_utc_now
from tests.support.api import build_entry, create_record
from tests.support.comments import create_comment
from tests.support.evaluations import create_evaluation
from tests.support.learning import QUESTION_COUNT, create_goal
from tests.support.media import build_media_entry, upload_media


@pytest.fixture
async def known_values(club, learner, peer, admin):
    """Values that pass the server's look-ups, by the camelCase name of a parameter or field."""
    media_id = await upload_media(learner)
    entries = [build_entry(), build_media_entry(media_id)]
    record = await create_record(learner, entries=entries, visibility="group")
    return {
        "answerIndexes": [0] * QUESTION_COUNT,
        "clubCode": club.code,
        "commentId": (await create_comment(learner, record))["id"],
        "entryId": record["entries"][0]["id"],
        "evaluationId": (await create_evaluation(admin, record))["id"],
        "goalId": (await create_goal(learner))["id"],
        "groupId": str(club.group_id),
        "groupIds": [str(club.group_id)],
        "instructorIds": [str(admin.id)],
        "learnerId": str(learner.id),
        "localDate": get_utc_now().date().isoformat(),
        "mediaId": media_id,
        "recordId": record["id"],
        "refreshToken": peer.refresh_token,
        "skillId": record["skillId"],
        "userId": str(peer.id),
        "userIds": [str(peer.id)],
    }
