from uuid import uuid4

from tests.access.table import expect_access
from tests.support.api import get_json

QUIZ_PATH = "/quizzes/bar-pullover"


@expect_access("GET /quizzes/{skill_id}", default=200)
async def get_quiz(club, owner, actor):
    return await actor.client.get(QUIZ_PATH)


@expect_access("POST /quizzes/{skill_id}/attempts", default=409, owner=201)
async def resend_quiz_attempt(club, owner, actor):
    question_count = len((await get_json(owner, QUIZ_PATH))["questions"])
    body = {"id": str(uuid4()), "answerIndexes": [0] * question_count}
    (await owner.client.post(f"{QUIZ_PATH}/attempts", json=body)).raise_for_status()
    return await actor.client.post(f"{QUIZ_PATH}/attempts", json=body)
