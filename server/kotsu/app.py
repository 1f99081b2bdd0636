"""The application factory. Entry points pass in the resources that it uses."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from kotsu.content.clips import MODEL_MEDIA_URL_PREFIX
from kotsu.error_handlers import ErrorResponse, register_error_handlers
from kotsu.resources import Resources
from kotsu.routers import ROUTERS
from kotsu.static_files import ImmutableStaticFiles

# The upload and roster routers set their own limits.
MAX_BODY_SIZE_BYTES = 1_000_000


def get_operation_id(route: APIRoute) -> str:
    """Name the app's generated request function after the route function."""
    return to_camel(route.name)


def create_app(resources: Resources) -> FastAPI:
    settings = resources.settings

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await resources.aclose()

    app = FastAPI(
        title="Kotsu API",
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        responses={
            # FastAPI answers in plain text when Content-Length exceeds `max_body_size`.
            413: {
                "model": ErrorResponse,
                "description": "Too Large",
                "content": {"text/plain": {}},
            },
            "4XX": {"model": ErrorResponse},
            "5XX": {"model": ErrorResponse},
        },
        # The interactive documentation loads scripts from a third-party CDN.
        docs=None,
        max_body_size=MAX_BODY_SIZE_BYTES,
    )
    app.state.resources = resources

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
    model_media = ImmutableStaticFiles(directory=settings.content_directory / "media")
    app.mount(MODEL_MEDIA_URL_PREFIX, model_media)
    return app
