from typing import Annotated

from fastapi import Depends

from kotsu.auth.dependencies import CurrentUser
from kotsu.auth.principal import Principal
from kotsu.dependencies import DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.instructors.dependencies import CurrentInstructor
from kotsu.organisations.service import lock_organisation
from kotsu.users.models import Role


async def get_current_admin(user: CurrentUser) -> Principal:
    if user.role is not Role.ADMIN:
        raise ApiError(ErrorCode.FORBIDDEN, f"The route requires role admin, not {user.role}")
    return user


CurrentAdmin = Annotated[Principal, Depends(get_current_admin)]


async def lock_current_organisation(session: DatabaseSession, user: CurrentInstructor) -> None:
    await lock_organisation(session, user.org_id)


# The `dependencies` of every route that changes accounts, groups or memberships.
ORGANISATION_LOCK = [Depends(lock_current_organisation)]
