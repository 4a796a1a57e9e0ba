import pytest

from harness.device import extract_scores
from tests.support.factories import create_photo


@pytest.fixture
def device(start_api, storage, settings, worker):
    return start_api(storage=storage, queue_name=settings.queue_name)


def test_upload_to_a_full_disk_returns_503_and_leaves_no_partial_file(
    device, scan, storage, stored_data
):
    storage.is_full = True

    response = device.upload_photo(scan.id, "crown", create_photo())

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert stored_data.find_orphans() == set()


def test_failed_replacement_keeps_the_acknowledged_photo(device, scan, storage):
    storage.is_full = True

    device.upload_photo(scan.id, "crown", create_photo(score=90))

    assert extract_scores(device.analyse_scan(scan))["crown"] == 50


def test_upload_succeeds_once_the_disk_has_space(device, scan, storage, stored_data):
    storage.is_full = True
    device.upload_photo(scan.id, "crown", create_photo())
    storage.is_full = False

    assert device.upload_photo(scan.id, "crown", create_photo()).status_code == 200
    assert stored_data.find_orphans() == set()


def test_erase_returns_503_when_objects_cannot_be_deleted(device, scan, storage):
    storage.is_read_only = True

    assert device.erase_data().status_code == 503


def test_erase_succeeds_on_retry_once_objects_can_be_deleted(device, scan, storage, stored_data):
    storage.is_read_only = True
    device.erase_data()
    storage.is_read_only = False

    assert device.erase_data().status_code == 204
    assert stored_data.is_empty()


def test_analyse_returns_404_when_an_object_was_lost(device, scan, stored_data):
    next(path for path in stored_data.list_files() if path.stem == scan.handles["crown"]).unlink()

    response = device.analyse_scan(scan)

    assert (response.status_code, response.json()["zone"]) == (404, "crown")


def test_ready_returns_503_when_the_photo_directory_cannot_be_created(start_api, tmp_path):
    (tmp_path / "file").touch()
    device = start_api(photo_directory=tmp_path / "file" / "photos")

    response = device.client.get("/ready")

    assert response.status_code == 503
    assert response.json()["message"] == "Photo storage failed: Not a directory."
