from typing import Annotated

from fastapi import APIRouter, Query

from kotsu.auth.dependencies import CurrentUser
from kotsu.dependencies import DatabaseSession
from kotsu.notifications import preferences, service
from kotsu.notifications.schemas import (
    MarkReadRequest,
    NotificationPage,
    NotificationPreference,
    NotificationPreferencePage,
)
from kotsu.pagination import PageQuery

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> NotificationPage:
    """List the user's own notifications, newest first."""
    return await service.list_notifications(session, user.id, query)


@router.post("/read", status_code=204)
async def mark_notifications_read(
    session: DatabaseSession, user: CurrentUser, body: MarkReadRequest
) -> None:
    """Affects the user's own notifications only; any other id has no effect."""
    await service.mark_notifications_read(session, user.id, body)


@router.get("/preferences")
async def list_notification_preferences(
    session: DatabaseSession, user: CurrentUser
) -> NotificationPreferencePage:
    return NotificationPreferencePage(items=await preferences.list_preferences(session, user))


@router.put("/preferences", status_code=204)
async def save_notification_preference(
    session: DatabaseSession, user: CurrentUser, body: NotificationPreference
) -> None:
    await preferences.save_preference(session, user.id, body)
