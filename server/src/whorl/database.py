"""PostgreSQL connections."""

from sqlalchemy import URL, Engine, create_engine, make_url

from whorl.settings import Settings

POOL_TIMEOUT_SECONDS = 10
CONNECTION_PARAMETERS = {
    "connect_timeout": 3,
    "tcp_user_timeout": 10_000,
    "keepalives_idle": 10,
    "options": "-c statement_timeout=15s -c lock_timeout=10s"
    " -c idle_in_transaction_session_timeout=60s",
}


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg 3 driver, whichever PostgreSQL scheme `database_url` has."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> Engine:
    """Create a connection pool. Call it once per process: pools do not survive a fork."""
    return create_engine(
        parse_database_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )
