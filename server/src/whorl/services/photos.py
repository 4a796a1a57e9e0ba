"""Storing an uploaded photo."""

from uuid import UUID

import structlog
from sqlalchemy import Connection, delete, func
from sqlalchemy.dialects.postgresql import insert

from whorl.analysis.types import Zone
from whorl.models import Photo, Scan
from whorl.resources import Resources
from whorl.services.devices import BoundDevice, lock_device_for_upload
from whorl.services.object_keys import build_photo_key, generate_handle
from whorl.storage.base import PhotoStorage, StorageError

logger = structlog.stdlib.get_logger()


def store_photo(
    resources: Resources, device: BoundDevice, scan_id: UUID, zone: Zone, content: bytes
) -> str:
    """Store `content` as the scan's photo of `zone` and return its new handle."""
    handle = generate_handle()
    object_key = build_photo_key(device.device_hash, scan_id, handle)
    try:
        with resources.engine.begin() as connection:
            lock_device_for_upload(connection, device)
            scan_row_id = _upsert_scan(connection, device, scan_id)
            replaced_key = connection.scalar(
                delete(Photo)
                .where(Photo.scan_id == scan_row_id, Photo.zone == zone)
                .returning(Photo.object_key)
            )
            connection.execute(
                insert(Photo),
                {"scan_id": scan_row_id, "zone": zone, "handle": handle, "object_key": object_key},
            )
            # Written under the lock, so an erase either precedes the write or finds the object.
            resources.storage.write_object(object_key, content)
    except Exception:
        _discard_object(resources.storage, object_key)
        raise
    if replaced_key is not None:
        _discard_object(resources.storage, replaced_key)
    return handle


def _upsert_scan(connection: Connection, device: BoundDevice, scan_id: UUID) -> int:
    statement = (
        insert(Scan)
        .values(device_id=device.row_id, client_id=scan_id)
        .on_conflict_do_update(
            index_elements=[Scan.device_id, Scan.client_id], set_={"last_uploaded_at": func.now()}
        )
        .returning(Scan.id)
    )
    return connection.execute(statement).scalar_one()


def _discard_object(storage: PhotoStorage, object_key: str) -> None:
    """Delete an object that has no row. If this fails, an erase or the orphan sweep deletes it."""
    try:
        storage.delete_objects([object_key])
    except StorageError as error:
        logger.warning("object_not_discarded", reason=error.message)
