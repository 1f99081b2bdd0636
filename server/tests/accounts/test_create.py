import asyncio

import pytest

from kotsu.accounts.one_time_passwords import generate_password
from tests.support.admin import get_passwords, post_user
from tests.support.api import get_error, log_in


async def test_new_account_signs_in_with_its_generated_password(admin, anonymous_client):
    [password] = get_passwords(await post_user(admin))

    assert (await log_in(anonymous_client, "s001", password)).status_code == 200


async def test_typed_password_must_also_be_changed(admin):
    [card] = (await post_user(admin, password="typed-by-admin")).json()["cards"]

    assert (card["password"], card["user"]["mustChangePassword"]) == ("typed-by-admin", True)


def test_generated_passwords_have_no_look_alike_characters():
    characters = set("".join(generate_password() for _ in range(500)))

    assert characters.isdisjoint("0Oo1Iil2Zz5Ss")


async def test_card_has_the_club_code_and_groups(admin, club):
    batch = (await post_user(admin, groupIds=[str(club.group_id)])).json()

    assert batch["clubCode"] == "maple"
    assert batch["cards"][0]["user"]["groups"][0]["name"] == "Class A"


@pytest.mark.parametrize("login_id", ["hana", "HANA", " Ｈａｎａ "])
async def test_login_id_in_use_is_refused(admin, learner, login_id):
    assert get_error(await post_user(admin, loginId=login_id)) == (409, "login_id_taken")


async def test_concurrent_requests_create_one_account(admin):
    responses = await asyncio.gather(post_user(admin), post_user(admin))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize(
    "fields",
    [
        {"loginId": "two words"},
        {"loginId": "s0\u200b01"},
        {"displayName": " "},
        {"displayName": "Two\nlines"},
        {"password": "short"},
    ],
)
async def test_invalid_field_is_refused(admin, fields):
    assert get_error(await post_user(admin, **fields)) == (422, "validation_failed")
