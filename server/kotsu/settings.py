"""Server settings, read from environment variables."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class Settings(BaseSettings):
    """A field without a default is required: the server does not start without it."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    media_root: Path
    content_directory: Path = SERVER_DIRECTORY / "content"
    cors_origins: list[str] = []
