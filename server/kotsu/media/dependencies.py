from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends

from kotsu.auth.dependencies import BearerCredentials, authenticate_request, get_current_user
from kotsu.auth.principal import load_principal
from kotsu.auth.tokens import TokenClaims, decode_token
from kotsu.dependencies import AppSettings, DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.media.models import MediaAsset
from kotsu.media.service import get_readable_asset


class PlaybackClaims(TokenClaims):
    """Authenticates a player, which cannot refresh an access token, for one clip."""

    audience = "playback"
    lifetime = timedelta(minutes=30)

    media_id: UUID


async def load_requested_asset(
    session: DatabaseSession,
    settings: AppSettings,
    bearer: BearerCredentials,
    media_id: UUID,
    token: str | None = None,
) -> MediaAsset:
    """Apply the record's current visibility to the user of `token` or of the bearer token."""
    if token is None:
        principal = await authenticate_request(session, settings, bearer)
    else:
        claims = decode_token(token, PlaybackClaims, settings)
        if claims.media_id != media_id:
            raise ApiError(ErrorCode.INVALID_TOKEN, f"The token is not for media {media_id}")
        principal = await load_principal(session, claims)
    user = await get_current_user(principal)
    return await get_readable_asset(session, user.id, media_id)


RequestedAsset = Annotated[MediaAsset, Depends(load_requested_asset)]
