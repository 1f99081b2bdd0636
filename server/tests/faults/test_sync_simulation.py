"""Provides the server and accounts for apps/mobile/src/testing/simulation, and runs it."""

import asyncio
import json
import os

import time_machine

from kotsu.auth.tokens import AccessClaims, decode_token, encode_token
from kotsu.dates import get_utc_now
from kotsu.settings import SERVER_DIRECTORY
from tests.faults.ports import API_URL
from tests.support.clubs import PASSWORD
from tests.support.media import encode_video

ROOT_DIRECTORY = SERVER_DIRECTORY.parent
CONFIG_PATH = ROOT_DIRECTORY / "apps/mobile/src/testing/simulation/jest.config.js"
# With this padding the app sends the file in two chunks.
PADDING_SIZE_BYTES = 300_000


def encode_expired_token(account, settings):
    claims = decode_token(account.access_token, AccessClaims, settings)
    with time_machine.travel(get_utc_now() - 2 * AccessClaims.lifetime):
        return encode_token(claims, settings)


def encode_padded_video():
    free_box = (PADDING_SIZE_BYTES.to_bytes(4) + b"free").ljust(PADDING_SIZE_BYTES, b"\0")
    return encode_video() + free_box


async def test_sync_simulation(api_process, club, learner, peer, settings, tmp_path):
    video_path = tmp_path / "video.mp4"
    video_path.write_bytes(encode_padded_video())
    server = {
        "apiUrl": API_URL,
        "clubCode": club.code,
        "loginIds": [learner.login_id, peer.login_id],
        "password": PASSWORD,
        "expiredToken": encode_expired_token(learner, settings),
        "videoPath": str(video_path),
    }

    process = await asyncio.create_subprocess_exec(
        ROOT_DIRECTORY / "node_modules/.bin/jest",
        f"--config={CONFIG_PATH}",
        cwd=ROOT_DIRECTORY / "apps/mobile",
        env=os.environ | {"SIMULATION_SERVER": json.dumps(server)},
        stderr=asyncio.subprocess.PIPE,
    )
    _, report = await process.communicate()

    assert process.returncode == 0, report.decode()
