"""A WebSocket server that plays a script of events to each client, without authentication."""

import asyncio
from contextlib import suppress
from functools import partial
from pathlib import Path

import typer
import yaml
from pydantic import NonNegativeFloat, TypeAdapter, ValidationError
from websockets import ConnectionClosed
from websockets.asyncio.server import ServerConnection, serve

from kotsu.realtime.schemas import PONG_MESSAGE, RealtimeEvent, encode_event
from kotsu.schemas import ApiModel

DEFAULT_SCRIPT_PATH = Path(__file__).with_suffix(".yaml")


class ScriptStep(ApiModel, extra="forbid"):
    delay_sec: NonNegativeFloat
    event: RealtimeEvent


def load_script(path: Path) -> list[ScriptStep]:
    return TypeAdapter(list[ScriptStep]).validate_python(yaml.safe_load(path.read_bytes()))


async def play_script(steps: list[ScriptStep], connection: ServerConnection) -> None:
    for step in steps:
        await asyncio.sleep(step.delay_sec)
        await connection.send(encode_event(step.event))


async def serve_client(steps: list[ScriptStep], connection: ServerConnection) -> None:
    script_task = asyncio.create_task(play_script(steps, connection))
    with suppress(ConnectionClosed):
        async for _heartbeat in connection:
            await connection.send(PONG_MESSAGE)
    script_task.cancel()


async def run_server(steps: list[ScriptStep], port: int) -> None:
    async with serve(partial(serve_client, steps), "127.0.0.1", port) as server:
        typer.echo(f"Open the preview with ?eventPort={port}")
        await server.serve_forever()


def main(script: Path = DEFAULT_SCRIPT_PATH, port: int = 8001) -> None:
    try:
        steps = load_script(script)
    except (OSError, ValidationError, yaml.YAMLError) as error:
        raise typer.BadParameter(str(error), param_hint="--script") from error
    asyncio.run(run_server(steps, port))


if __name__ == "__main__":
    typer.run(main)
