"""Logs with a request id, and without the parts of a request that can hold a secret or user text.

Those parts are headers, bodies, query strings, and exception messages, which can quote a row.
"""

import logging
import sys
import time
import traceback
from contextvars import ContextVar
from types import TracebackType
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]

current_request_id = ContextVar("current_request_id", default="-")
logger = logging.getLogger("kotsu.access")


def format_traceback(error: BaseException | None) -> str:
    """Format `error` and its causes. Only an `OSError` keeps its message."""
    if error is None:
        return ""
    frames = "".join(traceback.format_tb(error.__traceback__))
    message = f": {error}" if isinstance(error, OSError) else ""
    cause = format_traceback(error.__cause__)
    return f"{cause}Traceback (most recent call last):\n{frames}{type(error).__name__}{message}\n"


class RequestLogFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__(LOG_FORMAT)

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = current_request_id.get()
        # Another formatter may have cached the traceback with its messages.
        record.exc_text = None
        return super().format(record)

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802 (an override)
        return format_traceback(ei[1]).rstrip()


def configure_logging() -> None:
    """Write requests to stdout and other records to stderr, in place of uvicorn's handlers."""
    streams = {"kotsu.access": sys.stdout, "kotsu": sys.stderr, "uvicorn": sys.stderr}
    for logger_name, stream in streams.items():
        handler = logging.StreamHandler(stream)
        handler.setFormatter(RequestLogFormatter())
        logging.getLogger(logger_name).handlers = [handler]
        logging.getLogger(logger_name).propagate = False
    logging.getLogger("kotsu").setLevel(logging.INFO)
    # It logs query strings, which hold search text.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Logs one line per HTTP request, and returns its id in the `X-Request-ID` header.

    It wraps the whole application, so that it also sees the response to an unhandled exception.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        # Not reset afterwards: uvicorn logs an unhandled exception later in the same task.
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = 0

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            client_host = scope["client"][0] if scope.get("client") else "-"
            duration_ms = 1000 * (time.perf_counter() - start_time)
            # `%r` escapes a line break in the path, which could otherwise forge a log line.
            line_format = "%s %s %r %d %.0f ms"
            logger.info(
                line_format, client_host, scope["method"], scope["path"], status_code, duration_ms
            )
