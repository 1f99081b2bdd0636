from typing import Annotated

from fastapi import APIRouter, Query

from kotsu.dependencies import ClientTimeZone, DatabaseSession
from kotsu.instructors.dependencies import CurrentInstructor, InstructedLearnerId
from kotsu.learners import service
from kotsu.learners.schemas import LearnerOverview
from kotsu.records.queries import list_records
from kotsu.records.schemas import RecordPage, RecordQuery

router = APIRouter(prefix="/learners", tags=["learners"])


@router.get("/{learner_id}")
async def get_learner_overview(
    session: DatabaseSession, learner_id: InstructedLearnerId, time_zone: ClientTimeZone
) -> LearnerOverview:
    return await service.get_learner_overview(session, learner_id, time_zone)


@router.get("/{learner_id}/records")
async def list_learner_records(
    session: DatabaseSession,
    user: CurrentInstructor,
    learner_id: InstructedLearnerId,
    query: Annotated[RecordQuery, Query()],
) -> RecordPage:
    """List a learner's records, private ones included, newest first."""
    return await list_records(session, viewer_id=user.id, owner_id=learner_id, query=query)
