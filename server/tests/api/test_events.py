import json

import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from tests.support.factories import create_photos

COMPLETE_EVENT = {"status": "complete", "completedZones": ["hairline", "crown", "temples"]}


def open_socket(device, scan):
    url = device.client.base_url.copy_with(scheme="ws", path=f"/v1/scans/{scan.id}/events")
    return connect(str(url), additional_headers=device.headers, proxy=None)


def read_events_until_closed(websocket):
    return [json.loads(message) for message in websocket]


def test_socket_reports_each_step_of_an_analysis(device, scan):
    with open_socket(device, scan) as websocket:
        device.analyse_scan(scan)

        assert read_events_until_closed(websocket) == [
            {"status": "queued", "completedZones": []},
            {"status": "running", "completedZones": []},
            {"status": "running", "completedZones": ["hairline"]},
            {"status": "running", "completedZones": ["hairline", "crown"]},
            COMPLETE_EVENT,
        ]


def test_socket_ends_with_failed_for_an_unusable_photo(device):
    scan = device.upload_scan(create_photos(hairline=0))

    with open_socket(device, scan) as websocket:
        device.analyse_scan(scan)

        assert read_events_until_closed(websocket)[-1]["status"] == "failed"


def test_socket_opened_after_completion_reports_complete(device, scan):
    device.analyse_scan(scan)

    with open_socket(device, scan) as websocket:
        assert read_events_until_closed(websocket)[-1] == COMPLETE_EVENT


def test_socket_opened_after_a_failure_follows_the_retry(device, scan, scorer):
    scorer.fail_measurements()
    with open_socket(device, scan) as websocket:
        device.analyse_scan(scan)
        read_events_until_closed(websocket)
    scorer.resume_measurements()

    with open_socket(device, scan) as websocket:
        device.analyse_scan(scan)

        assert read_events_until_closed(websocket)[-1] == COMPLETE_EVENT


def test_socket_receives_no_event_of_another_scan(device, scan, other_device):
    with open_socket(device, scan) as websocket:
        other_device.analyse_scan(other_device.upload_scan(create_photos(hairline=0)))
        device.analyse_scan(scan)

        assert read_events_until_closed(websocket)[-1] == COMPLETE_EVENT


def test_handshake_returns_404_for_a_scan_of_another_device(scan, other_device):
    with pytest.raises(InvalidStatus, match="HTTP 404"), open_socket(other_device, scan):
        pass


def test_handshake_returns_422_without_a_device_id(device, scan):
    device.headers = {}

    with pytest.raises(InvalidStatus, match="HTTP 422"), open_socket(device, scan):
        pass
