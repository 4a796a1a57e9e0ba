import pytest

from tests.support.faulty_storage import FaultyStorage
from tests.support.server_thread import serve_in_thread
from tests.support.tcp_proxy import TcpProxy


@pytest.fixture
def storage(settings):
    return FaultyStorage(settings.photo_directory)


@pytest.fixture
def redis_proxy(settings, exit_stack):
    return exit_stack.enter_context(serve_in_thread(TcpProxy(settings.redis_url, 6379)))


@pytest.fixture
def database_proxy(settings, exit_stack):
    return exit_stack.enter_context(serve_in_thread(TcpProxy(settings.database_url, 5432)))
