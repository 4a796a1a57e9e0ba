"""One attempt at an analysis, from claiming its row to announcing the outcome."""

from functools import partial
from uuid import UUID

import structlog

from whorl.analysis.types import Scorer, Zone
from whorl.errors import ErrorCode, ServiceError
from whorl.models import AnalysisStatus
from whorl.resources import Resources
from whorl.schemas import AnalysisEvent
from whorl.services.jobs import claim_job, complete_job, fail_job
from whorl.services.scoring import score_job

logger = structlog.stdlib.get_logger()


def run_job(resources: Resources, scorer: Scorer, analysis_id: UUID) -> None:
    # Celery kills a task at its time limit, so the holder of an expired lease is dead.
    job = claim_job(resources.engine, analysis_id, resources.settings.job_time_limit_seconds)
    if job is None:
        logger.info("analysis_not_claimed", analysis_id=str(analysis_id))
        return

    def publish_status(status: AnalysisStatus, completed_zones: list[Zone]) -> None:
        event = AnalysisEvent(status=status, completed_zones=completed_zones)
        resources.broker.publish_event(job.scan_row_id, event)

    def record_failure(error: ServiceError) -> None:
        fail_job(resources.engine, job, error)
        publish_status(AnalysisStatus.FAILED, [])
        logger.info("analysis_failed", code=error.code)

    with structlog.contextvars.bound_contextvars(analysis_id=str(analysis_id), attempt=job.attempt):
        try:
            report_progress = partial(publish_status, AnalysisStatus.RUNNING)
            result = score_job(resources, scorer, job, report_progress)
        except ServiceError as error:
            record_failure(error)
        except Exception:
            record_failure(ServiceError(ErrorCode.ANALYSIS_FAILED, "The analysis raised an error."))
            raise
        else:
            complete_job(resources.engine, job, result)
            publish_status(AnalysisStatus.COMPLETE, list(Zone))
            logger.info("analysis_completed")
