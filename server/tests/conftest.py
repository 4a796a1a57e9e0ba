"""Fixtures on a database, a queue and a photo directory that belong to this test run."""

import shutil
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing
from dataclasses import replace

import pytest
from sqlalchemy import delete

from harness.device import DeviceClient
from harness.isolation import create_isolated_settings, create_temporary_queue
from tests.support.api_server import run_api_thread
from tests.support.factories import create_photos
from tests.support.fake_worker import FakeScorer, run_fake_worker
from tests.support.stored_data import StoredData
from whorl.broker import Broker
from whorl.models import Device
from whorl.resources import create_resources


@pytest.fixture(scope="session")
def settings():
    with create_isolated_settings() as settings:
        yield settings.model_copy(update={"worker_concurrency": 1, "log_level": "DEBUG"})


@pytest.fixture(scope="session")
def resources(settings):
    with closing(create_resources(settings)) as resources:
        yield resources


@pytest.fixture(scope="session")
def client(settings):
    with run_api_thread(create_resources(settings)) as client:
        yield client


@pytest.fixture(scope="session")
def session_scorer(tmp_path_factory):
    return FakeScorer(tmp_path_factory.mktemp("scorer"))


@pytest.fixture(scope="session")
def worker(settings, session_scorer):
    with run_fake_worker(settings, session_scorer) as worker:
        yield worker


@pytest.fixture
def scorer(session_scorer):
    yield session_scorer
    session_scorer.resume_measurements()


@pytest.fixture
def stored_data(settings, resources):
    """The stored data, which is empty at the start of each test."""
    stored_data = StoredData(resources.engine, settings.photo_directory)
    stored_data.execute_statement(delete(Device))
    shutil.rmtree(settings.photo_directory)
    settings.photo_directory.mkdir()
    return stored_data


@pytest.fixture
def device(client, worker, stored_data):
    return DeviceClient(client)


@pytest.fixture
def other_device(client):
    return DeviceClient(client)


@pytest.fixture
def scan(device):
    """An uploaded scan that scores hairline 40, crown 50 and temples 60."""
    return device.upload_scan(create_photos())


@pytest.fixture
def exit_stack():
    with ExitStack() as exit_stack:
        yield exit_stack


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=64) as executor:
        yield executor


@pytest.fixture
def override_settings(settings, exit_stack):
    """Return settings with a queue of this test's own, which the shared worker does not read."""
    queue_name = exit_stack.enter_context(create_temporary_queue())
    return lambda **overrides: settings.model_copy(update={"queue_name": queue_name, **overrides})


@pytest.fixture
def broker(override_settings):
    """A connection to this test's queue."""
    with closing(Broker(override_settings())) as broker:
        yield broker


@pytest.fixture
def start_api(override_settings, exit_stack, stored_data):
    """Start an API on this test's queue and return a device that uses it."""

    def start_api(storage=None, **overrides):
        resources = create_resources(override_settings(**overrides))
        resources = replace(resources, storage=storage or resources.storage)
        return DeviceClient(exit_stack.enter_context(run_api_thread(resources)))

    return start_api


@pytest.fixture
def start_worker(override_settings, exit_stack, scorer):
    """Start a worker on this test's queue."""
    return lambda **overrides: exit_stack.enter_context(
        run_fake_worker(override_settings(**overrides), scorer)
    )
