import unicodedata
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from kotsu.schemas import ApiModel, constrain_text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def normalize_password(value: object) -> object:
    """Apply NFKC, so that full-width and half-width keyboards type the same password."""
    return unicodedata.normalize("NFKC", value) if isinstance(value, str) else value


Identifier = Annotated[str, constrain_text(max_length=64)]
Password = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_password),
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    BeforeValidator(normalize_password),
]


class LoginRequest(ApiModel):
    club_code: Identifier
    login_id: Identifier
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, constrain_text(max_length=1024)]


class ChangePasswordRequest(ApiModel):
    """`currentPassword` may be omitted only while the user has a one-time password."""

    current_password: Password | None = None
    new_password: NewPassword


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
