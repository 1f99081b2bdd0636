"""The user on whose behalf a request runs."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.auth.models import DeviceSession
from kotsu.auth.tokens import TokenClaims
from kotsu.errors import ApiError, ErrorCode
from kotsu.rows import execute_select
from kotsu.terms.service import build_missing_consent_condition
from kotsu.users.models import Role, User

# Built once, because every authenticated request executes it.
PRINCIPAL_STATEMENT = (
    select(
        User.org_id,
        User.role,
        User.active,
        User.must_change_password,
        build_missing_consent_condition().label("must_consent"),
        DeviceSession.id.label("device_session_id"),
    )
    .outerjoin_from(User, DeviceSession, DeviceSession.id == bindparam("device_session_id"))
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Principal:
    id: UUID
    org_id: UUID
    role: Role
    device_session_id: UUID
    must_consent: bool
    must_change_password: bool


async def load_principal(session: AsyncSession, claims: TokenClaims) -> Principal:
    """Load the owner of a token. Raise if the account is disabled or the token is revoked."""
    parameters = {"user_id": claims.user_id, "device_session_id": claims.device_session_id}
    row = (await execute_select(session, PRINCIPAL_STATEMENT, **parameters)).one_or_none()
    if row is not None and not row.active:
        raise ApiError(ErrorCode.ACCOUNT_DISABLED, f"User {claims.user_id} is disabled")
    if row is None or row.device_session_id is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The token is revoked")
    return Principal(
        id=claims.user_id,
        org_id=row.org_id,
        role=row.role,
        device_session_id=row.device_session_id,
        must_consent=row.must_consent,
        must_change_password=row.must_change_password,
    )


def require_consent(user: Principal) -> None:
    if user.must_consent:
        raise ApiError(ErrorCode.CONSENT_REQUIRED, "A current terms document has no consent")


def require_password_change(user: Principal) -> None:
    if user.must_change_password:
        raise ApiError(ErrorCode.PASSWORD_CHANGE_REQUIRED, "The one-time password is unchanged")
