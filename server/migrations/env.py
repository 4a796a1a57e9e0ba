"""Alembic's entry point. It migrates the database that the caller names, or `DATABASE_URL`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from whorl.database import parse_database_url
from whorl.models import Base
from whorl.settings import Settings

database_url = context.config.attributes.get("database_url", Settings().database_url)
# Not the application's engine: its statement timeout would abort a long migration.
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()
