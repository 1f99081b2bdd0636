"""A smoke test of the process that `npm run dev:mock` starts."""

import os
import socket
import subprocess
import sys
from contextlib import asynccontextmanager
from types import SimpleNamespace

import httpx
import pytest

from dev.server.demo.members import ACCOUNTS_BY_KEY, CLUB_CODE
from kotsu.dates import get_utc_now
from kotsu.settings import SERVER_DIRECTORY
from tests.support.admin import get_passwords, post_roster
from tests.support.api import create_record, delete_record, get_error, list_items, log_in
from tests.support.evaluations import put_evaluation
from tests.support.media import create_video_record, post_media

STARTUP_TIMEOUT_SEC = 300


@pytest.fixture(scope="module")
def server_url():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        descriptor = listener.fileno()
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "dev.server.mock.main:app", "--fd", str(descriptor)],
            cwd=SERVER_DIRECTORY.parent,
            env=os.environ | {"PYTHONPATH": "server"},
            pass_fds=[descriptor],
        )
    with process:
        yield url
        process.terminate()


async def set_faults(account, **faults):
    (await account.client.put("/mock/switches", json=faults)).raise_for_status()


@asynccontextmanager
async def open_account(server_url, key):
    async with httpx.AsyncClient(
        base_url=server_url, timeout=STARTUP_TIMEOUT_SEC, trust_env=False
    ) as client:
        credentials = ACCOUNTS_BY_KEY[key]
        response = await log_in(client, credentials["loginId"], credentials["password"], CLUB_CODE)
        client.headers["Authorization"] = f"Bearer {response.json()['accessToken']}"
        profile = (await client.get("/me")).json()
        yield SimpleNamespace(client=client, id=profile["id"], group_id=profile["groupIds"][0])


@pytest.fixture
async def learner(server_url):
    async with open_account(server_url, "learner") as account:
        yield account
        await set_faults(account)


@pytest.fixture
async def instructor(server_url):
    async with open_account(server_url, "instructor") as account:
        yield account


@pytest.fixture
async def admin(server_url):
    async with open_account(server_url, "admin") as account:
        yield account


async def test_demo_records_have_utc_times(learner):
    [record] = await list_items(learner, "/records", limit=1)

    assert record["practicedAt"].endswith("Z")


@pytest.mark.parametrize("path", ["/me", "/home", "/skills", "/goals", "/notifications"])
async def test_read_route_works_on_sqlite(learner, path):
    assert (await learner.client.get(path)).status_code == 200


@pytest.mark.parametrize(
    "route",
    ["feed", "dashboard", "progress", "review-queue", "report?fromDate={today}&toDate={today}"],
)
async def test_group_route_works_on_sqlite(instructor, route):
    path = f"/groups/{instructor.group_id}/{route.format(today=get_utc_now().date())}"

    assert (await instructor.client.get(path)).status_code == 200


async def test_evaluation_works_on_sqlite(learner, instructor):
    record = await create_record(learner)

    assert (await put_evaluation(instructor, record, shouldMarkAchieved=True)).status_code == 201


async def test_roster_import_works_on_sqlite(admin):
    response = await post_roster(admin, "import", "ID,Name,Class\n001,Aoi,Class 6A")

    assert len(get_passwords(response)) == 1


async def test_saved_video_is_served(learner):
    _, media_id = await create_video_record(learner)

    assert (await learner.client.get(f"/media/{media_id}")).status_code == 200


async def test_video_of_a_deleted_record_is_not_found(learner):
    record, media_id = await create_video_record(learner)

    await delete_record(learner, record)

    assert (await learner.client.get(f"/media/{media_id}")).status_code == 404


@pytest.mark.parametrize(
    "expected_error", [(401, "invalid_token"), (403, "account_disabled"), (413, "media_too_long")]
)
async def test_status_fault_refuses_requests(learner, expected_error):
    await set_faults(learner, status=expected_error[0])

    assert get_error(await post_media(learner)) == expected_error


async def test_path_prefix_limits_a_fault(learner):
    await set_faults(learner, status=413, pathPrefix="/media")

    assert (await learner.client.get("/me")).status_code == 200


async def test_offline_fault_drops_the_connection(learner):
    await set_faults(learner, offline=True)

    with pytest.raises(httpx.RemoteProtocolError):
        await learner.client.get("/health")


async def test_delay_fault_causes_a_timeout(learner):
    await set_faults(learner, delayMs=3000)

    with pytest.raises(httpx.ReadTimeout):
        await learner.client.get("/health", timeout=0.2)
