import hashlib
import http.client
import json
from contextlib import closing

import pytest
from PIL import Image

from harness.device import DeviceClient, generate_id
from tests.support.factories import create_photo, encode_image
from whorl.models import Device

SCAN_ID = "5f0c1c1e-7b0a-4d55-9d1c-0a6f3f1d2b11"
UPLOAD_PATH = f"/v1/scans/{SCAN_ID}/photos?zone=crown"
MEGABYTE = 1024 * 1024


def test_upload_returns_a_handle(device):
    response = device.upload_photo(SCAN_ID, "crown", create_photo())

    assert response.status_code == 200
    assert response.json()["remoteHandle"].startswith("obj_")


def test_upload_stores_the_downscaled_photo(device, stored_data):
    device.upload_photo(SCAN_ID, "crown", create_photo(size=(1536, 2048)))

    with Image.open(stored_data.list_files()[0]) as image:
        assert image.size == (768, 1024)


def test_upload_accepts_a_multipart_field_named_photo(client, device, stored_data):
    response = client.post(UPLOAD_PATH, files={"photo": create_photo()}, headers=device.headers)

    assert response.status_code == 200
    assert len(stored_data.list_files()) == 1


def test_upload_rejects_multipart_without_a_photo_field(client, device):
    response = client.post(UPLOAD_PATH, files={"file": create_photo()}, headers=device.headers)

    assert response.status_code == 422
    assert response.json()["message"] == "The multipart body has no file field named photo."


def test_upload_rejects_a_malformed_multipart_body(client, device):
    headers = {**device.headers, "Content-Type": "multipart/form-data; boundary=x"}

    response = client.post(UPLOAD_PATH, content=b"not multipart", headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_second_upload_of_a_zone_returns_a_new_handle(device, scan):
    response = device.upload_photo(scan.id, "crown", create_photo())

    assert response.json()["remoteHandle"] != scan.handles["crown"]


def test_second_upload_of_a_zone_deletes_the_first_photo(device, scan, stored_data):
    device.upload_photo(scan.id, "crown", create_photo())

    assert len(stored_data.list_files()) == 3
    assert stored_data.find_orphans() == set()


def test_upload_with_another_devices_scan_id_creates_a_separate_scan(
    scan, other_device, stored_data
):
    other_device.upload_photo(scan.id, "crown", create_photo())

    assert stored_data.count_rows() == {"devices": 2, "scans": 2, "photos": 4}


def test_device_row_holds_the_sha256_of_the_device_id(device, scan, stored_data):
    expected_hash = hashlib.sha256(device.id.encode()).hexdigest()

    assert stored_data.select_column(Device.device_hash) == [expected_hash]


def test_device_id_is_case_insensitive(client, device, scan, stored_data):
    DeviceClient(client, device.id.upper()).upload_photo(generate_id(), "crown", create_photo())

    assert stored_data.count_rows()["devices"] == 1


@pytest.mark.parametrize("headers", [{}, {"X-Device-Id": ""}, {"X-Device-Id": "phone-1"}])
def test_upload_rejects_a_missing_or_malformed_device_id(client, stored_data, headers):
    response = client.post(UPLOAD_PATH, content=create_photo(), headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_device_id")
    assert stored_data.is_empty()


def test_upload_names_the_valid_zones_for_an_unknown_zone(device, stored_data):
    response = device.upload_photo(SCAN_ID, "nape", create_photo())

    assert response.status_code == 422
    assert response.json()["message"] == (
        "query.zone: Input should be 'hairline', 'crown' or 'temples'"
    )
    assert stored_data.is_empty()


def test_upload_rejects_a_scan_id_that_is_not_a_uuid(device):
    response = device.upload_photo("scan-1", "crown", create_photo())

    assert response.status_code == 422
    assert response.json()["message"].startswith("path.scanId: Input should be a valid UUID")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", (422, "invalid_image"), id="empty"),
        pytest.param(create_photo()[:-20], (422, "invalid_image"), id="truncated"),
        pytest.param(
            encode_image(Image.new("RGB", (8, 8)), "PNG"),
            (415, "unsupported_image_format"),
            id="png",
        ),
    ],
)
def test_upload_of_an_undecodable_photo_stores_no_scan(device, stored_data, content, expected):
    response = device.upload_photo(SCAN_ID, "crown", content)

    assert (response.status_code, response.json()["code"]) == expected
    assert (stored_data.count_rows(), stored_data.list_files()) == ({"devices": 1}, [])


def test_upload_accepts_a_body_of_exactly_10_megabytes(device):
    response = device.upload_photo(SCAN_ID, "crown", create_photo().ljust(10 * MEGABYTE))

    assert response.status_code == 200


def test_upload_rejects_a_chunked_body_over_10_megabytes(device):
    response = device.upload_photo(SCAN_ID, "crown", iter([bytes(10 * MEGABYTE), b"0"]))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_upload_rejects_an_oversized_content_length_without_reading_the_body(client, device):
    connection = http.client.HTTPConnection(client.base_url.host, client.base_url.port, timeout=30)
    headers = {**device.headers, "Content-Length": str(10 * MEGABYTE + 1)}

    with closing(connection):
        connection.request("POST", UPLOAD_PATH, headers=headers)
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "body_too_large")
