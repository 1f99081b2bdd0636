from datetime import datetime
from uuid import UUID

from kotsu.notifications.models import NotificationKind
from kotsu.schemas import ApiModel, Page


class NotificationResponse(ApiModel):
    id: UUID
    kind: NotificationKind
    actor_name: str
    record_id: UUID | None
    skill_id: str
    text: str | None
    created_at: datetime
    read_at: datetime | None


class NotificationPage(Page[NotificationResponse]):
    """The counts cover all pages. `unreadCommentCount` counts comments, cheers and replies."""

    unread_count: int
    unread_comment_count: int


class MarkReadRequest(ApiModel):
    """Selects one notification, those of one record or, with neither field, all."""

    notification_id: UUID | None = None
    record_id: UUID | None = None


class NotificationPreference(ApiModel):
    kind: NotificationKind
    is_banner_enabled: bool


class NotificationPreferencePage(Page[NotificationPreference]):
    pass
