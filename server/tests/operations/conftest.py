import asyncio
import email
import email.policy

import pytest
from aiosmtpd.smtp import SMTP
from fakeredis import FakeAsyncRedis
from typer.testing import CliRunner

from dev.server.resources import create_inline_resources
from kotsu import __main__ as commands
from kotsu.database import create_database_engine


class RecordingHandler:
    """Collects messages, after answering the first `failure_count` with a temporary error."""

    def __init__(self):
        self.messages = []
        self.failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (named by aiosmtpd)
        if self.failure_count > 0:
            self.failure_count -= 1
            return "451 Try again later"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
async def relay(settings):
    """A local SMTP server, which `settings` then names."""
    handler = RecordingHandler()
    loop = asyncio.get_running_loop()
    async with await loop.create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0
    ) as server:
        settings.smtp_host, settings.smtp_port = server.sockets[0].getsockname()
        settings.smtp_security = "none"
        settings.mail_sender = "kotsu@example.org"
        yield handler


@pytest.fixture
def run_command(settings, monkeypatch):
    """Runs `python -m kotsu` in a thread, because a command starts its own event loop."""

    def create_resources(_settings):
        engine = create_database_engine(settings.database_url)
        return create_inline_resources(settings, engine, FakeAsyncRedis())

    monkeypatch.setattr(commands, "Settings", lambda: settings)
    monkeypatch.setattr(commands, "create_production_resources", create_resources)
    return lambda arguments: asyncio.to_thread(CliRunner().invoke, commands.cli, arguments)
