"""A database and a queue of one's own on the PostgreSQL and Redis that the environment names."""

import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import NullPool, create_engine, text

from whorl.database import parse_database_url
from whorl.settings import SERVER_DIRECTORY, Settings


def generate_name() -> str:
    return f"whorl_test_{uuid4().hex[:12]}"


@contextmanager
def create_isolated_settings() -> Iterator[Settings]:
    """Yield default settings with a temporary database, queue and photo directory."""
    with (
        create_temporary_database() as database_url,
        create_temporary_queue() as queue_name,
        tempfile.TemporaryDirectory() as photo_directory,
    ):
        # `model_construct` ignores the environment, which could name a real bucket.
        yield Settings.model_construct(
            database_url=database_url,
            redis_url=Settings().redis_url,
            queue_name=queue_name,
            photo_directory=Path(photo_directory),
        )


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database."""
    name = generate_name()
    _execute_as_administrator(f"CREATE DATABASE {name}")
    try:
        url = parse_database_url(Settings().database_url).set(database=name)
        database_url = url.render_as_string(hide_password=False)
        command.upgrade(create_alembic_config(database_url), "head")
        yield database_url
    finally:
        _execute_as_administrator(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_temporary_queue() -> Iterator[str]:
    """Yield a new queue name, then delete the Redis keys under it."""
    name = generate_name()
    try:
        yield name
    finally:
        delete_queue_keys(name)


def delete_queue_keys(queue_name: str) -> None:
    with Redis.from_url(Settings().redis_url) as redis:
        if keys := list(redis.scan_iter(f"{queue_name}:*", count=1000)):
            redis.delete(*keys)


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def _execute_as_administrator(statement: str) -> None:
    url = parse_database_url(Settings().database_url).set(database="postgres")
    engine = create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(statement))
