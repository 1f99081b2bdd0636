from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kotsu.auth.dependencies import CurrentUser
from kotsu.dependencies import DatabaseSession
from kotsu.feed import service
from kotsu.feed.schemas import FeedPage, FeedQuery

router = APIRouter(tags=["feed"])


@router.get("/groups/{group_id}/feed")
async def list_feed(
    session: DatabaseSession,
    user: CurrentUser,
    group_id: UUID,
    query: Annotated[FeedQuery, Query()],
) -> FeedPage:
    """List the records shared with a group, most recently shared first."""
    return await service.list_feed(session, user.id, group_id, query)
