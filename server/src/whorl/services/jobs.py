"""The worker's access to analysis rows. It only updates, so it cannot recreate erased data."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Engine, and_, func, or_, update

from whorl.analysis.types import RejectionReason, Zone
from whorl.errors import ErrorCode, ServiceError
from whorl.models import Analysis, AnalysisStatus
from whorl.schemas import AnalysisRequest, AnalysisResponse, Schema

LEASE_HAS_EXPIRED = and_(
    Analysis.status == AnalysisStatus.RUNNING, Analysis.lease_expires_at < func.now()
)


@dataclass(frozen=True)
class Job:
    analysis_id: UUID
    scan_row_id: int
    attempt: int
    request: AnalysisRequest


class JobFailure(Schema):
    """The stored form of the `ServiceError` that ended a job."""

    code: ErrorCode
    message: str
    zone: Zone | None
    rejection_reason: RejectionReason | None

    def to_error(self) -> ServiceError:
        return ServiceError(
            self.code, self.message, zone=self.zone, rejection_reason=self.rejection_reason
        )


def claim_job(engine: Engine, analysis_id: UUID, lease_seconds: float) -> Job | None:
    """Return None if the analysis is finished, deleted, or leased by another worker."""
    statement = (
        update(Analysis)
        .where(Analysis.id == analysis_id)
        .where(or_(Analysis.status == AnalysisStatus.QUEUED, LEASE_HAS_EXPIRED))
        .values(
            status=AnalysisStatus.RUNNING,
            attempt=Analysis.attempt + 1,
            lease_expires_at=func.now() + timedelta(seconds=lease_seconds),
        )
        .returning(Analysis.scan_id, Analysis.attempt, Analysis.request)
    )
    with engine.begin() as connection:
        row = connection.execute(statement).one_or_none()
    if row is None:
        return None
    return Job(analysis_id, row.scan_id, row.attempt, AnalysisRequest.model_validate(row.request))


def complete_job(engine: Engine, job: Job, result: AnalysisResponse) -> None:
    _update_job(engine, job, status=AnalysisStatus.COMPLETE, result=result.model_dump(mode="json"))


def fail_job(engine: Engine, job: Job, error: ServiceError) -> None:
    failure = JobFailure.model_validate(error)
    _update_job(engine, job, status=AnalysisStatus.FAILED, failure=failure.model_dump(mode="json"))


def _update_job(engine: Engine, job: Job, **values: object) -> None:
    with engine.begin() as connection:
        connection.execute(
            update(Analysis)
            .where(Analysis.id == job.analysis_id, Analysis.attempt == job.attempt)
            .values(values)
        )
