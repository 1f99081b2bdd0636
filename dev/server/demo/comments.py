"""Comments and cheers on the demo club's shared records."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from tzlocal import get_localzone

from dev.server.demo.records import KEYS_WITHOUT_RECORDS
from kotsu.comments.models import Comment, CommentKind
from kotsu.comments.service import create_comment
from kotsu.dates import get_utc_now
from kotsu.notifications.models import Notification
from kotsu.records.models import FeelRecord, RecordShare, Visibility
from kotsu.records.visibility import select_reader_ids
from kotsu.users.models import User

COMMENT_TEXTS = [
    "That looked so smooth!",
    "I saw it. You were much closer this time.",
    "Keep going! It took me ages too.",
    "Good tip. I am going to try that next lesson.",
    "Your legs were really straight.",
    "Can you show me how you do it?",
]
UNREAD_PERIOD = timedelta(days=4)


async def create_reaction(
    session: AsyncSession, record: FeelRecord, author: User, text: str | None, created_at: datetime
) -> None:
    """Create a comment or, with `text` None, a cheer."""
    comment = Comment(
        id=uuid4(),
        record_id=record.id,
        author_id=author.id,
        kind=CommentKind.CHEER if text is None else CommentKind.COMMENT,
        text=text,
        created_at=min(created_at, get_utc_now()),
    )
    await create_comment(session, comment, author.role, get_localzone())


async def create_comments(session: AsyncSession, users: dict[str, User], random: Random) -> None:
    """Also backdate each share to its record, and mark older notifications as read."""
    records = await session.scalars(
        select(FeelRecord).filter_by(visibility=Visibility.GROUP).order_by(FeelRecord.practiced_at)
    )
    active_users = [user for key, user in users.items() if key not in KEYS_WITHOUT_RECORDS]
    for record in records.all():
        await session.execute(
            update(RecordShare).filter_by(record_id=record.id).values(shared_at=record.practiced_at)
        )
        reader_ids = set(await session.scalars(select_reader_ids(record.id))) - {record.user_id}
        readers = [user for user in active_users if user.id in reader_ids]
        random.shuffle(readers)
        texts = [
            *random.sample(COMMENT_TEXTS, random.randint(0, 2)),
            *[None] * random.randint(1, 2),
        ]
        for author, text in zip(readers, texts, strict=False):
            created_at = record.practiced_at + timedelta(minutes=random.randint(2, 90))
            await create_reaction(session, record, author, text, created_at)

    await session.execute(
        update(Notification)
        .where(Notification.created_at < get_utc_now() - UNREAD_PERIOD)
        .values(read_at=Notification.created_at)
    )
