from uuid import uuid4

from harness.device import DeviceClient, generate_id
from harness.processes import wait_until
from tests.support.factories import create_photo, create_photos


def upload_any_photo(device):
    return device.upload_photo(generate_id(), "crown", create_photo())


def test_device_over_its_limit_gets_429_with_retry_after(start_api):
    device = start_api(device_rate_limit="1/hour")
    upload_any_photo(device)

    response = upload_any_photo(device)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 3000 < int(response.headers["Retry-After"]) <= 3600


def test_device_over_its_limit_does_not_use_up_a_shared_address(start_api):
    device = start_api(device_rate_limit="1/hour", address_rate_limit="2/hour")
    for _ in range(3):
        upload_any_photo(device)

    assert upload_any_photo(DeviceClient(device.client)).status_code == 200


def test_new_device_ids_do_not_reset_the_address_limit(start_api):
    device = start_api(address_rate_limit="1/hour")
    upload_any_photo(device)

    response = upload_any_photo(DeviceClient(device.client))

    assert response.json()["message"] == "This address exceeded its request limit of 1 per 1 hour."


def test_device_over_its_limit_can_still_erase(start_api):
    device = start_api(device_rate_limit="1/hour")
    upload_any_photo(device)

    assert device.erase_data().status_code == 204


def test_analysis_without_a_worker_times_out_with_503_and_retry_after(start_api):
    device = start_api(analysis_timeout_seconds=0.2)

    response = device.analyse_scan(device.upload_scan(create_photos()))

    assert (response.status_code, response.json()["code"]) == (503, "analysis_timeout")
    assert response.headers["Retry-After"] == "5"


def test_full_queue_returns_503_and_stores_no_analysis(start_api, broker, stored_data):
    device = start_api(max_queue_length=1)
    broker.enqueue_analysis(uuid4())

    response = device.analyse_scan(device.upload_scan(create_photos()))

    assert (response.status_code, response.json()["code"]) == (503, "queue_full")
    assert "analyses" not in stored_data.count_rows()


def test_waiting_requests_hold_no_thread_or_database_connection(
    client, device, scan, scorer, stored_data, executor
):
    request_count = 45  # More than the API's 40 threads and 10 connections.
    scorer.block_measurements()
    futures = [
        executor.submit(device.analyse_scan, scan, previousScores={"crown": index})
        for index in range(request_count)
    ]
    wait_until(lambda: stored_data.count_rows().get("analyses") == request_count)

    readiness_response = client.get("/ready")
    scorer.resume_measurements()

    assert readiness_response.status_code == 200
    assert {future.result().status_code for future in futures} == {200}


def test_notification_ends_the_wait_without_polling(device, scan, monkeypatch):
    monkeypatch.setattr("whorl.api.routers.analyses.POLL_INTERVAL_SECONDS", 3600)

    assert device.analyse_scan(scan).status_code == 200
