"""Signed, expiring tokens. The server stores none of them."""

from datetime import timedelta
from typing import ClassVar, TypeVar
from uuid import UUID

import jwt
from pydantic import BaseModel

from kotsu.dates import get_utc_now
from kotsu.errors import ApiError, ErrorCode
from kotsu.settings import Settings

ALGORITHM = "HS256"


class TokenClaims(BaseModel):
    """`audience` prevents a token of one type from being accepted as another."""

    audience: ClassVar[str]
    lifetime: ClassVar[timedelta]

    user_id: UUID
    device_session_id: UUID


class AccessClaims(TokenClaims):
    audience = "access"
    lifetime = timedelta(minutes=15)


class RefreshClaims(TokenClaims):
    audience = "refresh"
    lifetime = timedelta(days=60)

    generation: int


ClaimsT = TypeVar("ClaimsT", bound=TokenClaims)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(claims: TokenClaims, settings: Settings) -> str:
    payload = {
        **claims.model_dump(mode="json"),
        "aud": claims.audience,
        "exp": get_utc_now() + claims.lifetime,
    }
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_token(token: str, claims_class: type[ClaimsT], settings: Settings) -> ClaimsT:
    try:
        payload = jwt.decode(
            token, load_signing_key(settings), [ALGORITHM], audience=claims_class.audience
        )
    except jwt.InvalidTokenError as error:
        detail = f"The {claims_class.audience} token is invalid or expired"
        raise ApiError(ErrorCode.INVALID_TOKEN, detail) from error
    return claims_class.model_validate(payload)
