"""Requests for quizzes, goals and condition logs."""

from uuid import uuid4

QUESTION_COUNT = 10


async def post_attempt(account, score, skill_id="bar-pullover", time_zone="UTC", **overrides):
    """In the test curriculum, the first option of every question is correct."""
    body = {"id": str(uuid4()), "answerIndexes": [0] * score + [1] * (QUESTION_COUNT - score)}
    return await account.client.post(
        f"/quizzes/{skill_id}/attempts", json=body | overrides, headers={"Time-Zone": time_zone}
    )


async def create_attempt(account, score, **options):
    return (await post_attempt(account, score, **options)).raise_for_status().json()


async def put_goal(account, goal_id=None, **overrides):
    body = {"skillId": "bar-pullover", "text": "Three in a row"} | overrides
    return await account.client.put(f"/goals/{goal_id or uuid4()}", json=body)


async def create_goal(account, **overrides):
    return (await put_goal(account, **overrides)).raise_for_status().json()


async def set_goal_state(account, goal, state):
    return await account.client.patch(f"/goals/{goal['id']}", json={"state": state})


async def put_condition_log(account, date="2026-03-02", time_zone="UTC", **overrides):
    body = {"fatigue": 2, "pain": 1, "motivation": 5} | overrides
    return await account.client.put(
        f"/conditions/{date}", json=body, headers={"Time-Zone": time_zone}
    )
