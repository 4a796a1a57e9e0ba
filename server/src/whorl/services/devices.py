"""Device rows. A device's row lock orders its uploads, analysis requests and deletions."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection, Engine, func, select, update
from sqlalchemy.dialects.postgresql import insert

from whorl.errors import ErrorCode, ServiceError
from whorl.models import Device


@dataclass(frozen=True)
class BoundDevice:
    """The row that a request started with. Row IDs are never reused after an erase."""

    row_id: int
    device_hash: str


def hash_device_id(device_id: UUID) -> str:
    return hashlib.sha256(str(device_id).encode()).hexdigest()


def bind_device(engine: Engine, device_hash: str) -> BoundDevice:
    with engine.begin() as connection:
        # The plain read also sees a row that is being erased, so the request fails with it.
        row_id = connection.scalar(select(Device.id).where(Device.device_hash == device_hash))
        return BoundDevice(row_id or upsert_device(connection, device_hash), device_hash)


def upsert_device(connection: Connection, device_hash: str) -> int:
    """Create the row if it is absent, lock it, and return its ID."""
    statement = (
        insert(Device)
        .values(device_hash=device_hash)
        .on_conflict_do_update(
            index_elements=[Device.device_hash], set_={"last_uploaded_at": func.now()}
        )
        .returning(Device.id)
    )
    return connection.execute(statement).scalar_one()


def lock_device(connection: Connection, device_hash: str) -> int | None:
    """Lock the row until the transaction ends and return its ID, or None if it is absent."""
    return connection.scalar(
        select(Device.id).where(Device.device_hash == device_hash).with_for_update()
    )


def lock_device_for_upload(connection: Connection, device: BoundDevice) -> None:
    """Lock the bound row and restart its retention period, or fail if it was erased."""
    result = connection.execute(
        update(Device).where(Device.id == device.row_id).values(last_uploaded_at=func.now())
    )
    if result.rowcount == 0:
        raise ServiceError(ErrorCode.DATA_DELETED, "The device was erased during the upload.")
