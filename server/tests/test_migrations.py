from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from harness.isolation import create_alembic_config, create_temporary_database
from whorl.models import Base


def test_migrations_produce_the_schema_of_the_models(resources):
    with resources.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table_and_type():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        inspector = inspect(create_engine(database_url, poolclass=NullPool))
        assert (inspector.get_table_names(), inspector.get_enums()) == (["alembic_version"], [])
