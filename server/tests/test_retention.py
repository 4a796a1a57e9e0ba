import os
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from tests.support.factories import create_photo
from tests.support.faulty_storage import FaultyStorage
from whorl.broker import create_celery_app
from whorl.models import Analysis, Device, Photo, Scan
from whorl.services.retention import delete_expired_data, delete_orphaned_objects
from whorl.storage.base import StorageError
from whorl.worker import RETENTION_SCHEDULE

TIMESTAMP_COLUMNS = (
    Device.last_uploaded_at,
    Scan.last_uploaded_at,
    Photo.uploaded_at,
    Analysis.first_uploaded_at,
)


def backdate_data(stored, days):
    age = timedelta(days=days)
    for column in TIMESTAMP_COLUMNS:
        stored.execute_statement(update(column.class_).values({column: column - age}))
    for path in stored.list_files():
        modified_time = path.stat().st_mtime - age.total_seconds()
        os.utime(path, (modified_time, modified_time))


def test_everything_is_deleted_30_days_after_upload(device, scan, resources, stored):
    device.analyse_scan(scan)
    backdate_data(stored, days=30.1)

    delete_expired_data(resources)

    assert stored.is_empty()


def test_nothing_is_deleted_before_30_days(device, scan, resources, stored):
    device.analyse_scan(scan)
    backdate_data(stored, days=29.9)

    delete_expired_data(resources)
    delete_orphaned_objects(resources)

    assert stored.count_rows() == {"devices": 1, "scans": 1, "photos": 3, "analyses": 1}
    assert stored.find_orphans() == set()


def test_retaken_photo_outlives_the_older_photos_and_their_result(device, scan, resources, stored):
    backdate_data(stored, days=20)
    retake = device.upload_photo(scan.id, "crown", create_photo())
    scan.handles["crown"] = retake.json()["remoteHandle"]
    device.analyse_scan(scan).raise_for_status()
    backdate_data(stored, days=11)

    delete_expired_data(resources)

    assert stored.count_rows() == {"devices": 1, "scans": 1, "photos": 1}
    assert stored.find_orphans() == set()


def test_deletion_continues_past_the_first_batch(scan, resources, stored, monkeypatch):
    monkeypatch.setattr("whorl.services.retention.BATCH_SIZE", 2)
    backdate_data(stored, days=31)

    delete_expired_data(resources)

    assert stored.is_empty()


def test_rows_are_kept_for_the_next_run_when_storage_fails(scan, resources, stored):
    storage = FaultyStorage(stored.photo_directory)
    storage.is_read_only = True
    backdate_data(stored, days=31)

    with pytest.raises(StorageError):
        delete_expired_data(replace(resources, storage=storage))

    assert stored.find_orphans() == set()


def test_sweep_deletes_expired_objects_that_have_no_row(scan, resources, stored):
    stored.execute_statement(delete(Device))
    backdate_data(stored, days=31)

    delete_orphaned_objects(resources)

    assert stored.is_empty()


def test_sweep_keeps_files_that_whorl_did_not_write(resources, stored):
    (stored.photo_directory / "holiday.jpg").touch()
    backdate_data(stored, days=31)

    delete_orphaned_objects(resources)

    assert [path.name for path in stored.list_files()] == ["holiday.jpg"]


def test_worker_runs_the_scheduled_tasks(scan, settings, worker, stored):
    stored.execute_statement(delete(Photo).where(Photo.handle == scan.handles["crown"]))
    backdate_data(stored, days=31)

    with create_celery_app(settings) as celery_app:
        for entry in RETENTION_SCHEDULE.values():
            celery_app.send_task(entry["task"])
    worker.wait_for_log("orphaned_objects_deleted")

    assert stored.is_empty()
