"""Error codes of the API. The app maps each code to user-facing text."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    ACCOUNT_DISABLED = auto()
    CONSENT_REQUIRED = auto()
    PASSWORD_CHANGE_REQUIRED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    ID_CONFLICT = auto()
    TERMS_OUTDATED = auto()
    UPLOAD_OFFSET_MISMATCH = auto()
    LOGIN_ID_TAKEN = auto()
    GROUP_NAME_TAKEN = auto()
    GROUP_ARCHIVED = auto()
    LAST_ADMIN = auto()
    RECORD_DELETED = auto()
    MEDIA_TOO_LONG = auto()
    MEDIA_TOO_LARGE = auto()
    ROSTER_TOO_LARGE = auto()
    ROSTER_TOO_MANY_ROWS = auto()
    UNSUPPORTED_MEDIA = auto()
    ROSTER_UNREADABLE = auto()
    VALIDATION_FAILED = auto()
    WRONG_CURRENT_PASSWORD = auto()
    PASSWORD_UNCHANGED = auto()
    UNKNOWN_SKILL = auto()
    INVALID_ENTRY_COUNT = auto()
    MEDIA_NOT_UPLOADED = auto()
    ROSTER_INVALID_QUOTES = auto()
    ROSTER_HEADER_MISSING = auto()
    ROSTER_DUPLICATE_COLUMN = auto()
    ROSTER_EMPTY = auto()
    TOO_MANY_ATTEMPTS = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.ACCOUNT_DISABLED: 403,
    ErrorCode.CONSENT_REQUIRED: 403,
    ErrorCode.PASSWORD_CHANGE_REQUIRED: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.TERMS_OUTDATED: 409,
    ErrorCode.UPLOAD_OFFSET_MISMATCH: 409,
    ErrorCode.LOGIN_ID_TAKEN: 409,
    ErrorCode.GROUP_NAME_TAKEN: 409,
    ErrorCode.GROUP_ARCHIVED: 409,
    ErrorCode.LAST_ADMIN: 409,
    ErrorCode.RECORD_DELETED: 410,
    ErrorCode.MEDIA_TOO_LONG: 413,
    ErrorCode.MEDIA_TOO_LARGE: 413,
    ErrorCode.ROSTER_TOO_LARGE: 413,
    ErrorCode.ROSTER_TOO_MANY_ROWS: 413,
    ErrorCode.UNSUPPORTED_MEDIA: 415,
    ErrorCode.ROSTER_UNREADABLE: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.WRONG_CURRENT_PASSWORD: 422,
    ErrorCode.PASSWORD_UNCHANGED: 422,
    ErrorCode.UNKNOWN_SKILL: 422,
    ErrorCode.INVALID_ENTRY_COUNT: 422,
    ErrorCode.MEDIA_NOT_UPLOADED: 422,
    ErrorCode.ROSTER_INVALID_QUOTES: 422,
    ErrorCode.ROSTER_HEADER_MISSING: 422,
    ErrorCode.ROSTER_DUPLICATE_COLUMN: 422,
    ErrorCode.ROSTER_EMPTY: 422,
    ErrorCode.TOO_MANY_ATTEMPTS: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """An expected failure. It rolls the transaction back and becomes an error response."""

    def __init__(self, code: ErrorCode, detail: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers
