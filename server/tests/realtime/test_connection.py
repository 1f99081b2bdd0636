import logging
from datetime import timedelta

import pytest

from kotsu.auth.service import revoke_user_devices
from kotsu.auth.tokens import AccessClaims
from kotsu.transactions import open_unit_of_work
from tests.support.api import get_error, log_in, refresh_tokens
from tests.support.clubs import PASSWORD
from tests.support.sockets import exchange_heartbeat, wait_for_close_code


@pytest.mark.parametrize("token", ["", "not-a-token"])
async def test_invalid_token_closes_the_socket(open_socket, token):
    assert await wait_for_close_code(await open_socket(token)) == 4401


async def test_disabled_account_cannot_connect(club, learner, open_socket):
    await club.disable_account(learner)

    assert await wait_for_close_code(await open_socket(learner.access_token)) == 4403


@pytest.mark.parametrize("options", [{"has_consent": False}, {"must_change_password": True}])
async def test_account_with_an_unfinished_sign_in_cannot_connect(club, open_socket, options):
    account = await club.add_account("aoi", **options)

    assert await wait_for_close_code(await open_socket(account.access_token)) == 4403


async def test_socket_closes_when_its_token_expires(club, connect_account, monkeypatch):
    monkeypatch.setattr(AccessClaims, "lifetime", timedelta(seconds=4))

    socket = await connect_account(await club.add_account("aoi"))

    assert await wait_for_close_code(socket) == 4401


async def test_sign_out_closes_the_socket(learner, connect_account):
    socket = await connect_account(learner)

    await learner.client.post("/auth/logout", json={"refreshToken": learner.refresh_token})

    assert await wait_for_close_code(socket) == 4401


async def test_revoking_a_user_closes_the_socket(resources, learner, connect_account):
    socket = await connect_account(learner)

    async with open_unit_of_work(resources) as session:
        await revoke_user_devices(session, learner.id)

    assert await wait_for_close_code(socket) == 4401


async def test_superseded_refresh_token_closes_the_socket(learner, connect_account):
    socket = await connect_account(learner)
    tokens = (await refresh_tokens(learner.client, learner.refresh_token)).json()
    await refresh_tokens(learner.client, tokens["refreshToken"])

    await refresh_tokens(learner.client, learner.refresh_token)

    assert await wait_for_close_code(socket) == 4401


async def test_password_change_closes_only_other_devices(learner, connect_account, open_socket):
    own_socket = await connect_account(learner)
    other_socket = await open_socket((await log_in(learner.client)).json()["accessToken"])
    await exchange_heartbeat(other_socket)

    body = {"currentPassword": PASSWORD, "newPassword": "another-password"}
    await learner.client.post("/auth/change-password", json=body)

    assert await wait_for_close_code(other_socket) == 4401
    assert await exchange_heartbeat(own_socket) == "pong"


async def test_socket_holds_no_database_connection(engine, learner, connect_account):
    await connect_account(learner)

    assert engine.pool.checkedout() == 0


async def test_token_is_redacted_in_the_log(learner, connect_account, caplog):
    with caplog.at_level(logging.INFO, "uvicorn.error"):
        await connect_account(learner)

    assert "/ws?token=[redacted]" in caplog.text
    assert learner.access_token not in caplog.text


async def test_request_without_an_upgrade_is_rejected(anonymous_client):
    assert get_error(await anonymous_client.get("/ws")) == (400, "bad_request")
