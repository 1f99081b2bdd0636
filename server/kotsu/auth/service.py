from uuid import UUID

from redis.asyncio import Redis
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kotsu.auth.models import DeviceSession
from kotsu.auth.passwords import hash_password, verify_password
from kotsu.auth.principal import Principal, load_principal
from kotsu.auth.schemas import ChangePasswordRequest, LoginRequest, TokenPair
from kotsu.auth.tokens import AccessClaims, RefreshClaims, decode_token, encode_token
from kotsu.dates import get_utc_now
from kotsu.errors import ApiError, ErrorCode
from kotsu.identifiers import normalize_identifier
from kotsu.organisations.models import Organisation
from kotsu.realtime.publisher import close_sockets, flush_broadcast
from kotsu.settings import Settings
from kotsu.users.models import User
from kotsu.users.service import lock_user


def issue_tokens(device_session: DeviceSession, settings: Settings) -> TokenPair:
    access_claims = AccessClaims(
        user_id=device_session.user_id, device_session_id=device_session.id
    )
    refresh_claims = RefreshClaims(
        user_id=device_session.user_id,
        device_session_id=device_session.id,
        generation=device_session.used_generation + 1,
    )
    return TokenPair(
        access_token=encode_token(access_claims, settings),
        refresh_token=encode_token(refresh_claims, settings),
    )


async def verify_credentials(session: AsyncSession, credentials: LoginRequest) -> User:
    """Share-lock the user, so that a concurrent reset or disabling revokes this login too."""
    user = await session.scalar(
        select(User)
        .join(Organisation)
        .where(
            Organisation.club_code == normalize_identifier(credentials.club_code),
            User.normalized_login_id == normalize_identifier(credentials.login_id),
        )
        .with_for_update(read=True, of=User)
    )
    is_correct = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "clubCode, loginId or password is incorrect")
    return user


async def create_device_session(session: AsyncSession, user: User, settings: Settings) -> TokenPair:
    if not user.active:
        raise ApiError(ErrorCode.ACCOUNT_DISABLED, f"User {user.id} is disabled")
    device_session = DeviceSession(user_id=user.id)
    session.add(device_session)
    await session.flush()
    return issue_tokens(device_session, settings)


async def revoke_devices(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Revoke the tokens and close the sockets of the device sessions that match `conditions`."""
    revoked_ids = await session.scalars(
        delete(DeviceSession).where(*conditions).returning(DeviceSession.id)
    )
    close_sockets(session, revoked_ids)


async def revoke_user_devices(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> None:
    await revoke_devices(session, DeviceSession.user_id == user_id, *conditions)


async def refresh_tokens(
    session: AsyncSession, token: str, settings: Settings, redis: Redis
) -> TokenPair:
    """Rotate a refresh token.

    A token stays valid until a later generation is used, so a lost response signs nobody out.
    An older generation indicates a copied token and revokes the device session.
    """
    claims = decode_token(token, RefreshClaims, settings)
    device_session = await session.get(
        DeviceSession, claims.device_session_id, with_for_update=True
    )
    await load_principal(session, claims)
    assert device_session is not None, "load_principal rejects a revoked device session"
    if claims.generation < device_session.used_generation:
        await revoke_user_devices(session, claims.user_id, DeviceSession.id == device_session.id)
        # The error below would otherwise roll the revocation back and discard its broadcast.
        await session.commit()
        await flush_broadcast(session, redis)
        detail = f"Refresh token generation {claims.generation} is superseded"
        raise ApiError(ErrorCode.INVALID_TOKEN, detail)
    device_session.used_generation = claims.generation
    device_session.refreshed_at = get_utc_now()
    return issue_tokens(device_session, settings)


async def revoke_device_session(session: AsyncSession, token: str, settings: Settings) -> None:
    claims = decode_token(token, RefreshClaims, settings)
    await revoke_user_devices(session, claims.user_id, DeviceSession.id == claims.device_session_id)


async def verify_current_password(user: User, current_password: str | None) -> None:
    if current_password is None and user.must_change_password:
        return
    if current_password is None or not await verify_password(current_password, user.password_hash):
        raise ApiError(ErrorCode.WRONG_CURRENT_PASSWORD, "currentPassword is incorrect")


async def change_password(
    session: AsyncSession, principal: Principal, request: ChangePasswordRequest
) -> None:
    """Set a new password and revoke the tokens of every other device."""
    await lock_user(session, principal.id)
    # A reset that held the lock has revoked this device, and must not be overwritten.
    if await session.get(DeviceSession, principal.device_session_id) is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The token is revoked")
    user = await session.get_one(User, principal.id)
    await verify_current_password(user, request.current_password)
    if await verify_password(request.new_password, user.password_hash):
        raise ApiError(ErrorCode.PASSWORD_UNCHANGED, "newPassword equals the current password")
    user.password_hash = await hash_password(request.new_password)
    user.must_change_password = False
    await revoke_user_devices(session, user.id, DeviceSession.id != principal.device_session_id)
