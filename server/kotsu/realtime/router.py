import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kotsu.dependencies import get_resources
from kotsu.errors import ApiError, ErrorCode
from kotsu.realtime.connection import serve_connection
from kotsu.realtime.hub import EventHub
from kotsu.realtime.log_filter import install_token_filter
from kotsu.realtime.schemas import CloseCode, RealtimeEvent


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    install_token_filter()
    app.state.event_hub = hub = EventHub()
    subscription_task = asyncio.create_task(hub.maintain_subscription(app.state.resources.redis))
    yield
    subscription_task.cancel()
    await asyncio.wait([subscription_task])


router = APIRouter(tags=["realtime"], lifespan=run_event_hub)


@router.websocket("/ws")
async def stream_events(websocket: WebSocket, token: str = "") -> None:
    # A client cannot read the status of a refused handshake, but it can read a close code.
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_connection(
                websocket, token, websocket.app.state.event_hub, get_resources(websocket)
            )
        except ApiError as error:
            is_token_invalid = error.code is ErrorCode.INVALID_TOKEN
            close_code = CloseCode.INVALID_TOKEN if is_token_invalid else CloseCode.FORBIDDEN
        except (ConnectionError, OperationalError, PoolTimeoutError):
            # The HTTP error handlers cannot answer an accepted socket.
            close_code = CloseCode.TRY_AGAIN_LATER
        if websocket.client_state is WebSocketState.CONNECTED:
            await websocket.close(close_code)


@router.get("/ws")
async def require_websocket_upgrade() -> RealtimeEvent:
    """Open `/ws?token=<access token>` as a WebSocket; each message has the schema of status 200.

    A plain GET, such as one whose Upgrade header a proxy dropped, is answered with 400.
    """
    raise ApiError(ErrorCode.BAD_REQUEST, "/ws requires the header Upgrade: websocket")
