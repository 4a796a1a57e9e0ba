"""One Redis subscription per API process, fanned out to the requests that wait on a scan."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager

import anyio
import structlog
from redis import RedisError
from redis.asyncio import Redis

from whorl.broker import REDIS_OPTIONS, Notification, get_notification_channel
from whorl.schemas import AnalysisEvent
from whorl.settings import Settings

logger = structlog.stdlib.get_logger()

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 10


class EventListener:
    def __init__(self, settings: Settings) -> None:
        self._redis: Redis = Redis.from_url(
            settings.redis_url, health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS, **REDIS_OPTIONS
        )
        self._channel = get_notification_channel(settings)
        self._queues_by_scan: dict[int, set[asyncio.Queue[AnalysisEvent]]] = defaultdict(set)

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        async with self._redis, anyio.create_task_group() as task_group:
            task_group.start_soon(self._listen_forever)
            yield
            task_group.cancel_scope.cancel()

    @contextmanager
    def subscribe_to_scan(self, scan_row_id: int) -> Iterator[asyncio.Queue[AnalysisEvent]]:
        queue: asyncio.Queue[AnalysisEvent] = asyncio.Queue()
        queues = self._queues_by_scan[scan_row_id]
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_scan[scan_row_id]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except RedisError as error:
                logger.warning("event_listener_disconnected", reason=type(error).__name__)
                await anyio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
            await subscription.subscribe(self._channel)
            while True:
                message = await subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS)
                if message is None:
                    continue
                notification = Notification.model_validate_json(message["data"])
                for queue in self._queues_by_scan.get(notification.scan_row_id, ()):
                    queue.put_nowait(notification.event)
