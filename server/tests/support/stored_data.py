"""Direct access to what the server stores."""

from sqlalchemy import func, select, text, update

from whorl.models import Analysis, Base, Photo


class StoredData:
    def __init__(self, engine, photo_directory):
        self.engine = engine
        self.photo_directory = photo_directory

    def execute_statement(self, statement):
        with self.engine.begin() as connection:
            connection.execute(statement)

    def expire_leases(self):
        self.execute_statement(update(Analysis).values(lease_expires_at=func.now()))

    def select_column(self, column):
        with self.engine.begin() as connection:
            return connection.scalars(select(column)).all()

    def count_rows(self):
        """Return the row count of each table that has rows."""
        with self.engine.begin() as connection:
            counts = {
                name: connection.scalar(select(func.count()).select_from(table))
                for name, table in Base.metadata.tables.items()
            }
        return {name: count for name, count in counts.items() if count > 0}

    def count_lock_waits(self):
        with self.engine.begin() as connection:
            return connection.scalar(
                text(
                    "SELECT count(*) FROM pg_stat_activity"
                    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
                )
            )

    def list_files(self):
        return [path for path in self.photo_directory.rglob("*") if path.is_file()]

    def find_orphans(self):
        """Return the keys of objects without a row and of rows without an object."""
        keys = {path.relative_to(self.photo_directory).as_posix() for path in self.list_files()}
        return keys ^ set(self.select_column(Photo.object_key))

    def is_empty(self):
        return not self.count_rows() and not any(self.photo_directory.iterdir())
