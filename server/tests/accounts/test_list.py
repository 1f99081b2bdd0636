import pytest

from tests.support.admin import list_login_ids, post_user
from tests.support.api import get_json


@pytest.fixture(autouse=True)
async def accounts(club, admin, learner, peer, instructor):
    await club.disable_account(peer)
    await post_user(admin, loginId="s001", displayName="髙橋 Aoi")


@pytest.mark.parametrize(
    ("query", "expected_login_ids"),
    [
        ({}, ["hana", "mori", "ren", "s001", "sato"]),
        ({"search": "Ｓ００"}, ["s001"]),
        ({"search": "AOI 髙橋"}, ["s001"]),
        ({"search": "%"}, []),
        ({"role": "instructor"}, ["mori"]),
        ({"isStaff": True}, ["mori", "sato"]),
        ({"isStaff": False}, ["hana", "ren", "s001"]),
        ({"status": "disabled"}, ["ren"]),
        ({"status": "pending"}, ["s001"]),
        ({"hasGroup": False}, ["s001"]),
    ],
)
async def test_query_filters_the_list(admin, query, expected_login_ids):
    assert await list_login_ids(admin, **query) == expected_login_ids


async def test_group_filter_lists_its_members(admin, club):
    assert await list_login_ids(admin, groupId=club.group_id) == ["hana", "mori", "ren", "sato"]


async def test_group_of_another_organisation_lists_nobody(club, create_club):
    other_admin = await (await create_club("birch")).add_account("ito", "admin")

    assert await list_login_ids(other_admin, groupId=club.group_id) == []


async def test_cursor_continues_after_the_previous_page(admin):
    first_page = await get_json(admin, "/admin/users", limit=3)

    assert await list_login_ids(admin, cursor=first_page["nextCursor"]) == ["s001", "sato"]
