from unittest.mock import AsyncMock

from redis import RedisError

from tests.support.admin import get_passwords, post_password_reset
from tests.support.api import get_error, log_in


async def test_one_time_password_replaces_the_old_one(instructor, learner):
    [password] = get_passwords(await post_password_reset(instructor, learner))

    assert (await log_in(learner.client)).status_code == 401
    assert (await log_in(learner.client, password=password)).status_code == 200


async def test_reset_requires_a_password_change(admin, learner):
    [card] = (await post_password_reset(admin, learner)).json()["cards"]

    assert card["user"]["mustChangePassword"] is True


async def test_reset_revokes_every_device(admin, learner):
    await post_password_reset(admin, learner)

    assert get_error(await learner.client.get("/me")) == (401, "invalid_token")


async def test_reset_ends_a_lockout(admin, learner):
    for _ in range(6):
        await log_in(learner.client, password="wrong-password")

    [password] = get_passwords(await post_password_reset(admin, learner))

    assert (await log_in(learner.client, password=password)).status_code == 200


async def test_reset_succeeds_while_redis_is_down(admin, learner, redis):
    redis.execute_command = AsyncMock(side_effect=RedisError)

    assert (await post_password_reset(admin, learner)).status_code == 200


async def test_each_learner_gets_a_different_password(instructor, learner, peer):
    assert len(set(get_passwords(await post_password_reset(instructor, learner, peer)))) == 2


async def test_one_unauthorised_id_resets_nobody(instructor, learner, club):
    other_learner = await club.add_account("mei", group_ids=[])

    response = await post_password_reset(instructor, learner, other_learner)

    assert response.status_code == 404
    assert (await log_in(learner.client)).status_code == 200


async def test_admin_cannot_reset_their_own_password(admin):
    assert get_error(await post_password_reset(admin, admin)) == (403, "forbidden")
