"""Each worker schedules the retention tasks, so that expiry depends on no further process."""

from typing import Any

import structlog
from celery.bootsteps import StartStopStep
from celery.worker import WorkController

from whorl.broker import BROKER_ERRORS, Broker
from whorl.settings import Settings

logger = structlog.stdlib.get_logger()

EXPIRED_DATA_TASK_NAME = "whorl.delete_expired_data"
ORPHANED_OBJECTS_TASK_NAME = "whorl.delete_orphaned_objects"
PERIOD_SECONDS_BY_TASK = {EXPIRED_DATA_TASK_NAME: 60 * 60, ORPHANED_OBJECTS_TASK_NAME: 24 * 60 * 60}
POLL_INTERVAL_SECONDS = 60


class RetentionScheduler(StartStopStep):
    """A Celery bootstep in the worker's main process."""

    requires = ("celery.worker.components:Timer",)

    def start(self, parent: WorkController) -> None:
        broker = Broker(Settings())
        # celery-types declares the wrong class for this attribute.
        timer: Any = parent.timer
        timer.call_after(0, enqueue_due_tasks, (broker,))
        timer.call_repeatedly(POLL_INTERVAL_SECONDS, enqueue_due_tasks, (broker,))


def enqueue_due_tasks(broker: Broker) -> None:
    try:
        for task_name, period_seconds in PERIOD_SECONDS_BY_TASK.items():
            broker.enqueue_once_per_period(task_name, period_seconds)
    except BROKER_ERRORS as error:
        logger.warning("retention_not_enqueued", reason=type(error).__name__)
