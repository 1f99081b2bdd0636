"""Requests and response accessors that several test packages use."""

from uuid import uuid4

from kotsu.dates import get_utc_now
from tests.support.clubs import PASSWORD


def get_error(response):
    return response.status_code, response.json()["code"]


async def get_json(account, path, **query):
    response = await account.client.get(path, params=query)
    return response.raise_for_status().json()


async def list_items(account, path, **query):
    return (await get_json(account, path, **query))["items"]


async def get_points(account):
    return (await get_json(account, "/me"))["points"]


async def log_in(client, login_id="hana", password=PASSWORD, club_code="maple"):
    body = {"clubCode": club_code, "loginId": login_id, "password": password}
    return await client.post("/auth/login", json=body)


async def refresh_tokens(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


def build_entry(phase="before", text="Kick high."):
    return {"id": str(uuid4()), "phase": phase, "kind": "text", "text": text}


def build_record(phases=("before",), **overrides):
    """Return a request body, with the record's `id`. By default it earns 10 points."""
    return {
        "id": str(uuid4()),
        "skillId": "bar-pullover",
        "taskType": "mainSkill",
        "practicedAt": get_utc_now().isoformat(),
        "selfRating": None,
        "visibility": "private",
        "entries": [build_entry(phase) for phase in phases],
    } | overrides


async def put_record(account, record, time_zone="UTC", **overrides):
    return await account.client.put(
        f"/records/{record['id']}", json=record | overrides, headers={"Time-Zone": time_zone}
    )


async def create_record(account, time_zone="UTC", **overrides):
    response = await put_record(account, build_record(**overrides), time_zone)
    return response.raise_for_status().json()


async def delete_record(account, record):
    return await account.client.delete(f"/records/{record['id']}")
