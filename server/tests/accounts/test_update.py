import asyncio

import pytest

from tests.support.admin import erase_user, list_group_names, patch_user
from tests.support.api import get_error, log_in
from tests.support.comments import share_record


async def test_changed_login_id_signs_in(admin, learner, anonymous_client):
    await patch_user(admin, learner, loginId="Hana2")

    assert (await log_in(anonymous_client, "hana2")).status_code == 200


async def test_login_id_of_another_account_is_refused(admin, learner):
    assert get_error(await patch_user(admin, learner, loginId="SATO")) == (409, "login_id_taken")


async def test_group_ids_replace_the_memberships(admin, learner, club):
    await patch_user(admin, learner, groupIds=[str(await club.add_group("Class B"))])

    assert await list_group_names(learner) == ["Class B"]


async def test_saving_unchanged_fields_keeps_shares(admin, learner, peer, club):
    record = await share_record(learner)

    await patch_user(admin, learner, loginId="hana", role="learner", groupIds=[str(club.group_id)])

    assert (await peer.client.get(f"/records/{record['id']}")).status_code == 200


async def test_disabled_account_is_refused_at_its_next_request(admin, learner):
    await patch_user(admin, learner, active=False)

    assert get_error(await learner.client.get("/me")) == (403, "account_disabled")


async def test_enabled_account_must_sign_in_again(admin, learner):
    await patch_user(admin, learner, active=False)

    await patch_user(admin, learner, active=True)

    assert get_error(await learner.client.get("/me")) == (401, "invalid_token")
    assert (await log_in(learner.client)).status_code == 200


@pytest.mark.parametrize("change", [{"active": False}, {"role": "instructor"}])
async def test_last_active_admin_cannot_be_disabled_or_demoted(admin, club, change):
    await club.disable_account(await club.add_account("ito", "admin"))

    assert get_error(await patch_user(admin, admin, **change)) == (409, "last_admin")


async def test_last_active_admin_cannot_be_erased(admin):
    assert get_error(await erase_user(admin, admin)) == (409, "last_admin")


async def test_two_admins_cannot_disable_each_other_at_once(admin, club):
    other_admin = await club.add_account("ito", "admin")

    responses = await asyncio.gather(
        patch_user(admin, other_admin, active=False), patch_user(other_admin, admin, active=False)
    )

    assert [response.status_code for response in responses].count(200) == 1
