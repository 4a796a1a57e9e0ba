"""Check that Redis and PostgreSQL are reachable, and create the database if it is absent."""

import sys

import redis
from sqlalchemy import create_engine, text
from sqlalchemy.exc import DBAPIError

from whorl.database import parse_database_url
from whorl.settings import Settings

TIMEOUT_SECONDS = 3


def get_first_line(error: BaseException | None) -> str:
    return str(error).splitlines()[0].rstrip(".")


def create_missing_database(database_url: str) -> None:
    url = parse_database_url(database_url)
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        connect_args={"connect_timeout": TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if url.database and url.database not in names:
            quoted_name = engine.dialect.identifier_preparer.quote(url.database)
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))


def main() -> None:
    settings = Settings()
    try:
        create_missing_database(settings.database_url)
    except DBAPIError as error:
        sys.exit(
            f"Cannot use PostgreSQL. Start it or set DATABASE_URL ({get_first_line(error.orig)})."
        )
    try:
        redis.Redis.from_url(settings.redis_url, socket_timeout=TIMEOUT_SECONDS).ping()
    except redis.RedisError as error:
        sys.exit(f"Cannot use Redis. Start it or set REDIS_URL ({get_first_line(error)}).")


if __name__ == "__main__":
    main()
