"""Look-ups of a scan and its photos."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, select

from whorl.analysis.types import Zone
from whorl.errors import ErrorCode, ServiceError
from whorl.models import Device, Photo, Scan
from whorl.schemas import PhotoHandles


class HandleNotFoundError(ServiceError):
    def __init__(self, zone: Zone) -> None:
        super().__init__(
            ErrorCode.HANDLE_NOT_FOUND,
            f"handles.{zone} is not this scan's current {zone} photo. Upload the photo again.",
            zone=zone,
        )


@dataclass(frozen=True)
class StoredPhoto:
    object_key: str
    uploaded_at: datetime


def get_scan_row_id(connection: Connection, device_hash: str, scan_id: UUID) -> int:
    """Another device's scan is indistinguishable from one that does not exist."""
    scan_row_id = connection.scalar(
        select(Scan.id)
        .join(Device)
        .where(Device.device_hash == device_hash, Scan.client_id == scan_id)
    )
    if scan_row_id is None:
        raise ServiceError(
            ErrorCode.SCAN_NOT_FOUND, "This device has uploaded no photo for this scanId."
        )
    return scan_row_id


def resolve_handles(
    connection: Connection, scan_row_id: int, handles: PhotoHandles
) -> dict[Zone, StoredPhoto]:
    rows = connection.execute(select(Photo).where(Photo.scan_id == scan_row_id))
    photos = {
        row.zone: StoredPhoto(row.object_key, row.uploaded_at)
        for row in rows
        if row.handle == handles.get_handle(row.zone)
    }
    for zone in Zone:
        if zone not in photos:
            raise HandleNotFoundError(zone)
    return photos
