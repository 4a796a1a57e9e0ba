import pytest

from harness.device import generate_id
from tests.support.factories import create_photo
from whorl.models import Analysis


@pytest.fixture
def device(start_api, database_proxy, storage):
    return start_api(database_url=database_proxy.url, storage=storage)


def test_ready_returns_503_while_the_database_is_unreachable(device, database_proxy):
    database_proxy.drop_connections()

    response = device.client.get("/ready")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_health_returns_200_while_the_database_is_unreachable(device, database_proxy):
    database_proxy.drop_connections()

    assert device.client.get("/health").status_code == 200


def test_erase_returns_503_while_the_database_is_unreachable(device, scan, database_proxy):
    database_proxy.drop_connections()

    assert device.erase_data().status_code == 503


def test_first_request_after_a_database_restart_succeeds(device, scan, database_proxy):
    database_proxy.drop_connections()
    database_proxy.restore_service()

    assert device.upload_photo(scan.id, "crown", create_photo()).status_code == 200


def test_upload_whose_commit_fails_leaves_no_object(
    device, database_proxy, storage, stored_data, executor
):
    storage.write_allowed.clear()
    future = executor.submit(device.upload_photo, generate_id(), "crown", create_photo())
    storage.write_started.wait(timeout=60)

    database_proxy.drop_connections()
    storage.write_allowed.set()

    assert future.result().status_code == 503
    assert stored_data.list_files() == []


def test_retry_succeeds_after_the_database_was_unreachable_during_a_job(
    device, scan, start_worker, database_proxy, scorer, stored_data, executor
):
    worker = start_worker(database_url=database_proxy.url)
    scorer.block_measurements()
    executor.submit(device.analyse_scan, scan)
    scorer.wait_until_blocked()
    database_proxy.drop_connections()
    scorer.resume_measurements()
    worker.wait_for_log("OperationalError")

    database_proxy.restore_service()
    stored_data.expire_leases()

    assert device.analyse_scan(scan).status_code == 200
    assert stored_data.select_column(Analysis.status) == ["complete"]
