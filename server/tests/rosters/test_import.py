import asyncio

import pytest

from tests.support.admin import get_passwords, list_group_names, list_login_ids, post_roster
from tests.support.api import get_error, log_in

ROSTER = "Login ID,Name,Role,Group\ns001,Aoi,,Class B\nt01,Coach Abe,teacher,class b\ns002,Kai,,"
ROSTER_WITH_DUPLICATES = "ID,Name\ns001,Aoi\nS001,Kai\nＳ００１,Mei"


async def list_row_errors(admin, source):
    return [row["errors"] for row in (await post_roster(admin, "preview", source)).json()["rows"]]


async def test_preview_names_new_groups(admin):
    assert (await post_roster(admin, "preview", ROSTER)).json()["newGroupNames"] == ["Class B"]


async def test_preview_stores_nothing(admin):
    (await post_roster(admin, "preview", ROSTER)).raise_for_status()

    assert await list_login_ids(admin) == ["sato"]


async def test_import_assigns_roles_and_groups(admin):
    response = await post_roster(admin, "import", ROSTER, defaultGroupName="Class A")

    users = [card["user"] for card in response.json()["cards"]]
    assert [(user["role"], user["groups"][0]["name"]) for user in users] == [
        ("learner", "Class B"),
        ("instructor", "Class B"),
        ("learner", "Class A"),
    ]


async def test_imported_learner_signs_in_with_the_card(admin, anonymous_client):
    roster_file = "ログインID,氏名\r\n001,髙橋 山﨑\r\n".encode("cp932")

    [password] = get_passwords(await post_roster(admin, "import", roster_file))

    assert (await log_in(anonymous_client, "001", password)).status_code == 200


@pytest.mark.parametrize(
    ("options", "expected_names"),
    [({}, ["Class A", "Class B"]), ({"shouldInstructNewGroups": False}, ["Class A"])],
)
async def test_admin_instructs_new_groups_unless_declined(admin, options, expected_names):
    await post_roster(admin, "import", ROSTER, **options)

    assert await list_group_names(admin) == expected_names


async def test_second_import_creates_nothing_and_keeps_passwords(admin, anonymous_client):
    password = get_passwords(await post_roster(admin, "import", ROSTER))[0]

    assert get_passwords(await post_roster(admin, "import", ROSTER)) == []
    assert (await log_in(anonymous_client, "s001", password)).status_code == 200


async def test_concurrent_imports_create_each_account_once(admin):
    responses = await asyncio.gather(*(post_roster(admin, "import", ROSTER) for _ in range(2)))

    assert sorted(len(get_passwords(response)) for response in responses) == [0, 3]


async def test_existing_account_joins_the_rosters_group(admin, learner):
    await post_roster(admin, "import", "ID,Name,Group\nHANA,Ｈａｎａ,Club")

    assert await list_group_names(learner) == ["Class A", "Club"]


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        ("hana,Hanako", "nameMismatch"),
        ("hana,Hana,admin", "roleMismatch"),
        ("ha\0na,Hana", "invalidLoginId"),
    ],
)
async def test_conflict_with_an_existing_account_is_a_row_error(
    admin, learner, line, expected_error
):
    assert await list_row_errors(admin, f"ID,Name,Role\n{line}") == [[expected_error]]


@pytest.mark.parametrize(
    ("imported_line", "line", "expected_errors"),
    [
        ("001,Aoi", "1,Aoi", ["convertedValue"]),
        ("1,Aoi", "001,Aoi", ["convertedValue"]),
        ("001,Aoi", "1,Kai", []),
    ],
)
async def test_id_that_differs_in_leading_zeros_duplicates_no_account(
    admin, imported_line, line, expected_errors
):
    await post_roster(admin, "import", imported_line)

    assert await list_row_errors(admin, line) == [expected_errors]


async def test_form_of_an_apostrophe_is_no_name_mismatch(admin):
    await post_roster(admin, "import", "s001,Sean O'Neill")

    assert await list_row_errors(admin, "s001,Sean O’Neill") == [[]]


async def test_duplicate_ids_are_reported(admin):
    row_errors = await list_row_errors(admin, ROSTER_WITH_DUPLICATES)

    assert row_errors == [[], ["duplicateLoginId"], ["duplicateLoginId"]]


async def test_roster_with_a_row_error_creates_nothing(admin):
    response = await post_roster(admin, "import", ROSTER_WITH_DUPLICATES)

    assert (response.status_code, await list_login_ids(admin)) == (422, ["sato"])


async def test_two_organisations_can_use_the_same_id(admin, create_club):
    other_admin = await (await create_club("birch")).add_account("ito", "admin")
    await post_roster(admin, "import", "s001,Aoi")

    assert len(get_passwords(await post_roster(other_admin, "import", "s001,Kai"))) == 1


async def test_file_over_2_mb_is_refused(admin):
    response = await post_roster(admin, "preview", b"\n" * 2_000_001)

    assert get_error(response) == (413, "roster_too_large")


@pytest.mark.parametrize("action", ["preview", "import"])
async def test_instructor_cannot_use_rosters(instructor, action):
    assert get_error(await post_roster(instructor, action, ROSTER)) == (403, "forbidden")
