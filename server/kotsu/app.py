"""The application factory. Entry points pass in the resources that it uses."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel
from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine

from kotsu.content.clips import MODEL_MEDIA_URL_PREFIX
from kotsu.error_handlers import ErrorResponse, register_error_handlers
from kotsu.routers import ROUTERS
from kotsu.settings import Settings


def get_operation_id(route: APIRoute) -> str:
    """Name the app's generated request function after the route function."""
    return to_camel(route.name)


def create_app(settings: Settings, engine: AsyncEngine, redis: Redis) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await redis.aclose()
        await engine.dispose()

    app = FastAPI(
        title="Kotsu API",
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The interactive documentation loads scripts from a third-party CDN.
        docs=None,
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.redis = redis

    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
    for router in ROUTERS:
        app.include_router(router)
    app.mount(MODEL_MEDIA_URL_PREFIX, StaticFiles(directory=settings.content_directory / "media"))
    return app
