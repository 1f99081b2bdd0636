import pytest

from tests.support.api import get_json, log_in

CREATE_COMMAND = "create-organisation --name 'Oak School' --club-code OAK --admin-name 'Ms Ito'"


def get_password(result):
    return result.stdout.split("One-time password: ")[1].strip()


async def test_first_admin_signs_in_with_the_printed_password(run_command, anonymous_client):
    password = get_password(await run_command(CREATE_COMMAND))

    assert (await log_in(anonymous_client, "admin", password, "oak")).status_code == 200


async def test_reset_admin_enables_a_disabled_admin(run_command, club, admin):
    await club.disable_account(admin)

    result = await run_command("reset-admin --club-code Maple --login-id SATO")

    assert (await log_in(admin.client, "sato", get_password(result))).status_code == 200


async def test_loading_a_new_terms_version_requires_consent(run_command, content, learner):
    content.write_terms("privacy", version=2)

    await run_command("load-content")

    assert (await get_json(learner, "/me"))["mustConsent"] is True


@pytest.mark.parametrize(
    ("command", "expected_message"),
    [
        (f"{CREATE_COMMAND} --club-code MAPLE", "Club code 'MAPLE' is already in use"),
        (f"{CREATE_COMMAND} --contact-email office", "contact_email: value is not a valid email"),
        ("reset-admin --club-code elm --login-id sato", "No organisation has the club code 'elm'"),
        ("reset-admin --club-code maple --login-id hana", "login ID 'hana'; admins: sato"),
    ],
)
async def test_failure_names_its_cause(run_command, admin, learner, command, expected_message):
    result = await run_command(command)

    assert result.exit_code == 1
    assert expected_message in result.stderr
