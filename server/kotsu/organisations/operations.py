"""What an operator does to an organisation from the command line."""

from pydantic import BaseModel, EmailStr, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.accounts.one_time_passwords import reset_passwords
from kotsu.accounts.queries import select_users
from kotsu.accounts.schemas import DisplayName, LoginId, NewUser, SignInCardBatch
from kotsu.accounts.service import create_users
from kotsu.errors import ApiError, ErrorCode
from kotsu.identifiers import normalize_identifier
from kotsu.mail.notices import WELCOME_NOTICE
from kotsu.organisations.models import Organisation
from kotsu.organisations.service import create_organisation, find_organisation
from kotsu.users.models import Role, User


class NewOrganisation(BaseModel):
    name: DisplayName
    club_code: LoginId
    contact_email: EmailStr | None
    admin_login_id: LoginId
    admin_name: DisplayName


async def create_organisation_with_admin(
    session: AsyncSession, request: NewOrganisation
) -> SignInCardBatch:
    if await find_organisation(session, request.club_code):
        raise ApiError(ErrorCode.ID_CONFLICT, f"Club code {request.club_code!r} is already in use")
    organisation = await create_organisation(
        session, request.name, request.club_code, request.contact_email
    )
    admin = NewUser(
        login_id=request.admin_login_id, display_name=request.admin_name, role=Role.ADMIN
    )
    return await create_users(session, organisation.id, [admin], WELCOME_NOTICE)


async def load_organisation(session: AsyncSession, club_code: str) -> Organisation:
    organisation = await find_organisation(session, club_code)
    if organisation is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No organisation has the club code {club_code!r}")
    return organisation


async def reset_admin(session: AsyncSession, club_code: str, login_id: str) -> SignInCardBatch:
    """Enable the admin account `login_id` and give it a new one-time password."""
    organisation = await load_organisation(session, club_code)
    admins = await session.scalars(select_users(organisation.id, User.role == Role.ADMIN))
    admins_by_login_id = {admin.normalized_login_id: admin for admin in admins}
    admin = admins_by_login_id.get(normalize_identifier(login_id))
    if admin is None:
        detail = f"No admin has the login ID {login_id!r}; admins: {', '.join(admins_by_login_id)}"
        raise ApiError(ErrorCode.NOT_FOUND, detail)
    admin.active = True
    return await reset_passwords(session, organisation.id, [admin])


async def set_contact_email(session: AsyncSession, club_code: str, contact_email: str) -> None:
    organisation = await load_organisation(session, club_code)
    organisation.contact_email = TypeAdapter(EmailStr).validate_python(contact_email)
