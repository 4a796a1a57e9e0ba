"""The Celery worker and its tasks."""

from collections.abc import Callable
from functools import cache
from uuid import UUID

import structlog
from celery import current_app, shared_task, signals

from whorl.analysis.types import Scorer
from whorl.broker import ANALYSIS_TASK_NAME, create_celery_app
from whorl.logs import configure_logging
from whorl.resources import Resources, create_resources
from whorl.retention_scheduler import (
    EXPIRED_DATA_TASK_NAME,
    ORPHANED_OBJECTS_TASK_NAME,
    RetentionScheduler,
)
from whorl.services import retention
from whorl.services.job_runner import run_job
from whorl.settings import Settings

logger = structlog.stdlib.get_logger()

PROCESS_START_TIMEOUT_SECONDS = 60
RETENTION_TIME_LIMIT_SECONDS = 6 * 60 * 60


@cache
def get_process_resources() -> Resources:
    return create_resources(Settings())


@cache
def get_process_scorer() -> Scorer:
    scorer: Scorer = current_app.conf.whorl_scorer_factory()
    return scorer


@signals.setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(Settings().log_level)


@signals.worker_process_init.connect
def initialise_process(**_: object) -> None:
    """Runs after the fork, which neither connection pools nor ONNX Runtime sessions survive."""
    get_process_resources()
    logger.info("worker_process_started", model_version=get_process_scorer().model_version)


@shared_task(name=ANALYSIS_TASK_NAME)
def analyse_scan(analysis_id: str) -> None:
    run_job(get_process_resources(), get_process_scorer(), UUID(analysis_id))


@shared_task(name=EXPIRED_DATA_TASK_NAME, time_limit=RETENTION_TIME_LIMIT_SECONDS)
def delete_expired_data() -> None:
    retention.delete_expired_data(get_process_resources())


@shared_task(name=ORPHANED_OBJECTS_TASK_NAME, time_limit=RETENTION_TIME_LIMIT_SECONDS)
def delete_orphaned_objects() -> None:
    retention.delete_orphaned_objects(get_process_resources())


def run_worker(scorer_factory: Callable[[], Scorer]) -> None:
    """Messages are acknowledged early; the lease on the analysis row recovers a lost job."""
    settings = Settings()
    celery_app = create_celery_app(settings)
    celery_app.conf.update(
        imports=[__name__],
        task_time_limit=settings.job_time_limit_seconds,
        worker_concurrency=settings.worker_concurrency,
        worker_prefetch_multiplier=1,
        worker_proc_alive_timeout=PROCESS_START_TIMEOUT_SECONDS,
        worker_enable_remote_control=False,
        worker_redirect_stdouts=False,
        broker_connection_max_retries=None,
        whorl_scorer_factory=scorer_factory,
    )
    celery_app.steps["worker"].add(RetentionScheduler)
    celery_app.worker_main(
        ["--quiet", "worker", "--without-gossip", "--without-mingle", "--without-heartbeat"]
    )
