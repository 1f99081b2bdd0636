from functools import partial

from websockets.asyncio.client import unix_connect
from websockets.asyncio.server import unix_serve

from dev.server.event_script import DEFAULT_SCRIPT_PATH, load_script, serve_client
from tests.support.sockets import receive_event


async def test_script_server_emits_the_events_of_the_default_script(socket_directory):
    path = f"{socket_directory}/script.sock"
    steps = [step.model_copy(update={"delay_sec": 0}) for step in load_script(DEFAULT_SCRIPT_PATH)]

    async with unix_serve(partial(serve_client, steps), path), unix_connect(path) as socket:
        event_types = [(await receive_event(socket))["type"] for _ in steps]

    assert event_types[:3] == ["record.shared", "comment.created", "notification.created"]
