from tests.support.api import get_error, list_items

CHECK_PATH = "/preparatory-checks/bar-hang"


async def list_checked_ids(account):
    return [check["skillId"] for check in await list_items(account, "/preparatory-checks")]


async def test_repeated_check_is_listed_once(learner):
    for _ in range(2):
        (await learner.client.put(CHECK_PATH)).raise_for_status()

    assert await list_checked_ids(learner) == ["bar-hang"]


async def test_removal_affects_only_the_own_check(learner, peer):
    for account in (learner, peer):
        await account.client.put(CHECK_PATH)

    await learner.client.delete(CHECK_PATH)

    assert (await list_checked_ids(learner), await list_checked_ids(peer)) == ([], ["bar-hang"])


async def test_unknown_skill_is_refused(learner):
    response = await learner.client.put("/preparatory-checks/no-skill")

    assert get_error(response) == (422, "unknown_skill")
