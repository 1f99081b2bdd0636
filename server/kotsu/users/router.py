from fastapi import APIRouter

from kotsu.auth.dependencies import AuthenticatedUser
from kotsu.dependencies import DatabaseSession
from kotsu.users import service
from kotsu.users.schemas import Profile

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(session: DatabaseSession, user: AuthenticatedUser) -> Profile:
    return await service.get_profile(session, user.id)
