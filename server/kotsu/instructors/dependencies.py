"""Dependencies of the instructor routes. A learner gets 403; any other outsider gets 404."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam, select

from kotsu.auth.dependencies import CurrentUser
from kotsu.auth.principal import Principal
from kotsu.dependencies import DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.groups.models import Membership
from kotsu.groups.service import select_instructed_learner_ids
from kotsu.users.models import Role

INSTRUCTOR_MEMBERSHIP_STATEMENT = select(Membership.user_id).filter_by(
    user_id=bindparam("user_id"), group_id=bindparam("group_id"), is_instructor=True
)


async def get_current_instructor(user: CurrentUser) -> Principal:
    if user.role is Role.LEARNER:
        raise ApiError(ErrorCode.FORBIDDEN, "The route requires role instructor or admin")
    return user


CurrentInstructor = Annotated[Principal, Depends(get_current_instructor)]


async def authorize_group_id(
    session: DatabaseSession, user: CurrentInstructor, group_id: UUID
) -> UUID:
    parameters = {"user_id": user.id, "group_id": group_id}
    if not await session.scalar(INSTRUCTOR_MEMBERSHIP_STATEMENT, parameters):
        raise ApiError(ErrorCode.NOT_FOUND, f"Group {group_id} not found")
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
