from fastapi import APIRouter

from kotsu.auth import service, throttle
from kotsu.auth.dependencies import AuthenticatedUser
from kotsu.auth.schemas import ChangePasswordRequest, LoginRequest, RefreshTokenRequest, TokenPair
from kotsu.dependencies import AppSettings, DatabaseSession, RedisClient

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    session: DatabaseSession, settings: AppSettings, redis: RedisClient, body: LoginRequest
) -> TokenPair:
    await throttle.count_login_attempt(redis, body.club_code, body.login_id)
    user = await service.verify_credentials(session, body)
    await throttle.clear_login_attempts(redis, body.club_code, body.login_id)
    return await service.create_device_session(session, user, settings)


@router.post("/refresh")
async def refresh_tokens(
    session: DatabaseSession, settings: AppSettings, redis: RedisClient, body: RefreshTokenRequest
) -> TokenPair:
    return await service.refresh_tokens(session, body.refresh_token, settings, redis)


@router.post("/logout", status_code=204)
async def log_out(
    session: DatabaseSession, settings: AppSettings, body: RefreshTokenRequest
) -> None:
    await service.revoke_device_session(session, body.refresh_token, settings)


@router.post("/change-password", status_code=204)
async def change_password(
    session: DatabaseSession, user: AuthenticatedUser, body: ChangePasswordRequest
) -> None:
    await service.change_password(session, user, body)
