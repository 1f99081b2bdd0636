"""Which kinds show a banner. Stored per user, because learners share devices."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.auth.principal import Principal
from kotsu.notifications.models import RECIPIENT_ROLES_BY_KIND, MutedNotificationKind
from kotsu.notifications.schemas import NotificationPreference


async def list_preferences(session: AsyncSession, user: Principal) -> list[NotificationPreference]:
    muted_kinds = set(
        await session.scalars(select(MutedNotificationKind.kind).filter_by(user_id=user.id))
    )
    return [
        NotificationPreference(kind=kind, is_banner_enabled=kind not in muted_kinds)
        for kind, roles in RECIPIENT_ROLES_BY_KIND.items()
        if user.role in roles
    ]


async def save_preference(
    session: AsyncSession, user_id: UUID, preference: NotificationPreference
) -> None:
    key = {"user_id": user_id, "kind": preference.kind}
    if preference.is_banner_enabled:
        await session.execute(delete(MutedNotificationKind).filter_by(**key))
    else:
        await session.execute(insert(MutedNotificationKind).values(key).on_conflict_do_nothing())
