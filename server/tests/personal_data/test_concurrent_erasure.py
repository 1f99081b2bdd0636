from kotsu.personal_data.erasure import erase_user
from kotsu.users.models import User
from tests.support.api import build_record, get_error, put_record
from tests.support.comments import create_comment, post_comment, share_record
from tests.support.concurrency import send_before_commit


async def send_during_erasure(resources, account, request):
    async def erase_account(session):
        await erase_user(session, await session.get_one(User, account.id))

    return await send_before_commit(resources, erase_account, request)


async def test_save_during_the_erasure_of_its_owner_gets_401(resources, learner):
    response = await send_during_erasure(resources, learner, put_record(learner, build_record()))

    assert get_error(response) == (401, "invalid_token")


async def test_reply_during_the_erasure_of_a_commenter_is_stored(resources, learner, peer):
    record = await share_record(learner)
    await create_comment(peer, record)

    response = await send_during_erasure(resources, peer, post_comment(learner, record))

    assert response.status_code == 201
