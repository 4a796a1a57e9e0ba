"""The connections of one API or worker process."""

from dataclasses import dataclass

from sqlalchemy import Engine

from whorl.broker import Broker
from whorl.database import create_database_engine
from whorl.settings import Settings
from whorl.storage import create_storage
from whorl.storage.base import PhotoStorage


@dataclass(frozen=True)
class Resources:
    settings: Settings
    engine: Engine
    storage: PhotoStorage
    broker: Broker

    def close(self) -> None:
        self.broker.close()
        self.engine.dispose()


def create_resources(settings: Settings) -> Resources:
    """Nothing connects until first use, so a process starts while a dependency is down."""
    return Resources(
        settings, create_database_engine(settings), create_storage(settings), Broker(settings)
    )
