import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from kotsu.request_log import RequestLogFormatter, RequestLogMiddleware
from tests.support.api import create_record, log_in
from tests.support.clubs import PASSWORD


@pytest.fixture
def app(app):
    return RequestLogMiddleware(app)


@pytest.fixture
def log_path(tmp_path, caplog):
    caplog.set_level(logging.INFO, "kotsu")
    handler = logging.FileHandler(tmp_path / "server.log")
    handler.setFormatter(RequestLogFormatter())
    logging.getLogger("kotsu").addHandler(handler)
    yield tmp_path / "server.log"
    logging.getLogger("kotsu").removeHandler(handler)
    handler.close()


async def test_log_line_has_the_request_id_of_the_response(anonymous_client, log_path):
    request_id = (await anonymous_client.get("/health")).headers["X-Request-ID"]

    assert f"[{request_id}] 127.0.0.1 GET '/health' 200" in log_path.read_text()


async def test_log_has_no_token_password_or_learner_text(learner, club, log_path):
    await log_in(learner.client)
    await create_record(learner)
    await learner.client.get(f"/groups/{club.group_id}/feed", params={"search": "Suzuki"})

    log = log_path.read_text()
    assert len(log.splitlines()) == 3
    assert not any(value in log for value in [learner.access_token, PASSWORD, "Kick", "Suzuki"])


async def test_line_break_in_a_path_adds_no_log_line(anonymous_client, log_path):
    await anonymous_client.get("/first%0Asecond")

    assert len(log_path.read_text().splitlines()) == 1


async def test_traceback_omits_a_value_that_the_database_quotes(club, log_path):
    statement = text("SELECT CAST(CAST(:note AS text) AS integer)").bindparams(note="Sore wrist")
    with pytest.raises(DBAPIError, match="Sore wrist") as failure:
        await club.execute_statement(statement)

    logging.getLogger("kotsu").error("Unexpected error", exc_info=failure.value)

    assert "InvalidTextRepresentationError" in log_path.read_text()
    assert "Sore wrist" not in log_path.read_text()
