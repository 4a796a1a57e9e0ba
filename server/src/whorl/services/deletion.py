"""Deletion on request.

Objects are deleted before the transaction commits. A storage failure therefore keeps the rows
and reaches the client as an error, and success means that neither rows nor objects remain.
"""

from uuid import UUID

from sqlalchemy import delete

from whorl.models import Device, Scan
from whorl.resources import Resources
from whorl.services.devices import lock_device, upsert_device
from whorl.services.object_keys import build_device_prefix, build_scan_prefix
from whorl.storage.base import delete_prefix


def delete_scan(resources: Resources, device_hash: str, scan_id: UUID) -> None:
    with resources.engine.begin() as connection:
        device_row_id = lock_device(connection, device_hash)
        if device_row_id is None:
            return
        connection.execute(
            delete(Scan).where(Scan.device_id == device_row_id, Scan.client_id == scan_id)
        )
        delete_prefix(resources.storage, build_scan_prefix(device_hash, scan_id))


def delete_device_data(resources: Resources, device_hash: str) -> None:
    with resources.engine.begin() as connection:
        # An unknown device can still own objects, for example after the database was lost.
        device_row_id = upsert_device(connection, device_hash)
        connection.execute(delete(Device).where(Device.id == device_row_id))
        delete_prefix(resources.storage, build_device_prefix(device_hash))
