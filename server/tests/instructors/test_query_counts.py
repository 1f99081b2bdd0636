from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import event

from dev.server.accounts import add_member, create_user
from kotsu.dates import get_utc_now
from kotsu.records.schemas import SaveRecordRequest
from kotsu.records.service import save_record
from kotsu.transactions import open_transaction
from kotsu.users.models import Role
from tests.support.api import build_record


async def add_learners_with_a_record(club, numbers):
    async with open_transaction(club.engine) as session:
        for number in numbers:
            user = await create_user(
                session,
                club.id,
                login_id=f"{number:03}",
                display_name=f"Learner {number}",
                role=Role.LEARNER,
                password_hash="",
            )
            await add_member(session, club.group_id, user)
            request = SaveRecordRequest.model_validate(build_record())
            await save_record(session, user.id, uuid4(), request, ZoneInfo("UTC"))


async def count_queries(club, account, route):
    statements = []

    def store_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(club.engine.sync_engine, "before_cursor_execute", store_statement)
    response = await account.client.get(f"/groups/{club.group_id}/{route}")
    event.remove(club.engine.sync_engine, "before_cursor_execute", store_statement)
    response.raise_for_status()
    return len(statements)


async def test_query_counts_are_equal_for_5_and_200_learners(club, instructor):
    today = get_utc_now().date()
    routes = ["dashboard", "progress", "review-queue", f"report?fromDate={today}&toDate={today}"]

    await add_learners_with_a_record(club, range(5))
    counts_for_5 = [await count_queries(club, instructor, route) for route in routes]
    await add_learners_with_a_record(club, range(5, 200))
    counts_for_200 = [await count_queries(club, instructor, route) for route in routes]

    assert counts_for_5 == counts_for_200 == [3, 4, 6, 10]
