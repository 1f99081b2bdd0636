from datetime import timedelta

from kotsu.dates import get_utc_now
from tests.support.api import get_error, log_in, refresh_tokens


async def rotate_token(client, refresh_token):
    response = await refresh_tokens(client, refresh_token)
    return response.raise_for_status().json()["refreshToken"]


async def test_request_without_a_token_is_rejected(anonymous_client):
    assert get_error(await anonymous_client.get("/me")) == (401, "invalid_token")


async def test_access_token_expires_after_15_minutes(learner, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(minutes=15, seconds=1))

    assert get_error(await learner.client.get("/me")) == (401, "invalid_token")


async def test_refresh_token_is_not_an_access_token(learner):
    headers = {"Authorization": f"Bearer {learner.refresh_token}"}

    assert (await learner.client.get("/me", headers=headers)).status_code == 401


async def test_refresh_token_expires_after_60_idle_days(learner, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(days=60, seconds=1))

    assert (await refresh_tokens(learner.client, learner.refresh_token)).status_code == 401


async def test_refresh_restarts_the_idle_period(learner, time_machine):
    time_machine.move_to(get_utc_now() + timedelta(days=59))
    second_token = await rotate_token(learner.client, learner.refresh_token)

    time_machine.shift(timedelta(days=59))

    assert (await refresh_tokens(learner.client, second_token)).status_code == 200


async def test_refresh_can_be_repeated_after_a_lost_response(learner):
    await rotate_token(learner.client, learner.refresh_token)

    assert (await refresh_tokens(learner.client, learner.refresh_token)).status_code == 200


async def test_superseded_refresh_token_revokes_the_device(learner):
    second_token = await rotate_token(learner.client, learner.refresh_token)
    third_token = await rotate_token(learner.client, second_token)

    response = await refresh_tokens(learner.client, learner.refresh_token)

    assert response.status_code == 401
    assert (await refresh_tokens(learner.client, third_token)).status_code == 401


async def test_logout_revokes_both_tokens_of_the_device(learner):
    await learner.client.post("/auth/logout", json={"refreshToken": learner.refresh_token})

    assert (await learner.client.get("/me")).status_code == 401
    assert (await refresh_tokens(learner.client, learner.refresh_token)).status_code == 401


async def test_logout_keeps_other_devices_signed_in(anonymous_client, learner):
    other_tokens = (await log_in(anonymous_client)).json()

    await anonymous_client.post("/auth/logout", json=other_tokens)

    assert (await learner.client.get("/me")).status_code == 200


async def test_access_token_of_a_disabled_account_is_refused(club, learner):
    await club.disable_account(learner)

    assert get_error(await learner.client.get("/me")) == (403, "account_disabled")


async def test_refresh_token_of_a_disabled_account_is_refused(club, learner):
    await club.disable_account(learner)

    response = await refresh_tokens(learner.client, learner.refresh_token)

    assert get_error(response) == (403, "account_disabled")
