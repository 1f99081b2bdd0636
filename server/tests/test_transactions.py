import pytest
from sqlalchemy import text

from kotsu.dependencies import DatabaseSession


@pytest.fixture
def client(app, anonymous_client):
    """A client of a route that reports whether two statements share a transaction."""

    async def compare_transaction_ids(session: DatabaseSession) -> bool:
        statement = text("SELECT txid_current()")
        return await session.scalar(statement) == await session.scalar(statement)

    app.add_api_route("/transaction", compare_transaction_ids, methods=["GET", "POST"])
    return anonymous_client


async def test_get_request_runs_without_a_transaction(client):
    assert (await client.get("/transaction")).json() is False


async def test_write_request_has_a_transaction_on_a_connection_that_a_get_request_used(
    client, engine
):
    await engine.dispose()
    await client.get("/transaction")

    response = await client.post("/transaction")

    assert (response.json(), engine.pool.checkedin()) == (True, 1)
