from sqlalchemy import update

from kotsu.points.reconciliation import recalculate_point_totals
from kotsu.users.models import User
from tests.support.api import create_record, get_points


async def test_wrong_total_is_corrected_and_logged(club, learner, resources, caplog):
    await create_record(learner)
    await club.execute_statement(update(User).values(points=99))

    await recalculate_point_totals(resources)

    assert await get_points(learner) == 10
    assert caplog.messages == [f"User {learner.id} had 99 points, but the ledger total is 10"]


async def test_correct_totals_log_nothing(learner, peer, resources, caplog):
    await create_record(learner)

    await recalculate_point_totals(resources)

    assert caplog.messages == []
