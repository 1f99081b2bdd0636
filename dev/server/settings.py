"""Settings of the development servers."""

import os
from pathlib import Path

from pydantic import SecretStr

from dev.server.databases import DEVELOPMENT_DATABASE_URL
from kotsu.settings import Settings

DEVELOPMENT_SETTINGS = Settings(
    database_url=DEVELOPMENT_DATABASE_URL,
    # Unused: the development entry points pass in fakeredis.
    redis_url="",
    secret_key=SecretStr("development-only-secret-key-not-for-production"),
    media_root=Path(os.environ.get("MEDIA_ROOT", Path(__file__).parents[1] / ".data/media")),
    cors_origins=["http://localhost:8082", "http://127.0.0.1:8082"],
)
