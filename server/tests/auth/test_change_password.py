import pytest

from tests.support.api import get_error, log_in, refresh_tokens
from tests.support.clubs import PASSWORD


async def change_password(account, new_password="a-new-password", current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await account.client.post("/auth/change-password", json=body)


async def test_new_password_replaces_the_old_one(anonymous_client, learner):
    await change_password(learner)

    assert (await log_in(anonymous_client, password="a-new-password")).status_code == 200
    assert (await log_in(anonymous_client, password=PASSWORD)).status_code == 401


@pytest.mark.parametrize("current_password", ["wrong", None])
async def test_current_password_must_be_correct(learner, current_password):
    response = await change_password(learner, current_password=current_password)

    assert get_error(response) == (422, "wrong_current_password")


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 204), (128, 204), (129, 422)]
)
async def test_new_password_has_8_to_128_characters(learner, length, expected_status):
    assert (await change_password(learner, "x" * length)).status_code == expected_status


async def test_long_password_is_not_truncated(anonymous_client, learner):
    await change_password(learner, "あ" * 127 + "a")

    assert (await log_in(anonymous_client, password="あ" * 127 + "b")).status_code == 401


async def test_new_password_must_differ(learner):
    assert get_error(await change_password(learner, PASSWORD)) == (422, "password_unchanged")


async def test_password_change_revokes_only_other_devices(anonymous_client, learner):
    other_tokens = (await log_in(anonymous_client)).json()

    await change_password(learner)

    assert (await refresh_tokens(anonymous_client, other_tokens["refreshToken"])).status_code == 401
    assert (await learner.client.get("/me")).status_code == 200


async def test_one_time_password_blocks_data_routes(club):
    account = await club.add_account("aoi", must_change_password=True)

    assert get_error(await account.client.get("/skills")) == (403, "password_change_required")


async def test_one_time_password_is_replaced_without_typing_it_again(club):
    account = await club.add_account("aoi", must_change_password=True)

    await change_password(account, current_password=None)

    assert (await account.client.get("/skills")).status_code == 200
