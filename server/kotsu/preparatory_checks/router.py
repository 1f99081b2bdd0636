from fastapi import APIRouter

from kotsu.auth.dependencies import CurrentLearner
from kotsu.dependencies import DatabaseSession
from kotsu.preparatory_checks import service
from kotsu.preparatory_checks.schemas import PreparatoryCheckPage
from kotsu.schemas import Slug

router = APIRouter(prefix="/preparatory-checks", tags=["preparatory checks"])


@router.get("")
async def list_preparatory_checks(
    session: DatabaseSession, user: CurrentLearner
) -> PreparatoryCheckPage:
    return PreparatoryCheckPage(items=await service.list_checks(session, user.id))


@router.put("/{skill_id}", status_code=204)
async def add_preparatory_check(
    session: DatabaseSession, user: CurrentLearner, skill_id: Slug
) -> None:
    await service.add_check(session, user.id, skill_id)


@router.delete("/{skill_id}", status_code=204)
async def remove_preparatory_check(
    session: DatabaseSession, user: CurrentLearner, skill_id: Slug
) -> None:
    await service.remove_check(session, user.id, skill_id)
