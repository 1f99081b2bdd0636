import pytest

from tests.support.admin import erase_user, patch_user, post_password_reset
from tests.support.sockets import wait_for_close_code


def disable_user(admin, account):
    return patch_user(admin, account, active=False)


@pytest.mark.parametrize("send_request", [disable_user, post_password_reset, erase_user])
async def test_admin_action_closes_the_socket(admin, learner, connect_account, send_request):
    socket = await connect_account(learner)

    await send_request(admin, learner)

    assert await wait_for_close_code(socket) == 4401
