"""Database tables. Every row descends from a device, so deleting the device deletes them all."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Enum,
    ForeignKey,
    Identity,
    MetaData,
    UniqueConstraint,
    func,
)
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from whorl.analysis.types import Zone

PrimaryKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
# Indexed because the retention task selects rows by it.
UploadTime = Annotated[
    datetime, mapped_column(DateTime(timezone=True), server_default=func.now(), index=True)
]


class AnalysisStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    COMPLETE = auto()
    FAILED = auto()

    @property
    def is_final(self) -> bool:
        return self in (AnalysisStatus.COMPLETE, AnalysisStatus.FAILED)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[PrimaryKey]
    device_hash: Mapped[str] = mapped_column(unique=True)
    last_uploaded_at: Mapped[UploadTime]


class Scan(Base):
    """`client_id` is unique per device only: a restored history reuses it under a new device."""

    __tablename__ = "scans"
    __table_args__ = (UniqueConstraint("device_id", "client_id"),)

    id: Mapped[PrimaryKey]
    device_id: Mapped[int] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    last_uploaded_at: Mapped[UploadTime]


class Photo(Base):
    __tablename__ = "photos"

    scan_id: Mapped[int] = mapped_column(
        ForeignKey("scans.id", ondelete="CASCADE"), primary_key=True
    )
    zone: Mapped[Zone] = mapped_column(Enum(Zone, name="zone"), primary_key=True)
    handle: Mapped[str]
    object_key: Mapped[str]
    uploaded_at: Mapped[UploadTime]


class Analysis(Base):
    """One job and its outcome. Identical requests share a row through `request_hash`."""

    __tablename__ = "analyses"
    __table_args__ = (UniqueConstraint("scan_id", "request_hash"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    scan_id: Mapped[int] = mapped_column(ForeignKey("scans.id", ondelete="CASCADE"))
    request_hash: Mapped[str]
    request: Mapped[dict[str, Any]] = mapped_column(JSON)
    status: Mapped[AnalysisStatus] = mapped_column(Enum(AnalysisStatus, name="analysis_status"))
    # Fencing token: a worker that lost its lease cannot overwrite a later attempt.
    attempt: Mapped[int] = mapped_column(default=0)
    lease_expires_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    result: Mapped[dict[str, Any] | None] = mapped_column(JSON)
    failure: Mapped[dict[str, Any] | None] = mapped_column(JSON)
    created_at: Mapped[datetime] = mapped_column(DateTime(timezone=True), server_default=func.now())
    # The result expires together with the oldest photo that it describes.
    first_uploaded_at: Mapped[UploadTime]
