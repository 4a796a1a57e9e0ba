from sqlalchemy import delete

from harness.device import generate_id
from tests.support.factories import create_photos
from whorl.models import Device


def test_deleting_a_scan_deletes_only_that_scans_data(device, scan, stored_data):
    device.analyse_scan(scan)
    device.upload_scan(create_photos())

    response = device.delete_scan(scan.id)

    assert response.status_code == 204
    assert stored_data.count_rows() == {"devices": 1, "scans": 1, "photos": 3}
    assert stored_data.find_orphans() == set()


def test_deleting_an_unknown_scan_returns_204(device):
    assert device.delete_scan(generate_id()).status_code == 204


def test_another_device_cannot_delete_a_scan(device, scan, other_device):
    other_device.upload_scan(create_photos())

    other_device.delete_scan(scan.id)

    assert device.analyse_scan(scan).status_code == 200


def test_erase_leaves_no_row_file_or_directory(device, scan, stored_data):
    device.analyse_scan(scan)
    device.upload_scan(create_photos())

    response = device.erase_data()

    assert response.status_code == 204
    assert stored_data.is_empty()


def test_erase_of_an_unknown_device_returns_204_and_stores_nothing(device, stored_data):
    assert device.erase_data().status_code == 204
    assert stored_data.is_empty()


def test_erase_keeps_the_data_of_other_devices(device, scan, other_device):
    other_device.upload_scan(create_photos())

    other_device.erase_data()

    assert device.analyse_scan(scan).status_code == 200


def test_erase_deletes_objects_whose_rows_were_lost(device, scan, stored_data):
    stored_data.execute_statement(delete(Device))

    device.erase_data()

    assert stored_data.is_empty()


def test_result_cannot_be_read_after_an_erase(device, scan):
    device.analyse_scan(scan)

    device.erase_data()

    assert device.analyse_scan(scan).status_code == 404
