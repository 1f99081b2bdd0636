"""Converts every exception to a response with the body `{"code", "detail"}`."""

import errno
import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kotsu.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode
from kotsu.schemas import ApiModel

FULL_VOLUME_ERROR_NUMBERS = {errno.ENOSPC, errno.EDQUOT, errno.EFBIG}

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


def build_error_response(code: ErrorCode, detail: str) -> JSONResponse:
    body = ErrorResponse(code=code, detail=detail)
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[code])


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        response = build_error_response(error.code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The rejected input is omitted because it can be a password.
        messages = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        return build_error_response(ErrorCode.VALIDATION_FAILED, "; ".join(messages))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.BAD_REQUEST
        body = ErrorResponse(code=code, detail=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(ConnectionError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_backend_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("PostgreSQL or Redis is unavailable: %s", type(error).__name__)
        return build_error_response(
            ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unavailable"
        )

    @app.exception_handler(DBAPIError)
    async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
        if not (error.connection_invalidated or isinstance(error, OperationalError)):
            raise error
        return await handle_backend_outage(request, error)

    @app.exception_handler(OSError)
    async def handle_file_error(_request: Request, error: OSError) -> JSONResponse:
        if error.errno not in FULL_VOLUME_ERROR_NUMBERS:
            raise error
        logger.error("Cannot write to MEDIA_ROOT: %s", error.strerror)
        return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "The media volume is full")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ErrorCode.INTERNAL_ERROR, "Unexpected server error")
