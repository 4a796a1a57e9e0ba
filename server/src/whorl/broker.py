"""Redis: the Celery queue and progress notifications. Neither is a source of truth."""

from typing import Any
from uuid import UUID

import kombu.exceptions
import structlog
from celery import Celery
from pydantic import BaseModel
from redis import Redis, RedisError

from whorl.schemas import AnalysisEvent
from whorl.settings import Settings

logger = structlog.stdlib.get_logger()

ANALYSIS_TASK_NAME = "whorl.analyse_scan"
# Without these timeouts a request blocks for as long as Redis is unresponsive.
REDIS_OPTIONS: dict[str, Any] = {"socket_timeout": 1, "socket_connect_timeout": 1}
BROKER_ERRORS = (RedisError, kombu.exceptions.OperationalError)


class Notification(BaseModel):
    scan_row_id: int
    event: AnalysisEvent


def get_notification_channel(settings: Settings) -> str:
    return f"{settings.queue_name}:analysis-events"


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("whorl", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        task_default_queue=settings.queue_name,
        task_ignore_result=True,
        task_publish_retry=False,
        broker_transport_options={
            **REDIS_OPTIONS,
            "global_keyprefix": f"{settings.queue_name}:",
            "max_retries": 0,
        },
    )
    return celery_app


class Broker:
    def __init__(self, settings: Settings) -> None:
        self._celery_app = create_celery_app(settings)
        self._redis = Redis.from_url(settings.redis_url, **REDIS_OPTIONS)
        self._queue_name = settings.queue_name
        self._channel = get_notification_channel(settings)

    def enqueue_analysis(self, analysis_id: UUID) -> None:
        self._celery_app.send_task(ANALYSIS_TASK_NAME, args=(str(analysis_id),))

    def enqueue_once_per_period(self, task_name: str, period_seconds: int) -> None:
        """Enqueue the task unless any process has done so within the last `period_seconds`."""
        if self._redis.set(self._build_key(task_name), 1, nx=True, ex=period_seconds):
            self._celery_app.send_task(task_name)

    def get_queue_length(self) -> int:
        return self._redis.llen(self._build_key(self._queue_name))

    def publish_event(self, scan_row_id: int, event: AnalysisEvent) -> None:
        """Tell every API process. A lost event only delays its reader, which also polls the row."""
        notification = Notification(scan_row_id=scan_row_id, event=event)
        try:
            self._redis.publish(self._channel, notification.model_dump_json())
        except RedisError as error:
            logger.warning("event_not_published", reason=type(error).__name__)

    def check_access(self) -> None:
        self._redis.ping()

    def close(self) -> None:
        self._celery_app.close()
        self._redis.close()

    def _build_key(self, name: str) -> str:
        return f"{self._queue_name}:{name}"
