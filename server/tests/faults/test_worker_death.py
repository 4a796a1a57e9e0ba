import os
import signal

import psutil

from harness.device import extract_scores
from harness.processes import wait_until
from tests.support.factories import create_photos
from whorl.models import Analysis

EXPECTED_SCORES = {"hairline": 40, "crown": 50, "temples": 60}


def test_waiting_request_succeeds_after_its_worker_process_is_killed(
    device, scan, scorer, stored_data, executor
):
    scorer.block_measurements()
    future = executor.submit(device.analyse_scan, scan)

    os.kill(scorer.wait_until_blocked(), signal.SIGKILL)
    scorer.resume_measurements()
    stored_data.expire_leases()

    assert extract_scores(future.result()) == EXPECTED_SCORES
    assert stored_data.select_column(Analysis.attempt) == [2]


def test_retry_succeeds_after_the_whole_worker_is_killed(
    device, scan, start_api, start_worker, scorer, stored_data
):
    killed_worker = start_worker()
    first_attempt_device = start_api(analysis_timeout_seconds=1)
    first_attempt_device.headers = device.headers
    scorer.block_measurements()
    first_attempt_device.analyse_scan(scan)
    scorer.wait_until_blocked()

    killed_worker.kill()
    scorer.resume_measurements()
    stored_data.expire_leases()

    assert extract_scores(device.analyse_scan(scan)) == EXPECTED_SCORES
    assert stored_data.select_column(Analysis.attempt) == [2]


def test_job_that_hangs_is_killed_at_its_time_limit_and_runs_again(
    start_api, start_worker, scorer, executor
):
    start_worker(job_time_limit_seconds=2)
    device = start_api()
    scan = device.upload_scan(create_photos())
    scorer.block_measurements()
    future = executor.submit(device.analyse_scan, scan)

    process_id = scorer.wait_until_blocked()
    wait_until(lambda: not psutil.pid_exists(process_id))
    scorer.resume_measurements()

    assert extract_scores(future.result()) == EXPECTED_SCORES
