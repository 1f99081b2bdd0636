from datetime import timedelta

from sqlalchemy import exists

from kotsu.dates import get_utc_now
from kotsu.media.models import MediaAsset
from kotsu.media.service import delete_assets
from kotsu.records.models import RecordEntry
from kotsu.resources import Resources
from kotsu.transactions import open_unit_of_work

UPLOAD_RETENTION = timedelta(days=14)


async def delete_abandoned_uploads(resources: Resources) -> None:
    """Delete the uploads that are unfinished or unattached after `UPLOAD_RETENTION`."""
    async with open_unit_of_work(resources) as session:
        await delete_assets(
            session,
            MediaAsset.created_at < get_utc_now() - UPLOAD_RETENTION,
            ~exists().where(RecordEntry.media_id == MediaAsset.id),
        )
