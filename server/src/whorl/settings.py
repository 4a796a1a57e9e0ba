"""Configuration from environment variables. docs/operations.md describes each one."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="WHORL_", env_ignore_empty=True, validate_by_name=True, frozen=True
    )

    database_url: str = Field(
        default="postgresql://localhost/whorl", validation_alias="DATABASE_URL"
    )
    database_pool_size: PositiveInt = 10
    redis_url: str = Field(default="redis://localhost:6379/0", validation_alias="REDIS_URL")
    queue_name: str = "whorl"
    max_queue_length: PositiveInt = 500

    photo_directory: Path = SERVER_DIRECTORY / "var" / "photos"
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    retention_days: PositiveInt = 30

    worker_concurrency: PositiveInt = 2
    job_time_limit_seconds: PositiveInt = 15
    analysis_timeout_seconds: PositiveFloat = 25

    device_rate_limit: str = "1200/hour"
    address_rate_limit: str = "30000/hour"

    summary_api_url: HttpUrl | None = None
    summary_api_key: SecretStr | None = None
    summary_model: str = "default"
    summary_timeout_seconds: PositiveFloat = 5

    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
