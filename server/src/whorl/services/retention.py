"""Scheduled deletion of everything older than the retention period."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import Delete, Engine, delete, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from whorl.models import Analysis, Device, Photo, Scan
from whorl.resources import Resources
from whorl.services.object_keys import PHOTO_KEY_PATTERN

logger = structlog.stdlib.get_logger()

BATCH_SIZE = 1000

TimestampColumn = InstrumentedAttribute[datetime]


def delete_expired_data(resources: Resources) -> None:
    """Delete expired photos and results, then the scans and devices with no later upload."""
    cutoff = _calculate_cutoff(resources)
    photo_count = _delete_expired_photos(resources, cutoff)
    analysis_count = _delete_expired_rows(resources.engine, Analysis.first_uploaded_at, cutoff)
    scan_count = _delete_expired_rows(resources.engine, Scan.last_uploaded_at, cutoff)
    device_count = _delete_expired_rows(resources.engine, Device.last_uploaded_at, cutoff)
    logger.info(
        "expired_data_deleted",
        photo_count=photo_count,
        analysis_count=analysis_count,
        scan_count=scan_count,
        device_count=device_count,
    )


def delete_orphaned_objects(resources: Resources) -> None:
    """Delete expired objects by age alone, which includes those that a crash left without a row.

    The database is not consulted and only photo keys match, so a wrong `DATABASE_URL` or a
    shared bucket cannot cause the loss of anything that should be kept.
    """
    cutoff = _calculate_cutoff(resources)
    resources.storage.delete_objects(
        stored_object.key
        for stored_object in resources.storage.list_objects("")
        if stored_object.modified_at < cutoff and PHOTO_KEY_PATTERN.fullmatch(stored_object.key)
    )
    logger.info("orphaned_objects_deleted")


def _calculate_cutoff(resources: Resources) -> datetime:
    return datetime.now(UTC) - timedelta(days=resources.settings.retention_days)


def _build_batch_delete(timestamp: TimestampColumn, cutoff: datetime) -> Delete:
    """Skip locked rows: a request is either deleting them or restarting their retention period."""
    model = timestamp.parent.class_
    key_columns = model.__mapper__.primary_key
    batch = (
        select(*key_columns)
        .where(timestamp < cutoff)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return delete(model).where(tuple_(*key_columns).in_(batch))


def _delete_expired_photos(resources: Resources, cutoff: datetime) -> int:
    statement = _build_batch_delete(Photo.uploaded_at, cutoff).returning(Photo.object_key)
    deleted_count = 0
    while True:
        with resources.engine.begin() as connection:
            object_keys = connection.scalars(statement).all()
            resources.storage.delete_objects(object_keys)
        if not object_keys:
            return deleted_count
        deleted_count += len(object_keys)


def _delete_expired_rows(engine: Engine, timestamp: TimestampColumn, cutoff: datetime) -> int:
    statement = _build_batch_delete(timestamp, cutoff)
    deleted_count = 0
    while True:
        with engine.begin() as connection:
            row_count = connection.execute(statement).rowcount
        if row_count == 0:
            return deleted_count
        deleted_count += row_count
