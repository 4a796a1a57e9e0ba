import threading

from sqlalchemy import delete

from harness.device import generate_id
from harness.processes import wait_until
from tests.support.factories import create_photo, create_photos
from whorl.models import Analysis, Device

REQUEST_COUNT = 12


def send_concurrently(executor, send_request):
    return list(executor.map(lambda _: send_request(), range(REQUEST_COUNT)))


def test_concurrent_first_uploads_of_one_zone_leave_one_photo(device, stored_data, executor):
    scan_id = generate_id()

    responses = send_concurrently(
        executor, lambda: device.upload_photo(scan_id, "crown", create_photo())
    )

    assert {response.status_code for response in responses} == {200}
    assert stored_data.count_rows() == {"devices": 1, "scans": 1, "photos": 1}
    assert stored_data.find_orphans() == set()


def test_concurrent_identical_analyses_share_one_job(device, scan, stored_data, executor):
    responses = send_concurrently(executor, lambda: device.analyse_scan(scan))

    assert {response.status_code for response in responses} == {200}
    assert stored_data.select_column(Analysis.attempt) == [1]


def test_concurrent_erases_all_succeed(device, scan, stored_data, executor):
    responses = send_concurrently(executor, device.erase_data)

    assert {response.status_code for response in responses} == {204}
    assert stored_data.is_empty()


def test_upload_whose_body_ends_after_an_erase_stores_nothing(device, stored_data, executor):
    erase_finished = threading.Event()

    def generate_body():
        photo = create_photo()
        yield photo[:100]
        erase_finished.wait(timeout=60)
        yield photo[100:]

    upload = executor.submit(device.upload_photo, generate_id(), "crown", generate_body())
    wait_until(stored_data.count_rows)

    device.erase_data()
    erase_finished.set()

    assert (upload.result().status_code, upload.result().json()["code"]) == (410, "data_deleted")
    assert stored_data.is_empty()


def test_erase_waits_for_a_write_in_progress_and_deletes_it(
    start_api, storage, stored_data, executor
):
    device = start_api(storage=storage)
    storage.write_allowed.clear()
    upload = executor.submit(device.upload_photo, generate_id(), "crown", create_photo())
    storage.write_started.wait(timeout=60)

    erase = executor.submit(device.erase_data)
    wait_until(stored_data.count_lock_waits)
    storage.write_allowed.set()

    assert (upload.result().status_code, erase.result().status_code) == (200, 204)
    assert stored_data.is_empty()


def test_analysis_requested_during_an_erase_returns_404(device, scan, stored_data, executor):
    with stored_data.engine.begin() as erase_connection:
        erase_connection.execute(delete(Device))
        analysis = executor.submit(device.analyse_scan, scan)
        wait_until(stored_data.count_lock_waits)

    assert analysis.result().status_code == 404


def test_result_computed_after_an_erase_is_not_stored(device, scan, scorer, stored_data, executor):
    scorer.block_measurements()
    analysis = executor.submit(device.analyse_scan, scan)
    scorer.wait_until_blocked()

    device.erase_data()
    scorer.resume_measurements()

    assert analysis.result().status_code == 410
    assert stored_data.is_empty()


def test_job_still_queued_at_an_erase_stores_nothing(
    start_api, start_worker, stored_data, executor
):
    device = start_api()
    analysis = executor.submit(device.analyse_scan, device.upload_scan(create_photos()))
    wait_until(lambda: "analyses" in stored_data.count_rows())

    device.erase_data()
    start_worker().wait_for_log("analysis_not_claimed")

    assert analysis.result().status_code == 410
    assert stored_data.is_empty()
