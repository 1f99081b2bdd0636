from sqlalchemy import delete

from kotsu.auth.models import DeviceSession
from kotsu.auth.tokens import RefreshClaims
from kotsu.dates import get_utc_now
from kotsu.resources import Resources
from kotsu.transactions import open_unit_of_work


async def delete_expired_device_sessions(resources: Resources) -> None:
    """Delete the device sessions whose newest refresh token has expired."""
    cutoff = get_utc_now() - RefreshClaims.lifetime
    async with open_unit_of_work(resources) as session:
        await session.execute(delete(DeviceSession).where(DeviceSession.refreshed_at < cutoff))
