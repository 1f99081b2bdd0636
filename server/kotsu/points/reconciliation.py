"""Checks each stored point total against the ledger, which is authoritative."""

import logging

from sqlalchemy import func, select, update

from kotsu.points.models import PointEvent
from kotsu.resources import Resources
from kotsu.transactions import open_transaction
from kotsu.users.models import User
from kotsu.users.service import lock_users

LEDGER_TOTAL = (
    select(func.coalesce(func.sum(PointEvent.amount), 0))
    .where(PointEvent.user_id == User.id)
    .scalar_subquery()
)
MISMATCH_STATEMENT = select(User.id, User.points, LEDGER_TOTAL).where(User.points != LEDGER_TOTAL)

logger = logging.getLogger(__name__)


async def recalculate_point_totals(resources: Resources) -> None:
    async with open_transaction(resources.engine) as session:
        user_ids = (await session.scalars(MISMATCH_STATEMENT)).all()
    for user_id in user_ids:
        async with open_transaction(resources.engine) as session:
            # Compared again under the lock, so that a concurrent award is not overwritten.
            await lock_users(session, [user_id])
            for mismatch in await session.execute(MISMATCH_STATEMENT.where(User.id == user_id)):
                logger.warning("User %s had %d points, but the ledger total is %d", *mismatch)
            await session.execute(update(User).filter_by(id=user_id).values(points=LEDGER_TOTAL))
