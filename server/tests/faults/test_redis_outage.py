from contextlib import closing
from uuid import uuid4

import pytest

from harness.isolation import delete_queue_keys
from harness.processes import wait_until
from tests.support.factories import create_photos
from whorl.broker import BROKER_ERRORS, Broker


@pytest.fixture
def device(start_api, redis_proxy):
    return start_api(redis_url=redis_proxy.url)


def test_ready_returns_503_while_redis_is_unreachable(device, redis_proxy):
    redis_proxy.drop_connections()

    response = device.client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "broker_unavailable")


def test_analyse_returns_503_while_redis_is_unresponsive(device, scan, redis_proxy):
    redis_proxy.stall_connections()

    response = device.analyse_scan(scan)
    redis_proxy.restore_service()

    assert (response.status_code, response.json()["code"]) == (503, "broker_unavailable")


def test_enqueue_raises_instead_of_blocking_while_redis_is_unresponsive(
    override_settings, redis_proxy, executor
):
    with closing(Broker(override_settings(redis_url=redis_proxy.url))) as broker:
        redis_proxy.stall_connections()
        try:
            error = executor.submit(broker.enqueue_analysis, uuid4()).exception(timeout=30)
        finally:
            redis_proxy.restore_service()

    assert isinstance(error, BROKER_ERRORS)


def test_erase_succeeds_while_redis_is_unreachable(device, scan, redis_proxy, stored_data):
    redis_proxy.drop_connections()

    assert device.erase_data().status_code == 204
    assert stored_data.is_empty()


def test_retry_succeeds_once_redis_is_back(device, scan, start_worker, redis_proxy, stored_data):
    worker = start_worker(redis_url=redis_proxy.url)
    redis_proxy.drop_connections()
    device.analyse_scan(scan)
    worker.wait_for_log("Cannot connect")

    redis_proxy.restore_service()

    assert device.analyse_scan(scan).status_code == 200
    assert stored_data.count_rows() == {"devices": 1, "scans": 1, "photos": 3, "analyses": 1}


def test_first_request_after_a_redis_restart_replaces_stale_connections(
    device, scan, start_worker, redis_proxy
):
    start_worker()
    device.analyse_scan(scan)

    redis_proxy.drop_connections()
    redis_proxy.restore_service()

    assert device.analyse_scan(scan, previousScores={}).status_code == 200


def test_retry_succeeds_after_redis_lost_the_queued_message(
    start_api, start_worker, override_settings, broker, executor
):
    device = start_api()
    scan = device.upload_scan(create_photos())
    executor.submit(device.analyse_scan, scan)
    wait_until(broker.get_queue_length)

    delete_queue_keys(override_settings().queue_name)
    start_worker()

    assert device.analyse_scan(scan).status_code == 200
