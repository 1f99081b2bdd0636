from typing import Annotated

from fastapi import APIRouter, Query

from kotsu.auth.dependencies import CurrentLearner, CurrentUser
from kotsu.dependencies import DatabaseSession
from kotsu.pagination import PageQuery
from kotsu.points import history
from kotsu.points.ledger import AMOUNT_BY_REASON, DAILY_CAP_BY_REASON
from kotsu.points.schemas import PointEventPage, PointRule, PointRulePage

router = APIRouter(prefix="/points", tags=["points"])


@router.get("/events")
async def list_point_events(
    session: DatabaseSession, user: CurrentLearner, query: Annotated[PageQuery, Query()]
) -> PointEventPage:
    """List the learner's own awards and reversals, newest first."""
    return await history.list_point_events(session, user.id, query)


@router.get("/rules")
async def list_point_rules(_user: CurrentUser) -> PointRulePage:
    return PointRulePage(
        items=[
            PointRule(reason=reason, amount=amount, daily_cap=DAILY_CAP_BY_REASON.get(reason))
            for reason, amount in AMOUNT_BY_REASON.items()
        ]
    )
