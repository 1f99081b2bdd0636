"""Dependencies of the instructor routes. A learner gets 403; any other outsider gets 404."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kotsu.auth.dependencies import CurrentUser
from kotsu.auth.principal import Principal
from kotsu.dependencies import DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.service import require_membership, select_instructed_learner_ids
from kotsu.users.models import Role


async def get_current_instructor(user: CurrentUser) -> Principal:
    if user.role is Role.LEARNER:
        raise ApiError(ErrorCode.FORBIDDEN, "The route requires role instructor or admin")
    return user


CurrentInstructor = Annotated[Principal, Depends(get_current_instructor)]


async def authorize_group_id(
    session: DatabaseSession, user: CurrentInstructor, group_id: UUID
) -> UUID:
    await require_membership(session, user.id, group_id)
    return group_id


async def authorize_learner_id(
    session: DatabaseSession, user: CurrentInstructor, learner_id: UUID
) -> UUID:
    learner_ids = select_instructed_learner_ids(user.id).filter_by(user_id=learner_id)
    if not await session.scalar(learner_ids):
        raise ApiError(ErrorCode.NOT_FOUND, f"Learner {learner_id} not found")
    return learner_id


InstructedGroupId = Annotated[UUID, Depends(authorize_group_id)]
InstructedLearnerId = Annotated[UUID, Depends(authorize_learner_id)]
