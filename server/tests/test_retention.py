import os
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from harness.processes import wait_until
from tests.support.factories import create_photo
from tests.support.faulty_storage import FaultyStorage
from whorl.models import Analysis, Device, Photo, Scan
from whorl.retention_scheduler import enqueue_due_tasks
from whorl.services.retention import delete_expired_data, delete_orphaned_objects
from whorl.storage.base import StorageError

TIMESTAMP_COLUMNS = (
    Device.last_uploaded_at,
    Scan.last_uploaded_at,
    Photo.uploaded_at,
    Analysis.first_uploaded_at,
)


def backdate_data(stored_data, days):
    age = timedelta(days=days)
    for column in TIMESTAMP_COLUMNS:
        stored_data.execute_statement(update(column.class_).values({column: column - age}))
    for path in stored_data.list_files():
        modified_time = path.stat().st_mtime - age.total_seconds()
        os.utime(path, (modified_time, modified_time))


def test_everything_is_deleted_30_days_after_upload(device, scan, resources, stored_data):
    device.analyse_scan(scan)
    backdate_data(stored_data, days=30.1)

    delete_expired_data(resources)

    assert stored_data.is_empty()


def test_nothing_is_deleted_before_30_days(device, scan, resources, stored_data):
    device.analyse_scan(scan)
    backdate_data(stored_data, days=29.9)

    delete_expired_data(resources)
    delete_orphaned_objects(resources)

    assert stored_data.count_rows() == {"devices": 1, "scans": 1, "photos": 3, "analyses": 1}
    assert stored_data.find_orphans() == set()


def test_retaken_photo_outlives_the_older_photos_and_their_result(
    device, scan, resources, stored_data
):
    backdate_data(stored_data, days=20)
    retake = device.upload_photo(scan.id, "crown", create_photo())
    scan.handles["crown"] = retake.json()["remoteHandle"]
    device.analyse_scan(scan).raise_for_status()
    backdate_data(stored_data, days=11)

    delete_expired_data(resources)

    assert stored_data.count_rows() == {"devices": 1, "scans": 1, "photos": 1}
    assert stored_data.find_orphans() == set()


def test_deletion_continues_past_the_first_batch(scan, resources, stored_data, monkeypatch):
    monkeypatch.setattr("whorl.services.retention.BATCH_SIZE", 2)
    backdate_data(stored_data, days=31)

    delete_expired_data(resources)

    assert stored_data.is_empty()


def test_rows_are_kept_for_the_next_run_when_storage_fails(scan, resources, stored_data):
    storage = FaultyStorage(stored_data.photo_directory)
    storage.is_read_only = True
    backdate_data(stored_data, days=31)

    with pytest.raises(StorageError):
        delete_expired_data(replace(resources, storage=storage))

    assert stored_data.find_orphans() == set()


def test_sweep_deletes_expired_objects_that_have_no_row(scan, resources, stored_data):
    stored_data.execute_statement(delete(Device))
    backdate_data(stored_data, days=31)

    delete_orphaned_objects(resources)

    assert stored_data.is_empty()


def test_sweep_keeps_files_that_whorl_did_not_write(resources, stored_data):
    (stored_data.photo_directory / "holiday.jpg").touch()
    backdate_data(stored_data, days=31)

    delete_orphaned_objects(resources)

    assert [path.name for path in stored_data.list_files()] == ["holiday.jpg"]


def test_worker_deletes_expired_rows_and_orphaned_objects_when_it_starts(
    scan, start_worker, stored_data
):
    stored_data.execute_statement(delete(Photo).where(Photo.handle == scan.handles["crown"]))
    backdate_data(stored_data, days=31)

    start_worker()

    assert stored_data.is_empty()


def test_retention_tasks_are_not_enqueued_twice_within_their_period(broker):
    enqueue_due_tasks(broker)
    enqueue_due_tasks(broker)

    assert broker.get_queue_length() == 2


def test_periodic_task_is_enqueued_again_after_its_period(broker):
    def count_messages_after_enqueue():
        broker.enqueue_once_per_period("task", period_seconds=1)
        return broker.get_queue_length()

    wait_until(lambda: count_messages_after_enqueue() > 1)

    assert broker.get_queue_length() == 2
