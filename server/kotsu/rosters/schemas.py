import math
from enum import StrEnum
from typing import Annotated, Self

from pydantic import Base64Bytes, Field, model_validator

from kotsu.accounts.schemas import GroupName
from kotsu.schemas import ApiModel
from kotsu.users.models import Role

MAX_ROSTER_SIZE_BYTES = 2_000_000
MAX_BASE64_LENGTH = 4 * math.ceil(MAX_ROSTER_SIZE_BYTES / 3)

# Only declared here: the parser enforces the limit, with its own error code.
RosterFile = Annotated[Base64Bytes, Field(json_schema_extra={"maxLength": MAX_BASE64_LENGTH})]


class RosterRequest(ApiModel):
    """Has either `fileBase64`, a CSV or XLSX file, or `text`, pasted rows."""

    file_base64: RosterFile | None = None
    text: str | None = Field(default=None, min_length=1)
    default_group_name: GroupName | None = None
    should_instruct_new_groups: bool = True

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if (self.file_base64 is None) == (self.text is None):
            raise ValueError("exactly one of fileBase64 and text is required")
        return self


class RowError(StrEnum):
    MISSING_LOGIN_ID = "missingLoginId"
    INVALID_LOGIN_ID = "invalidLoginId"
    DUPLICATE_LOGIN_ID = "duplicateLoginId"
    MISSING_NAME = "missingName"
    INVALID_NAME = "invalidName"
    UNKNOWN_ROLE = "unknownRole"
    INVALID_GROUP_NAME = "invalidGroupName"
    EXTRA_CELLS = "extraCells"
    CONVERTED_VALUE = "convertedValue"
    NAME_MISMATCH = "nameMismatch"
    ROLE_MISMATCH = "roleMismatch"


class RosterRow(ApiModel):
    """`existingName` is the name of the account that has this login ID, if there is one."""

    sheet_name: str | None
    row_number: int
    login_id: str
    display_name: str
    role: Role | None
    group_name: str | None
    existing_name: str | None = None
    errors: list[RowError]


class Roster(ApiModel):
    rows: list[RosterRow] = Field(default_factory=list)
    ignored_headings: list[str] = Field(default_factory=list)
    ignored_sheet_names: list[str] = Field(default_factory=list)


class RosterPreview(Roster):
    new_group_names: list[str]
