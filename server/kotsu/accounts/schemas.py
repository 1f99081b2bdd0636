from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from kotsu.auth.schemas import NewPassword
from kotsu.groups.schemas import GroupSummary
from kotsu.schemas import NO_NULL_CHARACTER_PATTERN, ApiModel, Page
from kotsu.users.models import Role

MAX_BATCH_SIZE = 500


def constrain_name(max_length: int, pattern: str = r"^[^\x00-\x1f\x7f]*$") -> StringConstraints:
    """Require 1 to `max_length` code points after trimming, by default on a single line."""
    return StringConstraints(
        strip_whitespace=True, min_length=1, max_length=max_length, pattern=pattern
    )


# A learner types the ID from a printed card, so it has no spaces or invisible characters.
LoginId = Annotated[str, constrain_name(64, r"^[^\s\x00-\x1f\x7f\u200b-\u200f\u2060\ufeff]*$")]
DisplayName = Annotated[str, constrain_name(80)]
GroupName = Annotated[str, constrain_name(60)]
IdList = Annotated[list[UUID], Field(max_length=MAX_BATCH_SIZE)]
QueryText = Annotated[str, StringConstraints(max_length=2000, pattern=NO_NULL_CHARACTER_PATTERN)]


class UserStatus(StrEnum):
    ACTIVE = "active"
    # Active, and has not replaced the one-time password yet.
    PENDING = "pending"
    DISABLED = "disabled"


class UserQuery(ApiModel):
    search: QueryText = Field(default="", max_length=200)
    role: Role | None = None
    is_staff: bool | None = None
    status: UserStatus | None = None
    group_id: UUID | None = None
    has_group: bool | None = None
    cursor: QueryText | None = None
    limit: int = Field(default=50, ge=1, le=200)


class UserSummary(ApiModel):
    id: UUID
    login_id: str
    display_name: str
    role: Role
    active: bool
    must_change_password: bool


class UserResponse(UserSummary):
    groups: list[GroupSummary]


class UserPage(Page[UserResponse]):
    pass


class NewUser(ApiModel):
    """Without `password`, the server generates one. Either must be changed at first sign-in."""

    login_id: LoginId
    display_name: DisplayName
    role: Role = Role.LEARNER
    group_ids: IdList = Field(default_factory=list)
    password: NewPassword | None = None


class UpdateUserRequest(ApiModel):
    """A field that is omitted or null keeps its value.

    A change of `role` from or to learner keeps only the groups in `groupIds`.
    """

    login_id: LoginId | None = None
    display_name: DisplayName | None = None
    role: Role | None = None
    group_ids: IdList | None = None
    active: bool | None = None


class PasswordResetRequest(ApiModel):
    user_ids: IdList


class SignInCard(ApiModel):
    user: UserResponse
    password: str


class SignInCardBatch(ApiModel):
    """The only response that contains these passwords: the server stores their hashes."""

    organisation_name: str
    club_code: str
    cards: list[SignInCard]
