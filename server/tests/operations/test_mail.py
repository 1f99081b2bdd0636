import asyncio
import importlib

import pytest
from aiosmtplib import SMTPException

from kotsu.mail.tasks import send_mail
from kotsu.tasks.queue import get_task_name
from tests.support.admin import get_passwords, patch_user, post_password_reset, post_user

MAIL_ARGUMENTS = ("office@example.org", "Subject", "Body")


@pytest.fixture
async def contact_email(club, run_command):
    await run_command("set-contact-email --club-code maple --contact-email office@example.org")


def list_subjects(relay):
    return [message["Subject"] for message in relay.messages]


async def test_welcome_mail_has_the_club_code_but_no_password(relay, run_command):
    result = await run_command(
        "create-organisation --name さくら小学校 --club-code oak --admin-name Ito "
        "--contact-email office@example.org"
    )

    [message] = relay.messages
    assert message["To"] == "office@example.org"
    assert "さくら小学校" in message.get_content()
    assert "Club code: oak" in message.get_content()
    assert result.stdout.split()[-1] not in message.get_content()


async def test_only_a_new_admin_is_announced(relay, contact_email, admin):
    await post_user(admin, loginId="abe", role="instructor")
    await post_user(admin, loginId="ito", role="admin")

    assert list_subjects(relay) == ["A Kotsu admin was added"]


async def test_promotion_to_admin_is_announced(relay, contact_email, admin, instructor):
    await patch_user(admin, instructor, role="admin")

    assert list_subjects(relay) == ["A Kotsu admin was added"]


async def test_admin_reset_is_announced_without_the_password(relay, contact_email, admin, club):
    other_admin = await club.add_account("ito", "admin")

    [password] = get_passwords(await post_password_reset(admin, other_admin))

    assert list_subjects(relay) == ["A Kotsu admin's password was reset"]
    assert password not in relay.messages[0].get_content()


async def test_nothing_fails_without_a_relay(contact_email, admin, caplog):
    assert (await post_user(admin, role="admin")).status_code == 201
    assert "ERROR" not in caplog.text


async def test_request_succeeds_while_the_relay_fails(relay, contact_email, admin):
    relay.failure_count = 1

    assert (await post_user(admin, role="admin")).status_code == 201


async def test_starttls_setting_refuses_a_relay_without_it(relay, resources):
    resources.settings.smtp_security = "starttls"

    with pytest.raises(SMTPException, match="STARTTLS"):
        await send_mail(resources, *MAIL_ARGUMENTS)


async def test_worker_retries_after_temporary_failures(relay, settings, monkeypatch):
    # `apply` runs the task and its retries in this process, so this URL is never opened.
    settings.redis_url = "redis://unused.invalid"
    monkeypatch.setattr("kotsu.settings.Settings", lambda: settings)
    task = importlib.import_module("kotsu.worker").app.tasks[get_task_name(send_mail)]
    relay.failure_count = 2

    await asyncio.to_thread(task.apply, MAIL_ARGUMENTS)

    assert list_subjects(relay) == ["Subject"]
