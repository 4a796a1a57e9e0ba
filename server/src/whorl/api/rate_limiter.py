"""Request limits per device and per client address, shared between API processes in Redis."""

import math
import time

import limits
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter

from whorl.broker import REDIS_OPTIONS
from whorl.errors import ErrorCode, ServiceError
from whorl.settings import Settings


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url, key_prefix=f"{settings.queue_name}:limits", **REDIS_OPTIONS
        )
        self._strategy = FixedWindowRateLimiter(storage)
        self._device_limit = limits.parse(settings.device_rate_limit)
        self._address_limit = limits.parse(settings.address_rate_limit)

    def count_request(self, device_hash: str, address: str) -> None:
        # The device comes first, so one device cannot use up the limit of an address it shares.
        self._count_against_limit(self._device_limit, "device", device_hash)
        self._count_against_limit(self._address_limit, "address", address)

    def _count_against_limit(self, limit: limits.RateLimitItem, scope: str, key: str) -> None:
        if self._strategy.hit(limit, scope, key):
            return
        reset_time = self._strategy.get_window_stats(limit, scope, key).reset_time
        raise ServiceError(
            ErrorCode.RATE_LIMITED,
            f"This {scope} exceeded its request limit of {limit}.",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )
