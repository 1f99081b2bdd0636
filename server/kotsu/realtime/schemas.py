from enum import IntEnum, StrEnum
from uuid import UUID

from pydantic import BaseModel

from kotsu.schemas import ApiModel

REDIS_CHANNEL = "kotsu:events"


class EventType(StrEnum):
    # The answer to any message from the client, which uses it as a heartbeat.
    PONG = "pong"
    COMMENT_CREATED = "comment.created"
    COMMENT_DELETED = "comment.deleted"
    RECORD_SHARED = "record.shared"
    RECORD_UNSHARED = "record.unshared"
    POINTS_CHANGED = "points.changed"
    NOTIFICATION_CREATED = "notification.created"
    EVALUATION_CREATED = "evaluation.created"
    EVALUATION_UPDATED = "evaluation.updated"
    SKILL_ACHIEVED = "skill.achieved"
    SKILL_REVERTED = "skill.reverted"
    RECORD_CREATED = "record.created"
    # For instructors: a learner edited or deleted a record, or saved a condition log.
    LEARNER_UPDATED = "learner.updated"


class RealtimeEvent(ApiModel):
    """A WebSocket message. It carries ids only; the client refetches what has changed."""

    type: EventType
    record_id: UUID | None = None
    comment_id: UUID | None = None


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_TOKEN = 4401
    FORBIDDEN = 4403


class Delivery(BaseModel):
    user_ids: set[UUID]
    event: RealtimeEvent


class Broadcast(BaseModel):
    """What one committed transaction sends to every API process through Redis."""

    deliveries: list[Delivery] = []
    revoked_device_session_ids: set[UUID] = set()


def encode_event(event: RealtimeEvent) -> str:
    return event.model_dump_json(by_alias=True)


PONG_MESSAGE = encode_event(RealtimeEvent(type=EventType.PONG))
