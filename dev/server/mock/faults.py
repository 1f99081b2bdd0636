"""Fault injection that makes the API slow, unreachable or refusing."""

import asyncio
from typing import Literal

from fastapi import FastAPI
from pydantic import Field
from starlette.middleware import Middleware
from starlette.types import ASGIApp, Receive, Scope, Send

from kotsu.error_handlers import build_error_response
from kotsu.errors import ErrorCode
from kotsu.schemas import ApiModel

FAULT_SETTINGS_PATH = "/mock/switches"
ERROR_CODE_BY_STATUS = {
    401: ErrorCode.INVALID_TOKEN,
    403: ErrorCode.ACCOUNT_DISABLED,
    413: ErrorCode.MEDIA_TOO_LONG,
    500: ErrorCode.INTERNAL_ERROR,
}


class FaultSettings(ApiModel, extra="forbid"):
    delay_ms: int = Field(default=0, ge=0)
    offline: bool = False
    status: Literal[401, 403, 413, 500] | None = None
    path_prefix: str = "/"


async def drop_connection(scope: Scope, send: Send) -> None:
    if scope["type"] == "websocket":
        await send({"type": "websocket.close"})
    else:
        # ASGI cannot close a socket, but uvicorn does so when a response is left incomplete.
        await send({"type": "http.response.start", "status": 503})
        await send({"type": "http.response.body", "body": b"", "more_body": True})


class FaultInjectionMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        faults: FaultSettings = scope["app"].state.faults
        path = scope.get("path")
        if path is None or path == FAULT_SETTINGS_PATH or not path.startswith(faults.path_prefix):
            await self.app(scope, receive, send)
            return

        await asyncio.sleep(faults.delay_ms / 1000)
        if faults.offline:
            await drop_connection(scope, send)
        elif faults.status is not None:
            code = ERROR_CODE_BY_STATUS[faults.status]
            await build_error_response(code, f"Set by {FAULT_SETTINGS_PATH}")(scope, receive, send)
        else:
            await self.app(scope, receive, send)


def install_fault_injection(app: FastAPI) -> None:
    app.state.faults = FaultSettings()
    # Innermost, so that an injected response gets the CORS headers that the preview needs.
    app.user_middleware.append(Middleware(FaultInjectionMiddleware))

    @app.put(FAULT_SETTINGS_PATH)
    async def set_faults(faults: FaultSettings) -> FaultSettings:
        app.state.faults = faults
        return faults
