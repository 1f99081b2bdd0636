"""Mail to an organisation's contact address about its admins. It never contains a password."""

from collections.abc import Iterable
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.mail.tasks import send_mail
from kotsu.organisations.models import Organisation
from kotsu.transactions import enqueue_after_commit
from kotsu.users.models import Role, User


@dataclass(frozen=True)
class Notice:
    """`body_template` is formatted with `organisation` and `admin`. Headers hold no user text."""

    subject: str
    body_template: str


UNEXPECTED_CHANGE_ADVICE = (
    "If you did not expect this, tell the person who runs your Kotsu server.\n"
)

WELCOME_NOTICE = Notice(
    "Welcome to Kotsu",
    "Kotsu is ready for {organisation.name}.\n\n"
    "Club code: {organisation.club_code}\n"
    "First admin: {admin.display_name} (login ID: {admin.login_id})\n\n"
    "The person who runs your Kotsu server has the admin's one-time password.\n"
    "After signing in, open Manage and import your class list.\n",
)
ADMIN_ADDED_NOTICE = Notice(
    "A Kotsu admin was added",
    "{admin.display_name} (login ID: {admin.login_id}) is now an admin of {organisation.name}.\n\n"
    + UNEXPECTED_CHANGE_ADVICE,
)
ADMIN_RESET_NOTICE = Notice(
    "A Kotsu admin's password was reset",
    "The password of {admin.display_name} (login ID: {admin.login_id}), an admin of "
    "{organisation.name}, was reset.\n\n" + UNEXPECTED_CHANGE_ADVICE,
)


async def send_admin_notices(session: AsyncSession, notice: Notice, users: Iterable[User]) -> None:
    """After the commit, queue `notice` once for each admin among `users`."""
    for admin in (user for user in users if user.role is Role.ADMIN):
        organisation = await session.get_one(Organisation, admin.org_id)
        if recipient := organisation.contact_email:
            body = notice.body_template.format(organisation=organisation, admin=admin)
            enqueue_after_commit(session, send_mail, recipient, notice.subject, body)
