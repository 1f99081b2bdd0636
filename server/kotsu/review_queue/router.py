from typing import Annotated

from fastapi import APIRouter, Query

from kotsu.dependencies import DatabaseSession
from kotsu.instructors.dependencies import CurrentInstructor, InstructedGroupId
from kotsu.review_queue import service
from kotsu.review_queue.schemas import ReviewQueuePage, ReviewQueueQuery

router = APIRouter(tags=["evaluations"])


@router.get("/groups/{group_id}/review-queue")
async def list_review_queue(
    session: DatabaseSession,
    user: CurrentInstructor,
    group_id: InstructedGroupId,
    query: Annotated[ReviewQueueQuery, Query()],
) -> ReviewQueuePage:
    """List whole records without an evaluation, newest first, so the next needs no request."""
    return await service.list_review_queue(session, user.id, group_id, query)
