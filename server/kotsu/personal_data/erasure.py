from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.accounts.service import require_remaining_admin
from kotsu.auth.service import revoke_user_devices
from kotsu.group_management.memberships import remove_memberships
from kotsu.groups.models import Membership
from kotsu.personal_data.tasks import delete_user_files
from kotsu.transactions import enqueue_after_commit, run_after_commit
from kotsu.users.models import User
from kotsu.users.service import lock_user


async def erase_user(session: AsyncSession, user: User) -> None:
    """Delete `user`, every row that references it through a cascade, and its media files."""
    await require_remaining_admin(session, user)
    await lock_user(session, user.id)
    await revoke_user_devices(session, user.id)
    await remove_memberships(session, Membership.user_id == user.id)
    await session.delete(user)

    # The direct call works without Redis; the task retries if the media volume is unavailable.
    user_id = str(user.id)
    run_after_commit(session, lambda resources: delete_user_files(resources, user_id))
    enqueue_after_commit(session, delete_user_files, user_id)
