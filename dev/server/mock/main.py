"""Entry point of the mock server: the real API on an in-memory database, with fault injection."""

import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import mkdtemp

from fakeredis import FakeAsyncRedis
from fastapi import APIRouter, FastAPI

from dev.server.mock.database import create_memory_engine, create_schema
from dev.server.mock.faults import install_fault_injection
from dev.server.prepare_database import populate_database
from dev.server.resources import create_inline_resources
from dev.server.settings import DEVELOPMENT_SETTINGS
from kotsu.app import create_app

# Set on the shared object, because the demo club writes its clips there too.
DEVELOPMENT_SETTINGS.media_root = Path(mkdtemp(prefix="kotsu-mock-media-"))
engine = create_memory_engine()


@asynccontextmanager
async def provide_demo_data(_app: FastAPI) -> AsyncIterator[None]:
    try:
        await create_schema(engine)
        await populate_database(engine)
        yield
    finally:
        shutil.rmtree(DEVELOPMENT_SETTINGS.media_root)


app = create_app(create_inline_resources(DEVELOPMENT_SETTINGS, engine, FakeAsyncRedis()))
app.include_router(APIRouter(lifespan=provide_demo_data))
install_fault_injection(app)
