"""Authentication dependencies. A route takes `CurrentUser` or one of its role variants."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kotsu.auth.principal import (
    Principal,
    load_principal,
    require_consent,
    require_password_change,
)
from kotsu.auth.tokens import AccessClaims, decode_token
from kotsu.dependencies import AppSettings, DatabaseSession
from kotsu.errors import ApiError, ErrorCode
from kotsu.users.models import Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    session: DatabaseSession, settings: AppSettings, bearer: BearerCredentials
) -> Principal:
    if bearer is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "The Authorization header has no bearer token")
    return await load_principal(session, decode_token(bearer.credentials, AccessClaims, settings))


# Only for the routes that a user needs in order to give consent and change the password.
AuthenticatedUser = Annotated[Principal, Depends(authenticate_request)]


async def get_current_user(user: AuthenticatedUser) -> Principal:
    require_consent(user)
    require_password_change(user)
    return user


CurrentUser = Annotated[Principal, Depends(get_current_user)]


async def get_current_learner(user: CurrentUser) -> Principal:
    if user.role is not Role.LEARNER:
        raise ApiError(ErrorCode.FORBIDDEN, f"The route requires role learner, not {user.role}")
    return user


CurrentLearner = Annotated[Principal, Depends(get_current_learner)]
