"""Requests that an instructor sends."""

from uuid import uuid4


def build_evaluation(record, **overrides):
    body = {"id": str(uuid4()), "recordId": record["id"], "rating": 3, "advice": "Chin in."}
    return body | overrides


async def put_evaluation(account, record, **overrides):
    body = build_evaluation(record, **overrides)
    return await account.client.put(f"/evaluations/{body['id']}", json=body)


async def create_evaluation(account, record, **overrides):
    return (await put_evaluation(account, record, **overrides)).raise_for_status().json()


async def post_achievements(account, learners, skill_id="bar-pullover"):
    achievements = [{"learnerId": str(learner.id), "skillId": skill_id} for learner in learners]
    return await account.client.post("/achievements", json={"achievements": achievements})


async def mark_achieved(account, learners, skill_id="bar-pullover"):
    (await post_achievements(account, learners, skill_id)).raise_for_status()
