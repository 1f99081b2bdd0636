import pytest

from kotsu.accounts.one_time_passwords import reset_passwords
from kotsu.accounts.schemas import UpdateUserRequest
from kotsu.accounts.service import update_user
from kotsu.users.models import User
from tests.support.api import get_error, log_in
from tests.support.clubs import PASSWORD
from tests.support.concurrency import send_before_commit


@pytest.fixture
def send_during_reset(resources, club, learner):
    async def reset_password(session):
        await reset_passwords(session, club.id, [await session.get_one(User, learner.id)])

    return lambda request: send_before_commit(resources, reset_password, request)


async def test_old_password_does_not_sign_in_during_a_reset(anonymous_client, send_during_reset):
    response = await send_during_reset(log_in(anonymous_client))

    assert response.status_code == 401


async def test_password_change_does_not_overwrite_a_reset(learner, send_during_reset):
    body = {"currentPassword": PASSWORD, "newPassword": "another-password"}

    response = await send_during_reset(learner.client.post("/auth/change-password", json=body))

    assert response.status_code == 401


async def test_account_does_not_sign_in_while_it_is_being_disabled(
    resources, learner, anonymous_client
):
    async def disable_user(session):
        user = await session.get_one(User, learner.id)
        await update_user(session, user, UpdateUserRequest(active=False))

    response = await send_before_commit(resources, disable_user, log_in(anonymous_client))

    assert get_error(response) == (403, "account_disabled")
