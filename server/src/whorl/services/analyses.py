"""The API's access to analysis rows: submitting a request and reading its outcome."""

import hashlib
import json
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import Connection, Engine, or_, select
from sqlalchemy.dialects.postgresql import insert

from whorl.errors import ErrorCode, ServiceError
from whorl.models import Analysis, AnalysisStatus
from whorl.resources import Resources
from whorl.schemas import AnalysisEvent, AnalysisRequest, AnalysisResponse
from whorl.services.devices import lock_device
from whorl.services.jobs import LEASE_HAS_EXPIRED, JobFailure
from whorl.services.scans import get_scan_row_id, resolve_handles

logger = structlog.stdlib.get_logger()


@dataclass(frozen=True)
class Submission:
    analysis_id: UUID
    scan_row_id: int
    status: AnalysisStatus


def submit_analysis(
    resources: Resources, device_hash: str, scan_id: UUID, request: AnalysisRequest
) -> Submission:
    """Commit the row for `request`, or find it, and enqueue it unless a worker has claimed it."""
    with resources.engine.begin() as connection:
        lock_device(connection, device_hash)
        scan_row_id = get_scan_row_id(connection, device_hash, scan_id)
        photos = resolve_handles(connection, scan_row_id, request.handles)
        first_uploaded_at = min(photo.uploaded_at for photo in photos.values())
        submission = _upsert_analysis(connection, scan_row_id, request, first_uploaded_at)
        if submission.status is not AnalysisStatus.QUEUED:
            return submission
        if resources.broker.get_queue_length() >= resources.settings.max_queue_length:
            raise ServiceError(ErrorCode.QUEUE_FULL, "The analysis queue is full.")

    resources.broker.publish_event(
        scan_row_id, AnalysisEvent(status=AnalysisStatus.QUEUED, completed_zones=[])
    )
    # A row that was already queued is enqueued again, because Redis may have lost its message.
    # Only one worker can claim the row, so a duplicate message does nothing.
    resources.broker.enqueue_analysis(submission.analysis_id)
    logger.info("analysis_enqueued", analysis_id=str(submission.analysis_id))
    return submission


def poll_analysis(resources: Resources, analysis_id: UUID) -> AnalysisResponse | None:
    """Return the result, raise the failure, or return None while the job is unfinished.

    A job whose worker died is enqueued again.
    """
    statement = select(
        Analysis.status,
        Analysis.result,
        Analysis.failure,
        LEASE_HAS_EXPIRED.label("has_lease_expired"),
    ).where(Analysis.id == analysis_id)
    with resources.engine.begin() as connection:
        row = connection.execute(statement).one_or_none()

    if row is None:
        raise ServiceError(ErrorCode.DATA_DELETED, "The scan was deleted during its analysis.")
    if row.status is AnalysisStatus.COMPLETE:
        return AnalysisResponse.model_validate(row.result)
    if row.status is AnalysisStatus.FAILED:
        raise JobFailure.model_validate(row.failure).to_error()
    if row.has_lease_expired:
        logger.warning("analysis_lease_expired", analysis_id=str(analysis_id))
        resources.broker.enqueue_analysis(analysis_id)
    return None


def find_latest_status(engine: Engine, scan_row_id: int) -> AnalysisStatus | None:
    with engine.begin() as connection:
        return connection.scalar(
            select(Analysis.status)
            .where(Analysis.scan_id == scan_row_id)
            .order_by(Analysis.created_at.desc())
            .limit(1)
        )


def _upsert_analysis(
    connection: Connection, scan_row_id: int, request: AnalysisRequest, first_uploaded_at: datetime
) -> Submission:
    """Insert a queued row. An existing row is queued again if it failed or its lease expired."""
    document = request.model_dump(mode="json")
    request_hash = hashlib.sha256(json.dumps(document, sort_keys=True).encode()).hexdigest()
    connection.execute(
        insert(Analysis)
        .values(
            scan_id=scan_row_id,
            request_hash=request_hash,
            request=document,
            status=AnalysisStatus.QUEUED,
            first_uploaded_at=first_uploaded_at,
        )
        .on_conflict_do_update(
            index_elements=[Analysis.scan_id, Analysis.request_hash],
            set_={"status": AnalysisStatus.QUEUED},
            where=or_(Analysis.status == AnalysisStatus.FAILED, LEASE_HAS_EXPIRED),
        )
    )
    row = connection.execute(
        select(Analysis.id, Analysis.status).where(
            Analysis.scan_id == scan_row_id, Analysis.request_hash == request_hash
        )
    ).one()
    return Submission(row.id, scan_row_id, row.status)
