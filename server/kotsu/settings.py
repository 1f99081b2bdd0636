"""Server settings, read from environment variables."""

from pathlib import Path
from typing import Literal, Self

from pydantic import EmailStr, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class Settings(BaseSettings):
    """A field without a default is required: the server does not start without it."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    media_root: Path
    content_directory: Path = SERVER_DIRECTORY / "content"
    cors_origins: list[str] = []

    # Without a host, no mail is sent.
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr | None = None

    @model_validator(mode="after")
    def require_mail_sender(self) -> Self:
        if self.smtp_host is not None and self.mail_sender is None:
            raise ValueError("MAIL_SENDER is required when SMTP_HOST is set")
        return self
