"""What the API and worker processes log, at DEBUG level, during successful and failed scans."""

import json
from types import SimpleNamespace
from uuid import UUID

import httpx2
import pytest

from harness.device import DeviceClient
from harness.processes import run_api_process
from tests.support.factories import create_photos
from whorl.services.devices import hash_device_id

ALLOWED_FIELDS = {
    *("event", "level", "logger", "timestamp", "exception"),
    *("request_id", "method", "route", "status", "duration_ms", "app_version"),
    *("analysis_id", "attempt", "code", "reason"),
}


@pytest.fixture(scope="module")
def logs(settings, worker, session_scorer):
    worker_log_offset = len(worker.read_log())
    with (
        run_api_process(settings) as (base_url, api),
        httpx2.Client(base_url=base_url, timeout=90, trust_env=False) as client,
    ):
        device = DeviceClient(client)
        scan = device.upload_scan(create_photos())
        session_scorer.fail_measurements()
        device.analyse_scan(scan)
        session_scorer.resume_measurements()
        response = device.analyse_scan(scan, previousScores={"crown": 46}).raise_for_status()
        device.erase_data()
        api.wait_for_log("/v1/device-data")
        text = api.read_log() + worker.read_log()[worker_log_offset:]
    return SimpleNamespace(
        text=text,
        records=[json.loads(line) for line in text.splitlines()],
        device_id=device.id,
        scan=scan,
        request_id=response.headers["X-Request-Id"],
    )


def test_request_id_of_a_response_finds_its_log_records(logs):
    records = [record for record in logs.records if record.get("request_id") == logs.request_id]

    assert [record["event"] for record in records] == ["analysis_enqueued", "request_finished"]
    assert (records[1]["route"], records[1]["status"]) == ("/v1/scans/{scanId}/analyse", 200)


def test_logs_contain_no_identifier_of_a_device_scan_or_photo(logs):
    device_hash = hash_device_id(UUID(logs.device_id))
    identifiers = [logs.device_id, device_hash, logs.scan.id, *logs.scan.handles.values()]

    assert [identifier for identifier in identifiers if identifier in logs.text] == []


def test_logs_contain_no_client_address(logs):
    assert "127.0.0.1" not in logs.text


def test_records_have_no_field_for_a_score_or_a_summary(logs):
    assert {field for record in logs.records for field in record} <= ALLOWED_FIELDS


def test_scorer_error_is_logged_with_its_traceback(logs):
    assert "RuntimeError: injected scorer failure" in logs.text
