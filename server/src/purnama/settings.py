"""Configuration, read from environment variables."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = None
    allowed_origins: list[str] = []
