import asyncio

import pytest

from kotsu.dates import get_utc_now
from tests.support.api import get_error, log_in


async def fail_login(client, attempt_count, login_id="hana"):
    return [await log_in(client, login_id, password="wrong") for _ in range(attempt_count)]


async def test_login_returns_a_token_that_identifies_the_user(anonymous_client, learner):
    tokens = (await log_in(anonymous_client)).json()

    response = await anonymous_client.get(
        "/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )

    assert response.json()["id"] == str(learner.id)


@pytest.mark.parametrize("field", ["club_code", "login_id", "password"])
async def test_any_wrong_field_gives_the_same_error(anonymous_client, learner, field):
    response = await log_in(anonymous_client, **{field: "wrong"})

    assert get_error(response) == (401, "invalid_credentials")


async def test_identifiers_ignore_case_width_and_outer_spaces(anonymous_client, learner):
    response = await log_in(anonymous_client, login_id=" ＨＡＮＡ\u3000", club_code="Maple ")

    assert response.status_code == 200


async def test_password_accepts_full_width_characters(anonymous_client, learner):
    response = await log_in(anonymous_client, password="ｃｏｒｒｅｃｔ-password")

    assert response.status_code == 200


async def test_password_is_not_trimmed(anonymous_client, learner):
    response = await log_in(anonymous_client, password="correct-password ")

    assert response.status_code == 401


async def test_two_organisations_can_use_one_login_id(anonymous_client, learner, create_club):
    other_club = await create_club("cedar")
    await other_club.add_account("hana")

    response = await log_in(anonymous_client, club_code="cedar")

    assert response.status_code == 200


async def test_disabled_account_is_reported_for_the_right_password(anonymous_client, club, learner):
    await club.disable_account(learner)

    assert get_error(await log_in(anonymous_client)) == (403, "account_disabled")


async def test_disabled_account_is_hidden_from_a_wrong_password(anonymous_client, club, learner):
    await club.disable_account(learner)

    response = await log_in(anonymous_client, password="wrong")

    assert get_error(response) == (401, "invalid_credentials")


async def test_five_failures_lock_the_account_for_60_seconds(
    anonymous_client, learner, time_machine
):
    time_machine.move_to(get_utc_now(), tick=False)
    await fail_login(anonymous_client, 5)

    response = await log_in(anonymous_client)

    assert get_error(response) == (429, "too_many_attempts")
    assert response.headers["Retry-After"] == "60"


async def test_lockout_expires(anonymous_client, learner, time_machine):
    time_machine.move_to(get_utc_now())
    await fail_login(anonymous_client, 6)

    time_machine.shift(61)

    assert (await log_in(anonymous_client)).status_code == 200


async def test_successful_login_resets_the_failure_count(anonymous_client, learner):
    await fail_login(anonymous_client, 4)
    await log_in(anonymous_client)
    await fail_login(anonymous_client, 4)

    assert (await log_in(anonymous_client)).status_code == 200


async def test_concurrent_guesses_are_limited_to_five(anonymous_client, learner):
    guesses = [log_in(anonymous_client, password=f"guess-{index}") for index in range(8)]

    responses = await asyncio.gather(*guesses)

    assert sorted(response.status_code for response in responses) == [401] * 5 + [429] * 3


async def test_a_group_behind_one_address_is_not_locked_out(anonymous_client, club):
    status_codes = set()
    for index in range(35):
        account = await club.add_account(f"s{index}")
        await fail_login(anonymous_client, 2, account.login_id)
        status_codes.add((await log_in(anonymous_client, account.login_id)).status_code)

    assert status_codes == {200}


async def test_validation_error_does_not_echo_the_password(anonymous_client):
    response = await log_in(anonymous_client, password="secret" * 30)

    assert get_error(response) == (422, "validation_failed")
    assert "secret" not in response.text
